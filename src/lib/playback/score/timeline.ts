import type { Tuning } from "@/lib/instrument/tuning";
import { findMeasureSplice, shiftMeasureIndex } from "@/lib/score/measureSplice";
import type { MeasureRange } from "@/lib/score/ranges";
import {
  convertTicksToSec,
  getBarTicks,
  getTimeSignatureTicks,
  getVoices,
  getVoiceTicks,
} from "@/lib/score/time";
import type { BeatAddress, Score } from "@/lib/score/types";
import { getMissingTicks, listClicks } from "./clicks";
import { listPlayOrder } from "./playOrder";

export interface TimelineOptions {
  /** 1 is the written tempo. */
  tempoScale?: number;
  /** The whole score by default. */
  range?: MeasureRange;
  /** Repeats the range without end. */
  loop?: boolean;
  /** Adds `step` to the tempo scale on each pass of the loop, up to `maxScale`. */
  tempoRamp?: { step: number; maxScale: number };
  /** Where the first pass starts. It is ignored if it lies outside the range. */
  startAt?: BeatAddress;
  countInBars?: number;
}

/** One playing of one measure. */
export interface TimedBar {
  /** The argument of `getBar` that returns this bar. */
  index: number;
  measureIndex: number;
  /** The bar's index in one pass of the playing order. */
  orderIndex: number;
  /** How many passes of the loop precede the bar. */
  passIndex: number;
  /** The tick that sounds at `startSec`: 0 unless playback starts inside the bar. */
  startTick: number;
  endTick: number;
  startSec: number;
  endSec: number;
  secPerTick: number;
  tempoScale: number;
}

export interface TimedClick {
  timeSec: number;
  isDownbeat: boolean;
}

export interface TimelineSource {
  score: Score;
  tunings: readonly Tuning[];
  options: TimelineOptions;
}

/** Maps a score to sequence time. Bars are timed on demand, so a loop can be endless. */
export interface ScoreTimeline extends TimelineSource {
  countInClicks: readonly TimedClick[];
  /** When the music starts, after any count-in. */
  startSec: number;
  /** Includes the count-in; Infinity for a loop. */
  durationSec: number;
  /** Returns the bars in playing order, and null past either end. */
  getBar: (index: number) => TimedBar | null;
}

type BarOrigin = Pick<
  TimedBar,
  "orderIndex" | "passIndex" | "startTick" | "startSec" | "tempoScale"
>;

function listTempos(score: Score): number[] {
  const tempos = [score.tempo];
  for (const bar of score.bars.slice(1)) tempos.push(bar.tempo ?? tempos[tempos.length - 1]);
  return tempos;
}

function buildTimeline(
  base: TimelineSource & Pick<ScoreTimeline, "countInClicks">,
  order: readonly number[],
  firstOrigin: BarOrigin,
): ScoreTimeline {
  const { loop, tempoRamp = { step: 0, maxScale: 0 } } = base.options;
  const tempos = listTempos(base.score);
  const bars: TimedBar[] = [];

  function getNextOrigin({ orderIndex, passIndex, endSec, tempoScale }: TimedBar): BarOrigin {
    const start = { startTick: 0, startSec: endSec };
    if (!loop || orderIndex + 1 < order.length) {
      return { ...start, orderIndex: orderIndex + 1, passIndex, tempoScale };
    }
    const raisedScale = Math.min(tempoScale + tempoRamp.step, tempoRamp.maxScale);
    const nextScale = Math.max(tempoScale, raisedScale);
    return { ...start, orderIndex: 0, passIndex: passIndex + 1, tempoScale: nextScale };
  }

  function getBar(index: number): TimedBar | null {
    while (bars.length <= index) {
      const origin = bars.length === 0 ? firstOrigin : getNextOrigin(bars[bars.length - 1]);
      if (origin.orderIndex >= order.length) return null;
      const measureIndex = order[origin.orderIndex];
      const endTick = Math.max(origin.startTick, getBarTicks(base.score, measureIndex));
      const tempo = tempos[measureIndex] * origin.tempoScale;
      const endSec = origin.startSec + convertTicksToSec(endTick - origin.startTick, tempo);
      const secPerTick = convertTicksToSec(1, tempo);
      bars.push({ ...origin, index: bars.length, measureIndex, endTick, endSec, secPerTick });
    }
    return bars[index] ?? null;
  }

  const { startSec, orderIndex } = firstOrigin;
  return {
    ...base,
    startSec,
    getBar,
    // Timing every bar of a long score would delay the notes that follow an edit.
    get durationSec() {
      return loop ? Infinity : (getBar(order.length - 1 - orderIndex)?.endSec ?? startSec);
    },
  };
}

function getStartTick(score: Score, address: BeatAddress): number {
  const measure = score.tracks[address.trackIndex].measures[address.measureIndex];
  const beats = getVoices(measure)[address.voiceIndex] ?? [];
  return getVoiceTicks(beats.slice(0, address.beatIndex));
}

