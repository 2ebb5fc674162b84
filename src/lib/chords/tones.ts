import * as Interval from "@tonaljs/interval";
import * as Note from "@tonaljs/note";
import { formatDegree } from "@/lib/instrument/degree";
import { getNotePitchClass, getPitchClass } from "@/lib/instrument/pitch";
import { getChordQuality } from "./qualities";
import type { Chord } from "./types";

/** The usual spelling of each chord root, indexed by pitch class. */
export const ROOT_NAMES = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"];

export const INVERSIONS = ["root", "first", "second", "third"] as const;
export type Inversion = (typeof INVERSIONS)[number];

/** A suspended 2nd or 4th counts as the third, and a 6th as the seventh. */
const INVERSIONS_BY_INTERVAL_NUMBER: Partial<Record<number, Inversion>> = {
  1: "root",
  2: "first",
  3: "first",
  4: "first",
  5: "second",
  6: "third",
  7: "third",
};

export interface ChordTone {
  /** Spelled for the chord: the third of C# is "E#". */
  noteName: string;
  pitchClass: number;
  /** Above the root; more than 12 for a 9th, 11th or 13th. */
  semitones: number;
  /** For display: "R", "♭3", "♯11". */
  degree: string;
  isOptional: boolean;
  /** The inversion that has this tone in the bass, or null for an extension. */
  inversion: Inversion | null;
}

function spellChordTones(chord: Chord): ChordTone[] {
  const { intervals, optionalIntervals } = getChordQuality(chord.quality);
  const rootPitchClass = getNotePitchClass(chord.root);
  return intervals.map((intervalName) => {
    const { num: intervalNumber, semitones } = Interval.get(intervalName);
    return {
      noteName: Note.transpose(chord.root, intervalName),
      pitchClass: getPitchClass(rootPitchClass + semitones),
      semitones,
      degree: formatDegree(intervalName),
      isOptional: optionalIntervals.includes(intervalName),
      inversion: INVERSIONS_BY_INTERVAL_NUMBER[intervalNumber] ?? null,
    };
  });
}

const tonesByChordKey = new Map<string, readonly ChordTone[]>();

/** Lists the tones of `chord` from the root up, without the bass of a slash chord. */
export function getChordTones(chord: Chord): readonly ChordTone[] {
  const chordKey = `${chord.root} ${chord.quality}`;
  const tones = tonesByChordKey.get(chordKey) ?? spellChordTones(chord);
  tonesByChordKey.set(chordKey, tones);
  return tones;
}

/** Returns the pitch class of a slash chord's bass, or else of the root. */
export function getBassPitchClass(chord: Chord): number {
  return getNotePitchClass(chord.bass ?? chord.root);
}

export function findChordTone(tones: readonly ChordTone[], pitch: number): ChordTone | undefined {
  const pitchClass = getPitchClass(pitch);
  return tones.find((tone) => tone.pitchClass === pitchClass);
}
