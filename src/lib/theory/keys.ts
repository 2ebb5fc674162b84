import * as Key from "@tonaljs/key";
import keyChords from "@/data/keyChords.json";
import { getNotePitchClass, PITCH_CLASSES } from "@/lib/instrument/pitch";
import { type ResolvedChord, resolveStep } from "./progressions";
import type { ProgressionStep } from "./progressionSchema";
import { type KeyMode, TONICS, transposeNote } from "./spelling";

export const HARMONIC_FUNCTIONS = ["tonic", "subdominant", "dominant"] as const;
export type HarmonicFunction = (typeof HARMONIC_FUNCTIONS)[number];

export const CHORD_SIZES = ["triads", "sevenths"] as const;
export type ChordSize = (typeof CHORD_SIZES)[number];

export interface KeyChord extends ResolvedChord {
  step: ProgressionStep;
  harmonicFunction: HarmonicFunction;
  description: string;
}

interface KeyDescription {
  /** An index into CIRCLE_OF_FIFTHS. */
  circleIndex: number;
  /** The number of sharps; negative for flats. */
  alteration: number;
  relativeTonic: string;
  relativeMode: KeyMode;
}

const FIFTH_SEMITONES = 7;

/** Lists the diatonic chords of a key. A minor key also gets the major V of harmonic minor. */
export function listKeyChords(tonic: string, mode: KeyMode, size: ChordSize): KeyChord[] {
  return keyChords[mode].map((definition) => {
    const chordSuffix = size === "triads" ? definition.triadSuffix : definition.seventhSuffix;
    const step = { degree: definition.degree, chordSuffix, barCount: 1 };
    return {
      ...resolveStep(step, tonic, mode),
      step,
      harmonicFunction: definition.harmonicFunction as HarmonicFunction,
      description: definition.description,
    };
  });
}

/** The tonics of the twelve pairs of relative keys, clockwise from C major. */
export const CIRCLE_OF_FIFTHS: readonly Record<KeyMode, string>[] = PITCH_CLASSES.map((index) => {
  const major = TONICS.major[(index * FIFTH_SEMITONES) % 12];
  return { major, minor: transposeNote(major, "6M") };
});

export function describeKey(tonic: string, mode: KeyMode): KeyDescription {
  const key = mode === "major" ? Key.majorKey(tonic) : Key.minorKey(tonic);
  return {
    circleIndex: CIRCLE_OF_FIFTHS.findIndex(
      (tonics) => getNotePitchClass(tonics[mode]) === getNotePitchClass(tonic),
    ),
    alteration: key.alteration,
    relativeTonic: key.type === "major" ? key.minorRelative : key.relativeMajor,
    relativeMode: mode === "major" ? "minor" : "major",
  };
}
