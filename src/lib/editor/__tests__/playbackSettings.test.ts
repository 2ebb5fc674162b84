import { buildScore } from "@test/scoreBuilders";
import { deleteMeasures, insertMeasures } from "@/lib/score/edits/measures";
import { findMeasureSplice } from "@/lib/score/measureSplice";
import { enableTrainer, shiftLoop } from "../playbackSettings";

const buildRange = (firstMeasureIndex, lastMeasureIndex) => ({
  firstMeasureIndex,
  lastMeasureIndex,
});

const SCORE = buildScore([[], [], [], [], []], {
  bars: [{ key: { fifths: 3, mode: "major" } }, { tempo: 90 }, {}, {}, {}],
});
const SETTINGS = enableTrainer({ speedPercent: 100, loop: buildRange(2, 3), trainer: null }, 5);

const shiftSettings = (settings, previousScore, score) =>
  shiftLoop(settings, findMeasureSplice(previousScore.bars, score.bars));

test.each([
  ["inserting at the start of the score", insertMeasures(SCORE, 0, 2), [4, 5]],
  ["inserting directly before it", insertMeasures(SCORE, 2, 1), [3, 4]],
  ["inserting inside it", insertMeasures(SCORE, 3, 1), [2, 4]],
  ["inserting directly after it", insertMeasures(SCORE, 4, 1), [2, 3]],
  ["appending", insertMeasures(SCORE, 5, 1), [2, 3]],
  ["deleting before it", deleteMeasures(SCORE, buildRange(0, 1)), [0, 1]],
  ["deleting across its start", deleteMeasures(SCORE, buildRange(1, 2)), [1, 1]],
  ["deleting across its end", deleteMeasures(SCORE, buildRange(3, 4)), [2, 2]],
])("a loop keeps its measures after %s", (_name, editedScore, expected) => {
  expect(shiftSettings(SETTINGS, SCORE, editedScore).loop).toEqual(buildRange(...expected));
});

test("undoing an insertion restores the loop's range", () => {
  const editedScore = insertMeasures(SCORE, 1, 3);
  const shiftedSettings = shiftSettings(SETTINGS, SCORE, editedScore);
  expect(shiftSettings(shiftedSettings, editedScore, SCORE)).toEqual(SETTINGS);
});

test("deleting every measure of a loop disables it and its trainer", () => {
  const editedScore = deleteMeasures(SCORE, buildRange(2, 3));
  expect(shiftSettings(SETTINGS, SCORE, editedScore)).toMatchObject({ loop: null, trainer: null });
});
