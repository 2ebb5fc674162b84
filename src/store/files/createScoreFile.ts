import { SCORE_FORMATS } from "@/lib/formats";
import { createSafeFileName } from "@/lib/formats/fileName";
import type { ScoreFormatId } from "@/lib/formats/types";
import type { Job } from "@/lib/jobs/job";
import type { ExportFile } from "@/services/files/types";
import { readExistingScore } from "@/store/library/thunks";
import { selectTunings } from "@/store/tunings/selectors";
import type { AppThunk } from "@/store/types";

/** Writes the score, with any unsaved edits, as a file to share. */
export function createScoreFile(
  scoreId: string,
  formatId: ScoreFormatId,
  job: Job,
): AppThunk<Promise<ExportFile & { bytes: Uint8Array }>> {
  return async (dispatch, getState) => {
    const score = await dispatch(readExistingScore(scoreId));
    const { writeScore, extension, mimeType } = SCORE_FORMATS[formatId];
    const { guitarSound } = getState().settings;
    const bytes = await writeScore(score, { tunings: selectTunings(getState()), guitarSound, job });
    await job.reportProgress(1);
    return { bytes, name: createSafeFileName(score.title, extension), mimeType };
  };
}
