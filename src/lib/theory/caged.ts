import cagedShapes from "@/data/cagedShapes.json";
import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { formatNoteName, getNotePitchClass, getPitchClass } from "@/lib/instrument/pitch";
import { includesPosition, shiftPositions } from "./positions";
import { type KeyMode } from "./spelling";

interface CagedShape {
  /** "C", or "Cm" for the minor shape. */
  name: string;
  description: string;
  /** Lowest string first. */
  positions: NeckPosition[];
  /** The anchor of the scale box around the shape. */
  scaleAnchorFret: number;
}

export const TRIAD_INTERVALS: Record<KeyMode, readonly string[]> = {
  major: ["1P", "3M", "5P"],
  minor: ["1P", "3m", "5P"],
};

/** The semitones between strings 1 and 2, 2 and 3 and so on, in standard tuning. */
const STANDARD_STRING_INTERVALS = [5, 4, 5, 5, 5];

/** CAGED holds if the top six strings have the intervals of standard tuning, at any pitch. */
export function isCagedTuning({ openPitches }: Instrument): boolean {
  return STANDARD_STRING_INTERVALS.every(
    (semitones, index) => openPitches[index] - openPitches[index + 1] === semitones,
  );
}

export function formatTriadName(root: string, mode: KeyMode): string {
  return formatNoteName(mode === "minor" ? `${root}m` : root);
}

export function listCagedShapeNames(mode: KeyMode): string[] {
  return cagedShapes[mode].map(({ letter }) => formatTriadName(letter, mode));
}

function shiftShape(shape: CagedShape, fretOffset: number): CagedShape {
  return {
    ...shape,
    positions: shiftPositions(shape.positions, fretOffset),
    scaleAnchorFret: shape.scaleAnchorFret + fretOffset,
  };
}

/**
 * Lists the five shapes of a chord from the nut upwards, then the same five an octave higher, of
 * which the last may pass the end of the neck. `instrument` must satisfy `isCagedTuning`.
 */
export function listCagedShapes(instrument: Instrument, root: string, mode: KeyMode): CagedShape[] {
  const names = listCagedShapeNames(mode);
  const shapes = cagedShapes[mode].map((definition, shapeIndex) => {
    const { openFrets, rootString, scaleAnchorFret, description } = definition;
    const positions = openFrets
      .map((fret, index) => ({ string: openFrets.length - index, fret }))
      .filter(({ fret }) => fret >= 0);
    const openRoot = { string: rootString, fret: openFrets[openFrets.length - rootString] };
    const fretOffset = getPitchClass(getNotePitchClass(root) - getPitchAt(instrument, openRoot));
    const openShape = { name: names[shapeIndex], description, positions, scaleAnchorFret };
    return shiftShape(openShape, fretOffset);
  });
  shapes.sort((left, right) => left.scaleAnchorFret - right.scaleAnchorFret);
  return [...shapes, ...shapes.map((shape) => shiftShape(shape, 12))];
}

export function listSharedPositions(shape: CagedShape, nextShape: CagedShape): NeckPosition[] {
  return shape.positions.filter((position) => includesPosition(nextShape.positions, position));
}
