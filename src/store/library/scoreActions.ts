import { createId } from "@/lib/common/createId";
import { createUniqueName } from "@/lib/common/createUniqueName";
import { isBassTuning } from "@/lib/instrument/tuning";
import { createScore } from "@/lib/score/create";
import { track } from "@/store/analytics/track";
import { selectDefaultTuning } from "@/store/tunings/selectors";
import type { AppThunk, RootState } from "@/store/types";
import { readExistingScore, replaceScore, saveScore } from "./thunks";

export function createUniqueTitle(state: RootState, title: string): string {
  const usedTitles = Object.values(state.library.entriesById).map((entry) => entry.title);
  return createUniqueName(title, usedTitles);
}

/** Adds an empty score in the default tuning, and returns its id. */
export function addEmptyScore(
  names: Record<"title" | "guitar" | "bass", string>,
): AppThunk<string> {
  return (dispatch, getState) => {
    const tuning = selectDefaultTuning(getState());
    const score = createScore({
      title: createUniqueTitle(getState(), names.title),
      trackName: isBassTuning(tuning) ? names.bass : names.guitar,
      tuning,
    });
    void dispatch(saveScore(score));
    dispatch(track("score_created", { source: "new" }));
    return score.id;
  };
}

/** Rejects if the score cannot be read. */
export function renameScore(scoreId: string, title: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const score = await dispatch(readExistingScore(scoreId));
    await dispatch(replaceScore({ ...score, title, updatedAt: new Date().toISOString() }));
  };
}

/** Rejects if the score cannot be read. */
export function duplicateScore(scoreId: string, copyTitle: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const score = await dispatch(readExistingScore(scoreId));
    const title = createUniqueTitle(getState(), copyTitle);
    const createdAt = new Date().toISOString();
    dispatch(track("score_created", { source: "duplicate" }));
    await dispatch(saveScore({ ...score, id: createId(), title, createdAt, updatedAt: createdAt }));
  };
}
