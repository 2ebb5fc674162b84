import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Output,
  WavOutputFormat,
} from "mediabunny";
import type { PcmAudio } from "@/lib/audio/types";
import { readPcmAudio } from "./readPcmAudio";

// Whole seconds, so that every segment starts on a sample at both sample rates.
const SEGMENT_SEC = 15;
/** Read on each side of a segment and then discarded, so that the decoder and resampler settle. */
const MARGIN_SEC = 1;

async function extractWav(input: Input, start: number, end: number): Promise<ArrayBuffer> {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const conversion = await Conversion.init({
    input,
    output,
    trim: { start, end },
    audio: { codec: "pcm-f32" },
    tags: {},
    showWarnings: false,
  });
  await conversion.execute();
  if (!output.target.buffer) throw new Error(`Converting ${start}–${end} s gave no buffer`);
  return output.target.buffer;
}

/** Gives the result of `context.decodeAudioData`, while holding only one segment beside it. */
export async function decodeInSegments(file: Blob, context: BaseAudioContext): Promise<PcmAudio> {
  const { sampleRate } = context;
  const input = new Input({ source: new BlobSource(file), formats: ALL_FORMATS });
  try {
    const durationSec = await input.computeDuration();
    const channels: Float32Array[] = [];
    for (let startSec = 0; startSec < durationSec; startSec += SEGMENT_SEC) {
      const leadingMarginSec = Math.min(MARGIN_SEC, startSec);
      const endSec = Math.min(startSec + SEGMENT_SEC + MARGIN_SEC, durationSec);
      const wav = await extractWav(input, startSec - leadingMarginSec, endSec);
      const segment = readPcmAudio(await context.decodeAudioData(wav));
      segment.channels.forEach((samples, index) => {
        channels[index] ??= new Float32Array(Math.round(durationSec * sampleRate));
        const target = channels[index].subarray(
          startSec * sampleRate,
          (startSec + SEGMENT_SEC) * sampleRate,
        );
        target.set(samples.subarray(leadingMarginSec * sampleRate).subarray(0, target.length));
      });
    }
    return { channels, sampleRate };
  } finally {
    input.dispose();
  }
}
