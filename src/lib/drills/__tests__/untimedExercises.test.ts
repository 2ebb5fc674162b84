import { renderPerformance, PERFORMANCE_RATE } from "@test/renderPerformance";
import { scoreExercise } from "@test/scoreExercise";
import {
  concatenateSignals,
  createNoise,
  createSilence,
  createSine,
  mixSignals,
  renderPlucks,
  splitIntoFrames,
} from "@test/syntheticAudio";
import fc from "fast-check";
import { createRange } from "@/lib/common/math";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { findExerciseChord, getStepPitches } from "../builders";
import { createEvaluator, createScorer } from "../scorer";

const instrument = createInstrument(STANDARD_TUNING);
const sampleRate = PERFORMANCE_RATE;
const OPEN_G = { string: 3, fret: 0 };

const getChord = (name) => findExerciseChord(name, instrument);
const getPitches = (name) => getStepPitches(getChord(name), instrument);
const buildSteps = (...steps) => ({ kind: "steps", instrument, steps });

function renderFrames(plucks) {
  const durationSec = plucks.at(-1).timeSec + 1.5;
  return splitIntoFrames(renderPlucks(plucks, { durationSec, sampleRate }), sampleRate);
}

const scoreStep = (step, pitches, options = {}) =>
  scoreExercise(buildSteps(step), renderFrames([{ timeSec: 0.6, pitches, ...options }]));

describe("a note", () => {
  it("passes at any pitch of a bass or a guitar", () => {
    fc.assert(
      fc.property(fc.integer({ min: 23, max: 88 }), (pitch) => {
        const exercise = {
          ...buildSteps({ string: 1, fret: 0 }),
          instrument: { openPitches: [pitch], capo: 0 },
        };
        expect(scoreExercise(exercise, renderPerformance(exercise)).percent).toBe(100);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it.each([56, 53, 43, 67, 62])(
    "fails when pitch %i is played for G3, and names it",
    (heardPitch) => {
      expect(scoreStep(OPEN_G, [heardPitch]).marks).toEqual([{ kind: "missed", heardPitch }]);
    },
  );

  it("passes on a string that is 25 cents flat", () => {
    expect(scoreStep(OPEN_G, [54.75]).percent).toBe(100);
  });

  it("follows the A4 reference", () => {
    const scorer = createScorer(createEvaluator(buildSteps(OPEN_G), []), 430);
    renderFrames([{ timeSec: 0.6, pitches: [54.4] }]).forEach(scorer.pushFrame);
    expect(scorer.getResult().percent).toBe(100);
  });

  it("passes on a bright low string with no fundamental", () => {
    const harmonics = createRange(2, 24).map((number) =>
      createSine(82.41 * number, {
        durationSec: 1,
        levelDbfs: number > 10 ? -32 : -38,
        sampleRate,
      }),
    );
    const samples = concatenateSignals(
      createSilence({ durationSec: 0.6, sampleRate }),
      mixSignals(...harmonics),
    );
    const exercise = buildSteps({ string: 6, fret: 0 });
    expect(scoreExercise(exercise, splitIntoFrames(samples, sampleRate)).percent).toBe(100);
  });

  it("is not attempted by damping one string while another rings", () => {
    const frames = renderFrames([
      { timeSec: 0.6, pitches: [55], durationSec: 1.2 },
      { timeSec: 1.2, pitches: [59], durationSec: 1.5 },
    ]);
    const exercise = buildSteps(OPEN_G, { string: 2, fret: 0 }, OPEN_G);
    expect(scoreExercise(exercise, frames).marks).toHaveLength(2);
  });

  it("is not attempted by a knock", () => {
    const silence = createSilence({ durationSec: 0.8, sampleRate });
    const knock = createNoise({ durationSec: 0.03, levelDbfs: -15, sampleRate });
    const frames = splitIntoFrames(concatenateSignals(silence, knock, silence), sampleRate);
    expect(scoreExercise(buildSteps(OPEN_G), frames).marks).toEqual([]);
  });

  it("is not attempted by the tail of earlier playback", () => {
    expect(scoreStep(OPEN_G, [55], { timeSec: 0.2 }).marks).toEqual([]);
  });
});

describe("a chord", () => {
  it.each([
    ["E", "Em"],
    ["Em", "E"],
    ["A", "Am"],
    ["Am", "A"],
    ["C", "Am"],
    ["Am", "C"],
  ])("%s does not pass for %s", (playedName, expectedName) => {
    expect(scoreStep(getChord(expectedName), getPitches(playedName)).marks).toMatchObject([
      { kind: "missed" },
    ]);
  });

  it("is one attempt when it is strummed slowly", () => {
    const frames = renderFrames([
      { timeSec: 0.6, pitches: getPitches("G"), strumIntervalSec: 0.08 },
    ]);
    expect(scoreExercise(buildSteps(getChord("G"), getChord("C")), frames).marks).toEqual([
      { kind: "hit" },
    ]);
  });

  it("names the string that is muffled", () => {
    expect(scoreStep(getChord("D"), [50, 57, 62]).marks).toEqual([
      { kind: "missed", missingPitch: 66 },
    ]);
  });
});

describe("chord changes", () => {
  const exercise = {
    kind: "changes",
    instrument,
    chords: ["C", "G"].map(getChord),
    durationSec: 3,
    targetChangeCount: 4,
  };

  function countChanges(...names) {
    const plucks = names.map((name, index) => ({
      timeSec: 3 + 0.7 * index,
      pitches: getPitches(name),
      durationSec: 0.6,
    }));
    return scoreExercise(exercise, renderFrames(plucks)).changeCount;
  }

  it("score 100 at the target count", () => {
    expect(scoreExercise(exercise, renderPerformance(exercise)).percent).toBe(100);
  });

  it("ignore a repeated strum", () => {
    expect(countChanges("C", "C", "G", "G")).toBe(1);
  });

  it("ignore a change to another chord", () => {
    expect(countChanges("C", "D", "C", "G")).toBe(1);
  });

  it("stop counting when the time is up", () => {
    expect(countChanges("C", "G", "C", "G", "C", "G", "C")).toBe(4);
  });
});
