import { MIN_LEVEL_DB } from "@/lib/pitch/level";
import { type Activations, MIN_MODEL_PITCH, MODEL_PITCH_COUNT } from "./activations";

const MIN_ONSET_ACTIVATION = 0.25;
const MIN_SUSTAIN_ACTIVATION = 0.35;
const RINGING_ACTIVATION = 0.4;
/** A frame lasts 11.6 ms. No string is struck twice within this many. */
const PEAK_RADIUS = 5;
/** Frame ranges relative to a peak, without the last frame. */
const SUSTAIN_RANGE = [1, 8] as const;
const RINGING_RANGE = [-7, -2] as const;
const ATTACK_RANGE = [0, 4] as const;
const PRE_ATTACK_RANGE = [-5, -2] as const;
const MIN_ATTACK_RISE_DB = 1;
/** The model ignores loudness, so in a pause it would hear notes in the room's noise. */
const DYNAMIC_RANGE_DB = 35;

type FrameRange = readonly [number, number];

/** A possible start of a note. */
export interface OnsetPeak {
  frameIndex: number;
  pitch: number;
  /** The onset activation plus the mean note activation after it, from 0 to 2. */
  strength: number;
  /** The pitch was already sounding. */
  isRepeat: boolean;
  /** The recording gets louder here. */
  hasAttack: boolean;
}

/** Returns the activation of `pitch` at `frameIndex`, or 0 outside the recording. */
export function getActivation(values: Float32Array, frameIndex: number, pitch: number): number {
  return values[frameIndex * MODEL_PITCH_COUNT + pitch - MIN_MODEL_PITCH] ?? 0;
}

function computeMeanActivation(
  values: Float32Array,
  frameIndex: number,
  pitch: number,
  [start, end]: FrameRange,
): number {
  let sum = 0;
  for (let offset = start; offset < end; offset++) {
    sum += getActivation(values, frameIndex + offset, pitch);
  }
  return sum / (end - start);
}

function getPeakLevelDb(
  levelsDb: Float32Array,
  frameIndex: number,
  [start, end]: FrameRange,
): number {
  let peakDb = 0;
  for (let offset = start; offset < end; offset++) {
    peakDb = Math.max(peakDb, levelsDb[frameIndex + offset] ?? 0);
  }
  return peakDb;
}

function isLocalMaximum(onsets: Float32Array, frameIndex: number, pitch: number): boolean {
  const activation = getActivation(onsets, frameIndex, pitch);
  for (let distance = 1; distance <= PEAK_RADIUS; distance++) {
    if (getActivation(onsets, frameIndex - distance, pitch) >= activation) return false;
    if (getActivation(onsets, frameIndex + distance, pitch) > activation) return false;
  }
  return true;
}

function createPeak(
  { notes, onsets, levelsDb }: Activations,
  frameIndex: number,
  pitch: number,
  minLevelDb: number,
): OnsetPeak | null {
  if (!isLocalMaximum(onsets, frameIndex, pitch)) return null;
  const sustain = computeMeanActivation(notes, frameIndex, pitch, SUSTAIN_RANGE);
  if (sustain < MIN_SUSTAIN_ACTIVATION) return null;
  const levelDb = getPeakLevelDb(levelsDb, frameIndex, ATTACK_RANGE);
  if (levelDb < minLevelDb) return null;

  const riseDb = levelDb - getPeakLevelDb(levelsDb, frameIndex, PRE_ATTACK_RANGE);
  return {
    frameIndex,
    pitch,
    strength: getActivation(onsets, frameIndex, pitch) + sustain,
    isRepeat: computeMeanActivation(notes, frameIndex, pitch, RINGING_RANGE) > RINGING_ACTIVATION,
    hasAttack: riseDb >= MIN_ATTACK_RISE_DB,
  };
}

/** Lists, in time order, the audible onset peaks within the pitch range that a held note follows. */
export function listOnsetPeaks(
  activations: Activations,
  [lowestPitch, highestPitch]: readonly [number, number],
): OnsetPeak[] {
  const { onsets, levelsDb } = activations;
  const loudestDb = getPeakLevelDb(levelsDb, 0, [0, levelsDb.length]);
  const minLevelDb = Math.max(MIN_LEVEL_DB, loudestDb - DYNAMIC_RANGE_DB);
  const firstPitch = Math.max(lowestPitch, MIN_MODEL_PITCH);
  const lastPitch = Math.min(highestPitch, MIN_MODEL_PITCH + MODEL_PITCH_COUNT - 1);
  const peaks: OnsetPeak[] = [];
  for (let frameIndex = 0; frameIndex < levelsDb.length; frameIndex++) {
    const rowOffset = frameIndex * MODEL_PITCH_COUNT - MIN_MODEL_PITCH;
    // This loop runs over a million times without JIT, so its first test avoids function calls.
    for (let pitch = firstPitch; pitch <= lastPitch; pitch++) {
      if (onsets[rowOffset + pitch] < MIN_ONSET_ACTIVATION) continue;
      const peak = createPeak(activations, frameIndex, pitch, minLevelDb);
      if (peak) peaks.push(peak);
    }
  }
  return peaks;
}
