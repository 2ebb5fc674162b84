import type { Score } from "@/lib/score/types";
import { createLibraryEntry } from "@/services/storage/scoreRepository";
import { setOpenScore } from "@/store/editor/editorSlice";
import type { AppThunk } from "@/store/types";
import { librarySlice } from "./librarySlice";

const { setLibraryEntries, markLibraryFailed, upsertLibraryEntry, removeLibraryEntry } =
  librarySlice.actions;

/** Loads the library entries unless they are loaded. Resolves to whether they now are. */
export function loadLibrary(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { scoreRepository }) => {
    try {
      while (getState().library.status !== "loaded") {
        const { entriesById } = getState().library;
        const listing = await scoreRepository.listEntries();
        // A save during the read makes the listing stale, and the loop reads it again.
        if (getState().library.entriesById === entriesById) dispatch(setLibraryEntries(listing));
      }
      return true;
    } catch {
      dispatch(markLibraryFailed());
      return false;
    }
  };
}

/** Resolves to the latest state of a score, or null if there is none. Rejects if it is unreadable. */
export function readScore(scoreId: string): AppThunk<Promise<Score | null>> {
  return async (_dispatch, getState, { scoreRepository }) => {
    const openScore = getState().editor.score;
    return openScore?.id === scoreId ? openScore : scoreRepository.readScore(scoreId);
  };
}

/** Like `readScore`, but also rejects if there is no such score. */
export function readExistingScore(scoreId: string): AppThunk<Promise<Score>> {
  return async (dispatch) => {
    const score = await dispatch(readScore(scoreId));
    if (!score) throw new Error(`No score has scoreId "${scoreId}"`);
    return score;
  };
}

/**
 * Adds `score` to the library or replaces it there. Resolves to whether it reached storage; if
 * not, the error is shown, and the score stays in memory and is retried.
 */
export function saveScore(score: Score): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { scoreRepository }) => {
    const write = scoreRepository.writeScore(score);
    dispatch(upsertLibraryEntry(createLibraryEntry(score)));
    return write;
  };
}

/** Saves a score that was changed outside the editor. If it is open, its undo history ends. */
export function replaceScore(score: Score): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    if (getState().editor.score?.id === score.id) dispatch(setOpenScore(score));
    return dispatch(saveScore(score));
  };
}

export function deleteScore(scoreId: string): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { scoreRepository }) => {
    dispatch(removeLibraryEntry(scoreId));
    return scoreRepository.removeScore(scoreId);
  };
}
