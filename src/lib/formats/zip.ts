import { utf8fromStringLoose, utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { buf as computeCrc32 } from "crc-32";
import JSZip from "jszip";
import type { Job } from "@/lib/jobs/job";
import { concatenateBytes } from "./bytes";
import { UnreadableFileError } from "./errors";
import { assertUnzippedSize, MAX_SCORE_FILE_MEGABYTES } from "./limits";

declare module "jszip" {
  // Documented by JSZip, but missing from its type declarations.
  interface JSZipObject {
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}

type ChunkCheck = (chunk: Uint8Array) => void;

export interface ZipArchive {
  paths: string[];
  /** The total size of the entries, as the archive's directory states it. */
  unzippedByteCount: number;
  /** `checkChunk` sees each chunk as it is unzipped, and may throw to refuse the entry. */
  readBytes: (path: string, job: Job, checkChunk?: ChunkCheck) => Promise<Uint8Array>;
  readText: (path: string, job: Job) => Promise<string>;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const DIRECTORY_RECORD_SIGNATURE = 0x02014b50;
const DIRECTORY_RECORD_BYTES = 46;
/** The size of an entry whose real size is in a ZIP64 field. */
const ZIP64_SIZE_MARKER = 0xffffffff;

/** Reads the sizes and checksums in the central directory, which JSZip does not expose. */
function readDirectory(bytes: Uint8Array): { byteCount: number; checksums: Set<number> } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let endOffset = bytes.length - END_RECORD_BYTES;
  while (endOffset > 0 && view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset--;

  const checksums = new Set<number>();
  let byteCount = 0;
  let offset = view.getUint32(endOffset + 16, true);
  while (
    offset + DIRECTORY_RECORD_BYTES <= endOffset &&
    view.getUint32(offset, true) === DIRECTORY_RECORD_SIGNATURE
  ) {
    checksums.add(view.getInt32(offset + 16, true));
    const entryByteCount = view.getUint32(offset + 24, true);
    if (entryByteCount !== ZIP64_SIZE_MARKER) byteCount += entryByteCount;
    const nameLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset += DIRECTORY_RECORD_BYTES + nameLength + extraLength + commentLength;
  }
  return { byteCount, checksums };
}

/** Collects `stream`, and abandons it once `job` is cancelled or it passes `maxMegabytes`. */
function collectStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  job: Job,
  maxMegabytes: number,
  checkChunk?: ChunkCheck,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;

  async function addChunk(chunk: Uint8Array, fraction: number): Promise<void> {
    byteCount += chunk.length;
    assertUnzippedSize(byteCount, maxMegabytes);
    checkChunk?.(chunk);
    chunks.push(chunk);
    await job.reportProgress(fraction);
  }

  return new Promise((resolve, reject) => {
    stream
      .on("data", (chunk, { percent }) => {
        stream.pause();
        addChunk(chunk, percent / 100).then(() => stream.resume(), reject);
      })
      .on("error", () => reject(new UnreadableFileError("malformedZip")))
      .on("end", () => resolve(concatenateBytes(chunks)))
      .resume();
  });
}

export function isZipFile(bytes: Uint8Array): boolean {
  return utf8toStringLoose(bytes.subarray(0, 2)) === "PK";
}

export async function openZip(bytes: Uint8Array): Promise<ZipArchive> {
  const zip = await JSZip.loadAsync(bytes).catch(() => {
    throw new UnreadableFileError("malformedZip");
  });
  const directory = readDirectory(bytes);

  async function readBytes(path: string, job: Job, checkChunk?: ChunkCheck): Promise<Uint8Array> {
    const entry = zip.file(path);
    if (!entry) throw new UnreadableFileError("malformedZip");
    const stream = entry.internalStream("uint8array");
    const entryBytes = await collectStream(stream, job, MAX_SCORE_FILE_MEGABYTES, checkChunk);
    // JSZip's own check would inflate every entry at once, before any size limit applies.
    if (!directory.checksums.has(computeCrc32(entryBytes)))
      throw new UnreadableFileError("malformedZip");
    return entryBytes;
  }

  return {
    // macOS adds a metadata entry for each file when it compresses a directory.
    paths: zip
      .filter((path, entry) => !entry.dir && !path.startsWith("__MACOSX/"))
      .map((entry) => entry.name),
    unzippedByteCount: directory.byteCount,
    readBytes,
    readText: async (path, job) => utf8toStringLoose(await readBytes(path, job)),
  };
}

export async function createZip(textByPath: Record<string, string>, job: Job): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, text] of Object.entries(textByPath)) {
    zip.file(path, utf8fromStringLoose(text), { createFolders: false });
    await job.reportProgress(0);
  }
  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
  });
  return collectStream(stream, job, Infinity);
}
