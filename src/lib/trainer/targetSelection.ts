import { clampToRange, computePercentile, computeSum } from "@/lib/common/math";
import type { NeckPosition } from "@/lib/instrument/geometry";
import { type PositionTotals, PRIOR_MISS_RATE } from "./positionTotals";

/** Returns a number from 0 up to, but not including, 1. */
export type RandomSource = () => number;

/** A position that is answered correctly at the player's usual speed has weight 1. */
const MISS_WEIGHT = 24;
/** Added in full at twice the player's median time. */
const SLOWNESS_WEIGHT = 6;
const WEAK_SPOT_COUNT = 8;

export function pickRandomItem<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  return items[Math.floor(getRandom() * items.length)];
}

function computeWeight(totals: PositionTotals | undefined, medianMs: number): number {
  const missRate = totals?.recentMissRate ?? PRIOR_MISS_RATE;
  const slowness = totals ? clampToRange(totals.recentMs / Math.max(1, medianMs) - 1, 0, 1) : 0;
  // Squaring the miss rate weights repeated misses well above a single one.
  return 1 + MISS_WEIGHT * missRate ** 2 + SLOWNESS_WEIGHT * slowness;
}

interface SelectionOptions {
  getTotals: (position: NeckPosition) => PositionTotals | undefined;
  /** Draws only from the weakest of the positions that have been asked before. */
  weakSpotsOnly: boolean;
  getRandom: RandomSource;
}

/** Draws one of `positions`, favouring those that were recently missed or slow. */
export function pickWeightedPosition(
  positions: readonly NeckPosition[],
  { getTotals, weakSpotsOnly, getRandom }: SelectionOptions,
): NeckPosition {
  const entries = positions.map((position) => ({ position, totals: getTotals(position) }));
  const recentTimesMs = entries.flatMap(({ totals }) => (totals ? [totals.recentMs] : []));
  const medianMs = computePercentile(recentTimesMs, 0.5);
  let candidates = entries.map((entry) => ({
    ...entry,
    weight: computeWeight(entry.totals, medianMs),
  }));
  if (weakSpotsOnly && recentTimesMs.length > 0) {
    candidates = candidates
      .filter(({ totals }) => totals)
      .sort((left, right) => right.weight - left.weight)
      .slice(0, WEAK_SPOT_COUNT);
  }

  let remainingWeight = getRandom() * computeSum(candidates.map(({ weight }) => weight));
  for (const { position, weight } of candidates) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return position;
  }
  return candidates[0].position;
}
