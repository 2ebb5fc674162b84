import { resolveTuning } from "@/lib/formats/conversion/resolveTuning";
import { findTuning, type Tuning } from "@/lib/instrument/tuning";
import { encodeScore } from "@/lib/score/codec";
import type { Score } from "@/lib/score/types";
import { saveImportedScore } from "@/store/files/saveImportedScore";
import { selectTunings } from "@/store/tunings/selectors";
import type { AppThunk } from "@/store/types";
import { StorageUnavailableError } from "./storageUnavailableError";

/** Leaves room for the copy's suffix within the 64 characters of an id. */
const MAX_ID_PREFIX_LENGTH = 50;

/** "copied": the device has a different version, which was kept beside the backup's. */
export type RestoreOutcome = "added" | "copied" | "present";

export interface RestoreOptions {
  /** The built-in tunings and the backup's custom ones. */
  backupTunings: readonly Tuning[];
  createCopyTitle: (title: string) => string;
}

/** Decoding has put every object's keys in one order, so equal content gives equal text. */
function getContentKey(decodedScore: Score): string {
  return encodeScore({ ...decodedScore, tuningId: "", updatedAt: "" });
}

/** One version of a score always gives the same id, so that a second import adds no second copy. */
function getCopyId({ id, updatedAt }: Score): string {
  return `${id.slice(0, MAX_ID_PREFIX_LENGTH)}-${Date.parse(updatedAt).toString(36)}`;
}

/** Adds `score` from a backup. It never replaces a score that is on the device. */
export function restoreScore(
  score: Score,
  { backupTunings, createCopyTitle }: RestoreOptions,
): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { scoreRepository }) => {
    const backupTuning = findTuning(backupTunings, score.tuningId);
    const { tuning, isNew } = resolveTuning(backupTuning, selectTunings(getState()));
    // The import has already saved the open score, whose keys in memory may be in another order.
    const readLocalScore = (scoreId: string): Promise<Score | null | "unreadable"> =>
      scoreRepository.readScore(scoreId).catch(() => "unreadable");

    const localScore = await readLocalScore(score.id);
    const restoredScore = { ...score, tuningId: tuning.id };
    if (localScore) {
      const isIdentical =
        localScore !== "unreadable" &&
        findTuning(selectTunings(getState()), localScore.tuningId) === tuning &&
        getContentKey(localScore) === getContentKey(score);
      if (isIdentical || (await readLocalScore(getCopyId(score)))) return "present";
      restoredScore.id = getCopyId(score);
      restoredScore.title = createCopyTitle(score.title);
    }

    const isSaved = await dispatch(saveImportedScore(restoredScore, isNew ? tuning : null));
    if (!isSaved) throw new StorageUnavailableError("write");
    return localScore ? "copied" : "added";
  };
}
