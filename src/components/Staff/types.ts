import type { ViewMode } from "@/lib/engraving/viewMode";
import type { BeatRange, MeasureRange } from "@/lib/score/ranges";
import type { BeatAddress, Score } from "@/lib/score/types";

/** `beatIndex` may equal the voice's length: the empty slot where the next beat goes. */
export interface StaffCursor extends BeatAddress {
  /** Ignored on a drum staff. */
  string: number;
}

export interface BeatMark {
  address: BeatAddress;
  kind: "hit" | "missed" | "early" | "late";
}

export interface PlayheadPosition {
  measureIndex: number;
  /** Counted from the start of the measure; may be fractional. */
  tick: number;
}

/**
 * `address` is the nearest beat or empty slot of the cursor's voice (voice 0 without a cursor).
 * `string` is the tab line that was touched or, in notation, the string of the nearest note. It is
 * null for a rest or slot in notation and on a drum staff.
 */
export type StaffPressHandler = (address: BeatAddress, string: number | null) => void;

export interface StaffProps {
  /** Immutable: only measures and bars whose identity changed are laid out again. */
  score: Score;
  trackIndex: number;
  viewMode: ViewMode;
  /** 1 is the normal size; 0.6–2 is a useful range. */
  zoom?: number;
  /** Kept in view and described to screen readers. */
  cursor?: StaffCursor | null;
  selection?: BeatRange | null;
  loop?: MeasureRange | null;
  marks?: readonly BeatMark[];
  /**
   * Pass it only while playing. It is called on every display frame, and moves the playhead and
   * scrolls the page without a render. Returning null hides the playhead, as in a count-in.
   */
  getPlayheadPosition?: (() => PlayheadPosition | null) | null;
  onTap?: StaffPressHandler;
  onLongPress?: StaffPressHandler;
  /** Takes the height of its music and does not scroll. Otherwise the staff fills its parent. */
  inline?: boolean;
}
