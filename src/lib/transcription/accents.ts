import type { DetectedChord } from "./types";

export const ENVELOPE_RATE_HZ = 100;

/** How far from the beat a player typically lands. */
const TIMING_SPREAD_SEC = 0.025;
const KERNEL_RADIUS = 7;
const MAX_ACCENTED_DURATION_SEC = 0.6;

export interface Accent {
  timeSec: number;
  weight: number;
}

/** Weighs each chord by how likely it is to mark a beat: long and full ones count for more. */
export function listAccents(chords: readonly DetectedChord[]): Accent[] {
  return chords.map(({ onsetSec, offsetSec, notes }, index) => {
    const durationSec = (chords[index + 1]?.onsetSec ?? offsetSec) - onsetSec;
    const durationWeight = Math.min(1, durationSec / MAX_ACCENTED_DURATION_SEC);
    return { timeSec: onsetSec, weight: (0.25 + durationWeight) * notes.length ** 0.25 };
  });
}

/** Sums `accents` as Gaussian pulses, sampled at ENVELOPE_RATE_HZ for `durationSec`. */
export function renderEnvelope(accents: readonly Accent[], durationSec: number): Float32Array {
  const envelope = new Float32Array(Math.ceil(durationSec * ENVELOPE_RATE_HZ) + 1);
  for (const { timeSec, weight } of accents) {
    const centerIndex = Math.round(timeSec * ENVELOPE_RATE_HZ);
    const lastIndex = Math.min(envelope.length - 1, centerIndex + KERNEL_RADIUS);
    for (let index = Math.max(0, centerIndex - KERNEL_RADIUS); index <= lastIndex; index++) {
      const deviation = (index / ENVELOPE_RATE_HZ - timeSec) / TIMING_SPREAD_SEC;
      envelope[index] += weight * Math.exp(-0.5 * deviation * deviation);
    }
  }
  return envelope;
}

/** Returns the value of `envelope` nearest to `timeSec`, or 0 outside it. */
export function sampleEnvelope(envelope: Float32Array, timeSec: number): number {
  return envelope[Math.round(timeSec * ENVELOPE_RATE_HZ)] ?? 0;
}
