import arpeggios from "@/data/arpeggios.json";
import intervals from "@/data/intervals.json";
import modes from "@/data/modes.json";
import scales from "@/data/scales.json";
import { formatNoteName } from "@/lib/instrument/pitch";

/** A scale, mode, arpeggio or interval, without a root. */
export interface Pattern {
  id: string;
  name: string;
  intervals: readonly string[];
  description: string;
  /** The id of the scale that has the same intervals under another name. */
  aliasOf?: string;
  /** Suggested only after the common scales and the modes. */
  isRare?: boolean;
}

interface Arpeggio extends Pattern {
  /** Follows the root in a stored chord name: "", "m", "m7b5". */
  chordSuffix: string;
}

interface IntervalPattern extends Pattern {
  shortName: string;
}

export const ARPEGGIOS: readonly Arpeggio[] = arpeggios;
export const SCALES_AND_MODES: readonly Pattern[] = [...scales, ...modes];
/** Element `n` spans `n + 1` semitones. */
export const INTERVALS: readonly IntervalPattern[] = intervals;

export const PATTERN_CATEGORIES = ["scales", "modes", "arpeggios", "intervals"] as const;
export type PatternCategory = (typeof PATTERN_CATEGORIES)[number];

export const PATTERNS_BY_CATEGORY: Record<PatternCategory, readonly Pattern[]> = {
  scales,
  modes,
  arpeggios,
  intervals,
};

const ALL_PATTERNS = Object.values(PATTERNS_BY_CATEGORY).flat();

/** Returns the pattern with `patternId`, or the major scale for an unknown id. */
export function findPattern(patternId: string): Pattern {
  return ALL_PATTERNS.find((pattern) => pattern.id === patternId) ?? scales[0];
}

/** Returns the arpeggio with `chordSuffix`, or the major triad for an unknown suffix. */
export function findArpeggio(chordSuffix: string): Arpeggio {
  return ARPEGGIOS.find((arpeggio) => arpeggio.chordSuffix === chordSuffix) ?? ARPEGGIOS[0];
}

/** Formats a title such as "B♭ Minor pentatonic". */
export function formatPatternName(root: string, pattern: Pattern): string {
  return `${formatNoteName(root)} ${pattern.name}`;
}

/** Splits a positive `semitoneCount` into a simple interval and the octaves added to it. */
export function splitCompoundInterval(semitoneCount: number): {
  interval: Pattern;
  octaveCount: number;
} {
  const index = semitoneCount - 1;
  return {
    interval: INTERVALS[index % INTERVALS.length],
    octaveCount: Math.floor(index / INTERVALS.length),
  };
}
