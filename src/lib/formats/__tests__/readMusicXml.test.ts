import { formatRhythm, importContent, zipFiles } from "@test/formats/importHelpers";
import {
  buildMusicXml,
  buildNote,
  buildPosition,
  buildTabAttributes,
  STANDARD_STRINGS,
} from "@test/formats/musicXmlBuilders";

const BACKUP = "<backup><duration>4</duration></backup>";
const TAB_MEASURE = buildTabAttributes() + buildNote("A3", 4, buildPosition(4, 7));
const TAB_NOTES = [[0, 57, 4, 7]];

const importMeasures = (...measures) => importContent(buildMusicXml([{ measures }]));
const buildTabFile = (options) => buildMusicXml([{ measures: [TAB_MEASURE] }], options);
const buildHarmony = (step, kind, children = "") =>
  `<harmony><root><root-step>${step}</root-step></root><kind>${kind}</kind>${children}</harmony>`;

describe("containers and encodings", () => {
  const title = "Étude";
  test.each([
    ["UTF-8 with a byte-order mark", () => `\uFEFF${buildTabFile({ title })}`],
    [
      "UTF-16",
      () => Buffer.from(`\uFEFF${buildTabFile({ title, encoding: "UTF-16" })}`, "utf16le"),
    ],
    ["UTF-8 that claims to be UTF-16", () => buildTabFile({ title, encoding: "UTF-16" })],
    ["Latin-1", () => Buffer.from(buildTabFile({ title, encoding: "ISO-8859-1" }), "latin1")],
    ["character references", () => buildTabFile({ title: "&#201;<![CDATA[tude]]>" })],
    ["a plain zip", () => zipFiles({ "Songs/STUDY.XML": buildTabFile({ title }) })],
    [
      "compressed MusicXML",
      () =>
        zipFiles({
          "META-INF/container.xml":
            '<container><rootfiles><rootfile full-path="R&amp;B.xml"/></rootfiles></container>',
          "part.xml": buildTabFile({ title: "Part" }),
          "R&B.xml": buildTabFile({ title }),
        }),
    ],
  ])("reads %s", async (_name, createContent) => {
    const result = await importContent(await createContent());
    expect(result).toMatchObject({ score: { title }, notes: TAB_NOTES });
  });

  test("reads a timewise score", async () => {
    const xml = `<score-timewise><measure number="1"><part id="P1">${TAB_MEASURE}</part></measure></score-timewise>`;
    expect((await importContent(xml)).notes).toEqual(TAB_NOTES);
  });

  test("ignores notes that are commented out", async () => {
    const note = buildNote("E4", 2, `<!-- ${buildNote("G4")} -->`);
    const { notes } = await importMeasures(`<!-- ${buildNote("C4")} -->${note}${note}`);
    expect(notes.map(([, pitch]) => pitch)).toEqual([64, 64]);
  });

  test("reports a title that is not in the declared encoding", async () => {
    const { report } = await importContent(Buffer.from(buildTabFile({ title }), "latin1"));
    expect(report.garbledNameCount).toBe(1);
  });

  test("takes a missing title from the file name", async () => {
    expect((await importContent(buildTabFile({ title: "" }))).score.title).toBe("Song");
  });

  test("expands no entity that the file declares", async () => {
    const doctype =
      '<!DOCTYPE score-partwise [<!ENTITY outer SYSTEM "title.txt"><!ENTITY inner "x">]>';
    const xml = buildTabFile({ title: "&outer;&inner;" }).replace("?>", `?>${doctype}`);
    expect((await importContent(xml)).score.title).toBe("&outer;&inner;");
  });
});

