import { MAX_STRING_COUNT } from "@/lib/instrument/geometry";

/** The greatest distance between the lowest and the highest held fret: one finger per fret. */
export const MAX_FRET_SPAN = 3;

/** How many strings each finger can lie across. */
export const MAX_BARRE_STRING_COUNTS: Record<number, number> = {
  1: MAX_STRING_COUNT,
  2: 1,
  3: 3,
  4: 2,
};

/** How far a finger's tip can be from the tip of a lower-numbered finger. */
interface ReachLimit {
  /** Frets towards the body. It is never nearer the nut. */
  frets: number;
  stringsTowardsBass: number;
  stringsTowardsTreble: number;
}

/** Indexed by the lower-numbered finger, then by the higher-numbered one. */
export const REACH_LIMITS: Record<number, Record<number, ReachLimit>> = {
  1: {
    2: { frets: 2, stringsTowardsBass: 4, stringsTowardsTreble: 4 },
    3: { frets: 2, stringsTowardsBass: 5, stringsTowardsTreble: 5 },
    4: { frets: MAX_FRET_SPAN, stringsTowardsBass: 4, stringsTowardsTreble: 6 },
  },
  2: {
    3: { frets: 1, stringsTowardsBass: 3, stringsTowardsTreble: 4 },
    4: { frets: 2, stringsTowardsBass: 3, stringsTowardsTreble: 5 },
  },
  3: {
    4: { frets: 1, stringsTowardsBass: 2, stringsTowardsTreble: 3 },
  },
};
