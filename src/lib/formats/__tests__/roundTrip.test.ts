import { importer } from "@coderline/alphatab";
import { exportBytes, formatRhythm, importContent } from "@test/formats/importHelpers";
import { scoreArbitrary } from "@test/scoreArbitrary";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import fc from "fast-check";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { getBendSemitones, getTrackInstrument } from "@/lib/score/pitches";
import { getBarTicks, getVoices } from "@/lib/score/time";
import { createLargeScore } from "../../../../bench/support/largeScore";
import { createSafeFileName } from "../fileName";

const AWKWARD_TITLE = "Кино / <A&B> F♯";

/** A bend has two equivalent spellings in a score, and MusicXML has one. */
function describeNote(note) {
  const technique = note.technique === "bend" ? undefined : note.technique;
  return { ...note, technique, bendSemitones: getBendSemitones(note) };
}

/** Everything that MusicXML can hold: all but ids, dates and the mute and solo switches. */
function describeMusic(score) {
  let { tempo } = score;
  let key = { fifths: 0, mode: "major" };
  return {
    title: score.title,
    bars: score.bars.map(({ pickup: _pickup, ...bar }, index) => {
      tempo = bar.tempo ?? tempo;
      key = bar.key ?? key;
      return { ...bar, tempo, key, ticks: getBarTicks(score, index) };
    }),
    tracks: score.tracks.map((track) => ({
      name: track.name,
      instrument: track.instrument,
      volume: track.volume,
      sound: track.sound ?? "steel",
      strings: track.instrument !== "drums" && getTrackInstrument(score, track, BUILT_IN_TUNINGS),
      measures: track.measures.map((measure) => ({
        timeSig: measure.timeSig,
        voices: getVoices(measure).map((beats) =>
          beats.map((beat) => ({ ...beat, notes: beat.notes.map(describeNote) })),
        ),
      })),
    })),
  };
}

const reimportScore = async (score, formatId, tunings = undefined) =>
  importContent(await exportBytes(score, formatId, tunings));

test("any score round-trips through MusicXML, with its durations and techniques", async () => {
  const property = fc.asyncProperty(scoreArbitrary, async (score) => {
    expect(describeMusic((await reimportScore(score, "musicxml")).score)).toEqual(
      describeMusic(score),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test("any score round-trips through a package, changing only its id", async () => {
  const property = fc.asyncProperty(scoreArbitrary, async (score) => {
    const { score: copy } = await reimportScore(score, "package");
    expect(copy).toEqual({ ...score, id: expect.not.stringContaining(score.id) });
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test("any melody keeps its pitches and rhythm through MIDI", async () => {
  const triplet = { tuplet: { actual: 3, normal: 2 } };
  const figureArbitrary = fc.constantFrom(
    [[4]],
    [[8], [8]],
    [[8, { dotted: true }], [16]],
    [[16], [8], [32], [64], [64]],
    [
      [4, triplet],
      [8, triplet],
    ],
  );
  const property = fc.asyncProperty(
    fc.array(figureArbitrary, { minLength: 4, maxLength: 4 }),
    fc.array(fc.nat(24), { minLength: 20, maxLength: 20 }),
    async (figures, frets) => {
      const beats = figures
        .flat()
        .map(([duration, fields], index) => buildBeat(duration, [[1, frets[index]]], fields));
      const { measures } = await reimportScore(buildScore([beats]), "midi");
      expect(formatRhythm(measures[0].beats)).toBe(formatRhythm(beats));
      expect(measures[0].beats).toEqual(beats);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test("alphaTab reads the exported strings and frets", async () => {
  const score = createLargeScore(8);
  const [staff] = importer.ScoreLoader.loadScoreFromBytes(await exportBytes(score, "musicxml"))
    .tracks[0].staves;
  const peerNotes = staff.bars.flatMap((bar) => bar.voices[0].beats).flatMap((beat) => beat.notes);
  const ownNotes = score.tracks[0].measures
    .flatMap(({ beats }) => beats)
    .flatMap((beat) => beat.notes);
  // alphaTab numbers the strings from the lowest.
  expect(peerNotes.map(({ string, fret }) => [7 - string, fret])).toEqual(
    ownNotes.map(({ string, fret }) => [string, fret]),
  );
});

test.each(["musicxml", "package"])(
  "a custom tuning round-trips through a %s file",
  async (formatId) => {
    const tuning = {
      id: "octave",
      name: "Octave",
      builtIn: false,
      strings: ["E3", "A3", "D4", "G4", "B4", "E5"],
    };
    const { newTuning } = await reimportScore(
      buildScore(undefined, { tuningId: tuning.id }),
      formatId,
      [tuning],
    );
    expect(newTuning.strings).toEqual(tuning.strings);
  },
);

test.each(["musicxml", "midi", "package"])(
  "a title with markup and non-Latin characters round-trips through a %s file",
  async (formatId) => {
    const { score } = await reimportScore(
      buildScore(undefined, { title: AWKWARD_TITLE }),
      formatId,
    );
    expect(score.title).toBe(AWKWARD_TITLE);
  },
);

test.each([
  [AWKWARD_TITLE, "Кино A&B F♯.mid"],
  ["../../Riff", "Riff.mid"],
  ["Why?", "Why.mid"],
  ["CON", "Fretwren.mid"],
  ["", "Fretwren.mid"],
  ["🎸".repeat(100), `${"🎸".repeat(60)}.mid`],
])("title %# gives a safe file name", (title, expectedName) => {
  expect(createSafeFileName(title, "mid")).toBe(expectedName);
});
