import { readScore } from "@/store/library/thunks";
import type { AppThunk } from "@/store/types";
import { saveOpenScore } from "./autosave";
import { refreshSession } from "./commands";
import { setOpenScore } from "./editorSlice";

/** Saves and closes the score with `scoreId`, if it is the open one. */
export function closeScore(scoreId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().editor.score?.id !== scoreId) return;
    void dispatch(saveOpenScore());
    dispatch(setOpenScore(null));
  };
}

/**
 * Opens a stored score unless `signal` aborts first. Resolves to whether the score exists, and
 * rejects if it cannot be read.
 */
export function openScore(scoreId: string, signal?: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const score = await dispatch(readScore(scoreId));
    if (score && !signal?.aborted && getState().editor.score?.id !== scoreId) {
      void dispatch(saveOpenScore());
      dispatch(setOpenScore(score));
      dispatch(refreshSession());
    }
    return score !== null;
  };
}
