import type { DrillLevel } from "@/lib/trainer/drills";
import { HEAT_COLORS } from "@/themes/heatMap";

export const HEAT_METRICS = ["accuracy", "speed"] as const;
export type HeatMetric = (typeof HEAT_METRICS)[number];

/** The boundaries between neighbouring HEAT_COLORS. */
const ACCURACY_THRESHOLDS = [0.4, 0.6, 0.75, 0.9];
const TIME_THRESHOLDS_MS = [6000, 4000, 2500, 1500];

export function getHeatColor({ accuracy, avgMs }: DrillLevel, metric: HeatMetric): string {
  const passedThresholds =
    metric === "accuracy"
      ? ACCURACY_THRESHOLDS.filter((threshold) => accuracy >= threshold)
      : TIME_THRESHOLDS_MS.filter((thresholdMs) => avgMs <= thresholdMs);
  return HEAT_COLORS[passedThresholds.length];
}
