import type { PcmAudio } from "@/lib/audio/types";
import type { Job } from "@/lib/jobs/job";
import { type Stem, wrapFailure } from "@/lib/stems/types";
import type { Services } from "@/services/types";
import modelAsset from "../../../assets/models/stems.onnx";
import { createStemFiles, type StemFiles } from "./stemFiles";

/** Runs the bundled model over `audio`, holding its memory only for the length of the job. */
export async function separateAudio(
  { files, inference }: Services,
  audio: PcmAudio,
  muted: readonly Stem[],
  job: Job,
): Promise<StemFiles> {
  const model = await wrapFailure(inference.loadModel(modelAsset), "modelLoadFailed");
  try {
    return await createStemFiles(files, { audio, muted, model, job });
  } finally {
    await model.releaseModel();
  }
}
