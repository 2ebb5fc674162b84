// Runs Spotify's Basic Pitch model over a recording, one two-second window at a time.
import type { Model } from "@/lib/audio/model";
import type { PcmAudio } from "@/lib/audio/types";
import type { Job } from "@/lib/jobs/job";
import { computeLevelDb } from "@/lib/pitch/level";
import { removeClick } from "./clickFilter";

/** The model covers a piano's 88 keys, from A0. */
export const MIN_MODEL_PITCH = 21;
export const MODEL_PITCH_COUNT = 88;

const INPUT_NAME = "serving_default_input_2:0";
const NOTE_OUTPUT_NAME = "StatefulPartitionedCall:1";
const ONSET_OUTPUT_NAME = "StatefulPartitionedCall:2";
const WINDOW_SAMPLE_COUNT = 43844;
const WINDOW_HOP_SAMPLE_COUNT = 36164;
const FRAME_SAMPLE_COUNT = 256;
/** The frames at both ends of a window lack context and are discarded. */
const CONTEXT_FRAME_COUNT = 15;
const KEPT_FRAME_COUNT = 142;

export interface Activations {
  /** How likely each pitch is to be sounding, as MODEL_PITCH_COUNT values for each frame. */
  notes: Float32Array;
  /** How likely each pitch is to be starting, in the same layout. */
  onsets: Float32Array;
  /** The level of each frame, on the scale of `computeLevelDb`. */
  levelsDb: Float32Array;
  sampleRate: number;
}

interface ActivationOptions {
  model: Model;
  job: Job;
  /** Whether the microphone may have picked up the app's click. */
  hasClick?: boolean;
}

export function getFrameTimeSec({ sampleRate }: Activations, frameIndex: number): number {
  const windowStart = Math.floor(frameIndex / KEPT_FRAME_COUNT) * WINDOW_HOP_SAMPLE_COUNT;
  return (windowStart + (frameIndex % KEPT_FRAME_COUNT) * FRAME_SAMPLE_COUNT) / sampleRate;
}

/** Copies the window at `windowIndex`, padded with zeros beyond the ends of `samples`. */
function copyWindow(samples: Float32Array, windowIndex: number): Float32Array {
  const start = windowIndex * WINDOW_HOP_SAMPLE_COUNT - CONTEXT_FRAME_COUNT * FRAME_SAMPLE_COUNT;
  const copy = new Float32Array(WINDOW_SAMPLE_COUNT);
  copy.set(samples.subarray(Math.max(0, start), start + WINDOW_SAMPLE_COUNT), Math.max(0, -start));
  return copy;
}

function computeFrameLevels(windowSamples: Float32Array): number[] {
  return Array.from({ length: KEPT_FRAME_COUNT }, (_, index) => {
    const start = (CONTEXT_FRAME_COUNT + index) * FRAME_SAMPLE_COUNT;
    return computeLevelDb(windowSamples.subarray(start, start + FRAME_SAMPLE_COUNT));
  });
}

/**
 * Analyses the first channel of `audio`. The model assumes MODEL_SAMPLE_RATE and A4 = 440 Hz, so
 * audio at another reference pitch must be sampled at a proportional rate.
 */
export async function computeActivations(
  { channels: [samples], sampleRate }: PcmAudio,
  { model, job, hasClick = false }: ActivationOptions,
): Promise<Activations> {
  const windowCount = Math.ceil(samples.length / WINDOW_HOP_SAMPLE_COUNT);
  const keptValueCount = KEPT_FRAME_COUNT * MODEL_PITCH_COUNT;
  const keptStart = CONTEXT_FRAME_COUNT * MODEL_PITCH_COUNT;
  const keptEnd = keptStart + keptValueCount;
  const notes = new Float32Array(windowCount * keptValueCount);
  const onsets = new Float32Array(windowCount * keptValueCount);
  const levelsDb = new Float32Array(windowCount * KEPT_FRAME_COUNT);

  for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
    const data = copyWindow(samples, windowIndex);
    if (hasClick) removeClick(data, sampleRate);
    levelsDb.set(computeFrameLevels(data), windowIndex * KEPT_FRAME_COUNT);

    const dims = [1, WINDOW_SAMPLE_COUNT, 1];
    const outputs = await model.runInference({ [INPUT_NAME]: { data, dims } });
    const offset = windowIndex * keptValueCount;
    notes.set(outputs[NOTE_OUTPUT_NAME].data.subarray(keptStart, keptEnd), offset);
    onsets.set(outputs[ONSET_OUTPUT_NAME].data.subarray(keptStart, keptEnd), offset);
    await job.reportProgress((windowIndex + 1) / windowCount);
  }
  return { notes, onsets, levelsDb, sampleRate };
}
