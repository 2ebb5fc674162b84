import type { Fingering } from "@/lib/chords/types";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import type { MeasureRange } from "@/lib/score/ranges";
import type { BeatAddress, Score } from "@/lib/score/types";

export interface ExerciseChord extends Fingering {
  /** For display, such as "F♯m". */
  name: string;
}

export type ExerciseStep = NeckPosition | ExerciseChord;

/** Untimed notes or chords in order. Each gets one attempt. */
export interface StepsExercise {
  kind: "steps";
  instrument: Instrument;
  steps: readonly ExerciseStep[];
}

/** Counts the clean changes around a cycle of two or more chords. */
export interface ChangesExercise {
  kind: "changes";
  instrument: Instrument;
  chords: readonly ExerciseChord[];
  durationSec: number;
  /** The count that scores 100%. */
  targetChangeCount: number;
}

/** One track of a score, played against the click after a count-in. */
export interface TimedExercise {
  kind: "timed";
  score: Score;
  trackIndex: number;
  /** "rhythm" accepts any pitch and penalises extra strokes. */
  checks: "notes" | "rhythm";
  /** "chords" shows the beats' chord names, and "plot" each offset from the click. */
  view: "staff" | "chords" | "plot";
  /** "D" or "U" for each struck beat of a measure, repeated if it is shorter. */
  strokes?: string;
  range?: MeasureRange;
  /** 1, the default, is the written tempo. */
  tempoScale?: number;
  /** How many times the score or range is played; the default is 1. */
  passCount?: number;
  /** The largest offset that is a hit; the default is DEFAULT_TOLERANCE_MS. */
  toleranceMs?: number;
}

export type Exercise = StepsExercise | ChangesExercise | TimedExercise;

export const DEFAULT_TOLERANCE_MS = 60;

export type MarkKind = "hit" | "missed" | "early" | "late";

/** The result of one step, one timed beat or one strum of a changes exercise. */
export interface Mark {
  kind: MarkKind;
  /** Timed only: the beat in each voice that starts at this time. */
  addresses?: readonly BeatAddress[];
  /** Timed only: negative is early. Absent when no attack was detected, as in legato. */
  offsetMs?: number;
  /** The pitch that was played instead of a missed note. */
  heardPitch?: number;
  /** A note of a missed chord that did not sound. */
  missingPitch?: number;
  /** Timed only: the beat was missed because nothing was played. */
  isSilent?: boolean;
}

export interface ExerciseResult {
  /** 0–100. An early or late beat earns half of a hit. */
  percent: number;
  /** In playing order. */
  marks: readonly Mark[];
  /** Changes only. */
  changeCount?: number;
  /** Rhythm checks only: strokes that were played where none is written. */
  extraCount?: number;
  /** Timed only: the mean and the standard deviation of the offsets, if there are any. */
  timing?: { averageMs: number; spreadMs: number };
}

export function isChordStep(step: ExerciseStep): step is ExerciseChord {
  return "frets" in step;
}
