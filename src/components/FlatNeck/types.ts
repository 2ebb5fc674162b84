import type { FretPosition } from "@/lib/instrument/geometry";

/** A highlighted note. Later dots on the same position are drawn inside earlier ones. */
export interface NeckDot extends FretPosition {
  /** One of LAYER_COLORS. */
  color: string;
  /** Replaces the cell's own label. */
  label?: string;
  /** A root is square, a ghost is faint, and a ring has no fill. */
  shape?: "note" | "root" | "ghost" | "ring";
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
