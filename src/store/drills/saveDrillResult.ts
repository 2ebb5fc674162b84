import { createId } from "@/lib/common/createId";
import type { ExerciseResult } from "@/lib/drills/exercise";
import { hasHeardPlaying } from "@/lib/drills/results";
import type { DrillSetup } from "@/lib/drills/setup";
import { track } from "@/store/analytics/track";
import type { AppThunk } from "@/store/types";
import { addDrillRecord } from "./drillsSlice";

/** Adds a finished run to the history, unless no playing was heard in it. */
export function saveDrillResult(
  drillId: string,
  setup: DrillSetup,
  result: ExerciseResult,
): AppThunk {
  return (dispatch) => {
    if (!hasHeardPlaying(result.marks)) return;
    const { percent, changeCount, timing } = result;
    const at = new Date().toISOString();
    dispatch(addDrillRecord({ id: createId(), drillId, setup, at, percent, changeCount, timing }));
    dispatch(track("drill_completed", { area: "practice" }));
  };
}
