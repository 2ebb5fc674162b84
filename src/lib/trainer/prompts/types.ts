import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import type { AccidentalStyle } from "@/lib/instrument/pitch";
import type { FretWindow } from "@/lib/theory/positions";
import type { NeckView } from "../neckView";
import type { PlaybackStep } from "../playbackSteps";
import type { RandomSource } from "../targetSelection";

/** A dot that is shown with the question. */
export interface PromptClue extends NeckPosition {
  role: "question" | "root" | "note";
  label?: string;
}

export interface DrillPrompt {
  /** The position whose totals receive the answer; null if the prompt is not about a position. */
  target: NeckPosition | null;
  /** Scrolled into view. It is narrow enough for a small phone and holds an answer. */
  visibleFrets: FretWindow;
  /** Interpolated into the drill's question. */
  questionValues?: Record<string, string | number>;
  clues: PromptClue[];
  askedString?: number;
  /** Present if the prompt is answered by name, not on the neck. */
  choice?: { options: readonly string[]; correctOption: string };
  /** For each note of the answer in order, every position that counts as correct. */
  answerPositions: NeckPosition[][];
  answerLabel: string;
  /** Display names indexed by pitch class. */
  noteLabels: readonly string[];
  /** Played with the question of an ear drill. */
  cue?: PlaybackStep[];
  solution: PlaybackStep[];
}

export interface PromptContext {
  instrument: Instrument;
  view: NeckView;
  accidentalStyle: AccidentalStyle;
  getRandom: RandomSource;
  /** Chooses the position to ask about, favouring weak spots. */
  pickTarget: (candidates: readonly NeckPosition[]) => NeckPosition;
}
