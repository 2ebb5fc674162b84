import drillPatterns from "@/data/drillPatterns.json";

export const NOTES_PER_BEAT_OPTIONS = [1, 2, 3, 4] as const;
export type NotesPerBeat = (typeof NOTES_PER_BEAT_OPTIONS)[number];

export interface PickingPattern {
  id: string;
  name: string;
  description: string;
  notesPerBeat: NotesPerBeat;
  /** "D" or "U" for each note of a measure, repeated if it is shorter. */
  strokes: string;
  /** Each is "string:fret" pairs between spaces, on strings 1–4 so that any instrument has them. */
  measures: string[];
}

interface StrummingPattern {
  /** A "D", "U" or "-" for each slot of a measure. */
  pattern: string;
  name: string;
  description: string;
}

export const COMMON_CHORD_NAMES: readonly string[] = drillPatterns.chords;
export const PICKING_PATTERNS = drillPatterns.picking as readonly PickingPattern[];
export const STRUMMING_PATTERNS: readonly StrummingPattern[] = drillPatterns.strumming;

/** Returns the pattern with `patternId`, or the first pattern when there is none. */
export function findPickingPattern(patternId: string): PickingPattern {
  return PICKING_PATTERNS.find(({ id }) => id === patternId) ?? PICKING_PATTERNS[0];
}

/** Sounds or silences one slot. The hand moves down on even slots and up on odd ones. */
export function togglePatternSlot(pattern: string, slotIndex: number): string {
  const stroke = slotIndex % 2 === 0 ? "D" : "U";
  const slot = pattern[slotIndex] === "-" ? stroke : "-";
  return pattern.slice(0, slotIndex) + slot + pattern.slice(slotIndex + 1);
}
