import type { ReactNode } from "react";
import type { Exercise, ExerciseResult } from "@/lib/drills/exercise";

export interface ExerciseRunnerProps {
  title: string;
  /** Memoise it. A run in progress and its result keep the exercise that they started with. */
  exercise: Exercise;
  /** Called once for each run that reaches its end. */
  onResult?: (result: ExerciseResult) => void;
  /** Shows the pass mark, and whether a result reaches it. */
  passPercent?: number;
  /** Extra content under a result, such as the next step. `closeResult` returns to the set-up. */
  renderResultActions?: (result: ExerciseResult, closeResult: () => void) => ReactNode;
  /** Buttons added to the notice for a denied or failed microphone. */
  microphoneFallback?: ReactNode;
  /** Shows the result of the part that was played when a timed run is stopped early. */
  showsPartialResult?: boolean;
  headerActions?: ReactNode;
  /** Instructions and options, shown only before a run. */
  children?: ReactNode;
}
