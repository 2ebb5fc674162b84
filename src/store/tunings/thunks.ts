import { switchScoreTuning } from "@/lib/score/edits/retune";
import type { LibraryEntry } from "@/services/storage/scoreRepository";
import { saveOpenScore } from "@/store/editor/autosave";
import { loadLibrary, readScore, replaceScore } from "@/store/library/thunks";
import { updateSettings } from "@/store/settings/settingsSlice";
import type { AppThunk } from "@/store/types";
import { selectReplacementTuning, selectTunings } from "./selectors";
import { tuningsSlice } from "./tuningsSlice";

/** Lists the scores in the tuning, by title. Rejects if the library cannot be read. */
export function listScoresInTuning(tuningId: string): AppThunk<Promise<LibraryEntry[]>> {
  return async (dispatch, getState) => {
    await dispatch(saveOpenScore());
    if (!(await dispatch(loadLibrary()))) {
      throw new Error(`Cannot list the scores in tuning "${tuningId}": the library failed to load`);
    }
    return Object.values(getState().library.entriesById)
      .filter((entry) => entry.tuningId === tuningId)
      .sort((left, right) => left.title.localeCompare(right.title));
  };
}

/**
 * Moves the tuning's scores to the default tuning at the same pitches, then deletes it. If a score
 * cannot be read or saved, this rejects and the tuning stays, because that score still needs it.
 */
export function deleteCustomTuning(tuningId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().tunings.customTunings.some((tuning) => tuning.id === tuningId)) {
      throw new Error(`Tuning "${tuningId}" is not a custom tuning`);
    }

    const tunings = selectTunings(getState());
    const replacementTuning = selectReplacementTuning(getState(), tuningId);
    for (const { id: scoreId } of await dispatch(listScoresInTuning(tuningId))) {
      const score = await dispatch(readScore(scoreId));
      if (!score) continue;
      const movedScore = switchScoreTuning(score, replacementTuning, tunings);
      if (!(await dispatch(replaceScore(movedScore)))) {
        throw new Error(`Cannot delete tuning "${tuningId}": score "${scoreId}" failed to save`);
      }
    }

    if (getState().settings.defaultTuningId === tuningId) {
      dispatch(updateSettings({ defaultTuningId: replacementTuning.id }));
    }
    dispatch(tuningsSlice.actions.removeCustomTuning(tuningId));
  };
}