/** Counts `barCount` whole bars, and then the part of the first bar that precedes `origin`. */
function createCountIn(
  score: Score,
  measureIndex: number,
  origin: BarOrigin,
  barCount: number,
): { clicks: TimedClick[]; durationSec: number } {
  if (barCount === 0) return { clicks: [], durationSec: 0 };
  const barTicks = getTimeSignatureTicks(score.tracks[0].measures[measureIndex].timeSig);
  const fromTick = -barCount * barTicks - getMissingTicks(score, measureIndex);
  const tempo = listTempos(score)[measureIndex] * origin.tempoScale;
  const clicks = listClicks(score, measureIndex, fromTick, origin.startTick).map((click) => ({
    timeSec: convertTicksToSec(click.tick - fromTick, tempo),
    isDownbeat: click.isDownbeat,
  }));
  return { clicks, durationSec: convertTicksToSec(origin.startTick - fromTick, tempo) };
}

/** `tunings` includes the custom ones. */
export function createTimeline(
  score: Score,
  tunings: readonly Tuning[],
  options: TimelineOptions = {},
): ScoreTimeline {
  const { tempoScale = 1, range, startAt, countInBars = 0 } = options;
  const order = listPlayOrder(score.bars, range);
  const origin = { orderIndex: 0, passIndex: 0, startTick: 0, startSec: 0, tempoScale };
  if (startAt && order.includes(startAt.measureIndex)) {
    origin.orderIndex = order.indexOf(startAt.measureIndex);
    origin.startTick = getStartTick(score, startAt);
  }
  const countIn = createCountIn(score, order[origin.orderIndex] ?? 0, origin, countInBars);
  const base = { score, tunings, options, countInClicks: countIn.clicks };
  return buildTimeline(base, order, { ...origin, startSec: countIn.durationSec });
}

/** Returns the first bar that ends after `timeSec`: the first of all during the count-in. */
export function findBarAt(timeline: ScoreTimeline, timeSec: number): TimedBar | null {
  const hasEnded = (index: number): boolean =>
    (timeline.getBar(index)?.endSec ?? Infinity) <= timeSec;
  // An exponential search, because a loop has no last bar to bisect from.
  let lowIndex = 0;
  let highIndex = 1;
  while (hasEnded(highIndex)) highIndex *= 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (hasEnded(middleIndex)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return timeline.getBar(lowIndex);
}

/** Lists the bars that overlap a window, which must be finite for a loop. */
export function listBars(timeline: ScoreTimeline, fromSec: number, toSec: number): TimedBar[] {
  if (timeline.options.loop && toSec === Infinity) {
    throw new RangeError("toSec must be finite for a looping timeline");
  }
  const bars: TimedBar[] = [];
  let bar = findBarAt(timeline, fromSec);
  for (; bar && bar.startSec < toSec; bar = timeline.getBar(bar.index + 1)) bars.push(bar);
  return bars;
}

export function getTickTimeSec(bar: TimedBar, tick: number): number {
  return bar.startSec + (tick - bar.startTick) * bar.secPerTick;
}

export function getTickAt(bar: TimedBar, timeSec: number): number {
  return bar.startTick + (timeSec - bar.startSec) / bar.secPerTick;
}

/** Creates the timeline that continues `previous` from `switchSec` with a new score or options. */
export function continueTimeline(
  previous: ScoreTimeline,
  switchSec: number,
  next: TimelineSource,
): ScoreTimeline {
  const bar = findBarAt(previous, switchSec);
  if (!bar) return previous;
  const { tempoScale = 1, tempoRamp, range, loop } = next.options;
  const order = listPlayOrder(next.score.bars, range);
  const splice = findMeasureSplice(previous.score.bars, next.score.bars);
  const measureIndex = splice ? shiftMeasureIndex(bar.measureIndex, splice) : bar.measureIndex;
  const isSameOrder = order[bar.orderIndex] === measureIndex;
  const orderIndex = isSameOrder ? bar.orderIndex : order.indexOf(measureIndex);
  // When the sounding measure is no longer played, a loop starts again and anything else ends.
  const fallbackIndex = loop ? 0 : order.length;
  const startSec = Math.max(switchSec, bar.startSec);
  const keepsRampedScale = tempoRamp && tempoScale === (previous.options.tempoScale ?? 1);

  return buildTimeline({ ...next, countInClicks: previous.countInClicks }, order, {
    orderIndex: orderIndex < 0 ? fallbackIndex : orderIndex,
    passIndex: bar.passIndex,
    startTick: orderIndex < 0 ? 0 : getTickAt(bar, startSec),
    startSec,
    tempoScale: keepsRampedScale ? bar.tempoScale : tempoScale,
  });
}
