import { clampToRange } from "@/lib/common/math";
import { mirrorCoordinate } from "@/lib/instrument/geometry";

/** The fret numbers and the strip of inlay markers above the strings. */
export const RULER_HEIGHT = 30;
/** The strip below the strings that holds the letters of frames. */
export const FRAME_LETTER_HEIGHT = 20;

const MIN_FITTED_CELL_HEIGHT = 26;
const MAX_FITTED_CELL_HEIGHT = 72;

export interface NeckLayout {
  firstFret: number;
  lastFret: number;
  stringCount: number;
  cellWidth: number;
  cellHeight: number;
  leftHanded: boolean;
}

export function getNeckWidth({ firstFret, lastFret, cellWidth }: NeckLayout): number {
  return (lastFret - firstFret + 1) * cellWidth;
}

export function getRowTop(layout: NeckLayout, string: number): number {
  return RULER_HEIGHT + (string - 1) * layout.cellHeight;
}

/** Returns the x of a point in the cell of `fret`: 0 is its nut side and 1 is its fret wire. */
export function getCellX(layout: NeckLayout, fret: number, fraction: number): number {
  const x = (fret - layout.firstFret + fraction) * layout.cellWidth;
  return mirrorCoordinate(x, getNeckWidth(layout), layout.leftHanded);
}

export function isStringDimmed(string: number, activeString: number | undefined): boolean {
  return activeString !== undefined && string !== activeString;
}

/** Returns the cell height at which a neck fills `availableHeight`. */
export function getCellHeightToFit(availableHeight: number, stringCount: number): number {
  const cellHeight = (availableHeight - RULER_HEIGHT - FRAME_LETTER_HEIGHT) / stringCount;
  return clampToRange(Math.floor(cellHeight), MIN_FITTED_CELL_HEIGHT, MAX_FITTED_CELL_HEIGHT);
}