describe("strings and pitches", () => {
  test("string and fret override the written pitch", async () => {
    const { notes } = await importMeasures(
      buildTabAttributes() + buildNote("C5", 4, buildPosition(4, 7)),
    );
    expect(notes).toEqual(TAB_NOTES);
  });

  test("a tuning that is written an octave high is lowered", async () => {
    const attributes = buildTabAttributes(["E3", "A3", "D4", "G4", "B4", "E5"]);
    const result = await importMeasures(attributes + buildNote("A4", 4, buildPosition(4, 7)));
    expect(result).toMatchObject({ score: { tuningId: "standard" }, notes: TAB_NOTES });
  });

  test("a capo in a second <staff-details> is added to the tuning of the first", async () => {
    const capo = "<attributes><staff-details><capo>2</capo></staff-details></attributes>";
    const { notes } = await importMeasures(
      buildTabAttributes() + capo + buildNote("B3", 4, buildPosition(4, 7)),
    );
    expect(notes).toEqual([[0, 59, 4, 7]]);
  });

  test("an unknown tuning becomes a custom tuning", async () => {
    const { score, newTuning } = await importMeasures(
      buildTabAttributes(["D2", "A2", "D3", "G3", "B3", "D4"]),
    );
    expect(newTuning).toMatchObject({ id: score.tuningId, name: "D A D G B D" });
  });

  test("frets without a tuning imply one", async () => {
    const { score } = await importMeasures(
      buildNote("D2", 2, buildPosition(6, 0)) + buildNote("A2", 2, buildPosition(5, 0)),
    );
    expect(score.tuningId).toBe("drop-d");
  });

  test("a note on an eighth string is moved up an octave and counted", async () => {
    const attributes = buildTabAttributes(["F#1", "B1", ...STANDARD_STRINGS]);
    const result = await importMeasures(attributes + buildNote("G1", 4, buildPosition(8, 1)));
    expect(result).toMatchObject({ notes: [[0, 43, 6, 3]], report: { movedNoteCount: 1 } });
  });

  test("plain notation is transposed and placed at the lowest position", async () => {
    const transpose = "<attributes><transpose><chromatic>-2</chromatic></transpose></attributes>";
    expect((await importMeasures(transpose + buildNote("D4", 4))).notes).toEqual([[0, 60, 2, 1]]);
  });

  test("a note with no free string is left out and counted", async () => {
    const { notes, report } = await importMeasures(
      buildNote("E2", 4) + buildNote("F2", 4, "<chord/>"),
    );
    expect([notes.length, report.omittedNoteCount]).toEqual([1, 1]);
  });

  test("drums without a MIDI mapping are recognised by position and notehead", async () => {
    const buildHit = (step, octave, notehead) =>
      `<note><unpitched><display-step>${step}</display-step><display-octave>${octave}</display-octave></unpitched>
      <duration>2</duration><notehead>${notehead}</notehead></note>`;
    const { notes } = await importMeasures(buildHit("F", 4, "normal") + buildHit("G", 5, "x"));
    expect(notes.map(([, pitch]) => pitch)).toEqual([36, 42]);
  });

  test("an unpitched note among pitched ones is a dead note", async () => {
    const stroke = "<note><unpitched/><duration>2</duration></note>";
    const { measures } = await importMeasures(stroke + buildNote("E4", 2));
    expect(measures[0].beats.map(({ notes }) => notes[0].dead)).toEqual([true, undefined]);
  });

  test("a string without a fret takes the fret of the written pitch", async () => {
    const note = buildNote("A3", 4, buildPosition(4, ""));
    expect((await importMeasures(buildTabAttributes() + note)).notes).toEqual(TAB_NOTES);
  });

  test("a hammer-on to a lower fret is a pull-off", async () => {
    const { measures } = await importMeasures(
      buildTabAttributes() +
        buildNote("A3", 2, buildPosition(4, 7, '<hammer-on type="start"/>')) +
        buildNote("G3", 2, buildPosition(4, 5, '<hammer-on type="stop"/>')),
    );
    expect(measures[0].beats[1].notes[0].technique).toBe("pull");
  });

  test("a slur between two frets of a string is a hammer-on", async () => {
    const { measures } = await importMeasures(
      buildTabAttributes() +
        buildNote("G3", 2, buildPosition(4, 5, "", '<slur type="start"/>')) +
        buildNote("A3", 2, buildPosition(4, 7, "", '<slur type="stop"/>')),
    );
    expect(measures[0].beats.map(({ notes }) => notes[0].technique)).toEqual([undefined, "hammer"]);
  });
});

describe("notation that duplicates the tab", () => {
  const notation = buildHarmony("A", "minor") + buildNote("A4", 4, "<notehead>x</notehead>");

  test("counts once as a second staff", async () => {
    const tabNote = buildNote("A3", 4, `<staff>2</staff>${buildPosition(4, 7)}`);
    const { parts } = await importMeasures(
      buildTabAttributes(STANDARD_STRINGS, 2) + notation + BACKUP + tabNote,
    );
    expect(parts.map(({ notes }) => notes)).toEqual([TAB_NOTES]);
  });

  test("as a second part gives the tab its chord names and marks", async () => {
    const { score } = await importContent(
      buildMusicXml([{ measures: [notation] }, { measures: [TAB_MEASURE] }]),
    );
    const beats = [{ chordName: "Am", notes: [{ string: 4, fret: 7, dead: true }] }];
    expect(score.tracks).toMatchObject([{ measures: [{ beats }] }]);
  });

  test("is kept when it is a singer's part", async () => {
    const singer = { name: "Voice", program: 53, measures: [notation] };
    const { parts } = await importContent(buildMusicXml([singer, { measures: [TAB_MEASURE] }]));
    expect(parts.map(({ name }) => name)).toEqual(["Voice", "Guitar"]);
  });
});

