import { enterChord } from "@/lib/editor/entry";
import type { NamedChord } from "@/lib/score/edits/notes";
import { EditRejectedError } from "@/lib/score/edits/rejection";
import type { AppThunk } from "@/store/types";
import { applyCommand } from "./commands";

/**
 * Writes a chord at the editor's cursor, or after it if that beat has notes. Returns false if no
 * score is open or the cursor's track cannot hold the chord.
 */
export function insertChordAtCursor(chord: NamedChord): AppThunk<boolean> {
  return (dispatch, getState) => {
    try {
      dispatch(applyCommand((session) => enterChord(session, chord)));
      return getState().editor.score !== null;
    } catch (error) {
      if (error instanceof EditRejectedError) return false;
      throw error;
    }
  };
}
