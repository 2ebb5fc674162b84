import { createId } from "@/lib/common/createId";
import { DRILL_MODES, PROMPT_COUNT, summarizeAnswers } from "@/lib/trainer/drills";
import { getTotalsKey } from "@/lib/trainer/positionTotals";
import type { DrillSetup } from "@/lib/trainer/prompts/createPrompt";
import type { DrillSession } from "@/lib/trainer/session";
import { track } from "@/store/analytics/track";
import type { AppThunk } from "@/store/types";
import { addDrillResult, recordAnswer } from "./trainerProgressSlice";

/** Adds the session's latest answer to its position's totals, and saves a result after the last. */
export function saveLatestAnswer(
  { drillId, instrument }: DrillSetup,
  { prompt, answers }: DrillSession,
): AppThunk {
  return (dispatch) => {
    if (prompt.target) {
      const totalsKey = getTotalsKey(instrument, DRILL_MODES[drillId], prompt.target);
      dispatch(recordAnswer({ totalsKey, answer: answers[answers.length - 1] }));
    }
    if (answers.length < PROMPT_COUNT) return;
    const at = new Date().toISOString();
    dispatch(addDrillResult({ id: createId(), at, ...summarizeAnswers(drillId, answers) }));
    dispatch(track("drill_completed", { area: "fretboard" }));
  };
}
