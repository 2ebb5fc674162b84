import type { MicrophoneFrame } from "@/lib/audio/types";
import { STANDARD_A4_HZ } from "@/lib/instrument/pitch";
import type { Tuning } from "@/lib/instrument/tuning";
import { createListener, type Listener } from "@/lib/listening/listener";
import { createChangesEvaluator } from "./evaluators/changesEvaluator";
import { createStepsEvaluator } from "./evaluators/stepsEvaluator";
import { createTimedEvaluator } from "./evaluators/timedEvaluator";
import type { Evaluator } from "./evaluators/types";
import { DEFAULT_TOLERANCE_MS, type Exercise } from "./exercise";
import { createTimedPlan, listTargets } from "./timedPlan";

export interface Scorer extends Pick<Evaluator, "getResult" | "isFinished"> {
  /** Frame times count from the start of the run, less the latency. True if the result changed. */
  pushFrame: (frame: MicrophoneFrame) => boolean;
}

/** `tunings` includes the custom ones. */
export function createEvaluator(exercise: Exercise, tunings: readonly Tuning[]): Evaluator {
  if (exercise.kind === "steps") return createStepsEvaluator(exercise);
  if (exercise.kind === "changes") return createChangesEvaluator(exercise);
  return createTimedEvaluator(listTargets(exercise, createTimedPlan(exercise, tunings)), {
    toleranceMs: exercise.toleranceMs ?? DEFAULT_TOLERANCE_MS,
    countsExtraStrokes: exercise.checks === "rhythm",
  });
}

/** Connects `evaluator` to a listener, for the frames of one capture. */
export function createScorer(evaluator: Evaluator, a4Hz: number = STANDARD_A4_HZ): Scorer {
  let listen: Listener | undefined;
  return {
    pushFrame(frame) {
      listen ??= createListener(frame.sampleRate, a4Hz);
      return !evaluator.isFinished() && evaluator.processUpdate(listen(frame));
    },
    getResult: evaluator.getResult,
    isFinished: evaluator.isFinished,
  };
}
