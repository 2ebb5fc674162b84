import type { Beat, Measure, Score } from "./types";

/** Divisible by 3, 5, 7 and 9, so that a 64th note in any of those tuplets is whole ticks. */
export const TICKS_PER_QUARTER = 10080;
export const TICKS_PER_WHOLE = 4 * TICKS_PER_QUARTER;

export interface TimeSignature {
  beatCount: number;
  beatUnit: number;
}

const TIME_SIGNATURE_PATTERN = /^[1-9]\d?\/(1|2|4|8|16|32|64)$/;

export function isTimeSignature(timeSig: string): boolean {
  return TIME_SIGNATURE_PATTERN.test(timeSig);
}

export function parseTimeSignature(timeSig: string): TimeSignature {
  const [beatCount, beatUnit] = timeSig.split("/");
  return { beatCount: Number(beatCount), beatUnit: Number(beatUnit) };
}

export function getTimeSignatureTicks(timeSig: string): number {
  const { beatCount, beatUnit } = parseTimeSignature(timeSig);
  return (beatCount * TICKS_PER_WHOLE) / beatUnit;
}

/** Rounds down, so that a rare tuplet such as 11:8 never overfills its measure. */
export function getBeatTicks(beat: Omit<Beat, "notes">): number {
  if (beat.grace) return 0;
  const ticks = (TICKS_PER_WHOLE / beat.duration) * (beat.dotted ? 1.5 : 1);
  return beat.tuplet ? Math.floor((ticks * beat.tuplet.normal) / beat.tuplet.actual) : ticks;
}

export function getVoiceTicks(beats: readonly Beat[]): number {
  let ticks = 0;
  for (const beat of beats) ticks += getBeatTicks(beat);
  return ticks;
}

export function getVoices(measure: Measure): Beat[][] {
  return measure.secondVoice ? [measure.beats, measure.secondVoice] : [measure.beats];
}

function getLongestVoiceTicks(measure: Measure): number {
  return Math.max(...getVoices(measure).map(getVoiceTicks));
}

export function isMeasureOverfull(measure: Measure): boolean {
  return getLongestVoiceTicks(measure) > getTimeSignatureTicks(measure.timeSig);
}

/**
 * Returns how long the bar at `barIndex` lasts. A pickup shrinks to its longest voice, and an
 * overfull bar stretches to it, so that every written note is played.
 */
export function getBarTicks(score: Score, barIndex: number): number {
  const measures = score.tracks.map((track) => track.measures[barIndex]);
  const contentTicks = Math.max(...measures.map(getLongestVoiceTicks));
  if (score.bars[barIndex].pickup && contentTicks > 0) return contentTicks;
  return Math.max(contentTicks, getTimeSignatureTicks(measures[0].timeSig));
}

export function convertTicksToSec(ticks: number, tempo: number): number {
  return (ticks / TICKS_PER_QUARTER) * (60 / tempo);
}
