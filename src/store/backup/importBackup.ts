import { z } from "zod";
import { type AppArchive, parseContent } from "@/lib/formats/appArchive";
import { UnreadableFileError } from "@/lib/formats/errors";
import { assertFileSize, MAX_BACKUP_FILE_MEGABYTES } from "@/lib/formats/limits";
import { BUILT_IN_TUNINGS, tuningSchema } from "@/lib/instrument/tuning";
import { createSubJob, type Job } from "@/lib/jobs/job";
import { decodeScore } from "@/lib/score/codec";
import type { Score } from "@/lib/score/types";
import type { PickedFile } from "@/services/files/types";
import { track } from "@/store/analytics/track";
import { loadLibrary } from "@/store/library/thunks";
import { mergeStoredStates } from "@/store/persistence/actions";
import type { StoredState } from "@/store/persistence/storedKind";
import type { AppThunk } from "@/store/types";
import { isScorePath } from "./backupLayout";
import { openBackup, readStates } from "./readBackup";
import { type RestoreOptions, type RestoreOutcome, restoreScore } from "./restoreScore";
import { StorageUnavailableError } from "./storageUnavailableError";

/** The number of the backup's scores with each outcome. */
export type BackupSummary = Record<RestoreOutcome | "damaged", number>;

/** Stores the tunings first, because settings and scores refer to them. */
function restoreStates({
  tunings,
  ...otherStates
}: Record<string, StoredState>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushState, sliceStorages }) => {
    // An unreadable slice is never written, so whatever was merged into it would be lost.
    const hasUnreadableSlice = sliceStorages.some(
      ({ kind, loadStatus }) => !kind.isDeviceLocal && loadStatus === "unreadable",
    );
    if (hasUnreadableSlice || !(await dispatch(loadLibrary()))) {
      throw new StorageUnavailableError("read");
    }
    for (const states of tunings ? [{ tunings }, otherStates] : [otherStates]) {
      dispatch(mergeStoredStates(states));
      if (!(await flushState())) throw new StorageUnavailableError("write");
    }
  };
}

/** Resolves to null for a damaged score, so that it does not hide the others. */
async function readBackupScore(archive: AppArchive, path: string, job: Job): Promise<Score | null> {
  try {
    const json = await archive.readText(path, job);
    return parseContent(() => decodeScore(json));
  } catch (error) {
    if (error instanceof UnreadableFileError) return null;
    throw error;
  }
}

/**
 * Adds a backup to what is on the device. Each step stores something whole, so after an
 * interruption the same import adds the rest.
 */
export function importBackup(
  file: PickedFile,
  createCopyTitle: RestoreOptions["createCopyTitle"],
  job: Job,
): AppThunk<Promise<BackupSummary>> {
  return async (dispatch, _getState, { services }) => {
    assertFileSize(file.byteCount, MAX_BACKUP_FILE_MEGABYTES);
    const archive = await openBackup(await services.files.readBytes(file.uri), job);
    const states = await readStates(archive, job);
    await job.reportProgress(0);
    await dispatch(restoreStates(states));

    const customTunings = z.array(tuningSchema).parse(states.tunings?.customTunings ?? []);
    const options = { backupTunings: [...BUILT_IN_TUNINGS, ...customTunings], createCopyTitle };
    const summary: BackupSummary = { added: 0, copied: 0, present: 0, damaged: 0 };
    const paths = archive.paths.filter(isScorePath);
    for (const [index, path] of paths.entries()) {
      const scoreJob = createSubJob(job, index / paths.length, (index + 1) / paths.length);
      await scoreJob.reportProgress(0);
      const score = await readBackupScore(archive, path, scoreJob);
      summary[score ? await dispatch(restoreScore(score, options)) : "damaged"]++;
    }
    dispatch(track("backup_imported", {}));
    return summary;
  };
}
