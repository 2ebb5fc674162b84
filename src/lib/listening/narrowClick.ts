// A phone's speaker is far louder at its microphone than a guitar, and the click coincides with
// the notes. So the click played while listening is a tone above the band that is analysed.
import { convertPitchToHz } from "@/lib/instrument/pitch";
import { CLICK_PITCHES } from "@/lib/instrument/sounds";
import type { SoundEvent } from "@/lib/playback/sequence";

/** The listener scores nothing above this frequency, and a narrow click has no energy below it. */
export const MAX_PLAYING_HZ = 3400;

const ATTACK_SEC = 0.004;
const DECAY_SEC = 0.03;

/** Synthesises the sample for a narrow click's `pitch`. A smooth envelope keeps its band narrow. */
export function renderNarrowClick(pitch: number, sampleRate: number): Float32Array {
  const radiansPerSec = 2 * Math.PI * convertPitchToHz(pitch);
  const length = Math.round((ATTACK_SEC + DECAY_SEC) * sampleRate);
  return Float32Array.from({ length }, (_, index) => {
    const timeSec = index / sampleRate;
    const height = Math.min(timeSec / ATTACK_SEC, 1 - (timeSec - ATTACK_SEC) / DECAY_SEC);
    return Math.sin((Math.PI / 2) * height) ** 4 * Math.sin(radiansPerSec * timeSec);
  });
}

/** Replaces an ordinary click by its narrow equivalent; any other event is returned unchanged. */
export function convertToNarrowClick(event: SoundEvent): SoundEvent {
  if (event.sound !== "click") return event;
  const isDownbeat = event.pitch === CLICK_PITCHES.downbeat;
  return { ...event, pitch: isDownbeat ? CLICK_PITCHES.narrowDownbeat : CLICK_PITCHES.narrowBeat };
}
