import taughtShapes from "@/data/taughtShapes.json";
import { getBassPitchClass } from "@/lib/chords/tones";
import type { Chord, Fingering } from "@/lib/chords/types";
import { MUTED_FRET, parseFingering } from "@/lib/chords/voicing";
import { createRange } from "@/lib/common/math";
import { matchShape, type ShapeConstraints } from "./constraints";

/** Six-string fingerings in the form that `parseFingering` reads. */
interface TaughtShapes {
  open: string[];
  /** The E and A shapes. These and `movable` are written at the first fret. */
  barre: string[];
  movable: string[];
}

const SHAPES_BY_QUALITY: Partial<Record<string, TaughtShapes>> = taughtShapes;
const SHAPE_STRING_COUNT = 6;
const OCTAVE_FRET_COUNT = 12;

/** Parses a six-string fingering, muting the low string of a seven-string guitar. */
function parseForStringCount(text: string, stringCount: number): Fingering {
  const { frets, fingers } = parseFingering(text);
  if (stringCount === SHAPE_STRING_COUNT) return { frets, fingers };
  return { frets: [MUTED_FRET, ...frets], fingers: [0, ...fingers] };
}

/** Lists `fingerings` in all twelve keys, from the nut up. */
function listTranspositions(fingerings: readonly Fingering[]): Fingering[] {
  return createRange(0, OCTAVE_FRET_COUNT - 1).flatMap((fretOffset) =>
    fingerings.map(({ frets, fingers }) => ({
      frets: frets.map((fret) => (fret === MUTED_FRET ? fret : fret + fretOffset)),
      fingers,
    })),
  );
}

/**
 * Lists the commonly taught shapes that sound `chord`, in teaching order. They are matched by
 * their notes, so the C shape is found for D with a capo at fret 2.
 */
export function findTaughtShapes(chord: Chord, constraints: ShapeConstraints): Fingering[] {
  const shapes = SHAPES_BY_QUALITY[chord.quality];
  const stringCount = constraints.openPitches.length;
  if (!shapes || stringCount < SHAPE_STRING_COUNT) return [];

  const parseShape = (text: string): Fingering => parseForStringCount(text, stringCount);
  const bassPitchClass = getBassPitchClass(chord);
  return [
    ...shapes.open.map(parseShape),
    ...listTranspositions(shapes.barre.map(parseShape)),
    ...listTranspositions(shapes.movable.map(parseShape)),
  ].filter(
    ({ frets }) =>
      Math.max(...frets) <= constraints.maxFret &&
      matchShape(frets, constraints)?.bassPitchClass === bassPitchClass,
  );
}
