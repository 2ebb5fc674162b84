import type { TFunction } from "i18next";
import type { DrawSystem } from "@/lib/engraving/draw/drawSystem";
import type { DrawCommand, TextStyle } from "@/lib/engraving/drawCommands";
import type { ViewMode } from "@/lib/engraving/viewMode";
import type { Tuning } from "@/lib/instrument/tuning";
import type { Score } from "@/lib/score/types";

export const PAPER_SIZES = ["a4", "letter"] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** What the user chooses for an export. */
export interface PdfSettings {
  /** Each track is a part of its own, which starts on a new page. */
  trackIndices: readonly number[];
  paperSize: PaperSize;
  viewMode: ViewMode;
  includeChordBoxes: boolean;
}

export interface PdfInput extends PdfSettings {
  score: Score;
  tunings: readonly Tuning[];
  leftHanded: boolean;
  t: TFunction;
  /** Passed in, because the app loads the engraver on demand. */
  drawSystem: DrawSystem;
}

/** A strip as wide as the page's content, such as a heading or one system. */
export interface Block {
  /** In staff units, after `scale`. */
  height: number;
  scale: number;
  /** Draws on each call, so that only the page being shown or written is in memory. */
  drawBlock: () => DrawCommand[];
}

export interface PlacedBlock extends Block {
  /** From the top of the page, in staff units. */
  top: number;
}

/** Lengths are in staff units. */
export interface DocumentLayout {
  title: string;
  pointsPerUnit: number;
  pageWidth: number;
  pageHeight: number;
  margin: number;
  pages: PlacedBlock[][];
}

export type FontFiles = Record<TextStyle["font"], Uint8Array>;
