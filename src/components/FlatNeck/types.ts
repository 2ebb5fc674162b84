import type { NeckPosition } from "@/lib/instrument/geometry";

/** A highlighted note. Later dots on the same position are drawn inside earlier ones. */
export interface NeckDot extends NeckPosition {
  /** A six-digit hex colour: one of LAYER_COLORS, or a status fill for a verdict. */
  color: string;
  /** Replaces the cell's own label. */
  label?: string;
  /** A root is square, a ghost is faint, and a ring has no fill. */
  shape?: "note" | "root" | "ghost" | "ring";
  isPulsing?: boolean;
  /** Adds a tick or a cross. */
  verdict?: "correct" | "wrong";
}

/** An outline around a chord or CAGED shape. */
export interface NeckFrame {
  firstFret: number;
  lastFret: number;
  firstString: number;
  lastString: number;
  color: string;
  letter?: string;
}
