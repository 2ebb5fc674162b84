import { Key } from "tonal";
import keyChords from "@/data/keyChords.json";
import { type ResolvedChord, resolveStep } from "./progressions";
import type { ProgressionStep } from "./progressionSchema";
import { type KeyMode, PITCH_CLASSES, TONICS, transposeNote } from "./spelling";

export type HarmonicFunction = "tonic" | "subdominant" | "dominant";

export const CHORD_SIZES = ["triads", "sevenths"] as const;
export type ChordSize = (typeof CHORD_SIZES)[number];

export interface KeyChord extends ResolvedChord {
  step: ProgressionStep;
  harmonicFunction: HarmonicFunction;
  description: string;
}

interface KeySignature {
  tonics: Record<KeyMode, string>;
  /** The number of sharps; negative for flats. */
  alteration: number;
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

/** The twelve key signatures, clockwise from C major. */
export const CIRCLE_OF_FIFTHS: readonly KeySignature[] = PITCH_CLASSES.map((index) => {
  const majorTonic = TONICS.major[(index * FIFTH_SEMITONES) % 12];
  return {
    tonics: { major: majorTonic, minor: transposeNote(majorTonic, "6M") },
    alteration: Key.majorKey(majorTonic).alteration,
  };
});
