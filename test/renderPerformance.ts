// A synthetic player for any exercise, for unit tests, browser tests and benchmarks.
import type { MicrophoneFrame } from "@/lib/audio/types";
import { createRange } from "@/lib/common/math";
import { getStepPitches } from "@/lib/drills/builders";
import { CHANGES_COUNT_IN_SEC } from "@/lib/drills/evaluators/changesEvaluator";
import type { ChangesExercise, Exercise, TimedExercise } from "@/lib/drills/exercise";
import { createTimedPlan, listTargets } from "@/lib/drills/timedPlan";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { renderPlucks, splitIntoFrames, type TimedPluck } from "./syntheticAudio";

/** The listener's own rate, which keeps long exercises quick to render. */
export const PERFORMANCE_RATE = 12_000;

const STEP_INTERVAL_SEC = 0.7;
/** Synthetic strings have no pick noise, so each is damped just before the next attack. */
const RING_RATIO = 0.75;
const TAIL_SEC = 1.5;
const DEAD_NOTE_PITCH = 45;

function listChangesPlucks(exercise: ChangesExercise): TimedPluck[] {
  const { chords, instrument, durationSec, targetChangeCount } = exercise;
  const intervalSec = Math.min(STEP_INTERVAL_SEC, durationSec / (targetChangeCount + 1));
  return createRange(0, targetChangeCount).map((index) => ({
    timeSec: CHANGES_COUNT_IN_SEC + index * intervalSec,
    pitches: getStepPitches(chords[index % chords.length], instrument),
  }));
}

function listTimedPlucks(exercise: TimedExercise): TimedPluck[] {
  const plan = createTimedPlan(exercise, BUILT_IN_TUNINGS);
  return listTargets({ ...exercise, checks: "notes" }, plan).map(({ timeSec, pitches }) => ({
    timeSec,
    pitches: pitches.length > 0 ? pitches : [DEAD_NOTE_PITCH],
  }));
}

function listPlucks(exercise: Exercise): TimedPluck[] {
  if (exercise.kind === "timed") return listTimedPlucks(exercise);
  if (exercise.kind === "changes") return listChangesPlucks(exercise);
  return exercise.steps.map((step, index) => ({
    timeSec: (index + 1) * STEP_INTERVAL_SEC,
    pitches: getStepPitches(step, exercise.instrument),
  }));
}

/** Plays `exercise` correctly, or transposed by `semitones` and late by `delaySec`. */
export function renderPerformance(
  exercise: Exercise,
  { semitones = 0, delaySec = 0 }: { semitones?: number; delaySec?: number } = {},
): MicrophoneFrame[] {
  const plucks = listPlucks(exercise).map(({ timeSec, pitches }, index, allPlucks) => ({
    timeSec: timeSec + delaySec,
    pitches: pitches.map((pitch) => pitch + semitones),
    durationSec:
      RING_RATIO *
      Math.min(STEP_INTERVAL_SEC, (allPlucks[index + 1]?.timeSec ?? Infinity) - timeSec),
    strumIntervalSec: 0.005,
  }));
  const durationSec = (plucks.at(-1)?.timeSec ?? 0) + TAIL_SEC;
  const samples = renderPlucks(plucks, { durationSec, sampleRate: PERFORMANCE_RATE });
  return splitIntoFrames(samples, PERFORMANCE_RATE);
}
