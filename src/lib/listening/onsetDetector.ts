import type { Onset } from "./onset";
import { createFluxMeter, FLUX_WINDOW_LENGTH, type FluxReading } from "./spectralFlux";

/** The rate to which input is decimated for the detector and for pitch analysis. */
export const ANALYSIS_RATE = 12_000;

const HOP_LENGTH = 96;
/** An onset is the largest flux within this many hops on either side. */
const PEAK_RADIUS = 5;
const MIN_FLUX_DB = 2;
/** About 30 dB on the tuner's scale, under which sound counts as silence. */
const MIN_POWER = 3e-7;
/** The flux peaks when the attack has entered this fraction of the window. */
const PEAK_DELAY_RATIO = 0.36;

/** An onset is reported no later than this after it happens. */
export const ONSET_DELAY_SEC = 0.08;

/** Receives the next consecutive samples and the time of their end. */
type DetectOnsets = (samples: Float32Array, endSec: number) => Onset[];

/** Creates a streaming detector of the attacks that sound below `maxHz`. */
export function createOnsetDetector(sampleRate: number, maxHz: number): DetectOnsets {
  const measureFlux = createFluxMeter(sampleRate, maxHz);
  const delayLength = PEAK_RADIUS * HOP_LENGTH + PEAK_DELAY_RATIO * FLUX_WINDOW_LENGTH;
  const readings: FluxReading[] = Array(2 * PEAK_RADIUS + 1).fill({ fluxDb: 0, power: 0 });
  let pendingSamples = new Float32Array(0);

  function findOnset(windowEndSec: number): Onset | null {
    const { fluxDb } = readings[PEAK_RADIUS];
    if (fluxDb < MIN_FLUX_DB || readings.some((reading) => reading.fluxDb > fluxDb)) return null;
    const power = Math.max(...readings.slice(PEAK_RADIUS + 2).map((reading) => reading.power));
    if (power < MIN_POWER) return null;
    return { timeSec: windowEndSec - delayLength / sampleRate, fluxDb, power };
  }

  return (samples, endSec) => {
    const input = new Float32Array(pendingSamples.length + samples.length);
    input.set(pendingSamples);
    input.set(samples, pendingSamples.length);

    const onsets: Onset[] = [];
    let endIndex = FLUX_WINDOW_LENGTH;
    for (; endIndex <= input.length; endIndex += HOP_LENGTH) {
      readings.shift();
      readings.push(measureFlux(input.subarray(endIndex - FLUX_WINDOW_LENGTH, endIndex)));
      const onset = findOnset(endSec - (input.length - endIndex) / sampleRate);
      if (onset) onsets.push(onset);
    }
    pendingSamples = input.subarray(endIndex - FLUX_WINDOW_LENGTH);
    return onsets;
  };
}
