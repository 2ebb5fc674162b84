import type { BeatAddress } from "./types";

/** Both ends are included. */
export interface MeasureRange {
  firstMeasureIndex: number;
  lastMeasureIndex: number;
}

/** Beats of one voice of one track. Both ends are included. */
export interface BeatRange {
  start: BeatAddress;
  end: BeatAddress;
}

/** Creates the range between two addresses, with the earlier one as its start. */
export function createBeatRange(first: BeatAddress, second: BeatAddress): BeatRange {
  const order = first.measureIndex - second.measureIndex || first.beatIndex - second.beatIndex;
  return order <= 0 ? { start: first, end: second } : { start: second, end: first };
}

export function getMeasureRange({ start, end }: BeatRange): MeasureRange {
  return { firstMeasureIndex: start.measureIndex, lastMeasureIndex: end.measureIndex };
}
