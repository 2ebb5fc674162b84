import type { MicrophoneFrame } from "@/lib/audio/types";
import { STANDARD_A4_HZ } from "@/lib/instrument/pitch";
import { BUILT_IN_TUNINGS, type Tuning } from "@/lib/instrument/tuning";
import { createListener, type Listener } from "@/lib/listening/listener";
import { DEFAULT_TOLERANCE_MS, type Exercise, type ExerciseResult } from "./exercise";
import { createChangesJudge } from "./judges/changesJudge";
import { createStepsJudge } from "./judges/stepsJudge";
import { createTimedJudge } from "./judges/timedJudge";
import type { Judge } from "./judges/types";
import { createTimedPlan, listTargets } from "./timedPlan";

export interface Scorer extends Pick<Judge, "getResult" | "isFinished"> {
  /** Frame times count from the start of the run, less the latency. True if the result changed. */
  pushFrame: (frame: MicrophoneFrame) => boolean;
}

/** `tunings` includes the custom ones. */
export function createJudge(exercise: Exercise, tunings: readonly Tuning[]): Judge {
  if (exercise.kind === "steps") return createStepsJudge(exercise);
  if (exercise.kind === "changes") return createChangesJudge(exercise);
  return createTimedJudge(listTargets(exercise, createTimedPlan(exercise, tunings)), {
    toleranceMs: exercise.toleranceMs ?? DEFAULT_TOLERANCE_MS,
    countsExtraStrokes: exercise.checks === "rhythm",
  });
}

/** Connects `judge` to a listener, for the frames of one capture. */
export function createScorer(judge: Judge, a4Hz: number = STANDARD_A4_HZ): Scorer {
  let listen: Listener | undefined;
  return {
    pushFrame(frame) {
      listen ??= createListener(frame.sampleRate, a4Hz);
      return !judge.isFinished() && judge.processUpdate(listen(frame));
    },
    getResult: judge.getResult,
    isFinished: judge.isFinished,
  };
}

/** Scores a whole run in a built-in tuning. Frame times count from the start of the run. */
export function scoreExercise(
  exercise: Exercise,
  frames: readonly MicrophoneFrame[],
): ExerciseResult {
  const scorer = createScorer(createJudge(exercise, BUILT_IN_TUNINGS));
  for (const frame of frames) scorer.pushFrame(frame);
  return scorer.getResult();
}
