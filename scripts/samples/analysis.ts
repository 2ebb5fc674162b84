import { computePercentile } from "@/lib/common/math";
import { convertPitchToHz } from "@/lib/instrument/pitch";
import { createHighPassFilter } from "@/lib/pitch/filters";

const ONSET_RATIO = 0.2;
const SUSTAIN_START_SEC = 0.1;
const SUSTAIN_END_SEC = 1.1;
/** Long enough to average out the unsteady fundamental of an overdriven note. */
const WINDOW_SEC = 0.5;
const HOP_SEC = 0.05;
/** A lag this long spans several periods of a high note, which sharpens the estimate. */
const MIN_LAG_SEC = 0.004;
const SEARCH_RATIO = 0.03;
/** As multiples of the fundamental: one pole evens out the partials, two remove the high ones. */
const LOW_PASS_CUTOFF_RATIOS = [0.5, 6, 6];

export function getPeakLevel(samples: Float32Array): number {
  return samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** Returns the index of the first sample within 14 dB of the peak, above any pick scrape. */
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

function applyLowPass(samples: Float32Array, cutoffHz: number, sampleRate: number): Float32Array {
  const highPassed = createHighPassFilter(cutoffHz, sampleRate)(samples);
  return samples.map((value, index) => value - highPassed[index]);
}

/**
 * Autocorrelation favours high partials, which on a stiff string are sharp, so tuning by the
 * unfiltered sound would leave the low partials, which carry the heard pitch, flat.
 */
function emphasizeLowPartials(
  samples: Float32Array,
  sampleRate: number,
  pitch: number,
): Float32Array {
  const fundamentalHz = convertPitchToHz(pitch);
  return LOW_PASS_CUTOFF_RATIOS.reduce(
    (filtered, ratio) => applyLowPass(filtered, fundamentalHz * ratio, sampleRate),
    samples,
  );
}

/** Returns how sharp a note is of `pitch`: the median over its first second, after the attack. */
export function measureCentsOffset(
  samples: Float32Array,
  sampleRate: number,
  pitch: number,
): number {
  const periodSec = 1 / convertPitchToHz(pitch);
  const expectedLag = Math.ceil(MIN_LAG_SEC / periodSec) * periodSec * sampleRate;
  const windowLength = Math.round(Math.min(WINDOW_SEC * sampleRate, samples.length / 2));
  const sustainEndIndex = Math.min(SUSTAIN_END_SEC * sampleRate, samples.length - 2 * expectedLag);
  const endIndex = sustainEndIndex - windowLength;

  const filteredSamples = emphasizeLowPartials(samples, sampleRate, pitch);
  const centsOffsets: number[] = [];
  const firstIndex = Math.round(SUSTAIN_START_SEC * sampleRate);
  for (let start = firstIndex; start < endIndex; start += Math.round(HOP_SEC * sampleRate)) {
    const lag = findPeakLag(filteredSamples.subarray(start), windowLength, expectedLag);
    centsOffsets.push(1200 * Math.log2(expectedLag / lag));
  }
  return computePercentile(centsOffsets, 0.5);
}
