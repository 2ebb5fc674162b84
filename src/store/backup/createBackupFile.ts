import { lightFormat } from "date-fns/lightFormat";
import { createAppArchive } from "@/lib/formats/appArchive";
import { createSafeFileName } from "@/lib/formats/fileName";
import { createSubJob, type Job } from "@/lib/jobs/job";
import { encodeScore } from "@/lib/score/codec";
import type { ExportFile } from "@/services/files/types";
import { loadLibrary, readScore } from "@/store/library/thunks";
import { getKindVersion, type StoredKind, type StoredState } from "@/store/persistence/storedKind";
import type { AppThunk, RootState } from "@/store/types";
import { getScorePath, getStatePath } from "./backupLayout";
import { StorageUnavailableError } from "./storageUnavailableError";

const READ_PROGRESS_FRACTION = 0.6;

interface BackupFile extends ExportFile {
  bytes: Uint8Array;
  /** The number of scores and slices that are unreadable on this device, and so were left out. */
  unreadableCount: number;
}

function encodeState(kind: StoredKind, rootState: RootState): string {
  // `_persist` is redux-persist's own bookkeeping.
  const { _persist, ...state }: StoredState = { ...rootState[kind.slice.name as keyof RootState] };
  return JSON.stringify({ version: getKindVersion(kind), state });
}

/** Writes one zip of all user data, named `fileTitle` and today's date. */
export function createBackupFile(fileTitle: string, job: Job): AppThunk<Promise<BackupFile>> {
  return async (dispatch, getState, { sliceStorages }) => {
    if (!(await dispatch(loadLibrary()))) throw new StorageUnavailableError("read");
    const rootState = getState();
    const textByPath: Record<string, string> = {};
    let { unreadableCount } = rootState.library;

    for (const { kind, loadStatus } of sliceStorages) {
      if (kind.isDeviceLocal) continue;
      if (loadStatus === "unreadable") unreadableCount++;
      else textByPath[getStatePath(kind)] = encodeState(kind, rootState);
    }

    const scoreIds = Object.keys(rootState.library.entriesById);
    for (const [index, scoreId] of scoreIds.entries()) {
      await job.reportProgress((READ_PROGRESS_FRACTION * index) / scoreIds.length);
      const score = await dispatch(readScore(scoreId)).catch(() => null);
      if (score) textByPath[getScorePath(scoreId)] = encodeScore(score);
      else unreadableCount++;
    }

    const zipJob = createSubJob(job, READ_PROGRESS_FRACTION, 1);
    const bytes = await createAppArchive("backup", textByPath, zipJob);
    await job.reportProgress(1);
    const name = createSafeFileName(`${fileTitle} ${lightFormat(new Date(), "yyyy-MM-dd")}`, "zip");
    return { bytes, name, mimeType: "application/zip", unreadableCount };
  };
}
