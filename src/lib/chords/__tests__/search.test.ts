import fc from "fast-check";
import { formatChordName, getChordName, parseChordName } from "../chordName";
import { CHORD_QUALITIES } from "../qualities";
import { searchChords } from "../search";
import { getChordTones, ROOT_NAMES } from "../tones";

const listMatches = (query) => searchChords(query).map(getChordName);

test.each([
  [
    "Am7",
    ["Am7", "am7", "A min 7", "A-7", "A–7", "AMIN7", " Ami7 ", "a minor seventh", "Am⁷", "Ａｍ７"],
  ],
  ["Am", ["am", "A minor", "A-minor", "A minor chord", "A-", "A MINOR"]],
  ["A", ["a", "AM", "A major", "Amaj", "A major triad", "A/A"]],
  ["F#sus4", ["F♯sus4", "f#sus", "F# suspended 4th", "F♯\ufe0fsus4"]],
  ["F#m", ["f sharp minor", "F-sharp minor", "F # m"]],
  ["Bb", ["Bb", "bb", "B♭", "b flat", "B-flat major"]],
  ["Bb7", ["bb7", "BB7", "Bb dominant 7", "Bbdom7"]],
  ["Cmaj7", ["CM7", "CΔ7", "CΔ", "C∆7", "C^7", "CMAJ7", "Cma7", "C7M", "C major 7th"]],
  ["Cm7", ["Cm7", "cm7"]],
  ["Bm7b5", ["Bø", "Bø7", "BØ", "Bm7-5", "Bm7(♭5)", "B half-diminished", "b minor 7 flat 5"]],
  ["Cdim7", ["C°7", "Cº7", "Co7", "CDIM7", "C diminished seventh"]],
  ["Caug", ["C+", "C+5", "C augmented"]],
  ["C7#5", ["C+7", "C7+", "C7+5", "Caug7"]],
  ["D7/F#", ["D7/F#", "d7/f♯", "D7 / F sharp", "D7 over F#"]],
  ["C6/9", ["C6/9", "C69", "C6add9", "C six nine"]],
  ["C6/9/E", ["C6/9/E"]],
  ["E7#9", ["E7(#9)", "E7+9", "e7 sharp 9"]],
  ["Eb9", ["Eb9", "E flat 9"]],
  ["Cm(maj7)", ["CmM7", "Cm/maj7", "CminMaj7", "C-Δ7", "C-maj7", "C minor-major 7"]],
  ["Cm(add9)", ["Cmadd9", "Cm add 9"]],
  ["E5", ["E5", "e power chord"]],
])("%s is the best match for each way to write it", (expectedName, queries) => {
  const misreadQueries = queries.filter((query) => listMatches(query)[0] !== expectedName);
  expect(misreadQueries).toEqual([]);
});

test.each(["", "  ", "H7", "banana", "Cxyz", "7", "m7", "C/H", "C?", "C".repeat(10_000)])(
  "case %# of text that names no chord has no match",
  (query) => {
    expect(searchChords(query)).toEqual([]);
  },
);

test("a root alone suggests the common qualities first", () => {
  expect(listMatches("G").slice(0, 5)).toEqual(["G", "Gm", "G7", "Gm7", "Gmaj7"]);
});

test("a trailing slash suggests the inversions", () => {
  expect(listMatches("D7/")).toEqual(["D7", "D7/F#", "D7/A", "D7/C"]);
});

test.each([
  "f sharp minor",
  "b flat major seventh",
  "C diminished",
  "Cadd9",
  "C6/9",
  "E7(#9)",
  "Bm7b5",
  "D7/F#",
  "a minor 7 flat 5",
])("%s has a match at every keystroke", (query) => {
  const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
  expect(prefixes.filter((prefix) => searchChords(prefix).length === 0)).toEqual([]);
});

test("every chord is parsed from its stored, displayed and spoken name", () => {
  for (const root of ROOT_NAMES) {
    for (const { id, name } of CHORD_QUALITIES) {
      const chord = { root, quality: id };
      const names = [getChordName(chord), formatChordName(chord), `${root} ${name}`];
      expect(names.map(parseChordName)).toEqual([chord, chord, chord]);
    }
  }
});

test("any text gives only chords whose tones can be spelled", () => {
  const anyQuery = fc.string({ unit: fc.constantFrom(..."abCGmM#♭/ 79+-°(\\.") });
  fc.assert(
    fc.property(anyQuery, (query) => {
      const noteNames = searchChords(query)
        .flatMap(getChordTones)
        .map(({ noteName }) => noteName);
      expect(noteNames).not.toContain("");
    }),
    { seed: 5, numRuns: 500 },
  );
});
