// A stiff string's partials run sharp of its harmonics, so the autocorrelation's period is several
// cents off. Fitting the stretched series to the peaks gives the first partial itself.
import { clampToRange, computeSum } from "@/lib/common/math";
import type { SpectralPeak } from "./peaks";

const MAX_HARMONIC = 12;
/** About 45 cents: how far a partial may be from the model that the fit starts from. */
const SEARCH_TOLERANCE = 0.026;
/** A partial further from the fit than this many standard deviations belongs to another sound. */
const OUTLIER_DEVIATION_COUNT = 4;
/** The relative error, about 1 cent, by which a real partial departs from the ideal series. */
const PARTIAL_MODEL_ERROR = 0.0006;
/** −30 dB relative to the strongest partial. */
const MIN_AUDIBLE_POWER_RATIO = 0.001;
const MAX_STRETCH = 0.0005;
/** The prior standard deviation of `stretch`. */
const STRETCH_UNCERTAINTY = 0.00005;

/** Partial k lies at k · frequencyHz · (1 + stretch · (k² − 1)). */
export interface StringModel {
  frequencyHz: number;
  stretch: number;
}

export interface StringFit extends StringModel {
  /** The relative variance of `frequencyHz`, from noise and from partials that disagree. */
  variance: number;
  /** The mean square of the partials. */
  power: number;
  /** The numbers of the partials that are audibly present. */
  harmonics: number[];
}

interface PartialMatch {
  harmonic: number;
  /** k² − 1 for partial k. */
  stretchFactor: number;
  /** The relative offset of the peak from the model. */
  offset: number;
  variance: number;
  power: number;
}

/** Pairs each partial of `model` with the strongest peak near it. The result runs strongest first. */
function matchPartials(peaks: readonly SpectralPeak[], model: StringModel): PartialMatch[] {
  const matchesByHarmonic = new Map<number, PartialMatch>();
  for (const { frequencyHz, amplitude, uncertaintyHz } of peaks) {
    const harmonic = Math.round(frequencyHz / model.frequencyHz);
    if (harmonic < 1 || harmonic > MAX_HARMONIC || matchesByHarmonic.has(harmonic)) continue;
    const stretchFactor = harmonic * harmonic - 1;
    const expectedHz = harmonic * model.frequencyHz * (1 + model.stretch * stretchFactor);
    const offset = frequencyHz / expectedHz - 1;
    if (Math.abs(offset) > SEARCH_TOLERANCE) continue;
    const variance = (uncertaintyHz / frequencyHz) ** 2;
    matchesByHarmonic.set(harmonic, {
      harmonic,
      stretchFactor,
      offset,
      variance,
      power: amplitude ** 2 / 2,
    });
  }
  return [...matchesByHarmonic.values()];
}

function areConsistent(left: PartialMatch, right: PartialMatch): boolean {
  const stretchVariance = (STRETCH_UNCERTAINTY * (left.stretchFactor - right.stretchFactor)) ** 2;
  const variance = left.variance + right.variance + stretchVariance + 4 * PARTIAL_MODEL_ERROR ** 2;
  return (left.offset - right.offset) ** 2 <= OUTLIER_DEVIATION_COUNT ** 2 * variance;
}

/** A weak partial is often in the trough of a beat, where its frequency swings, so it counts less. */
function computeWeight(match: PartialMatch, strongestPower: number): number {
  return 1 / (match.variance + PARTIAL_MODEL_ERROR ** 2 * Math.sqrt(strongestPower / match.power));
}

/** Solves offset = intercept + slope · stretchFactor by weighted least squares with a ridge. */
function fitOffsets(matches: readonly PartialMatch[], model: StringModel): StringFit {
  const weights = matches.map((match) => computeWeight(match, matches[0].power));
  const totalWeight = computeSum(weights);
  const computeMean = (getValue: (match: PartialMatch) => number): number =>
    matches.reduce((sum, match, index) => sum + weights[index] * getValue(match), 0) / totalWeight;

  const meanFactor = computeMean((match) => match.stretchFactor);
  const covariance = computeMean((match) => (match.stretchFactor - meanFactor) * match.offset);
  const factorVariance = computeMean((match) => (match.stretchFactor - meanFactor) ** 2);
  const ridge = 1 / (totalWeight * STRETCH_UNCERTAINTY ** 2);
  const fittedStretch = model.stretch + covariance / (factorVariance + ridge);
  const stretch = clampToRange(fittedStretch, 0, MAX_STRETCH);

  const slope = stretch - model.stretch;
  const intercept = computeMean((match) => match.offset) - slope * meanFactor;
  const residualVariance = computeMean(
    (match) => (match.offset - intercept - slope * match.stretchFactor) ** 2,
  );
  const noiseVariance = 1 / computeSum(matches.map((match) => 1 / match.variance));
  return {
    frequencyHz: model.frequencyHz * (1 + intercept),
    stretch,
    variance: noiseVariance + residualVariance,
    power: computeSum(matches.map((match) => match.power)),
    harmonics: matches
      .filter((match) => match.power >= MIN_AUDIBLE_POWER_RATIO * matches[0].power)
      .map((match) => match.harmonic),
  };
}

/** Refines `model` on `peaks`, which runs strongest first. Returns null if no partial sounds. */
export function fitStringModel(
  peaks: readonly SpectralPeak[],
  model: StringModel,
): StringFit | null {
  const matches = matchPartials(peaks, model);
  if (matches.length === 0) return null;
  const inliers = matches.filter((match) => areConsistent(match, matches[0]));
  return fitOffsets(inliers, model);
}
