// The graph does all per-sample work. Its sizes and tensor names are set in
// scripts/stems/export_model.py.
import type { Model, Tensor } from "@/lib/audio/model";
import type { PcmAudio } from "@/lib/audio/types";
import { encodeWavHeader } from "@/lib/audio/wav";
import type { Job } from "@/lib/jobs/job";
import { MODEL_SAMPLE_RATE, type Stem, STEMS } from "./types";
import { createWaveform } from "./waveform";

const CHANNEL_COUNT = 2;
// Lengths and indices count samples of one channel.
const HOP_LENGTH = 1024;
const CHUNK_LENGTH = 192 * HOP_LENGTH;
/** What the network reads on each side of a chunk. */
const CONTEXT_LENGTH = 32 * HOP_LENGTH;
/** The tail of a chunk's last spectrogram frames, which the graph adds into the next chunk. */
const OVERLAP_LENGTH = 3 * HOP_LENGTH;

/** The next bytes of two sample-aligned stereo WAV files. */
export interface WavChunk {
  output: Uint8Array;
  original: Uint8Array;
}

interface SeparationOptions {
  model: Model;
  muted: readonly Stem[];
  job: Job;
  writeChunk: (chunk: WavChunk) => Promise<void>;
}

/** Copies a chunk and its context, padded with silence. Mono audio fills both channels. */
function createMixtureTensor({ channels }: PcmAudio, chunkStart: number): Tensor<Float32Array> {
  const length = CHUNK_LENGTH + OVERLAP_LENGTH + 2 * CONTEXT_LENGTH;
  const start = chunkStart - CONTEXT_LENGTH;
  const paddingLength = Math.max(0, -start);
  const data = new Float32Array(CHANNEL_COUNT * length);
  const [left, right = left] = channels;
  data.set(left.subarray(start + paddingLength, start + length), paddingLength);
  data.set(right.subarray(start + paddingLength, start + length), length + paddingLength);
  return { data, dims: [CHANNEL_COUNT, length] };
}

function createMutedTensor(muted: readonly Stem[]): Tensor<Float32Array> {
  const flags = STEMS.map((stem) => (muted.includes(stem) ? 1 : 0));
  return { data: new Float32Array(flags), dims: [STEMS.length] };
}

function getPcmBytes({ data }: Tensor, start: number, end: number): Uint8Array {
  const samples = data.subarray(start * CHANNEL_COUNT, end * CHANNEL_COUNT);
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

/** Streams `audio` without the `muted` stems to `writeChunk`, and returns the output's waveform. */
export async function removeStems(
  audio: PcmAudio,
  { model, muted, job, writeChunk }: SeparationOptions,
): Promise<number[]> {
  if (audio.sampleRate !== MODEL_SAMPLE_RATE) {
    throw new RangeError(`sampleRate must be ${MODEL_SAMPLE_RATE}, got ${audio.sampleRate}`);
  }
  const audioLength = audio.channels[0].length;
  const header = encodeWavHeader(audioLength, CHANNEL_COUNT, MODEL_SAMPLE_RATE);
  await writeChunk({ output: header, original: header });

  const levels: number[] = [];
  let overlap = new Float32Array(CHANNEL_COUNT * OVERLAP_LENGTH);
  // The first chunk starts early, so that every frame that covers sample 0 is included.
  for (let chunkStart = -OVERLAP_LENGTH; chunkStart < audioLength; chunkStart += CHUNK_LENGTH) {
    const tensors = await model.runInference({
      mixture: createMixtureTensor(audio, chunkStart),
      muted: createMutedTensor(muted),
      overlap: { data: overlap, dims: [CHANNEL_COUNT, OVERLAP_LENGTH] },
    });
    overlap = new Float32Array(tensors.next_overlap.data);

    const start = Math.max(0, -chunkStart);
    const end = Math.min(CHUNK_LENGTH, audioLength - chunkStart);
    await writeChunk({
      output: getPcmBytes(tensors.output, start, end),
      original: getPcmBytes(tensors.original, start, end),
    });
    levels.push(...tensors.levels.data.subarray(start / HOP_LENGTH, Math.ceil(end / HOP_LENGTH)));
    await job.reportProgress((chunkStart + end) / audioLength);
  }
  return createWaveform(levels);
}
