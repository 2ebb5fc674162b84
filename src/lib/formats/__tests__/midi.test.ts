import { exportBytes, importContent } from "@test/formats/importHelpers";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { parseMidi, writeMidi } from "midi-file";

const QUARTER = 480;

function buildNoteEvents(noteNumber, { channel = 0, deltaTime = 0, length = QUARTER } = {}) {
  return [
    { type: "noteOn", deltaTime, channel, noteNumber, velocity: 90 },
    { type: "noteOff", deltaTime: length, channel, noteNumber, velocity: 0 },
  ];
}

function buildMidi(...events) {
  return Buffer.from(
    writeMidi({ header: { format: 0, ticksPerBeat: QUARTER }, tracks: [events.flat()] }),
  );
}

async function exportEvents(score, type) {
  const { tracks } = parseMidi(await exportBytes(score, "midi"));
  return tracks.flat().filter((event) => event.type === type);
}

describe("import", () => {
  const middleC = buildMidi(buildNoteEvents(60));

  test("each channel becomes a track, and channel 10 is drums", async () => {
    const { score } = await importContent(
      buildMidi(
        buildNoteEvents(64),
        buildNoteEvents(31, { channel: 1 }),
        buildNoteEvents(38, { channel: 9 }),
      ),
    );
    expect(score.tracks.map(({ instrument }) => instrument)).toEqual(["guitar", "bass", "drums"]);
  });

  test("a note goes to its lowest position", async () => {
    expect((await importContent(middleC)).notes).toEqual([[0, 60, 2, 1]]);
  });

  test("a guitar part that reaches low D gets drop D", async () => {
    const { score } = await importContent(buildMidi(buildNoteEvents(38), buildNoteEvents(69)));
    expect(score.tuningId).toBe("drop-d");
  });

  test("a note above the neck is moved down an octave and counted", async () => {
    const result = await importContent(buildMidi(buildNoteEvents(96)));
    expect(result).toMatchObject({ notes: [[0, 84, 1, 20]], report: { movedNoteCount: 1 } });
  });

  test("a note that would move onto another of its chord is counted as omitted", async () => {
    const [highOn, highOff] = buildNoteEvents(96);
    const [lowOn, lowOff] = buildNoteEvents(84, { length: 0 });
    const { report } = await importContent(buildMidi(highOn, lowOn, highOff, lowOff));
    expect(report).toMatchObject({ movedNoteCount: 0, omittedNoteCount: 1 });
  });

  test("tempo and metre changes apply from their bar", async () => {
    const { score, measures } = await importContent(
      buildMidi(
        buildNoteEvents(60, { length: 4 * QUARTER }),
        { type: "setTempo", deltaTime: 0, microsecondsPerBeat: 1_000_000 },
        { type: "timeSignature", deltaTime: 0, numerator: 6, denominator: 8 },
        buildNoteEvents(62),
      ),
    );
    expect([score.bars, measures[1].timeSig]).toEqual([[{}, { tempo: 60 }], "6/8"]);
  });

  test.each([
    ["lyrics", "omittedLyricCount"],
    ["marker", "omittedMarkingCount"],
  ])("a %s event is counted in %s", async (type, countName) => {
    const { report } = await importContent(
      buildMidi({ type, deltaTime: 0, text: "Oh" }, buildNoteEvents(60)),
    );
    expect(report[countName]).toBe(1);
  });

  test("a RIFF wrapper is removed", async () => {
    const header = Buffer.from("RIFF\0\0\0\0RMIDdata\0\0\0\0");
    header.writeUInt32LE(middleC.length, 16);
    expect((await importContent(Buffer.concat([header, middleC]))).notes).toHaveLength(1);
  });

  test("an unknown chunk is skipped", async () => {
    const chunks = [
      middleC.subarray(0, 14),
      Buffer.from("XFIH\0\0\0\x03abc"),
      middleC.subarray(14),
    ];
    expect((await importContent(Buffer.concat(chunks))).notes).toHaveLength(1);
  });

  test("a truncated file is refused", async () => {
    await expect(importContent(middleC.subarray(0, -2))).rejects.toMatchObject({
      reason: "malformedMidi",
    });
  });

  test("a note after 5,000 measures is refused", async () => {
    const bytes = buildMidi(buildNoteEvents(60, { deltaTime: 5000 * 4 * QUARTER }));
    await expect(importContent(bytes)).rejects.toMatchObject({ reason: "tooManyMeasures" });
  });
});

describe("export", () => {
  test("a track's sound becomes its program", async () => {
    const score = buildScore();
    score.tracks[0].sound = "overdrive";
    expect(await exportEvents(score, "programChange")).toMatchObject([{ programNumber: 29 }]);
  });

  test("repeats are played", async () => {
    const score = buildScore([[buildBeat(1, [[6, 3]])]], { bars: [{ repeatCount: 3 }] });
    expect(await exportEvents(score, "noteOn")).toHaveLength(3);
  });

  test("a pickup gets a time signature of its own, so that later bar lines stay aligned", async () => {
    const score = buildScore([[buildBeat(8, [[6, 3]])], []], { bars: [{ pickup: true }, {}] });
    const signatures = await exportEvents(score, "timeSignature");
    expect(signatures.map((event) => `${event.numerator}/${event.denominator}`)).toEqual([
      "1/8",
      "4/4",
    ]);
  });

  test("a bend round-trips on its own note only", async () => {
    const score = buildScore([
      [buildBeat(2, [[3, 7, { bendSemitones: 3 }]]), buildBeat(2, [[3, 5]])],
    ]);
    const { measures } = await importContent(await exportBytes(score, "midi"));
    expect(measures[0].beats.map(({ notes }) => notes[0].bendSemitones)).toEqual([3, undefined]);
  });

  test("a bend in a chord does not bend the other notes", async () => {
    const score = buildScore([
      [
        buildBeat(1, [
          [2, 8],
          [3, 7, { technique: "bend" }],
        ]),
      ],
    ]);
    const bendChannels = (await exportEvents(score, "pitchBend")).map(({ channel }) => channel);
    const bentNotes = (await exportEvents(score, "noteOn")).filter(({ channel }) =>
      bendChannels.includes(channel),
    );
    expect(bentNotes).toMatchObject([{ noteNumber: 62 }]);
  });
});
