import { buildBeat, buildScore } from "@test/scoreBuilders";
import {
  deleteMeasures,
  findTimeSignatureRange,
  insertMeasures,
  setTempo,
  setTimeSignature,
} from "../measures";

const A_MAJOR = { fifths: 3, mode: "major" };
const buildBars = (bars) =>
  buildScore(
    bars.map((_, fret) => [buildBeat(4, [[6, fret]])]),
    { bars },
  );

test("deleting a measure leaves later music in its tempo and key", () => {
  const score = buildBars([{}, { tempo: 90, key: A_MAJOR }, {}]);
  const editedScore = deleteMeasures(score, { firstMeasureIndex: 0, lastMeasureIndex: 1 });
  expect(editedScore).toMatchObject({ tempo: 90, bars: [{ key: A_MAJOR }] });
});

test("deleting every measure leaves one empty measure", () => {
  const score = deleteMeasures(buildBars([{}, {}]), { firstMeasureIndex: 0, lastMeasureIndex: 1 });
  expect(score.tracks[0].measures).toEqual([{ index: 0, timeSig: "4/4", beats: [] }]);
});

test("a measure inserted at the start receives the key signature", () => {
  expect(insertMeasures(buildBars([{ key: A_MAJOR }]), 0, 1).bars).toEqual([{ key: A_MAJOR }, {}]);
});

test("inserting a measure keeps the identity of the beats that it moves", () => {
  const score = buildBars([{}]);
  const [, movedMeasure] = insertMeasures(score, 0, 1).tracks[0].measures;
  expect(movedMeasure.beats).toBe(score.tracks[0].measures[0].beats);
});

test("a time signature applies up to the next change", () => {
  const changeFrom = (score, index, timeSig) =>
    setTimeSignature(score, findTimeSignatureRange(score, index), timeSig);
  const score = changeFrom(changeFrom(buildBars([{}, {}, {}]), 2, "6/8"), 0, "3/4");
  expect(score.tracks[0].measures.map((measure) => measure.timeSig)).toEqual(["3/4", "3/4", "6/8"]);
});

test("setting the tempo already in force removes the tempo change", () => {
  expect(setTempo(buildBars([{}, { tempo: 90 }]), 1, 120).bars).toEqual([{}, {}]);
});

test("inserting past the limit of 5,000 measures is rejected", () => {
  expect(() => insertMeasures(buildBars([{}]), 1, 5000)).toThrow("tooManyMeasures");
});
