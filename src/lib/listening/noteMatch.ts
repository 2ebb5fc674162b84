import { computeSum } from "@/lib/common/math";
import {
  findHarmonicNumber,
  getHarmonicInterval,
  getNewAmplitude,
  type SoundPartial,
} from "./partials";

const MAX_HARMONIC_NUMBER = 10;
/** Favours the pitch of which the partials are the lowest harmonics, which settles the octave. */
const HARMONIC_DECAY_EXPONENT = 0.45;
const AMPLITUDE_EXPONENT = 0.7;
/** Candidate pitches have one of the strongest partials as one of their first harmonics. */
const CANDIDATE_PARTIAL_COUNT = 3;
const CANDIDATE_HARMONIC_NUMBERS = [1, 2, 3, 4];
/** Keeps the faint noise under a high note from passing for a low one. */
const MIN_BAND_WEIGHT_RATIO = 0.3;
/** C3. */
const MAX_BASS_PITCH = 48;
const MIN_RELATIVE_SALIENCE = 0.8;
const MIN_SALIENCE = 0.25;
const MIN_CLEAR_SALIENCE = 0.35;
const MIN_GROWTH_RATIO = 1.5;

interface WeightedPartial {
  pitch: number;
  /** The weights of a sound add up to 1 at most. */
  weight: number;
}

function getWeight(partial: SoundPartial): number {
  return getNewAmplitude(partial) ** AMPLITUDE_EXPONENT;
}

/**
 * Weighs the partials that a note up to `maxPitch` could have. A bright bass string has most of
 * its sound in higher harmonics, which are too close and too sharp to tell notes apart.
 */
function weighPartials(partials: readonly SoundPartial[], maxPitch: number): WeightedPartial[] {
  const maxPartialPitch = maxPitch + getHarmonicInterval(MAX_HARMONIC_NUMBER + 0.5);
  const bandPartials = partials.filter(({ pitch }) => pitch <= maxPartialPitch);
  const weightSum = Math.max(
    computeSum(bandPartials.map(getWeight)),
    MIN_BAND_WEIGHT_RATIO * computeSum(partials.map(getWeight)),
  );
  return bandPartials.map((partial) => ({
    pitch: partial.pitch,
    weight: getWeight(partial) / weightSum,
  }));
}

/** Returns 1 for a sine at `pitch`, and 0 if none of its harmonics sounds. */
function computeSalience(partials: readonly WeightedPartial[], pitch: number): number {
  let salience = 0;
  for (const partial of partials) {
    const harmonicNumber = findHarmonicNumber(partial.pitch, pitch);
    if (harmonicNumber === 0 || harmonicNumber > MAX_HARMONIC_NUMBER) continue;
    salience += partial.weight / harmonicNumber ** HARMONIC_DECAY_EXPONENT;
  }
  return salience;
}

function findMostSalient(partials: readonly WeightedPartial[]): {
  pitch: number;
  salience: number;
} {
  const strongestPartials = [...partials]
    .sort((left, right) => right.weight - left.weight)
    .slice(0, CANDIDATE_PARTIAL_COUNT);
  let best = { pitch: 0, salience: 0 };
  for (const partial of strongestPartials) {
    for (const harmonicNumber of CANDIDATE_HARMONIC_NUMBERS) {
      const pitch = Math.round(partial.pitch - getHarmonicInterval(harmonicNumber));
      const salience = computeSalience(partials, pitch);
      if (salience > best.salience) best = { pitch, salience };
    }
  }
  return best;
}

/** Tests whether the newly played note is any of `acceptedPitches`. */
export function matchesNote(
  partials: readonly SoundPartial[],
  acceptedPitches: readonly number[],
): boolean {
  const weightedPartials = weighPartials(partials, Math.max(...acceptedPitches));
  const bestSalience = findMostSalient(weightedPartials).salience;
  const minSalience = Math.max(MIN_SALIENCE, MIN_RELATIVE_SALIENCE * bestSalience);
  return acceptedPitches.some((pitch) => computeSalience(weightedPartials, pitch) >= minSalience);
}

/** Returns the whole pitch of the newly played note, or null if no single note stands out. */
export function identifyNote(partials: readonly SoundPartial[]): number | null {
  for (const maxPitch of [Infinity, MAX_BASS_PITCH]) {
    const { pitch, salience } = findMostSalient(weighPartials(partials, maxPitch));
    if (salience >= MIN_CLEAR_SALIENCE) return pitch;
  }
  return null;
}

/** Tests whether `pitch` is clearly louder than it was before, and so is not just ringing on. */
export function hasNoteGrown(partials: readonly SoundPartial[], pitch: number): boolean {
  const harmonics = partials.filter((partial) => findHarmonicNumber(partial.pitch, pitch) > 0);
  const sumWeights = (getAmplitude: (partial: SoundPartial) => number): number =>
    computeSum(harmonics.map((partial) => getAmplitude(partial) ** AMPLITUDE_EXPONENT));
  const priorWeight = sumWeights((partial) => partial.priorAmplitude);
  return sumWeights((partial) => partial.amplitude) > MIN_GROWTH_RATIO * priorWeight;
}
