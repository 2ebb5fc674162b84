import { computeSum } from "@/lib/common/math";
import type { MeasureRange } from "@/lib/score/ranges";
import type { ExerciseResult, Mark, MarkKind } from "./exercise";

const CREDIT_BY_KIND: Record<MarkKind, number> = { hit: 1, early: 0.5, late: 0.5, missed: 0 };

export function countMarks(marks: readonly Mark[], kind: MarkKind): number {
  return marks.filter((mark) => mark.kind === kind).length;
}

/** Rounds down, so that 100 means no mistake. */
export function computePercent(marks: readonly Mark[], totalCount: number): number {
  if (totalCount === 0) return 0;
  return Math.floor((100 * computeSum(marks.map(({ kind }) => CREDIT_BY_KIND[kind]))) / totalCount);
}

export function computeTiming(marks: readonly Mark[]): ExerciseResult["timing"] {
  const offsetsMs = marks.flatMap(({ offsetMs }) => offsetMs ?? []);
  if (offsetsMs.length === 0) return undefined;
  const averageMs = computeSum(offsetsMs) / offsetsMs.length;
  const squaredDeviations = offsetsMs.map((offsetMs) => (offsetMs - averageMs) ** 2);
  const spreadMs = Math.sqrt(computeSum(squaredDeviations) / offsetsMs.length);
  return { averageMs: Math.round(averageMs), spreadMs: Math.round(spreadMs) };
}

export function getOffsetDirection(offsetMs: number): "early" | "exact" | "late" {
  if (offsetMs === 0) return "exact";
  return offsetMs < 0 ? "early" : "late";
}

export function hasHeardPlaying(marks: readonly Mark[]): boolean {
  return marks.some((mark) => !mark.isSilent);
}

/** Returns the index of the chord that a changes exercise expects after `marks`. */
export function getNextChordIndex(marks: readonly Mark[], chordCount: number): number {
  return countMarks(marks, "hit") % chordCount;
}

/** Returns the one or two neighbouring measures that lost the most credit, or null if none did. */
export function findWorstMeasures(marks: readonly Mark[]): MeasureRange | null {
  const lossByMeasure = new Map<number, number>();
  const getLoss = (measureIndex: number): number => lossByMeasure.get(measureIndex) ?? 0;
  for (const { kind, addresses } of marks) {
    if (kind === "hit" || !addresses?.length) continue;
    const { measureIndex } = addresses[0];
    lossByMeasure.set(measureIndex, getLoss(measureIndex) + 1 - CREDIT_BY_KIND[kind]);
  }
  if (lossByMeasure.size === 0) return null;

  const getPairLoss = (index: number): number => getLoss(index) + getLoss(index + 1);
  const firstMeasureIndex = [...lossByMeasure.keys()].reduce((worstIndex, index) =>
    getPairLoss(index) > getPairLoss(worstIndex) ? index : worstIndex,
  );
  const includesNext = lossByMeasure.has(firstMeasureIndex + 1);
  return { firstMeasureIndex, lastMeasureIndex: firstMeasureIndex + (includesNext ? 1 : 0) };
}
