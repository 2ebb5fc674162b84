import type { Exercise, ExerciseResult } from "@/lib/drills/exercise";

export interface StageProps<Kind extends Exercise = Exercise> {
  exercise: Kind;
  result: ExerciseResult;
  /** "example" is the app playing the exercise, with the microphone off. */
  phase: "ready" | "example" | "running" | "finished";
}
