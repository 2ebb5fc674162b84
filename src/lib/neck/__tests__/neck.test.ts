import {
  getFretX,
  getHalfWidthMm,
  getStringGaugeMm,
  getStringY,
  NECK_END_X,
  SCALE_LENGTH_MM,
} from "../dimensions";
import { createNeckSurfaces } from "../neckSurfaces";
import { getStringDisplacementMm } from "../strings";

test("the 12th fret halves the string", () => {
  expect(getFretX(12)).toBeCloseTo(SCALE_LENGTH_MM / 2);
});

test("the first fret follows the luthier's rule of 17.817", () => {
  expect(getFretX(1)).toBeCloseTo(SCALE_LENGTH_MM / 17.817);
});

describe.each([4, 5, 6, 7])("a neck with %i strings", (stringCount) => {
  test("keeps its outer strings over the tapered fretboard", () => {
    const marginsMm = [0, NECK_END_X].map(
      (x) => getHalfWidthMm(stringCount, x) + getStringY(stringCount, 0, x),
    );
    expect(Math.min(...marginsMm)).toBeGreaterThan(3);
  });

  test("has each string thinner than the one below it", () => {
    for (let index = 1; index < stringCount; index++)
      expect(getStringGaugeMm(stringCount, index)).toBeLessThan(
        getStringGaugeMm(stringCount, index - 1),
      );
  });

  test("has a unit normal at every vertex", () => {
    const lengths = Object.values(createNeckSurfaces(stringCount)).flatMap(({ normals }) =>
      Array.from({ length: normals.length / 3 }, (_, index) =>
        Math.hypot(...normals.subarray(index * 3, index * 3 + 3)),
      ),
    );
    expect(Math.min(...lengths)).toBeCloseTo(1);
  });
});

test("a string moves only between its pluck and the end of its decay", () => {
  const isDisplaced = [-0.1, 0, 2].map(
    (elapsedSec) => getStringDisplacementMm(0, elapsedSec) !== 0,
  );
  expect(isDisplaced).toEqual([false, true, false]);
});
