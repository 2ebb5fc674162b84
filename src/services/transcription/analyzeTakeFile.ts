import { STANDARD_A4_HZ } from "@/lib/instrument/pitch";
import type { Job } from "@/lib/jobs/job";
import { type Activations, computeActivations } from "@/lib/transcription/activations";
import { createErrorWrapper, MODEL_SAMPLE_RATE } from "@/lib/transcription/types";
import type { Services } from "@/services/types";
import modelAsset from "../../../assets/models/basic-pitch.onnx";
import { getTakePath } from "./takeFiles";

interface AnalysisOptions {
  /** The reference pitch that the instrument was tuned to. */
  a4Hz: number;
  hasClick: boolean;
  job: Job;
}

/** Runs the bundled model over a take's file, holding its memory only for the length of the job. */
export async function analyzeTakeFile(
  { files, audioFiles, inference }: Services,
  takeId: string,
  { a4Hz, hasClick, job }: AnalysisOptions,
): Promise<Activations> {
  const uri = await files.getStoredFileUri(getTakePath(takeId));
  const sampleRate = Math.round((MODEL_SAMPLE_RATE * a4Hz) / STANDARD_A4_HZ);
  const audio = await audioFiles.decodeFile(uri, sampleRate);
  await job.reportProgress(0);

  const model = await inference.loadModel(modelAsset).catch(createErrorWrapper("modelLoadFailed"));
  try {
    return await computeActivations(audio, { model, job, hasClick });
  } finally {
    await model.releaseModel();
  }
}
