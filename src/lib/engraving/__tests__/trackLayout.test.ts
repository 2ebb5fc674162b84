import { buildBeat, buildScore } from "@test/scoreBuilders";
import fc from "fast-check";
import { produce } from "immer";
import { createLargeScore } from "../../../../bench/support/largeScore";
import { layOutScore, PHONE_WIDTH } from "./engraveScore";

const getMeasures = (score) => score.tracks[0].measures;
const getSystemWidth = (system) => system.measures.at(-1).right * system.scale;

/** Leaves out the fields that only repeat the beats of `columns`. */
function serializeSystems({ systems, systemTops }) {
  const omittedKeys = ["voices", "measure", "beat"];
  return JSON.stringify({ systems, systemTops }, (key, value) =>
    omittedKeys.includes(key) ? undefined : value,
  );
}

const EDITS = [
  (score, index) => getMeasures(score)[index].beats.push(buildBeat(16, [[1, 14]])),
  (score, index) => getMeasures(score)[index].beats.splice(0),
  (score, index) => (getMeasures(score)[index].secondVoice = [buildBeat(1, [[6, 0]])]),
  (score, index) => (getMeasures(score)[index].timeSig = "12/8"),
  (score, index) => (score.bars[index].key = { fifths: (index % 15) - 7, mode: "major" }),
  (score, index) => (score.bars[index] = { repeatStart: true, endings: [1] }),
  (score, index) => (score.tempo = 60 + index),
  (score, index) => {
    getMeasures(score).splice(index, 1);
    score.bars.splice(index, 1);
  },
  (score, index) => {
    getMeasures(score).splice(index + 1, 0, { index: index + 1, timeSig: "4/4", beats: [] });
    score.bars.splice(index + 1, 0, {});
  },
];

test("a layout updated after any edits equals a fresh layout", () => {
  const editArbitrary = fc.tuple(fc.constantFrom(...EDITS), fc.nat(11));
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(editsArbitrary, fc.constantFrom(440, 1000), (edits, width) => {
      let score = createLargeScore(10);
      let layout = layOutScore(score, { width });
      for (const [applyEdit, index] of edits) {
        score = produce(
          score,
          (draft) => void applyEdit(draft, Math.min(index, draft.bars.length - 1)),
        );
        layout = layOutScore(score, { width }, layout);
      }
      expect(serializeSystems(layout)).toBe(serializeSystems(layOutScore(score, { width })));
    }),
    { seed: 2, numRuns: 150 },
  );
});

test("changing a fret replaces only its own system", () => {
  const score = buildScore(Array.from({ length: 400 }, () => [buildBeat(1, [[1, 0]])]));
  const layout = layOutScore(score);
  const editedScore = produce(score, (draft) => {
    getMeasures(draft)[200].beats[0].notes[0].fret = 3;
  });
  const { systems } = layOutScore(editedScore, {}, layout);
  const newSystemCount = systems.filter((system) => !layout.systems.includes(system)).length;
  expect(newSystemCount).toBe(1);
});

test("every measure is in one system, in order", () => {
  const { systems, plans } = layOutScore(createLargeScore(40));
  const measureIndices = systems.flatMap(({ measures }) =>
    measures.map(({ plan }) => plan.measureIndex),
  );
  expect(measureIndices).toEqual([...plans.keys()]);
});

test("every system but the last fills the width", () => {
  const { systems } = layOutScore(createLargeScore(40));
  for (const system of systems.slice(0, -1))
    expect(getSystemWidth(system)).toBeCloseTo(PHONE_WIDTH);
});

test("a measure too dense for the width shrinks to fit", () => {
  const score = buildScore([Array.from({ length: 32 }, () => buildBeat(32, [[1, 12]]))]);
  const [system] = layOutScore(score).systems;
  expect(system.scale).toBeLessThan(1);
  expect(getSystemWidth(system)).toBeCloseTo(PHONE_WIDTH);
});
