// By the Wiener–Khinchin theorem, autocorrelation is the cosine transform of the spectrum. Once
// the noise floor is removed only a few peaks remain, so the transform is a short sum that is
// exact at fractional lags and has none of the window's taper.
import type { SpectralPeak } from "./peaks";

/** A semitone beyond C0 and beyond E6, the 24th fret of a guitar. */
const MIN_FREQUENCY_HZ = 15.4;
const MAX_FREQUENCY_HZ = 1400;

/** A maximum of the autocorrelation lies near a whole number of cycles of a strong peak. */
const LAG_SOURCE_PEAK_COUNT = 4;
const MAX_CYCLES_PER_LAG = 8;

/** Every multiple of the period correlates as well as the period, so longer lags are penalised. */
const COST_PER_OCTAVE = 0.07;
/** Below the usual 2, so that one dominant partial does not decide the octave. */
const COMPRESSION_EXPONENT = 0.9;
/**
 * Each period is correlated within its own band. Below it lie the body's resonances, and above it
 * a stiff string's partials are no longer harmonic. Peaks outside only lower the result.
 */
const MIN_BAND_HARMONIC = 0.75;
const MAX_BAND_HARMONIC = 10.5;
const OUT_OF_BAND_WEIGHT = 0.3;
/** The partials of a note with fewer periods in the window are not resolved. */
const MIN_PERIODS_PER_WINDOW = 2;
/** A peak is a partial of the note when it is at least this well in phase after one period. */
const MIN_PARTIAL_CORRELATION = 0.7;

interface Periodicity {
  frequencyHz: number;
  /** The normalised autocorrelation at the period: 1 when every peak is a harmonic. */
  clarity: number;
  /** The mean square of the peaks that are harmonics. */
  power: number;
}

interface WeightedFrequency {
  frequencyHz: number;
  weight: number;
}

/**
 * Returns the mean normalised autocorrelation at one and at two periods. The second lag rejects
 * resonances that are only near a harmonic.
 */
function computeAutocorrelation(
  components: readonly WeightedFrequency[],
  periodSec: number,
): number {
  let sum = 0;
  let totalWeight = 0;
  for (let index = 0; index < components.length; index++) {
    const { frequencyHz, weight } = components[index];
    const cycleCount = frequencyHz * periodSec;
    if (cycleCount < MIN_BAND_HARMONIC || cycleCount > MAX_BAND_HARMONIC) {
      totalWeight += OUT_OF_BAND_WEIGHT * weight;
    } else {
      const cosine = Math.cos(2 * Math.PI * cycleCount);
      const doubleLagCosine = 2 * cosine * cosine - 1;
      sum += (weight * (cosine + doubleLagCosine)) / 2;
      totalWeight += weight;
    }
  }
  return sum / totalWeight;
}

function computeHarmonicPower(peaks: readonly SpectralPeak[], fundamentalHz: number): number {
  let power = 0;
  for (const { frequencyHz, amplitude } of peaks) {
    const correlation = Math.cos((2 * Math.PI * frequencyHz) / fundamentalHz);
    if (correlation >= MIN_PARTIAL_CORRELATION) power += (amplitude * amplitude) / 2;
  }
  return power;
}

/** Finds the period with the best autocorrelation. `peaks` runs strongest first. */
export function findPeriodicity(
  peaks: readonly SpectralPeak[],
  resolutionHz: number,
): Periodicity | null {
  const components = peaks.map(({ frequencyHz, amplitude }) => ({
    frequencyHz,
    weight: amplitude ** COMPRESSION_EXPONENT,
  }));
  const minFrequencyHz = Math.max(MIN_FREQUENCY_HZ, MIN_PERIODS_PER_WINDOW * resolutionHz);
  let best: { frequencyHz: number; clarity: number } | null = null;
  let bestScore = -Infinity;

  for (const peak of peaks.slice(0, LAG_SOURCE_PEAK_COUNT)) {
    for (let cycleCount = 1; cycleCount <= MAX_CYCLES_PER_LAG; cycleCount++) {
      const frequencyHz = peak.frequencyHz / cycleCount;
      if (frequencyHz < minFrequencyHz || frequencyHz > MAX_FREQUENCY_HZ) continue;
      const clarity = computeAutocorrelation(components, 1 / frequencyHz);
      const score = clarity + COST_PER_OCTAVE * Math.log2(frequencyHz);
      if (score > bestScore) {
        best = { frequencyHz, clarity };
        bestScore = score;
      }
    }
  }
  return best && { ...best, power: computeHarmonicPower(peaks, best.frequencyHz) };
}
