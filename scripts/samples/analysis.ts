import { computePercentile } from "@/lib/common/math";
import { convertPitchToHz } from "@/lib/instrument/pitch";

const ONSET_RATIO = 0.1;
const SUSTAIN_START_SEC = 0.1;
const SUSTAIN_END_SEC = 1;
const WINDOW_SEC = 0.1;
/** A lag this long spans several periods of a high note, which sharpens the estimate. */
const MIN_LAG_SEC = 0.004;
const SEARCH_RATIO = 0.03;

export function getPeakLevel(samples: Float32Array): number {
  return samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** Returns the index of the first sample within 20 dB of the peak. */
export function findOnsetIndex(samples: Float32Array): number {
  const onsetLevel = getPeakLevel(samples) * ONSET_RATIO;
  return samples.findIndex((value) => Math.abs(value) >= onsetLevel);
}

function correlateAtLag(samples: Float32Array, windowLength: number, lag: number): number {
  let product = 0;
  let laggedEnergy = 0;
  for (let index = 0; index < windowLength; index++) {
    product += samples[index] * samples[index + lag];
    laggedEnergy += samples[index + lag] ** 2;
  }
  return product / Math.sqrt(laggedEnergy);
}

/** Finds the autocorrelation peak near `expectedLag`, interpolated between samples. */
function findPeakLag(samples: Float32Array, windowLength: number, expectedLag: number): number {
  const firstLag = Math.floor(expectedLag * (1 - SEARCH_RATIO));
  const lagCount = Math.ceil(2 * SEARCH_RATIO * expectedLag) + 2;
  const correlations = Array.from({ length: lagCount }, (_, index) =>
    correlateAtLag(samples, windowLength, firstLag + index),
  );
  const peakIndex = correlations.indexOf(Math.max(...correlations.slice(1, -1)));
  const [before, peak, after] = correlations.slice(peakIndex - 1, peakIndex + 2);
  return firstLag + peakIndex + (before - after) / (2 * (before - 2 * peak + after));
}

/** Returns how sharp a note is of `pitch`: the median over its first second, after the attack. */
export function measureCentsOffset(
  samples: Float32Array,
  sampleRate: number,
  pitch: number,
): number {
  const periodSec = 1 / convertPitchToHz(pitch);
  const expectedLag = Math.ceil(MIN_LAG_SEC / periodSec) * periodSec * sampleRate;
  const windowLength = Math.round(WINDOW_SEC * sampleRate);
  const endIndex = Math.min(SUSTAIN_END_SEC * sampleRate, samples.length - 2 * windowLength);

  const centsOffsets: number[] = [];
  const firstIndex = Math.round(SUSTAIN_START_SEC * sampleRate);
  for (let start = firstIndex; start < endIndex; start += Math.round(windowLength / 2)) {
    const lag = findPeakLag(samples.subarray(start), windowLength, expectedLag);
    centsOffsets.push(1200 * Math.log2(expectedLag / lag));
  }
  return computePercentile(centsOffsets, 0.5);
}
