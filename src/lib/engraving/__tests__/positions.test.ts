import { buildBeat, buildScore } from "@test/scoreBuilders";
import { TICKS_PER_QUARTER } from "@/lib/score/time";
import { createLargeScore } from "../../../../bench/support/largeScore";
import { findBeatAtPoint, locateBarline, locateBeat, locateTick } from "../layout/positions";
import { getStringY } from "../layout/system";
import { layOutScore } from "./engraveScore";

const getBeatX = (layout, beatIndex) =>
  locateBeat(layout, { measureIndex: 0, voiceIndex: 0, beatIndex }).x;
const getMeasureEnd = (layout) => ({ x: locateBarline(layout, 0, "right").x - 1, y: 0 });

test("a tap on any beat and string finds that beat and string", () => {
  const layout = layOutScore(createLargeScore(12), { width: 280 });
  for (const { measureIndex, measure } of layout.plans) {
    for (const beatIndex of measure.beats.keys()) {
      const expected = { measureIndex, voiceIndex: 0, beatIndex, string: 1 + (beatIndex % 6) };
      const { systemIndex, x } = locateBeat(layout, expected);
      const system = layout.systems[systemIndex];
      const y = layout.systemTops[systemIndex] + getStringY(system, expected.string) * system.scale;
      expect(findBeatAtPoint(layout, { x, y }, 0)).toEqual(expected);
    }
  }
});

test("a tap at the end of a short measure finds the empty slot", () => {
  const layout = layOutScore(buildScore([[buildBeat(4, [[1, 0]])]]));
  expect(findBeatAtPoint(layout, getMeasureEnd(layout), 0).beatIndex).toBe(1);
});

test("a tap at the end of a full measure finds its last beat", () => {
  const layout = layOutScore(buildScore([[buildBeat(1, [[1, 0]])]]));
  expect(findBeatAtPoint(layout, getMeasureEnd(layout), 0).beatIndex).toBe(0);
});

test("a tap in a voice that has no beats finds its first slot", () => {
  const layout = layOutScore(buildScore());
  expect(findBeatAtPoint(layout, getMeasureEnd(layout), 1)).toMatchObject({
    voiceIndex: 1,
    beatIndex: 0,
  });
});

test("a tap on a notehead finds the string of that note", () => {
  const layout = layOutScore(
    buildScore([
      [
        buildBeat(1, [
          [2, 6],
          [5, 0],
        ]),
      ],
    ]),
  );
  const point = { x: getBeatX(layout, 0), y: layout.systems[0].bandTops.notation };
  expect(findBeatAtPoint(layout, point, 0).string).toBe(2);
});

test("the playhead is midway between two beats halfway through the first", () => {
  const layout = layOutScore(buildScore([[buildBeat(4, [[1, 0]]), buildBeat(4, [[1, 2]])]]));
  const expectedX = (getBeatX(layout, 0) + getBeatX(layout, 1)) / 2;
  expect(locateTick(layout, 0, TICKS_PER_QUARTER / 2).x).toBeCloseTo(expectedX);
});

test("the playhead stays in its measure when another track makes the bar longer", () => {
  const layout = layOutScore(buildScore([[], []]));
  expect(locateTick(layout, 0, 9 * TICKS_PER_QUARTER).x).toBeCloseTo(
    locateBarline(layout, 0, "right").x,
  );
});
