import { convertPitchToHz } from "@/lib/instrument/pitch";
import { CLICK_PITCHES } from "@/lib/instrument/sounds";

/** Wide enough to cover the spread of a click's attack; the guitar's fundamentals lie far below. */
const NOTCH_QUALITY = 1;

/** Applies a biquad notch to `samples` in place. */
function applyNotch(samples: Float32Array, frequencyHz: number, sampleRate: number): void {
  const radians = (2 * Math.PI * frequencyHz) / sampleRate;
  const alpha = Math.sin(radians) / (2 * NOTCH_QUALITY);
  const gain = 1 / (1 + alpha);
  const firstCoefficient = -2 * Math.cos(radians) * gain;
  const secondCoefficient = (1 - alpha) * gain;
  const { length } = samples;
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < length; index++) {
    const input = samples[index];
    const output = gain * input + firstState;
    firstState = firstCoefficient * (input - output) + secondState;
    secondState = gain * input - secondCoefficient * output;
    samples[index] = output;
  }
}

/** Filters the two tones of the narrow click out of `samples`, in place. */
export function removeClick(samples: Float32Array, sampleRate: number): void {
  applyNotch(samples, convertPitchToHz(CLICK_PITCHES.narrowDownbeat), sampleRate);
  applyNotch(samples, convertPitchToHz(CLICK_PITCHES.narrowBeat), sampleRate);
}
