import { importScore } from "@/lib/formats";
import { removeExtension } from "@/lib/formats/fileName";
import { assertFileSize, MAX_SCORE_FILE_MEGABYTES } from "@/lib/formats/limits";
import type { ImportContext, ImportResult } from "@/lib/formats/types";
import type { Job } from "@/lib/jobs/job";
import type { PickedFile } from "@/services/files/types";
import { track } from "@/store/analytics/track";
import { selectTunings } from "@/store/tunings/selectors";
import type { AppThunk } from "@/store/types";
import { saveImportedScore } from "./saveImportedScore";

/** Adds the score in `file` to the library. A refusal or cancellation leaves nothing behind. */
export function importScoreFile(
  file: PickedFile,
  fallbackTrackNames: ImportContext["fallbackTrackNames"],
  job: Job,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { services }) => {
    assertFileSize(file.byteCount, MAX_SCORE_FILE_MEGABYTES);
    const result = await importScore(await services.files.readBytes(file.uri), {
      fallbackTitle: removeExtension(file.name) || file.name,
      fallbackTrackNames,
      tunings: selectTunings(getState()),
      job,
    });
    await job.reportProgress(1);
    await dispatch(saveImportedScore(result.score, result.newTuning));
    dispatch(track("score_created", { source: "import" }));
    return result;
  };
}
