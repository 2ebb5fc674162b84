import { SCORE_FORMATS } from "@/lib/formats";
import { createSafeFileName } from "@/lib/formats/fileName";
import type { ScoreFormatId } from "@/lib/formats/types";
import type { Job } from "@/lib/jobs/job";
import { track } from "@/store/analytics/track";
import { readScore } from "@/store/library/thunks";
import { selectTunings } from "@/store/tunings/selectors";
import type { AppThunk } from "@/store/types";

/** Writes the score, with any unsaved edits, and hands it to the share sheet. */
export function exportScoreFile(
  scoreId: string,
  formatId: ScoreFormatId,
  job: Job,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const score = await dispatch(readScore(scoreId));
    if (!score) throw new Error(`No score has scoreId "${scoreId}"`);
    const { writeScore, extension, mimeType } = SCORE_FORMATS[formatId];
    const { guitarSound } = getState().settings;
    const bytes = await writeScore(score, { tunings: selectTunings(getState()), guitarSound, job });
    await job.reportProgress(1);
    const name = createSafeFileName(score.title, extension);
    await services.files.shareBytes(bytes, { name, mimeType });
    dispatch(track("score_exported", { format: formatId }));
  };
}
