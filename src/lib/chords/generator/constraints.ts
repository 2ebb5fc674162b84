import { createPitchMask, getPitchMask } from "@/lib/chords/pitchMask";
import { getBassPitchClass, getChordTones, type ChordTone } from "@/lib/chords/tones";
import type { Chord } from "@/lib/chords/types";
import type { Instrument } from "@/lib/instrument/geometry";

/** The highest fret that a voicing uses, counted from the capo and from the nut. */
const MAX_FRET_FROM_CAPO = 15;
const MAX_FRET_FROM_NUT = 20;

/** What a shape must satisfy to voice one chord. */
export interface ShapeConstraints {
  /** Includes the capo; lowest string first. */
  openPitches: number[];
  maxFret: number;
  toneCount: number;
  /** The chord's tones and the bass of a slash chord. */
  allowedMask: number;
  requiredMask: number;
  /** The pitch classes that may be the lowest note. */
  bassMask: number;
  /** A slash chord's bass that is not a chord tone, and so may sound only once; otherwise 0. */
  foreignBassMask: number;
}

function createToneMask(tones: readonly ChordTone[]): number {
  return createPitchMask(tones.map((tone) => tone.pitchClass));
}

export function getMaxVoicingFret(instrument: Instrument): number {
  return Math.min(MAX_FRET_FROM_CAPO, MAX_FRET_FROM_NUT - instrument.capo);
}

export function createConstraints(chord: Chord, instrument: Instrument): ShapeConstraints {
  const tones = getChordTones(chord);
  const toneMask = createToneMask(tones);
  const namedBassMask = getPitchMask(getBassPitchClass(chord));
  const inversionMask = createToneMask(tones.filter((tone) => tone.inversion !== null));
  return {
    openPitches: instrument.openPitches.map((pitch) => pitch + instrument.capo).reverse(),
    maxFret: getMaxVoicingFret(instrument),
    toneCount: tones.length,
    allowedMask: toneMask | namedBassMask,
    requiredMask: createToneMask(tones.filter((tone) => !tone.isOptional)) | namedBassMask,
    bassMask: chord.bass ? namedBassMask : inversionMask,
    foreignBassMask: namedBassMask & ~toneMask,
  };
}

/** A set of frets, lowest string first, that sounds the chord. */
export interface Shape {
  frets: number[];
  bassPitchClass: number;
}

/** Returns a shape with a copy of `frets`, or null if they do not satisfy `constraints`. */
export function matchShape(frets: readonly number[], constraints: ShapeConstraints): Shape | null {
  let soundingMask = 0;
  let bassPitch = Infinity;
  for (let index = 0; index < frets.length; index++) {
    if (frets[index] < 0) continue;
    const pitch = constraints.openPitches[index] + frets[index];
    const pitchMask = getPitchMask(pitch);
    if (!(pitchMask & constraints.allowedMask)) return null;
    if (pitchMask & soundingMask & constraints.foreignBassMask) return null;
    soundingMask |= pitchMask;
    if (pitch < bassPitch) bassPitch = pitch;
  }
  if (constraints.requiredMask & ~soundingMask) return null;
  if (!(getPitchMask(bassPitch) & constraints.bassMask)) return null;
  return { frets: frets.slice(), bassPitchClass: bassPitch % 12 };
}
