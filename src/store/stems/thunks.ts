import type { Stem } from "@/lib/stems/types";
import { deleteStemFiles, type StemFiles } from "@/services/stems/stemFiles";
import { track } from "@/store/analytics/track";
import type { AppThunk } from "@/store/types";
import { addStemJob, removeStemJob, type StemJob, stemsKind } from "./stemsSlice";

export function saveStemJob(
  stemFiles: StemFiles,
  sourceName: string,
  muted: Stem[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushState }) => {
    dispatch(addStemJob({ ...stemFiles, sourceName, muted, createdAt: new Date().toISOString() }));
    dispatch(track("stems_removed", { stemCount: muted.length }));
    await flushState();
  };
}

/** Deletes the files first, so that on a full disk there is room to save the shorter list. */
export function deleteStemJob(job: StemJob): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushState }) => {
    await deleteStemFiles(services.files, job);
    dispatch(removeStemJob(job.id));
    await flushState();
  };
}

/** Deletes what a killed job or preview left behind. Call it only while neither can be running. */
export function deleteOrphanedStemFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { files }, sliceStorages }) => {
    // Without the complete list of jobs, a saved result would look like an orphan.
    const sliceStorage = sliceStorages.find(({ kind }) => kind === stemsKind);
    if (sliceStorage?.loadStatus !== "loaded") return;

    const savedPaths = getState().stems.jobs.flatMap((job) => [job.outputPath, job.originalPath]);
    for (const path of await files.listStoredFiles("stems")) {
      if (!savedPaths.includes(path)) await files.deleteStoredFile(path);
    }
  };
}
