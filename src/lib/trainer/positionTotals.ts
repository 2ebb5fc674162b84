import { z } from "zod";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import type { TimedAnswer } from "./drills";
import type { TrainerMode } from "./neckView";

/** The weight of the newest answer in the exponential moving averages. */
const SMOOTHING_FACTOR = 0.35;
/** Assumed before the first answer, so that one correct answer does not mark a position as known. */
export const PRIOR_MISS_RATE = 0.3;
/** A longer answer is an interruption, and would mark its position as slow for weeks. */
const MAX_COUNTED_MS = 20_000;

export const positionTotalsSchema = z.object({
  answerCount: z.int().min(1),
  correctCount: z.int().min(0),
  totalMs: z.number().min(0),
  /** Moving averages, so that a position stops being weak once it has been learned. */
  recentMissRate: z.number().min(0).max(1),
  recentMs: z.number().min(0),
});

export type PositionTotals = z.infer<typeof positionTotalsSchema>;
export type TotalsByKey = Partial<Record<string, PositionTotals>>;

/** Totals are kept per tuning, because a position is a different note in each. */
export function getTotalsKey(
  instrument: Instrument,
  mode: TrainerMode,
  { string, fret }: NeckPosition,
): string {
  return `${instrument.openPitches.join(",")}/${mode}/${string}/${fret}`;
}

export function addAnswerToTotals(
  totals: PositionTotals | undefined,
  { isCorrect, elapsedMs }: TimedAnswer,
): PositionTotals {
  const countedMs = Math.min(Math.round(elapsedMs), MAX_COUNTED_MS);
  const updateAverage = (average: number, value: number): number =>
    average + SMOOTHING_FACTOR * (value - average);
  return {
    answerCount: (totals?.answerCount ?? 0) + 1,
    correctCount: (totals?.correctCount ?? 0) + (isCorrect ? 1 : 0),
    totalMs: (totals?.totalMs ?? 0) + countedMs,
    recentMissRate: updateAverage(totals?.recentMissRate ?? PRIOR_MISS_RATE, isCorrect ? 0 : 1),
    recentMs: Math.round(updateAverage(totals?.recentMs ?? countedMs, countedMs)),
  };
}

/** Keeps the record with more answers for each key. Adding them would count a backup twice. */
export function mergeTotals(current: TotalsByKey, incoming: TotalsByKey): TotalsByKey {
  const largerEntries = Object.entries(incoming).filter(
    ([key, totals]) => (totals?.answerCount ?? 0) > (current[key]?.answerCount ?? 0),
  );
  return { ...current, ...Object.fromEntries(largerEntries) };
}
