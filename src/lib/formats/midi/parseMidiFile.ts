import { isomorphicDecode } from "@exodus/bytes/encoding-lite.js";
import { type MidiData, type MidiEvent, parseMidi } from "midi-file";
import type { Job } from "@/lib/jobs/job";
import { concatenateBytes } from "../bytes";
import { UnreadableFileError } from "../errors";
import { CHUNK_HEADER_BYTES } from "./protocol";

const RIFF_HEADER_BYTES = 12;

interface Chunk {
  id: string;
  /** Includes the chunk's own header. */
  bytes: Uint8Array;
  isTruncated: boolean;
}

/** RIFF chunks have little-endian lengths and are padded to even ones. */
function listChunks(bytes: Uint8Array, isRiff: boolean): Chunk[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const chunks: Chunk[] = [];
  for (let offset = 0; offset + CHUNK_HEADER_BYTES <= bytes.length;) {
    const endOffset = offset + CHUNK_HEADER_BYTES + view.getUint32(offset + 4, isRiff);
    chunks.push({
      id: isomorphicDecode(bytes.subarray(offset, offset + 4)),
      bytes: bytes.subarray(offset, endOffset),
      isTruncated: endOffset > bytes.length,
    });
    offset = endOffset + (isRiff ? endOffset % 2 : 0);
  }
  return chunks;
}

function unwrapRiff(bytes: Uint8Array): Uint8Array {
  if (isomorphicDecode(bytes.subarray(0, 4)) !== "RIFF") return bytes;
  const chunks = listChunks(bytes.subarray(RIFF_HEADER_BYTES), true);
  const dataChunk = chunks.find(({ id }) => id === "data");
  if (!dataChunk) throw new UnreadableFileError("malformedMidi");
  return dataChunk.bytes.subarray(CHUNK_HEADER_BYTES);
}

function parseChunks(chunks: readonly Chunk[]): MidiData {
  if (chunks.some((chunk) => chunk.isTruncated)) throw new UnreadableFileError("malformedMidi");
  try {
    return parseMidi(concatenateBytes(chunks.map((chunk) => chunk.bytes)));
  } catch {
    throw new UnreadableFileError("malformedMidi");
  }
}

/** Parses a Standard MIDI File. It may be wrapped in RIFF and may hold chunks of unknown types. */
export async function parseMidiFile(bytes: Uint8Array, job: Job): Promise<MidiData> {
  const chunks = listChunks(unwrapRiff(bytes), false);
  const { header } = parseChunks(chunks.slice(0, 1));
  const trackChunks = chunks.filter(({ id }) => id === "MTrk");
  if (trackChunks.length < header.numTracks) throw new UnreadableFileError("malformedMidi");

  const tracks: MidiEvent[][] = [];
  for (const trackChunk of trackChunks) {
    await job.reportProgress(tracks.length / trackChunks.length);
    tracks.push(...parseChunks([chunks[0], trackChunk]).tracks);
  }
  return { header, tracks };
}
