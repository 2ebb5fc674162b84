import { clampToRange } from "@/lib/common/math";

export const MIN_LOOP_SEC = 0.5;

/** The repeating part of an audio file. */
export interface LoopRange {
  startSec: number;
  endSec: number;
}

/** Starts the loop at `positionSec`. Without a later end, it runs to the end of the file. */
export function setLoopStart(
  loop: LoopRange | null,
  positionSec: number,
  durationSec: number,
): LoopRange {
  const startSec = clampToRange(positionSec, 0, Math.max(0, durationSec - MIN_LOOP_SEC));
  const canKeepEnd = loop !== null && loop.endSec - startSec >= MIN_LOOP_SEC;
  return { startSec, endSec: canKeepEnd ? loop.endSec : durationSec };
}

/** Ends the loop at `positionSec`. Without an earlier start, it runs from the start of the file. */
export function setLoopEnd(
  loop: LoopRange | null,
  positionSec: number,
  durationSec: number,
): LoopRange {
  const endSec = clampToRange(positionSec, MIN_LOOP_SEC, durationSec);
  const canKeepStart = loop !== null && endSec - loop.startSec >= MIN_LOOP_SEC;
  return { startSec: canKeepStart ? loop.startSec : 0, endSec };
}
