import fc from "fast-check";
import { getPitchAt } from "../geometry";
import { chooseStrings, LOWEST_POSITION_COST } from "../stringChooser";
import { createInstrument, STANDARD_TUNING } from "../tuning";

const guitar = createInstrument(STANDARD_TUNING);
const chordArbitrary = fc.array(fc.integer({ min: 35, max: 92 }), { maxLength: 9 });
const placeChord = (pitches) => chooseStrings([pitches], guitar, LOWEST_POSITION_COST)[0];

test("the notes of an open C chord take the open shape", () => {
  expect(placeChord([48, 52, 55, 60, 64]).map(({ fret }) => fret)).toEqual([3, 2, 0, 1, 0]);
});

test("a pitch below the lowest string has no position", () => {
  expect(placeChord([38, 45])).toEqual([null, { string: 5, fret: 0 }]);
});

test("a transition cost keeps the hand near a note that has only one position", () => {
  const cost = {
    getShapeCost: () => 0,
    getTransitionCost: ([previous], [next]) => Math.abs(previous.fret - next.fret),
  };
  const [[firstPosition]] = chooseStrings([[79], [88]], guitar, cost);
  expect(firstPosition).toEqual({ string: 3, fret: 24 });
});

test("every chosen position sounds its pitch", () => {
  fc.assert(
    fc.property(chordArbitrary, (pitches) => {
      const soundingPitches = placeChord(pitches).map((position, index) =>
        position ? getPitchAt(guitar, position) : pitches[index],
      );
      expect(soundingPitches).toEqual(pitches);
    }),
    { seed: 1 },
  );
});

test("no string is given two notes", () => {
  fc.assert(
    fc.property(chordArbitrary, (pitches) => {
      const strings = placeChord(pitches).flatMap((position) => position?.string ?? []);
      expect(new Set(strings).size).toBe(strings.length);
    }),
    { seed: 2 },
  );
});
