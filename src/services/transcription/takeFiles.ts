// A browser keeps nothing of a file that was never closed. So a take is recorded as short raw
// segments, each a closed file, and joined into one WAV file afterwards.
import { encodeWavHeader } from "@/lib/audio/wav";
import { computeSum } from "@/lib/common/math";
import type { Job } from "@/lib/jobs/job";
import { createErrorWrapper } from "@/lib/transcription/types";
import type { FileService, StoredPath } from "@/services/files/types";
import { writeStoredFile } from "@/services/files/writeStoredFile";

const BYTES_PER_SAMPLE = 2;

export function getTakePath(takeId: string): StoredPath {
  return `recordings/${takeId}.wav`;
}

export function getSegmentPath(takeId: string, segmentIndex: number): StoredPath {
  return `recordings/${takeId}-${segmentIndex}.pcm`;
}

/** Creates the file at `path`, or rejects with a TranscriptionError. */
export async function writeChunks(
  files: FileService,
  path: StoredPath,
  chunks: readonly Uint8Array[],
): Promise<void> {
  await writeStoredFile(files, path, createErrorWrapper("writeFailed"), async (appendBytes) => {
    for (const chunk of chunks) await appendBytes(chunk);
  });
}

/** Writes `chunks` of 16-bit mono samples as the take's WAV file, and returns its length. */
export async function writeTakeFile(
  files: FileService,
  takeId: string,
  chunks: readonly Uint8Array[],
  sampleRate: number,
): Promise<number> {
  const sampleCount = computeSum(chunks.map((chunk) => chunk.length)) / BYTES_PER_SAMPLE;
  const path = getTakePath(takeId);
  // An interrupted attempt may have left part of the file.
  await files.deleteStoredFile(path);
  await writeChunks(files, path, [encodeWavHeader(sampleCount, 1, sampleRate), ...chunks]);
  return sampleCount / sampleRate;
}

/** Reads the take's segments in order. The last may have been cut off in the middle of a sample. */
export async function readSegments(
  files: FileService,
  takeId: string,
  job: Job,
): Promise<Uint8Array[]> {
  const paths = new Set(await files.listStoredFiles("recordings"));
  const segments: Uint8Array[] = [];
  while (paths.has(getSegmentPath(takeId, segments.length))) {
    const uri = await files.getStoredFileUri(getSegmentPath(takeId, segments.length));
    const bytes = await files.readBytes(uri);
    segments.push(bytes.subarray(0, bytes.length - (bytes.length % BYTES_PER_SAMPLE)));
    await job.reportProgress(segments.length / paths.size);
  }
  return segments;
}

export async function deleteSegments(
  files: FileService,
  takeId: string,
  segmentCount: number,
): Promise<void> {
  for (let index = 0; index < segmentCount; index++) {
    await files.deleteStoredFile(getSegmentPath(takeId, index));
  }
}

/** Deletes the files and segments of every take. */
export async function deleteTakeFiles(files: FileService): Promise<void> {
  for (const path of await files.listStoredFiles("recordings")) await files.deleteStoredFile(path);
}
