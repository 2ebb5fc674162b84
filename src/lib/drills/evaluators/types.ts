import type { ExerciseResult } from "@/lib/drills/exercise";
import type { ListenerUpdate } from "@/lib/listening/listener";

/** An untimed run ignores its start: the tap on Start, and the tail of any earlier playback. */
export const LEAD_IN_SEC = 0.4;

/** Scores one run. Times count from its start, with the latency removed. */
export interface Evaluator {
  /** Returns whether the result changed. */
  processUpdate: (update: ListenerUpdate) => boolean;
  /** Returns the result of what has been played so far. */
  getResult: () => ExerciseResult;
  isFinished: () => boolean;
}
