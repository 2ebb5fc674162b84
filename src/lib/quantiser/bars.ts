import { getTimeSignatureTicks, parseTimeSignature, TICKS_PER_QUARTER } from "@/lib/score/time";
import type { BarSpan, TimedNote } from "./types";

const END_MARGIN_TICKS = TICKS_PER_QUARTER / 4;
const ONSET_MARGIN_TICKS = TICKS_PER_QUARTER / 8;

/** Returns the tick that bars must reach: an early last onset needs a bar, a late release does not. */
export function getRequiredEndTick(notes: readonly TimedNote[]): number {
  let endTick = 1;
  for (const note of notes) {
    endTick = Math.max(
      endTick,
      note.startTick + ONSET_MARGIN_TICKS,
      note.endTick - END_MARGIN_TICKS,
    );
  }
  return endTick;
}

/** Creates enough bars of `timeSig` to hold `notes`, and at least one. */
export function createUniformBars(timeSig: string, notes: readonly TimedNote[]): BarSpan[] {
  const barTicks = getTimeSignatureTicks(timeSig);
  return Array.from({ length: Math.ceil(getRequiredEndTick(notes) / barTicks) }, (_, index) => ({
    timeSig,
    startTick: index * barTicks,
    endTick: (index + 1) * barTicks,
  }));
}

/** Returns a dotted quarter for a compound metre such as 6/8, and otherwise a quarter. */
export function getGridSpanTicks(timeSig: string): number {
  const { beatCount, beatUnit } = parseTimeSignature(timeSig);
  return beatUnit === 8 && beatCount % 3 === 0 ? 1.5 * TICKS_PER_QUARTER : TICKS_PER_QUARTER;
}
