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
const MAX_HARMONIC_NUMBER = 10;
const EVIDENCE_HARMONIC_NUMBERS = [1, 2, 3];
/** Higher harmonics are too weak to pass for another string's note. */
const MAX_MASKING_HARMONIC_NUMBER = 6;
/** Fractions of the summed amplitude. */
const MAX_FOREIGN_SHARE = 0.2;
const MIN_TONE_SHARE = 0.006;
const MAX_FOREIGN_TO_TONE_RATIO = 1.5;

export interface ChordMatch {
  isMatch: boolean;
  /** The fraction of the sound that belongs to no note of the chord. */
  foreignShare: number;
  /** A note that does not sound in an otherwise right chord. */
  missingPitch?: number;
}

function sumAmplitudes(partials: readonly SoundPartial[]): number {
  return computeSum(partials.map(({ amplitude }) => amplitude));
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

/** Lists the harmonics of `pitch` and its octaves in the chord that no other chord tone shares. */
function listEvidencePitches(pitch: number, chordPitches: readonly number[]): number[] {
  const isSameTone = (other: number): boolean => getPitchClass(other) === getPitchClass(pitch);
  const otherTones = chordPitches.filter((other) => !isSameTone(other));
  return chordPitches
    .filter(isSameTone)
    .flatMap((tone) =>
      EVIDENCE_HARMONIC_NUMBERS.map((number) => tone + getHarmonicInterval(number)),
    )
    .filter((harmonic) => !isHarmonicOfAny(harmonic, otherTones, MAX_MASKING_HARMONIC_NUMBER));
}

/** A chord matches if each of its tones sounds in some octave, and little else does. */
export function matchChord(
  allPartials: readonly SoundPartial[],
  pitches: readonly number[],
): ChordMatch {
  const minPitch = Math.min(...pitches) - SEMITONES_BELOW_CHORD;
  const maxPitch = Math.max(...pitches) + SEMITONES_ABOVE_CHORD;
  const partials = allPartials.filter(({ pitch }) => pitch >= minPitch && pitch <= maxPitch);
  if (partials.length === 0) return { isMatch: false, foreignShare: 1 };

  const amplitudeSum = sumAmplitudes(partials);
  let weakestTone = { pitch: pitches[0], share: 1 };
  for (const pitch of pitches) {
    const evidencePitches = listEvidencePitches(pitch, pitches);
    if (evidencePitches.length === 0) continue;
    const evidence = partials.filter((partial) =>
      isHarmonicOfAny(partial.pitch, evidencePitches, 1),
    );
    const share = sumAmplitudes(evidence) / amplitudeSum;
    if (share < weakestTone.share) weakestTone = { pitch, share };
  }

  const foreignPartials = partials.filter(
    ({ pitch }) => !isHarmonicOfAny(pitch, pitches, MAX_HARMONIC_NUMBER),
  );
  const foreignShare = computeSum(foreignPartials.map(getNewAmplitude)) / amplitudeSum;
  if (foreignShare > MAX_FOREIGN_SHARE) return { isMatch: false, foreignShare };
  const minToneShare = Math.max(MIN_TONE_SHARE, foreignShare / MAX_FOREIGN_TO_TONE_RATIO);
  return weakestTone.share >= minToneShare
    ? { isMatch: true, foreignShare }
    : { isMatch: false, foreignShare, missingPitch: weakestTone.pitch };
}
