import type { Spectrum } from "./spectrum";

const BINS_PER_BAND = 64;
/** Neighbouring bins are correlated, so the noise floor samples only every second one. */
const BIN_STRIDE = 2;
/** The power of a noise bin is exponentially distributed; this is its mean over its lower quartile. */
const MEAN_TO_QUARTILE_RATIO = 3.5;
/** Room noise rises as 1/f below this frequency, within the lowest band. */
const RUMBLE_CORNER_HZ = 100;

const MIN_PEAK_HZ = 14;
const MIN_SIGNAL_TO_NOISE_RATIO = 5;
/** −50 dB relative to the strongest peak. */
const MIN_RELATIVE_AMPLITUDE = 0.003;
const MAX_PEAK_COUNT = 24;

/** A sinusoid that stands above the noise floor. */
export interface SpectralPeak {
  frequencyHz: number;
  amplitude: number;
  /** The standard deviation of `frequencyHz` that the noise floor causes. */
  uncertaintyHz: number;
}

/** Estimates the noise power per hertz in each band of `spectrum`, from between its peaks. */
export function estimateNoiseFloor({ powers, resolutionHz }: Spectrum): number[] {
  const sampleCount = BINS_PER_BAND / BIN_STRIDE;
  const bandPowers = new Float32Array(sampleCount);
  return Array.from({ length: powers.length / BINS_PER_BAND }, (_, bandIndex) => {
    for (let index = 0; index < sampleCount; index++) {
      bandPowers[index] = powers[bandIndex * BINS_PER_BAND + index * BIN_STRIDE];
    }
    return (MEAN_TO_QUARTILE_RATIO * bandPowers.sort()[sampleCount / 4]) / resolutionHz;
  });
}

/** Returns the offset in bins of a parabola's vertex, fitted to three log powers. */
function interpolatePeakOffset(leftPower: number, power: number, rightPower: number): number {
  const leftDrop = Math.log(power / leftPower);
  const rightDrop = Math.log(power / rightPower);
  return (0.5 * (leftDrop - rightDrop)) / (leftDrop + rightDrop) || 0;
}

/** Tests `peak` against twice the envelope of the Hann window's side lobes around `strongerPeak`. */
function isSideLobe(peak: SpectralPeak, strongerPeak: SpectralPeak, resolutionHz: number): boolean {
  const distance = Math.abs(peak.frequencyHz - strongerPeak.frequencyHz) / resolutionHz;
  return peak.amplitude * (distance * distance * distance + 4) < strongerPeak.amplitude;
}

/** Lists the peaks of `spectrum` with `noiseFloor` removed, strongest first. */
export function findSpectralPeaks(
  spectrum: Spectrum,
  noiseFloor: readonly number[],
): SpectralPeak[] {
  const { powers, binHz, resolutionHz } = spectrum;
  const localMaxima: SpectralPeak[] = [];
  const lastBin = powers.length - 2;
  for (let bin = Math.ceil(MIN_PEAK_HZ / binHz); bin <= lastBin; bin++) {
    const power = powers[bin];
    if (power <= powers[bin - 1] || power < powers[bin + 1]) continue;
    const rumbleGain = Math.max(1, RUMBLE_CORNER_HZ / (bin * binHz));
    const noisePower = noiseFloor[Math.floor(bin / BINS_PER_BAND)] * resolutionHz * rumbleGain;
    if (power <= MIN_SIGNAL_TO_NOISE_RATIO * noisePower) continue;
    localMaxima.push({
      frequencyHz: (bin + interpolatePeakOffset(powers[bin - 1], power, powers[bin + 1])) * binHz,
      amplitude: Math.sqrt(power - noisePower),
      uncertaintyHz: 0.7 * resolutionHz * Math.sqrt(noisePower / power),
    });
  }
  localMaxima.sort((left, right) => right.amplitude - left.amplitude);

  const peaks: SpectralPeak[] = [];
  for (const peak of localMaxima) {
    const isNegligible = peak.amplitude < MIN_RELATIVE_AMPLITUDE * localMaxima[0].amplitude;
    if (isNegligible || peaks.length === MAX_PEAK_COUNT) break;
    if (!peaks.some((stronger) => isSideLobe(peak, stronger, resolutionHz))) peaks.push(peak);
  }
  return peaks;
}

function subtractPeak(peak: SpectralPeak, earlierPeak: SpectralPeak, gain: number): SpectralPeak {
  const amplitude = peak.amplitude - gain * earlierPeak.amplitude;
  // An unresolved neighbour pulls the frequency in proportion to its relative amplitude.
  const pullHz =
    (Math.abs(peak.frequencyHz - earlierPeak.frequencyHz) * earlierPeak.amplitude) / amplitude;
  return { ...peak, amplitude, uncertaintyHz: Math.max(peak.uncertaintyHz, pullHz) };
}

/**
 * Lowers each peak by `gain` times the strongest of `earlierPeaks` within `toleranceHz` of it,
 * and drops those with nothing left. Both lists and the result run strongest first.
 */
export function subtractPeaks(
  peaks: readonly SpectralPeak[],
  earlierPeaks: readonly SpectralPeak[],
  { gain, toleranceHz }: { gain: number; toleranceHz: number },
): SpectralPeak[] {
  const remainingPeaks: SpectralPeak[] = [];
  for (const peak of peaks) {
    const earlierPeak = earlierPeaks.find(
      ({ frequencyHz }) => Math.abs(frequencyHz - peak.frequencyHz) < toleranceHz,
    );
    const remainder = earlierPeak ? subtractPeak(peak, earlierPeak, gain) : peak;
    if (remainder.amplitude > 0) remainingPeaks.push(remainder);
  }
  return remainingPeaks.sort((left, right) => right.amplitude - left.amplitude);
}
