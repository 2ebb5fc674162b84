import type { MeasureRange } from "./ranges";
import type { Bar } from "./types";

/** One insertion or deletion of consecutive measures. */
export interface MeasureSplice {
  startIndex: number;
  /** The number of measures inserted, or deleted when negative. */
  countChange: number;
}

/**
 * Returns the splice that one edit, undo or redo made, or null if the measure count is unchanged.
 * It relies on edits keeping the identity of the bars before the splice.
 */
export function findMeasureSplice(
  previousBars: readonly Bar[],
  bars: readonly Bar[],
): MeasureSplice | null {
  const countChange = bars.length - previousBars.length;
  if (countChange === 0) return null;
  const changedIndex = previousBars.findIndex((bar, index) => bar !== bars[index]);
  return { startIndex: changedIndex < 0 ? previousBars.length : changedIndex, countChange };
}

/** Returns a measure's index after `splice`. A deleted measure maps to the next remaining one. */
export function shiftMeasureIndex(measureIndex: number, splice: MeasureSplice): number {
  if (measureIndex < splice.startIndex) return measureIndex;
  return Math.max(splice.startIndex, measureIndex + splice.countChange);
}

/** Returns where the measures of `range` are after `splice`, or null if it deleted them all. */
export function shiftMeasureRange(range: MeasureRange, splice: MeasureSplice): MeasureRange | null {
  if (range.lastMeasureIndex < splice.startIndex) return range;
  const firstMeasureIndex = shiftMeasureIndex(range.firstMeasureIndex, splice);
  const lastMeasureIndex = Math.max(
    splice.startIndex - 1,
    range.lastMeasureIndex + splice.countChange,
  );
  return firstMeasureIndex <= lastMeasureIndex ? { firstMeasureIndex, lastMeasureIndex } : null;
}
