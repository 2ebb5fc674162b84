// The engraver's output. Coordinates are staff units, a tenth of a staff space, with y downwards.

/** A colour role, which the screen and the PDF each map to a colour. */
export type Ink = "main" | "secondary" | "line" | "error" | "background";

export interface TextStyle {
  font: "regular" | "semibold" | "mono";
  size: number;
  anchor: "start" | "middle" | "end";
}

export interface LineCommand {
  kind: "line";
  ink: Ink;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  strokeWidth: number;
}

export interface ShapeCommand {
  kind: "shape";
  ink: Ink;
  x: number;
  y: number;
  /** SVG path data from (x, y) in relative m, l and c commands, so equal glyphs have equal paths. */
  path: string;
  /** 0 fills the shape. */
  strokeWidth: number;
}

export interface TextCommand {
  kind: "text";
  ink: Ink;
  x: number;
  /** The baseline. */
  y: number;
  text: string;
  style: TextStyle;
}

export type DrawCommand = LineCommand | ShapeCommand | TextCommand;

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}
