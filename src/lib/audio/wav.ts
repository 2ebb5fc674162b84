// 16-bit PCM WAV in two steps, so that a long file can be written a chunk at a time.
import type { PcmAudio } from "./types";

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT_TAG = 1;

export function encodeWavHeader(
  frameCount: number,
  channelCount: number,
  sampleRate: number,
): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const textEncoder = new TextEncoder();
  const bytesPerFrame = channelCount * BYTES_PER_SAMPLE;
  const dataByteCount = frameCount * bytesPerFrame;

  header.set(textEncoder.encode("RIFF"), 0);
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  header.set(textEncoder.encode("WAVEfmt "), 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(textEncoder.encode("data"), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Interleaves `channels` as 16-bit samples, clipping at full scale. */
export function encodeWavSamples(channels: readonly Float32Array[]): Uint8Array {
  const channelCount = channels.length;
  const interleaved = new Int16Array(channels[0].length * channelCount);
  channels.forEach((samples, channelIndex) => {
    // This loop runs once per sample without JIT, so it avoids function calls.
    for (let index = 0; index < samples.length; index++) {
      let value = samples[index] * 32768;
      if (value > 32767) value = 32767;
      else if (value < -32768) value = -32768;
      interleaved[index * channelCount + channelIndex] = value;
    }
  });
  return new Uint8Array(interleaved.buffer);
}

export function encodeWav({ channels, sampleRate }: PcmAudio): Uint8Array {
  const sampleBytes = encodeWavSamples(channels);
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleBytes.length);
  bytes.set(encodeWavHeader(channels[0].length, channels.length, sampleRate));
  bytes.set(sampleBytes, HEADER_BYTE_COUNT);
  return bytes;
}
