import { z } from "zod";
import { computeSum } from "@/lib/common/math";
import type { TrainerMode } from "./neckView";

export const PROMPT_COUNT = 20;

/** How many of a drill's latest results stand for its present level. */
const RECENT_RESULT_COUNT = 3;

export const DRILL_MODES = {
  "name-note": "notes",
  "find-note": "notes",
  "name-interval": "intervals",
  "find-interval": "intervals",
  "complete-scale": "scales",
  "name-degree": "scales",
  "name-shape": "caged",
  "find-chord-tone": "caged",
  "hear-note": "ear",
  "hear-interval": "ear",
  "hear-phrase": "ear",
  "hear-chord": "ear",
} as const satisfies Record<string, TrainerMode>;

export type DrillId = keyof typeof DRILL_MODES;
export const DRILL_IDS = Object.keys(DRILL_MODES) as DrillId[];

export const drillResultSchema = z.object({
  id: z.string().min(1),
  mode: z.string(),
  drillId: z.enum(DRILL_IDS),
  prompts: z.int().min(1),
  correct: z.int().min(0),
  avgMs: z.int().min(0),
  at: z.iso.datetime(),
});

export type DrillResult = z.infer<typeof drillResultSchema>;

export interface TimedAnswer {
  isCorrect: boolean;
  elapsedMs: number;
}

export interface DrillLevel {
  /** From 0 to 1. */
  accuracy: number;
  avgMs: number;
}

export function listModeDrills(mode: TrainerMode): DrillId[] {
  return DRILL_IDS.filter((drillId) => DRILL_MODES[drillId] === mode);
}

export function summarizeAnswers(
  drillId: DrillId,
  answers: readonly TimedAnswer[],
): Omit<DrillResult, "id" | "at"> {
  return {
    mode: DRILL_MODES[drillId],
    drillId,
    prompts: answers.length,
    correct: answers.filter((answer) => answer.isCorrect).length,
    avgMs: Math.round(computeSum(answers.map((answer) => answer.elapsedMs)) / answers.length),
  };
}

/** Averages the latest results of `drillId`; null if it has none. `results` run oldest first. */
export function computeDrillLevel(
  results: readonly DrillResult[],
  drillId: DrillId,
): DrillLevel | null {
  const recentResults = results
    .filter((result) => result.drillId === drillId)
    .slice(-RECENT_RESULT_COUNT);
  if (recentResults.length === 0) return null;
  const accuracies = recentResults.map((result) => result.correct / result.prompts);
  return {
    accuracy: computeSum(accuracies) / recentResults.length,
    avgMs: computeSum(recentResults.map((result) => result.avgMs)) / recentResults.length,
  };
}

/** Orders the least accurate first, and the slowest first among equals. */
export function compareLevels(left: DrillLevel, right: DrillLevel): number {
  return left.accuracy - right.accuracy || right.avgMs - left.avgMs;
}

/** Returns the drill with the lowest level, or the first drill with a null accuracy if none has one. */
export function findWeakestDrill(results: readonly DrillResult[]): {
  drillId: DrillId;
  accuracy: number | null;
} {
  const levels = DRILL_IDS.flatMap((drillId) => {
    const level = computeDrillLevel(results, drillId);
    return level ? [{ drillId, ...level }] : [];
  });
  return levels.sort(compareLevels).at(0) ?? { drillId: DRILL_IDS[0], accuracy: null };
}
