import { computeSum } from "@/lib/common/math";
import { getPitchClass } from "@/lib/instrument/pitch";
import {
  findHarmonicNumber,
  getHarmonicInterval,
  getNewAmplitude,
  type SoundPartial,
} from "./partials";

/** Far above the top note, the harmonics of a chord lie so close that they explain any partial. */
const SEMITONES_ABOVE_CHORD = 20;
const SEMITONES_BELOW_CHORD = 3.5;
const REGISTER_SEMITONES = 14;
const MAX_HARMONIC_NUMBER = 10;
const EVIDENCE_INTERVALS = [1, 2, 3].map(getHarmonicInterval);
/** Fractions of the summed amplitude. */
const MAX_UNMATCHED_FRACTION = 0.2;
const MIN_TONE_FRACTION = 0.004;
const MAX_UNMATCHED_TO_TONE_RATIO = 4;

interface ChordMatchResult {
  isMatch: boolean;
  /** The fraction of the sound that is new and belongs to no note of the chord. */
  unmatchedFraction: number;
  /** A note that does not sound in an otherwise right chord. */
  missingPitch?: number;
}

/** The pitches of the low harmonics of every octave of one chord tone. */
interface ToneHarmonics {
  all: number[];
  /** Those that no other tone of the chord has. */
  own: number[];
}

function isHarmonicOfAny(
  partialPitch: number,
  pitches: readonly number[],
  maxHarmonicNumber: number,
): boolean {
  return pitches.some((pitch) => {
    const harmonicNumber = findHarmonicNumber(partialPitch, pitch);
    return harmonicNumber > 0 && harmonicNumber <= maxHarmonicNumber;
  });
}

function filterByPitch(
  partials: readonly SoundPartial[],
  pitches: readonly number[],
): SoundPartial[] {
  return partials.filter(({ pitch }) => isHarmonicOfAny(pitch, pitches, 1));
}

function sumAmplitudes(partials: readonly SoundPartial[]): number {
  return computeSum(partials.map(({ amplitude }) => amplitude));
}

function sumNewAmplitudes(partials: readonly SoundPartial[]): number {
  return computeSum(partials.map(getNewAmplitude));
}

function listToneHarmonics(tone: number, pitches: readonly number[]): ToneHarmonics {
  const isSameTone = (pitch: number): boolean => getPitchClass(pitch) === getPitchClass(tone);
  const otherPitches = pitches.filter((pitch) => !isSameTone(pitch));
  const all = pitches
    .filter(isSameTone)
    .flatMap((pitch) => EVIDENCE_INTERVALS.map((interval) => pitch + interval));
  const own = all.filter((pitch) => !isHarmonicOfAny(pitch, otherPitches, MAX_HARMONIC_NUMBER));
  return { all, own };
}

function isToneMissing(
  { all, own }: ToneHarmonics,
  partials: readonly SoundPartial[],
  unmatchedPartials: readonly SoundPartial[],
): boolean {
  if (own.length === 0) return false;
  // An unplugged electric guitar has little bass, so a tone is weighed within its own register.
  const maxPitch = Math.max(...own) + REGISTER_SEMITONES;
  const isInRegister = ({ pitch }: SoundPartial): boolean => pitch <= maxPitch;
  const registerUnmatchedPartials = unmatchedPartials.filter(isInRegister);
  const adjacentPitches = all.flatMap((pitch) => [pitch - 1, pitch + 1]);
  const minAmplitude = Math.max(
    MIN_TONE_FRACTION * sumAmplitudes(partials.filter(isInRegister)),
    sumNewAmplitudes(registerUnmatchedPartials) / MAX_UNMATCHED_TO_TONE_RATIO,
    sumNewAmplitudes(filterByPitch(registerUnmatchedPartials, adjacentPitches)),
  );
  return sumAmplitudes(filterByPitch(partials, own)) <= minAmplitude;
}

/**
 * A chord matches if little else sounds, and if each of its tones sounds in some octave and is
 * stronger than the partials a semitone away, which is what tells major from minor.
 */
export function matchChord(
  allPartials: readonly SoundPartial[],
  pitches: readonly number[],
): ChordMatchResult {
  const minPitch = Math.min(...pitches) - SEMITONES_BELOW_CHORD;
  const maxPitch = Math.max(...pitches) + SEMITONES_ABOVE_CHORD;
  const partials = allPartials.filter(({ pitch }) => pitch >= minPitch && pitch <= maxPitch);
  const unmatchedPartials = partials.filter(
    ({ pitch }) => !isHarmonicOfAny(pitch, pitches, MAX_HARMONIC_NUMBER),
  );
  const amplitudeSum = sumAmplitudes(partials);
  const unmatchedFraction =
    amplitudeSum > 0 ? sumNewAmplitudes(unmatchedPartials) / amplitudeSum : 1;
  if (unmatchedFraction > MAX_UNMATCHED_FRACTION) return { isMatch: false, unmatchedFraction };

  const missingPitch = pitches.find((tone) =>
    isToneMissing(listToneHarmonics(tone, pitches), partials, unmatchedPartials),
  );
  return { isMatch: missingPitch === undefined, unmatchedFraction, missingPitch };
}
