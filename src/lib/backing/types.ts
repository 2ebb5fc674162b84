import type { GuitarSound } from "@/lib/instrument/sounds";
import type { ResolvedChord } from "@/lib/theory/progressions";
import type { RootedScale } from "@/lib/theory/scaleMatching";

/** General MIDI drum numbers, in the order of a drum chart from top to bottom. */
export const DRUM_PITCHES = {
  crash: 49,
  rideBell: 53,
  ride: 51,
  tambourine: 54,
  shaker: 70,
  openHiHat: 46,
  hiHat: 42,
  highTom: 48,
  midTom: 45,
  crossStick: 37,
  snare: 38,
  floorTom: 41,
  kick: 36,
  pedalHiHat: 44,
} as const;

export type DrumName = keyof typeof DRUM_PITCHES;

export interface DrumLine {
  drum: DrumName;
  pattern: string;
}

/** A pattern has one symbol per step and repeats; "." is a rest and "-" holds the last note. */
export interface Groove {
  id: string;
  name: string;
  style: string;
  description: string;
  isFree?: boolean;
  timeSig: string;
  bpm: number;
  /** Steps per beat. */
  subdivision: number;
  swingPercent?: number;
  drums: readonly DrumLine[];
  /** Replaces `drums` for the last beats of a phrase. */
  fill: readonly DrumLine[];
  /** True for quiet styles, in which no crash cymbal follows a fill. */
  omitsCrash?: boolean;
  bass: string;
  guitar: string;
  guitarSound: GuitarSound;
}

export interface StringNote {
  string: number;
  pitch: number;
}

export interface BackingChord extends ResolvedChord {
  rootPitchClass: number;
  /** Semitones above the root. A degree that would clash is replaced by a chord tone. */
  degrees: { third: number; fifth: number; sixth: number; seventh: number };
  /** The guitar's voicing, lowest string first. */
  voicing: readonly StringNote[];
  /** The scale to solo with over this chord. */
  scale: RootedScale;
}

export interface GrooveStep {
  timeSec: number;
  /** Counted from the start of the progression, without wrapping. */
  barIndex: number;
  /** Counted from the start of the bar. */
  stepIndex: number;
  stepsPerBar: number;
  /** Returns the duration of `stepCount` steps from this one, swing included. */
  getDurationSec: (stepCount: number) => number;
}
