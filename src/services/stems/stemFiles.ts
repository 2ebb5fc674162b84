import type { Model } from "@/lib/audio/model";
import { getAudioDurationSec } from "@/lib/audio/time";
import type { PcmAudio } from "@/lib/audio/types";
import { createId } from "@/lib/common/createId";
import type { Job } from "@/lib/jobs/job";
import { removeStems, type WavChunk } from "@/lib/stems/separate";
import { type Stem, StemError } from "@/lib/stems/types";
import type { FileService, StoredPath } from "@/services/files/types";
import { writeStoredFile } from "@/services/files/writeStoredFile";

interface StemPaths {
  outputPath: StoredPath;
  /** The unchanged song, sample-aligned with the output. */
  originalPath: StoredPath;
}

export interface StemFiles extends StemPaths {
  id: string;
  durationSec: number;
  /** Of both files together. */
  byteCount: number;
  waveform: number[];
}

interface StemFileOptions {
  audio: PcmAudio;
  muted: readonly Stem[];
  model: Model;
  job: Job;
}

function throwWriteError(cause: unknown): never {
  throw new StemError("writeFailed", cause);
}

export async function deleteStemFiles(files: FileService, paths: StemPaths): Promise<void> {
  await files.deleteStoredFile(paths.outputPath);
  await files.deleteStoredFile(paths.originalPath);
}

/** Separates `audio` into two new stored files. On failure or cancellation it deletes both. */
export async function createStemFiles(
  files: FileService,
  { audio, ...options }: StemFileOptions,
): Promise<StemFiles> {
  const id = createId();
  const paths: StemPaths = {
    outputPath: `stems/${id}.wav`,
    originalPath: `stems/${id}-original.wav`,
  };
  let byteCount = 0;
  try {
    const waveform = await writeStoredFile(
      files,
      paths.outputPath,
      throwWriteError,
      (appendOutput) =>
        writeStoredFile(files, paths.originalPath, throwWriteError, (appendOriginal) => {
          async function writeChunk({ output, original }: WavChunk): Promise<void> {
            await appendOutput(output);
            await appendOriginal(original);
            byteCount += output.length + original.length;
          }
          return removeStems(audio, { ...options, writeChunk });
        }),
    );
    // Closing large files takes time, during which the job may have been cancelled.
    await options.job.reportProgress(1);
    return { id, ...paths, durationSec: getAudioDurationSec(audio), byteCount, waveform };
  } catch (error) {
    await deleteStemFiles(files, paths);
    throw error;
  }
}
