import { createId } from "@/lib/common/createId";
import { STANDARD_A4_HZ } from "@/lib/instrument/pitch";
import { createSubJob, type Job } from "@/lib/jobs/job";
import type { Score } from "@/lib/score/types";
import type { Activations } from "@/lib/transcription/activations";
import { MODEL_SAMPLE_RATE, TranscriptionError } from "@/lib/transcription/types";
import type { PickedFile } from "@/services/files/types";
import { analyzeTakeFile } from "@/services/transcription/analyzeTakeFile";
import { readPickedAudio } from "@/services/transcription/readPickedAudio";
import {
  deleteSegments,
  deleteTakeFiles,
  getTakePath,
  readSegments,
  writeTakeFile,
} from "@/services/transcription/takeFiles";
import { track } from "@/store/analytics/track";
import { createUniqueTitle } from "@/store/library/scoreActions";
import { saveScore } from "@/store/library/thunks";
import type { AppThunk } from "@/store/types";
import { setTake, type Take, updateTake } from "./transcriptionSlice";

const JOINING_PROGRESS_FRACTION = 0.05;

/** Stores the record of a take whose segments are about to be written. */
export function addRecordedTake(id: string, sampleRate: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushState }) => {
    dispatch(setTake({ id, fileName: null, sampleRate, click: null, durationSec: null }));
    await flushState();
  };
}

/** Stores `file` as the take. `isCut` tells whether it was longer than a take may be. */
export function importTake(file: PickedFile, job: Job): AppThunk<Promise<{ isCut: boolean }>> {
  return async (dispatch, _getState, { services: { files, audioFiles }, flushState }) => {
    const id = createId();
    const sampleRate = MODEL_SAMPLE_RATE;
    try {
      const { chunks, isCut } = await readPickedAudio(audioFiles, file, job);
      const durationSec = await writeTakeFile(files, id, chunks, sampleRate);
      // After a cancellation the user may have begun another take, which this must not replace.
      await job.reportProgress(1);
      dispatch(setTake({ id, fileName: file.name, sampleRate, click: null, durationSec }));
      await flushState();
      return { isCut };
    } catch (error) {
      await files.deleteStoredFile(getTakePath(id));
      throw error;
    } finally {
      files.releasePickedFile(file);
    }
  };
}

/** Joins the segments of `take` into its file, and resolves to its length. */
function joinTake({ id, sampleRate }: Take, job: Job): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { services: { files }, flushState }) => {
    const segments = await readSegments(files, id, job);
    const durationSec = await writeTakeFile(files, id, segments, sampleRate);
    await job.reportProgress(1);
    dispatch(updateTake({ id, durationSec }));
    // Until the stored record says that the file is whole, the next launch needs the segments.
    if (await flushState()) await deleteSegments(files, id, segments.length);
    return durationSec;
  };
}

/** Runs the model over the take. The take is kept whatever the outcome. */
export function analyzeTake(job: Job): AppThunk<Promise<Activations>> {
  return async (dispatch, getState, { services }) => {
    const {
      transcription: { take },
      settings,
    } = getState();
    if (!take) throw new TranscriptionError("emptyTake");
    const joiningJob = createSubJob(job, 0, JOINING_PROGRESS_FRACTION);
    const durationSec = take.durationSec ?? (await dispatch(joinTake(take, joiningJob)));
    if (durationSec === 0) throw new TranscriptionError("emptyTake");
    return analyzeTakeFile(services, take.id, {
      a4Hz: take.fileName === null ? settings.a4Hz : STANDARD_A4_HZ,
      hasClick: take.click !== null,
      job: createSubJob(job, JOINING_PROGRESS_FRACTION, 1),
    });
  };
}

export function discardTake(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushState }) => {
    dispatch(setTake(null));
    // Files that cannot be deleted now are deleted along with the next take.
    await deleteTakeFiles(services.files).catch(() => {});
    await flushState();
  };
}

/** Adds `score` to the library. The take is discarded only once the score has reached storage. */
export function saveTranscription(score: Score): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const write = dispatch(
      saveScore({ ...score, title: createUniqueTitle(getState(), score.title) }),
    );
    dispatch(track("score_created", { source: "transcription" }));
    if (await write) await dispatch(discardTake());
  };
}
