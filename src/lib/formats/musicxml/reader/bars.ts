import { SHORTEST_VALUE_TICKS } from "@/lib/quantiser/noteValues";
import type { BarSpan } from "@/lib/quantiser/types";
import { getTimeSignatureTicks } from "@/lib/score/time";
import type { Bar } from "@/lib/score/types";
import { assertScoreLength } from "../../limits";
import type { WrittenBar } from "./types";

/** Shorter differences come from tuplets that were rounded to the file's divisions. */
export const ROUNDING_TOLERANCE_TICKS = SHORTEST_VALUE_TICKS / 2;

export function createWrittenBar(): WrittenBar {
  return {
    bar: {},
    contentTicks: 0,
    measureRestTicks: 0,
    hasJump: false,
    lyricCount: 0,
    markingCount: 0,
  };
}

/** A bar lasts as long as its longest voice, whatever its time signature says. */
export function createBarSpans(writtenBars: readonly WrittenBar[]): BarSpan[] {
  let timeSig = "4/4";
  let endTick = 0;
  return writtenBars.map((writtenBar) => {
    timeSig = writtenBar.timeSig ?? timeSig;
    const fullTicks = getTimeSignatureTicks(timeSig);
    // Some programs give the whole-measure rests of a marked pickup their full length.
    const ignoresRests = writtenBar.isImplicit && writtenBar.contentTicks > 0;
    const restTicks = ignoresRests ? 0 : Math.min(writtenBar.measureRestTicks, fullTicks);
    const startTick = endTick;
    endTick += Math.max(writtenBar.contentTicks, restTicks) || fullTicks;
    assertScoreLength(endTick);
    return { timeSig, startTick, endTick };
  });
}

export function isShortBar({ timeSig, startTick, endTick }: BarSpan): boolean {
  return endTick - startTick <= getTimeSignatureTicks(timeSig) - ROUNDING_TOLERANCE_TICKS;
}

/** Marks short bars as pickups, and moves each tempo change to the nearest bar line. */
export function createBars(writtenBars: readonly WrittenBar[], spans: readonly BarSpan[]): Bar[] {
  const bars = writtenBars.map(({ bar }) => ({ ...bar }));
  writtenBars.forEach(({ lateTempo, isBeforeRepeatStart }, index) => {
    const bar = bars[index];
    const nextBar = bars.at(index + 1);
    const span = spans[index];
    if (isShortBar(span)) bar.pickup = true;
    if (isBeforeRepeatStart && nextBar) nextBar.repeatStart = true;
    if (!lateTempo) return;
    if (2 * lateTempo.tick < span.endTick - span.startTick) bar.tempo ??= lateTempo.tempo;
    if (nextBar) nextBar.tempo ??= lateTempo.tempo;
  });
  // The first tempo mark often stands after the pickup.
  if (bars[0].pickup) bars[0].tempo ??= bars.at(1)?.tempo;
  return bars;
}
