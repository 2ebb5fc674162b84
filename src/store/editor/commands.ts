import { type CommandOutcome, runCommand } from "@/lib/editor/runCommand";
import type { EditorCommand, EditSession } from "@/lib/editor/session";
import { selectTunings } from "@/store/tunings/selectors";
import type { AppThunk, RootState } from "@/store/types";
import { moveInHistory, updateSession } from "./editorSlice";

/** Returns a new object on each call, so it suits thunks and event handlers but not hooks. */
export function getEditSession({ editor }: RootState): EditSession | null {
  return editor.score && { ...editor, score: editor.score };
}

/** Computes the outcome of `command` without applying it. Throws EditRejectedError. */
export function prepareCommand(command: EditorCommand): AppThunk<CommandOutcome | null> {
  return (_dispatch, getState) => {
    const session = getEditSession(getState());
    return session && runCommand(session, command, selectTunings(getState()));
  };
}

export function applyOutcome({ session, undoGroup }: CommandOutcome): AppThunk {
  return (dispatch) => {
    dispatch(updateSession({ session, undoGroup, updatedAt: new Date().toISOString() }));
  };
}

/** Applies a command that needs no confirmation. Throws EditRejectedError. */
export function applyCommand(command: EditorCommand): AppThunk {
  return (dispatch) => {
    const outcome = dispatch(prepareCommand(command));
    if (outcome) dispatch(applyOutcome(outcome));
  };
}

/** Makes the session's rhythm match the beat under the cursor. */
export function refreshSession(): AppThunk {
  return applyCommand(() => ({}));
}

export function stepHistory(direction: "undo" | "redo"): AppThunk {
  return (dispatch) => {
    dispatch(moveInHistory({ direction, updatedAt: new Date().toISOString() }));
    dispatch(refreshSession());
  };
}

/** Undoes the first digit of a rejected two-digit fret, which was written when it was typed. */
export function retractPendingDigit(): AppThunk {
  return (dispatch, getState) => {
    const { pendingDigit, undoGroup } = getState().editor;
    const hasChangedScore = pendingDigit !== null && undoGroup !== undefined;
    dispatch(hasChangedScore ? stepHistory("undo") : refreshSession());
  };
}
