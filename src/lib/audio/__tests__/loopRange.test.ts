import fc from "fast-check";
import { MIN_LOOP_SEC, setLoopEnd, setLoopStart } from "@/lib/audio/loopRange";

const DURATION_SEC = 60;

test("setting A and then B loops between them", () => {
  const loop = setLoopEnd(setLoopStart(null, 10, DURATION_SEC), 20, DURATION_SEC);
  expect(loop).toEqual({ startSec: 10, endSec: 20 });
});

test("setting A after B loops to the end of the file", () => {
  const loop = setLoopStart({ startSec: 10, endSec: 20 }, 30, DURATION_SEC);
  expect(loop).toEqual({ startSec: 30, endSec: DURATION_SEC });
});

test("any sequence of points gives a playable loop inside the file", () => {
  const edit = fc.tuple(
    fc.constantFrom(setLoopStart, setLoopEnd),
    fc.integer({ min: -8, max: 260 }),
  );
  const property = fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
    let loop = null;
    for (const [setPoint, quarterSeconds] of edits) {
      loop = setPoint(loop, quarterSeconds / 4, DURATION_SEC);
    }
    expect(loop.startSec).toBeGreaterThanOrEqual(0);
    expect(loop.endSec).toBeLessThanOrEqual(DURATION_SEC);
    expect(loop.endSec - loop.startSec).toBeGreaterThanOrEqual(MIN_LOOP_SEC);
  });
  fc.assert(property, { seed: 1 });
});
