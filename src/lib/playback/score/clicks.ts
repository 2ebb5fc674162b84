import { createRange } from "@/lib/common/math";
import {
  getBarTicks,
  getTimeSignatureTicks,
  parseTimeSignature,
  TICKS_PER_WHOLE,
} from "@/lib/score/time";
import type { Score } from "@/lib/score/types";

interface Click {
  tick: number;
  isDownbeat: boolean;
}

/** Compound metres such as 6/8 and 12/8 are counted in dotted notes. */
export function getPulseTicks(timeSig: string): number {
  const { beatCount, beatUnit } = parseTimeSignature(timeSig);
  const isCompound = beatUnit >= 8 && beatCount > 3 && beatCount % 3 === 0;
  return (TICKS_PER_WHOLE / beatUnit) * (isCompound ? 3 : 1);
}

/** Returns how many ticks a pickup lacks at its start, or 0 for a whole bar. */
export function getMissingTicks(score: Score, measureIndex: number): number {
  const { timeSig } = score.tracks[0].measures[measureIndex];
  return Math.max(0, getTimeSignatureTicks(timeSig) - getBarTicks(score, measureIndex));
}

/** Lists a measure's clicks with `fromTick <= tick < toTick`. Negative ticks give a count-in. */
export function listClicks(
  score: Score,
  measureIndex: number,
  fromTick: number,
  toTick: number,
): Click[] {
  const { timeSig } = score.tracks[0].measures[measureIndex];
  const pulseTicks = getPulseTicks(timeSig);
  const missingTicks = getMissingTicks(score, measureIndex);
  const firstPulse = Math.ceil((fromTick + missingTicks) / pulseTicks);
  const lastPulse = Math.ceil((toTick + missingTicks) / pulseTicks) - 1;
  return createRange(firstPulse, lastPulse).map((pulse) => ({
    tick: pulse * pulseTicks - missingTicks,
    isDownbeat: (pulse * pulseTicks) % getTimeSignatureTicks(timeSig) === 0,
  }));
}
