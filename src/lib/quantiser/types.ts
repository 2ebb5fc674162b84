import type { Beat, Duration, Note, Tuplet } from "@/lib/score/types";

export interface TickSpan {
  startTick: number;
  endTick: number;
}

/** Ticks count from the start of the first bar and may be fractional. */
export interface TimedNote extends TickSpan {
  pitch: number;
}

export interface TimedChord<Item> extends TickSpan {
  notes: Item[];
}

/** A pickup's span is shorter than its time signature. */
export interface BarSpan extends TickSpan {
  timeSig: string;
}

export type NoteValue = Pick<Beat, "duration" | "dotted" | "tuplet">;

export interface Grid {
  stepTicks: number;
  /** The written value of one step. */
  duration: Duration;
  tuplet?: Tuplet;
  /** The cost of choosing this grid, in squared timing spreads. */
  penalty: number;
}

/** One counted beat of a bar, with the grid that its onsets snap to. */
export interface GridCell extends TickSpan {
  grid: Grid;
}

export interface QuantiserOptions<Item extends TimedNote> {
  /** Consecutive bars from tick 0. Notes are cut off at the end of the last. */
  bars: readonly BarSpan[];
  /** Returns the score notes of each of `chords`, which are in time order. None makes a rest. */
  createNotes: (chords: TimedChord<Item>[]) => Note[][];
  /** The shortest value of the grid. Defaults to 64. */
  finestDuration?: Duration;
  /** Defaults to true. */
  allowTuplets?: boolean;
  /** A shorter rest is closed, unless the note ends exactly on the grid. Defaults to an eighth. */
  minRestTicks?: number;
  /** The typical timing error; larger values give simpler rhythms. Estimated when absent. */
  timingSpreadTicks?: number;
  /** Ignores note lengths: each chord lasts until the next, or to the end of its beat. */
  isPercussive?: boolean;
  /** Moves held notes to a second voice instead of ending them at the next onset. */
  useSecondVoice?: boolean;
}
