import type { Middleware } from "@reduxjs/toolkit";
import { saveScore } from "@/store/library/thunks";
import type { AppDispatch, AppThunk, RootState } from "@/store/types";
import { markEditsSaved } from "./editorSlice";

const AUTOSAVE_DELAY_MS = 2000;
const MAX_AUTOSAVE_WAIT_MS = 10_000;

/** Saves the open score now, if it has unsaved edits. */
export function saveOpenScore(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { score, hasUnsavedEdits } = getState().editor;
    if (!score || !hasUnsavedEdits) return;
    // From here the record store owns the edit: it keeps a failed write and retries it.
    const save = dispatch(saveScore(score));
    dispatch(markEditsSaved());
    await save;
  };
}

/** Saves the open score after a pause in editing, and regularly during unbroken editing. */
export function createAutosaveMiddleware(): Middleware<object, RootState, AppDispatch> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let firstUnsavedEditMs = 0;

  return ({ dispatch, getState }) =>
    (next) =>
    (action) => {
      const previous = getState().editor;
      const result = next(action);
      const current = getState().editor;

      if (!current.hasUnsavedEdits) {
        clearTimeout(timer);
      } else if (current.score !== previous.score) {
        if (!previous.hasUnsavedEdits) firstUnsavedEditMs = Date.now();
        const remainingWaitMs = firstUnsavedEditMs + MAX_AUTOSAVE_WAIT_MS - Date.now();
        const delayMs = Math.min(AUTOSAVE_DELAY_MS, remainingWaitMs);
        clearTimeout(timer);
        timer = setTimeout(() => void dispatch(saveOpenScore()), delayMs);
      }
      return result;
    };
}
