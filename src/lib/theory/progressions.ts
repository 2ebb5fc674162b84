import * as Interval from "@tonaljs/interval";
import progressions from "@/data/progressions.json";
import { formatAlteration } from "@/lib/instrument/degree";
import { formatNoteName } from "@/lib/instrument/pitch";
import { findArpeggio } from "./patterns";
import type { Progression, ProgressionStep } from "./progressionSchema";
import {
  createNoteSet,
  getKeyMode,
  KEY_INTERVALS,
  type KeyMode,
  type NoteSet,
  transposeNote,
} from "./spelling";

export interface ResolvedChord extends NoteSet {
  /** A stored name that the chord search accepts, such as "Bbm7". */
  name: string;
  /** The name for display, such as "B♭m7". */
  label: string;
  /** Relative to the major scale in both modes, such as "ii7" or "♭VII". */
  numeral: string;
  barCount: number;
}

export const BUILT_IN_PROGRESSIONS = progressions as readonly Progression[];

const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII"];

/** A lower-case numeral already means minor, so these suffixes are written differently. */
const NUMERAL_SUFFIXES: Record<string, string> = {
  m: "",
  m6: "6",
  m7: "7",
  "m(maj7)": "(maj7)",
  m7b5: "ø7",
  dim: "°",
  dim7: "°7",
  aug: "+",
};

function formatNumeral({ degree, chordSuffix }: ProgressionStep): string {
  const { alt, step } = Interval.get(degree);
  const isMinor = getKeyMode(findArpeggio(chordSuffix).intervals) === "minor";
  const numeral = isMinor ? ROMAN_NUMERALS[step].toLowerCase() : ROMAN_NUMERALS[step];
  return formatAlteration(alt) + numeral + (NUMERAL_SUFFIXES[chordSuffix] ?? chordSuffix);
}

/** Returns `tonic` or its enharmonic, whichever has the simpler key signature in `mode`. */
export function spellTonic(tonic: string, mode: KeyMode): string {
  return createNoteSet(tonic, KEY_INTERVALS[mode]).root;
}

export function resolveStep(step: ProgressionStep, tonic: string, mode: KeyMode): ResolvedChord {
  const root = transposeNote(spellTonic(tonic, mode), step.degree);
  const { intervals, chordSuffix } = findArpeggio(step.chordSuffix);
  const name = root + chordSuffix;
  return {
    root,
    intervals,
    name,
    label: formatNoteName(name),
    numeral: formatNumeral(step),
    barCount: step.barCount,
  };
}

export function resolveProgression(progression: Progression, tonic: string): ResolvedChord[] {
  return progression.steps.map((step) => resolveStep(step, tonic, progression.mode));
}
