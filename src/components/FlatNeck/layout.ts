import { mirrorCoordinate } from "@/lib/instrument/geometry";

/** The fret numbers and the strip of inlay markers above the strings. */
export const RULER_HEIGHT = 30;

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
