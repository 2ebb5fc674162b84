import type { MicrophoneFrame } from "@/lib/audio/types";
import type { Exercise, ExerciseResult } from "@/lib/drills/exercise";
import { createEvaluator, createScorer } from "@/lib/drills/scorer";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";

/** Scores a whole run in a built-in tuning. Frame times count from the start of the run. */
export function scoreExercise(
  exercise: Exercise,
  frames: readonly MicrophoneFrame[],
): ExerciseResult {
  const scorer = createScorer(createEvaluator(exercise, BUILT_IN_TUNINGS));
  for (const frame of frames) scorer.pushFrame(frame);
  return scorer.getResult();
}
