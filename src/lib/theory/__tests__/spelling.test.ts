import { findPattern, PATTERNS_BY_CATEGORY, SCALES_AND_MODES } from "../patterns";
import { BUILT_IN_PROGRESSIONS } from "../progressions";
import {
  createDegreeLabels,
  createNoteLabels,
  createNoteSet,
  formatFormula,
  formatNotes,
  spellNotes,
  TONICS,
} from "../spelling";

const createScale = (tonic, patternId) => createNoteSet(tonic, findPattern(patternId).intervals);

test.each([
  ["F", "major", "F G A B♭ C D E"],
  ["F#", "major", "F♯ G♯ A♯ B C♯ D♯ E♯"],
  ["Db", "natural-minor", "C♯ D♯ E F♯ G♯ A B"],
  ["G#", "major", "A♭ B♭ C D♭ E♭ F G"],
  ["D", "harmonic-minor", "D E F G A B♭ C♯"],
  ["E", "altered", "E F G G♯ B♭ C D"],
  ["Db", "minor-second", "C♯ D"],
  ["Db", "minor-sixth", "C♯ A"],
  ["E", "blues", "E G A B♭ B D"],
  ["Eb", "blues", "E♭ G♭ A♭ A B♭ D♭"],
])("%s %s is spelled %s", (tonic, patternId, expectedNotes) => {
  expect(formatNotes(createScale(tonic, patternId))).toBe(expectedNotes);
});

test("every major and minor key uses each letter once", () => {
  for (const tonic of [...TONICS.major, ...TONICS.minor]) {
    for (const patternId of ["major", "natural-minor", "harmonic-minor"]) {
      const letters = spellNotes(createScale(tonic, patternId)).map((noteName) => noteName[0]);
      expect(new Set(letters).size).toBe(7);
    }
  }
});

test("notes outside a flat key are flats, whatever the setting", () => {
  expect(createNoteLabels(createScale("F", "major"), "sharps")[3]).toBe("E♭");
});

test("notes outside C major follow the setting", () => {
  expect(createNoteLabels(createScale("C", "major"), "sharps")[3]).toBe("D♯");
});

test("the tritone is a ♯4 in Lydian", () => {
  expect(createDegreeLabels(createScale("C", "lydian"))[6]).toBe("♯4");
});

test("a formula is written in degrees of the major scale", () => {
  expect(formatFormula(findPattern("blues").intervals)).toBe("R ♭3 4 ♭5 5 ♭7");
});

test.each([
  ["scales and modes", SCALES_AND_MODES, 24],
  ["arpeggios", PATTERNS_BY_CATEGORY.arpeggios, 12],
  ["intervals", PATTERNS_BY_CATEGORY.intervals, 12],
  ["progressions", BUILT_IN_PROGRESSIONS, 15],
])("the bundled %s reach their minimum count", (_, entries, minimumCount) => {
  expect(entries.length).toBeGreaterThanOrEqual(minimumCount);
});

test("every bundled pattern and progression is described in two sentences", () => {
  const entries = [...Object.values(PATTERNS_BY_CATEGORY).flat(), ...BUILT_IN_PROGRESSIONS];
  for (const { description } of entries) expect(description.match(/\.( |$)/g)).toHaveLength(2);
});