describe("rhythm and form", () => {
  test("a short first bar is a pickup without `implicit`", async () => {
    const { score } = await importMeasures(buildNote("E4", 1), buildNote("A4", 4));
    expect(score.bars).toEqual([{ pickup: true }, {}]);
  });

  test("a double-dotted note becomes tied notes", async () => {
    const { measures } = await importMeasures(
      buildNote("E4", 3.5, "<type>half</type><dot/><dot/>") + buildNote("G4", 0.5),
    );
    expect(formatRhythm(measures[0].beats)).toBe("2. ~8 8");
  });

  test("triplets whose durations were rounded still fill their bar", async () => {
    const value =
      "<type>half</type><time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>";
    const { score, measures } = await importMeasures(buildNote("E4", 1.3, value).repeat(3));
    expect([formatRhythm(measures[0].beats), score.bars]).toEqual(["2t 2t 2t", [{}]]);
  });

  test("three voices keep every onset", async () => {
    const buildVoice = (pitchName, restCount, voice) =>
      `<forward><duration>${restCount}</duration></forward>` +
      buildNote(pitchName, 4 - restCount, `<voice>${voice}</voice>`);
    const voices = [buildVoice("E4", 2, 1), buildVoice("G3", 1, 2), buildVoice("E2", 0, 3)];
    const { notes } = await importMeasures(voices.join(BACKUP));
    expect(notes.map(([onset, pitch]) => `${onset}:${pitch}`)).toEqual(["0:40", "1:55", "2:64"]);
  });

  test("a chord change during a long note splits it with a tie", async () => {
    const { measures } = await importMeasures(
      buildHarmony("C", "major") +
        buildHarmony("G", "dominant", "<offset>2</offset>") +
        buildNote("G4", 4),
    );
    const { beats } = measures[0];
    expect([formatRhythm(beats), beats.map(({ chordName }) => chordName)]).toEqual([
      "2 ~2",
      ["C", "G7"],
    ]);
  });

  test.each(["<voice>2</voice>", "<staff>2</staff>"])(
    "a chord name is kept when it is over the rests of %s",
    async (location) => {
      const rests = buildHarmony("A", "minor") + buildNote(null, 4, location);
      const { measures } = await importMeasures(TAB_MEASURE + BACKUP + rests);
      expect(measures[0].beats[0].chordName).toBe("Am");
    },
  );

  test("a measure-repeat sign is written out", async () => {
    const sign =
      '<attributes><measure-style><measure-repeat type="start">1</measure-repeat></measure-style></attributes>';
    const { measures } = await importMeasures(TAB_MEASURE, sign);
    expect(measures[1].beats).toEqual(measures[0].beats);
  });

  test("a dotted metronome mark is converted to quarter notes", async () => {
    const mark = "<beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 60</per-minute>";
    const direction = `<direction><direction-type><metronome>${mark}</metronome></direction-type></direction>`;
    expect((await importMeasures(direction + TAB_MEASURE)).score.tempo).toBe(90);
  });

  test("a da capo is reported as left out", async () => {
    const { report } = await importMeasures(`${TAB_MEASURE}<sound dacapo="yes"/>`);
    expect(report.omittedJumpCount).toBe(1);
  });
});

describe("content that a score cannot hold", () => {
  const buildDirection = (content) =>
    `<direction><direction-type>${content}</direction-type></direction>`;

  test("notes with lyrics are counted", async () => {
    const sungNote = buildNote("E4", 2, "<lyric><text>la</text></lyric>");
    const { report } = await importMeasures(sungNote + buildNote("E4", 2), sungNote);
    expect(report.omittedLyricCount).toBe(2);
  });

  test("a note with fingering adds to the marking count", async () => {
    const fingeredNote = buildNote("F4", 4, buildPosition(1, 1, "<fingering>1</fingering>"));
    const { report } = await importMeasures(fingeredNote);
    expect(report.omittedMarkingCount).toBe(1);
  });

  test.each([
    ["<dynamics><mf/></dynamics>", 1],
    ["<rehearsal>Chorus</rehearsal>", 1],
    ["<words>let ring</words>", 1],
    ["<words>D.C. al Fine</words>", 0],
  ])("the direction %s adds %d to the marking count", async (content, expected) => {
    const { report } = await importMeasures(buildDirection(content) + TAB_MEASURE);
    expect(report.omittedMarkingCount).toBe(expected);
  });
});
