import { getOpenPitches, type Tuning } from "@/lib/instrument/tuning";
import type { Score } from "@/lib/score/types";
import { saveScore } from "@/store/library/thunks";
import { addCustomTuning, tuningsKind } from "@/store/tunings/tuningsSlice";
import type { AppThunk } from "@/store/types";

/** Gives every track that follows the score's tuning those strings as its own. */
function embedTuning(score: Score, tuning: Tuning): Score {
  const tracks = score.tracks.map((track) =>
    track.instrument === "drums"
      ? track
      : { ...track, openPitches: track.openPitches ?? getOpenPitches(tuning) },
  );
  return { ...score, tracks };
}

/**
 * Stores `newTuning` before `score`, so that no interruption leaves the score without its strings.
 * Resolves to whether the score reached storage.
 */
export function saveImportedScore(
  score: Score,
  newTuning: Tuning | null,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { flushState, sliceStorages }) => {
    if (!newTuning) return dispatch(saveScore(score));
    dispatch(addCustomTuning(newTuning));
    const tuningStorage = sliceStorages.find(({ kind }) => kind === tuningsKind);
    const isTuningSaved = (await flushState()) && tuningStorage?.loadStatus !== "unreadable";
    return dispatch(saveScore(isTuningSaved ? score : embedTuning(score, newTuning)));
  };
}
