import { createRange } from "@/lib/common/math";
import { STANDARD_A4_HZ } from "@/lib/instrument/pitch";
import {
  CLICK_PITCHES,
  isPitchedSound,
  MAX_DRUM_PITCH,
  MIN_DRUM_PITCH,
  type SoundName,
} from "@/lib/instrument/sounds";
import type { Sample } from "./audioOutput";

/** No sample rings for longer than this. */
export const MAX_RING_SEC = 10;

const SAMPLE_INTERVAL_SEMITONES = 3;

function listSampledPitches(lowestPitch: number, highestPitch: number): number[] {
  return createRange(lowestPitch, highestPitch).filter(
    (pitch) => (pitch - lowestPitch) % SAMPLE_INTERVAL_SEMITONES === 0,
  );
}

const GUITAR_SAMPLE_PITCHES = listSampledPitches(34, 88);

/** The pitches that the bank holds a recording of. */
export const SAMPLE_PITCHES: Record<SoundName, readonly number[]> = {
  steel: GUITAR_SAMPLE_PITCHES,
  nylon: GUITAR_SAMPLE_PITCHES,
  clean: GUITAR_SAMPLE_PITCHES,
  overdrive: GUITAR_SAMPLE_PITCHES,
  bass: listSampledPitches(22, 67),
  drums: createRange(MIN_DRUM_PITCH, MAX_DRUM_PITCH),
  click: Object.values(CLICK_PITCHES),
};

/** Returns the nearest recording and the playback rate that tunes it to `pitch`. */
export function resolveSample(
  sound: SoundName,
  pitch: number,
  a4Hz: number,
): { sample: Sample; rate: number } {
  const samplePitch = SAMPLE_PITCHES[sound].reduce((nearest, candidate) =>
    Math.abs(candidate - pitch) < Math.abs(nearest - pitch) ? candidate : nearest,
  );
  const rate = isPitchedSound(sound)
    ? 2 ** ((pitch - samplePitch) / 12) * (a4Hz / STANDARD_A4_HZ)
    : 1;
  return { sample: { sound, pitch: samplePitch }, rate };
}
