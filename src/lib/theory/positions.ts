import { createRange } from "@/lib/common/math";
import {
  type NeckPosition,
  getPitchAt,
  type Instrument,
  isSamePosition,
  MAX_FRET,
} from "@/lib/instrument/geometry";
import { getPitchClass } from "@/lib/instrument/pitch";
import { listPitchClasses, type NoteSet } from "./spelling";

/** Both frets are included. */
export interface FretWindow {
  firstFret: number;
  lastFret: number;
}

export const WHOLE_NECK: FretWindow = { firstFret: 0, lastFret: MAX_FRET };
export const FIRST_OCTAVE: FretWindow = { firstFret: 0, lastFret: 12 };
export const SECOND_OCTAVE: FretWindow = { firstFret: 12, lastFret: MAX_FRET };

export function isInWindow({ fret }: NeckPosition, fretWindow: FretWindow): boolean {
  return fret >= fretWindow.firstFret && fret <= fretWindow.lastFret;
}

export function isShapeInWindow(
  positions: readonly NeckPosition[],
  fretWindow: FretWindow,
): boolean {
  return positions.every((position) => isInWindow(position, fretWindow));
}

export function includesPosition(
  positions: readonly NeckPosition[],
  position: NeckPosition,
): boolean {
  return positions.some((candidate) => isSamePosition(candidate, position));
}

export function excludePositions<Position extends NeckPosition>(
  positions: readonly Position[],
  excludedPositions: readonly NeckPosition[],
): Position[] {
  return positions.filter((position) => !includesPosition(excludedPositions, position));
}

export function getCenterFret({ firstFret, lastFret }: FretWindow): number {
  return (firstFret + lastFret) / 2;
}

/** Returns the smallest window that holds `positions`, which must not be empty. */
export function getFretSpan(positions: readonly NeckPosition[]): FretWindow {
  const frets = positions.map((position) => position.fret);
  return { firstFret: Math.min(...frets), lastFret: Math.max(...frets) };
}

export function getPitchClassAt(instrument: Instrument, position: NeckPosition): number {
  return getPitchClass(getPitchAt(instrument, position));
}

/** Lists every position of `fretWindow`, lowest string first. */
export function listWindowPositions(
  instrument: Instrument,
  { firstFret, lastFret }: FretWindow,
): NeckPosition[] {
  const frets = createRange(firstFret, lastFret);
  return createRange(1, instrument.openPitches.length)
    .reverse()
    .flatMap((string) => frets.map((fret) => ({ string, fret })));
}

export function listPitchClassPositions(
  instrument: Instrument,
  pitchClasses: readonly number[],
  fretWindow: FretWindow,
): NeckPosition[] {
  return listWindowPositions(instrument, fretWindow).filter((position) =>
    pitchClasses.includes(getPitchClassAt(instrument, position)),
  );
}

/** Lists the positions of `fretWindow` that belong to `noteSet`, lowest string first. */
export function listNoteSetPositions(
  instrument: Instrument,
  noteSet: NoteSet,
  fretWindow: FretWindow,
): NeckPosition[] {
  return listPitchClassPositions(instrument, listPitchClasses(noteSet), fretWindow);
}

export function shiftPositions(
  positions: readonly NeckPosition[],
  fretOffset: number,
): NeckPosition[] {
  return positions.map(({ string, fret }) => ({ string, fret: fret + fretOffset }));
}

/** Returns the first of `positions`, which must not be empty, that is closest to `fret`. */
export function findNearestPosition(
  positions: readonly NeckPosition[],
  fret: number,
): NeckPosition {
  return positions.reduce((nearest, position) =>
    Math.abs(position.fret - fret) < Math.abs(nearest.fret - fret) ? position : nearest,
  );
}
