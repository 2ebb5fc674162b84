import { SHORTEST_VALUE_TICKS } from "@/lib/quantiser/noteValues";
import type { BarSpan } from "@/lib/quantiser/types";
import { getTimeSignatureTicks } from "@/lib/score/time";
import type { Bar } from "@/lib/score/types";
import { assertMeasureCount, assertScoreLength } from "../limits";
import type { SongChanges } from "./readSongChanges";
import type { Timed } from "./timedEvents";

/** Creates the bars up to `endTick`. A change of metre inside a bar cuts that bar short. */
export function createBarSpans(timeSigs: readonly Timed<string>[], endTick: number): BarSpan[] {
  const changeTicks = timeSigs.map(
    ({ tick }) => SHORTEST_VALUE_TICKS * Math.round(tick / SHORTEST_VALUE_TICKS),
  );
  const spans: BarSpan[] = [];
  let timeSig = "4/4";
  let changeIndex = 0;
  for (let startTick = 0; startTick < endTick; startTick = spans[spans.length - 1].endTick) {
    while (changeTicks[changeIndex] <= startTick) timeSig = timeSigs[changeIndex++].value;
    const fullEndTick = startTick + getTimeSignatureTicks(timeSig);
    const nextChangeTick = changeTicks[changeIndex] ?? Infinity;
    spans.push({ timeSig, startTick, endTick: Math.min(fullEndTick, nextChangeTick) });
    assertMeasureCount(spans.length);
  }
  assertScoreLength(endTick);
  return spans;
}

/** Returns the value in force just before the middle of each of `spans`. */
function sampleChanges<Value>(
  changes: readonly Timed<Value>[],
  spans: readonly BarSpan[],
): (Value | undefined)[] {
  let changeCount = 0;
  return spans.map(({ startTick, endTick }) => {
    const middleTick = (startTick + endTick) / 2;
    while (changeCount < changes.length && changes[changeCount].tick < middleTick) changeCount++;
    return changes[changeCount - 1]?.value;
  });
}

/** Moves each change of tempo or key to the nearest bar line. */
export function createBars(song: SongChanges, spans: readonly BarSpan[]): Bar[] {
  const tempos = sampleChanges(song.tempos, spans);
  const keys = sampleChanges(song.keys, spans);
  return spans.map(({ timeSig, startTick, endTick }, index) => {
    const bar: Bar = { tempo: tempos[index], key: keys[index] };
    if (endTick - startTick < getTimeSignatureTicks(timeSig)) bar.pickup = true;
    return bar;
  });
}
