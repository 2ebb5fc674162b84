import { PERFORMANCE_RATE, renderPerformance } from "@test/renderPerformance";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { scoreExercise } from "@test/scoreExercise";
import { renderPlucks, splitIntoFrames } from "@test/syntheticAudio";
import { BASS_TUNING, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createDrillExercise, createScoreExercise } from "../createDrillExercise";
import { PICKING_PATTERNS, STRUMMING_PATTERNS } from "../patterns";
import { computeTiming, findWorstMeasures } from "../results";
import { createExampleSequence } from "../sequences";
import { DEFAULT_SETUPS } from "../setup";

const buildDrill = (kind, fields, tuning = STANDARD_TUNING) =>
  createDrillExercise({ ...DEFAULT_SETUPS[kind], tempo: 110, measureCount: 1, ...fields }, tuning);

function buildRiff(...measures) {
  const score = buildScore(measures);
  return createScoreExercise(score, score.tracks[0].id, undefined);
}

const buildNote = (fret, marks) => buildBeat(4, [[3, fret, marks]]);
const RIFF = buildRiff([0, 2, 4, 5].map((fret) => buildNote(fret)));
const scorePerformance = (exercise, options) =>
  scoreExercise(exercise, renderPerformance(exercise, options));
const listKinds = ({ marks }) => marks.map(({ kind }) => kind);

/** The first beat of a riff is at 2 s, after its count-in. */
function scorePlucks(exercise, plucks) {
  const samples = renderPlucks(plucks, { durationSec: 4.5, sampleRate: PERFORMANCE_RATE });
  return scoreExercise(exercise, splitIntoFrames(samples, PERFORMANCE_RATE));
}

describe("a correct performance scores 100", () => {
  it.each(PICKING_PATTERNS)("in picking $name", ({ id }) => {
    expect(scorePerformance(buildDrill("picking", { patternId: id })).percent).toBe(100);
  });

  it.each(STRUMMING_PATTERNS)("in strumming $name", ({ pattern }) => {
    expect(scorePerformance(buildDrill("strumming", { pattern })).percent).toBe(100);
  });

  it("on a bass", () => {
    expect(scorePerformance(buildDrill("picking", {}, BASS_TUNING)).percent).toBe(100);
  });
});

describe("a riff", () => {
  it.each([
    [-0.1, "early"],
    [0.04, "hit"],
    [0.1, "late"],
  ])("played %f s from the click is %s", (delaySec, kind) => {
    expect(listKinds(scorePerformance(RIFF, { delaySec }))).toEqual(Array(4).fill(kind));
  });

  it("reports its average offset to within 10 ms", () => {
    const { averageMs } = scorePerformance(RIFF, { delaySec: 0.035 }).timing;
    expect(Math.abs(averageMs - 35)).toBeLessThanOrEqual(10);
  });

  it("scores nothing a semitone out", () => {
    expect(scorePerformance(RIFF, { semitones: 1 }).percent).toBe(0);
  });

  it("does not take one long note for repeated ones", () => {
    const result = scorePlucks(buildRiff([buildNote(0), buildNote(0)]), [
      { timeSec: 2, pitches: [55], durationSec: 2 },
    ]);
    expect(listKinds(result)).toEqual(["hit", "missed"]);
  });

  it("hears each note of an arpeggio that rings on", () => {
    const arpeggio = buildRiff(
      [
        [5, 3],
        [4, 2],
        [3, 0],
        [2, 1],
      ].map((position) => buildBeat(4, [position])),
    );
    const plucks = [48, 52, 55, 60].map((pitch, index) => ({
      timeSec: 2 + index / 2,
      pitches: [pitch],
      durationSec: 2,
    }));
    expect(scorePlucks(arpeggio, plucks).percent).toBe(100);
  });

  it("accepts a bent note at its target pitch", () => {
    expect(
      scorePerformance(buildRiff([buildNote(7, { technique: "bend" })]), { semitones: 2 }).percent,
    ).toBe(100);
  });

  it("marks only the range, once on each pass", () => {
    const range = { firstMeasureIndex: 1, lastMeasureIndex: 1 };
    const loop = { ...buildRiff([buildNote(0)], [buildNote(2)]), range, passCount: 2 };
    const { marks } = scorePerformance(loop);
    expect(marks).toMatchObject(Array(2).fill({ kind: "hit", addresses: [{ measureIndex: 1 }] }));
  });
});

it("penalises strokes in the gaps of a strumming pattern", () => {
  const frames = renderPerformance(buildDrill("strumming", { pattern: "DUDUDUDU" }));
  const result = scoreExercise(buildDrill("strumming", { pattern: "D-DU-UDU" }), frames);
  expect(result).toMatchObject({ extraCount: 2, percent: 75 });
});

it("summarises offsets as their mean and standard deviation", () => {
  const marks = [{ kind: "hit", offsetMs: -10 }, { kind: "hit", offsetMs: 30 }, { kind: "missed" }];
  expect(computeTiming(marks)).toEqual({ averageMs: 10, spreadMs: 20 });
});

it.each([
  ["it is muted", { muted: true }, {}],
  ["its volume is 0", { volume: 0 }, {}],
  ["another track is solo", {}, { solo: true }],
])("the example plays the player's track when %s", (_condition, playerFields, otherFields) => {
  const [track] = RIFF.score.tracks;
  const tracks = [
    { ...track, ...playerFields, sound: "nylon" },
    { ...track, ...otherFields, id: "other", order: 1 },
  ];
  const example = createExampleSequence(
    { ...RIFF, score: { ...RIFF.score, tracks } },
    { tunings: [STANDARD_TUNING], guitarSound: "steel" },
  );
  expect(example.getEvents(0, 10).filter(({ sound }) => sound === "nylon")).toHaveLength(4);
});

describe("the worst measures", () => {
  const buildMarks = (...kinds) =>
    kinds.map((kind, measureIndex) => ({ kind, addresses: [{ measureIndex }] }));

  it("are the neighbours that lost the most", () => {
    const marks = buildMarks("missed", "hit", "late", "missed", "hit");
    expect(findWorstMeasures(marks)).toEqual({ firstMeasureIndex: 2, lastMeasureIndex: 3 });
  });

  it("are null after a perfect run", () => {
    expect(findWorstMeasures(buildMarks("hit", "hit"))).toBeNull();
  });
});
