import { createRange } from "@/lib/common/math";
import type { MeasureRange } from "@/lib/score/ranges";
import type { Bar } from "@/lib/score/types";

/** A repeat sign inside an ending also repeats for as long as later endings remain. */
function getPassCount(bars: readonly Bar[], repeatEndIndex: number): number {
  let passCount = bars[repeatEndIndex].repeatCount ?? 1;
  for (let index = repeatEndIndex + 1; bars[index]?.endings?.length; index++) {
    if (bars[index].repeatStart) break;
    passCount = Math.max(passCount, ...(bars[index].endings ?? []));
  }
  return passCount;
}

/** Lists the measure indices in playing order, with repeats and endings unrolled. */
export function unrollRepeats(bars: readonly Bar[]): number[] {
  const order: number[] = [];
  let sectionStartIndex = 0;
  let passNumber = 1;
  let isPastRepeatEnd = false;

  for (let index = 0; index < bars.length;) {
    const { repeatStart, repeatCount, endings = [] } = bars[index];
    const startsSection = repeatStart || (isPastRepeatEnd && endings.length === 0);
    if (startsSection && index !== sectionStartIndex) {
      sectionStartIndex = index;
      passNumber = 1;
      isPastRepeatEnd = false;
    }

    const isPlayed = endings.length === 0 || endings.includes(passNumber);
    if (isPlayed) order.push(index);
    if (isPlayed && repeatCount && passNumber < getPassCount(bars, index)) {
      passNumber++;
      isPastRepeatEnd = false;
      index = sectionStartIndex;
    } else {
      if (repeatCount) isPastRepeatEnd = true;
      index++;
    }
  }
  return order;
}

/** Lists the playing order of `range`. Only the repeats that lie wholly inside it are taken. */
export function listPlayOrder(bars: readonly Bar[], range?: MeasureRange): number[] {
  const order = unrollRepeats(bars);
  if (!range) return order;

  const lastMeasureIndex = Math.min(range.lastMeasureIndex, bars.length - 1);
  const writtenOrder = createRange(
    Math.min(range.firstMeasureIndex, lastMeasureIndex),
    lastMeasureIndex,
  );
  const runs: number[][] = [[]];
  for (const index of order) {
    const run = runs[runs.length - 1];
    if (index >= writtenOrder[0] && index <= lastMeasureIndex) run.push(index);
    else if (run.length > 0) runs.push([]);
  }
  return runs.find((run) => new Set(run).size === writtenOrder.length) ?? writtenOrder;
}
