import { getPitchAt } from "@/lib/instrument/geometry";
import {
  BUILT_IN_TUNINGS,
  createInstrument,
  findTuning,
  STANDARD_TUNING,
} from "@/lib/instrument/tuning";
import { isCagedTuning, listCagedShapes, listSharedPositions } from "../caged";
import {
  createAscendingRun,
  createIntervalPair,
  listBoxes,
  listThreeNoteFingerings,
} from "../fingerings";
import { findPattern, INTERVALS } from "../patterns";
import { FIRST_OCTAVE } from "../positions";
import { createNoteSet, KEY_MODES, TONICS } from "../spelling";

const guitar = createInstrument(STANDARD_TUNING);
const createScale = (tonic, patternId) => createNoteSet(tonic, findPattern(patternId).intervals);
const getPitches = (instrument, positions) =>
  positions.map((position) => getPitchAt(instrument, position));

/** Formats the frets of each string, lowest string first. */
function formatFingering(positions) {
  const listFrets = (string) =>
    positions.filter((position) => position.string === string).map(({ fret }) => fret);
  return [6, 5, 4, 3, 2, 1].map((string) => listFrets(string).join(",") || "x").join(" ");
}

test("A minor pentatonic has the five textbook boxes", () => {
  expect(listBoxes(guitar, createScale("A", "minor-pentatonic")).map(formatFingering)).toEqual([
    "5,8 5,7 5,7 5,7 5,8 5,8",
    "8,10 7,10 7,10 7,9 8,10 8,10",
    "10,12 10,12 10,12 9,12 10,13 10,12",
    "0,3 0,3 0,2 0,2 1,3 0,3",
    "3,5 3,5 2,5 2,5 3,5 3,5",
  ]);
});

test("G major has the five textbook boxes", () => {
  expect(listBoxes(guitar, createScale("G", "major")).map(formatFingering)).toEqual([
    "2,3,5 2,3,5 2,4,5 2,4,5 3,5 2,3,5",
    "5,7,8 5,7 4,5,7 4,5,7 5,7,8 5,7,8",
    "7,8,10 7,9,10 7,9,10 7,9 7,8,10 7,8,10",
    "10,12 9,10,12 9,10,12 9,11,12 10,12,13 10,12",
    "12,14,15 12,14,15 12,14 11,12,14 12,13,15 12,14,15",
  ]);
});

test("the first blues box has its upper ♭5 on string 3", () => {
  expect(formatFingering(listBoxes(guitar, createScale("A", "blues"))[0])).toBe(
    "5,8 5,6,7 5,7 5,7,8 5,8 5,8",
  );
});

test("the first three-note fingering of G major starts on its root", () => {
  expect(formatFingering(listThreeNoteFingerings(guitar, createScale("G", "major"))[0])).toBe(
    "3,5,7 3,5,7 4,5,7 4,5,7 5,7,8 5,7,8",
  );
});

test("a run in drop D skips no note across the fifth between its lowest strings", () => {
  const dropD = createInstrument(findTuning(BUILT_IN_TUNINGS, "drop-d"));
  const run = createAscendingRun(dropD, createScale("A", "major"), FIRST_OCTAVE);
  expect(getPitches(dropD, run).slice(0, 8)).toEqual([45, 47, 49, 50, 52, 54, 56, 57]);
});

describe.each([FIRST_OCTAVE, { firstFret: 0, lastFret: 4 }, { firstFret: 5, lastFret: 9 }])(
  "frets $firstFret–$lastFret",
  (fretWindow) => {
    test.each(BUILT_IN_TUNINGS)("each interval is played at its exact size in $name", (tuning) => {
      const instrument = createInstrument(tuning);
      for (const tonic of TONICS.major) {
        const sizes = INTERVALS.map(({ id }) => {
          const pair = createIntervalPair(instrument, createScale(tonic, id), fretWindow);
          const [lowerPitch, upperPitch] = getPitches(instrument, pair);
          return upperPitch - lowerPitch;
        });
        expect(sizes).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
      }
    });
  },
);

test("the shapes of C major spell CAGED up the neck", () => {
  const shapes = listCagedShapes(guitar, "C", "major").slice(0, 5);
  expect(shapes.map(({ name, positions }) => `${name}: ${formatFingering(positions)}`)).toEqual([
    "C: x 3 2 0 1 0",
    "A: x 3 5 5 5 3",
    "G: 8 7 5 5 5 8",
    "E: 8 10 10 9 8 8",
    "D: x x 10 12 13 12",
  ]);
});

test.each(KEY_MODES)("every %s CAGED shape shares a note with the next", (mode) => {
  for (const root of TONICS[mode]) {
    const shapes = listCagedShapes(guitar, root, mode);
    for (const [index, nextShape] of shapes.slice(1).entries()) {
      expect(listSharedPositions(shapes[index], nextShape)).not.toEqual([]);
    }
  }
});

test("CAGED holds only where the top six strings have standard intervals", () => {
  const tunings = BUILT_IN_TUNINGS.filter((tuning) => isCagedTuning(createInstrument(tuning)));
  expect(tunings.map(({ id }) => id)).toEqual([
    "standard",
    "half-step-down",
    "whole-step-down",
    "seven-string",
  ]);
});
