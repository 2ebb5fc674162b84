import { clampToRange } from "@/lib/common/math";
import type { Mark } from "@/lib/drills/exercise";
import { computePercent, computeTiming } from "@/lib/drills/results";
import type { ListenerUpdate } from "@/lib/listening/listener";
import { isDistinctOnset, type Onset, removePickContacts } from "@/lib/listening/onset";
import { checkLegato, checkOnset, getRingSec, type TimedTarget } from "./timedTarget";
import type { Evaluator } from "./types";

/** How far from its time a target may be played. Pitch tells neighbouring notes apart. */
const MIN_PITCHED_WINDOW_SEC = 0.12;
const MAX_WINDOW_SEC = 0.25;
/** An onset this soon after another is a later string of the same stroke. */
const MAX_STROKE_SEC = 0.1;
/** An extra stroke is sharp, and about as loud as the last scored one; finger noise is not. */
const MIN_EXTRA_FLUX_DB = 4;
const MIN_EXTRA_POWER_RATIO = 0.5;

interface TimedEvaluatorOptions {
  toleranceMs: number;
  countsExtraStrokes: boolean;
}

function createTimedMark(offsetSec: number, toleranceMs: number): Mark {
  const offsetMs = Math.round(1000 * offsetSec);
  if (Math.abs(offsetMs) <= toleranceMs) return { kind: "hit", offsetMs };
  return { kind: offsetMs < 0 ? "early" : "late", offsetMs };
}

/** `targets` must be in time order. Each receives exactly one mark. */
export function createTimedEvaluator(
  targets: readonly TimedTarget[],
  { toleranceMs, countsExtraStrokes }: TimedEvaluatorOptions,
): Evaluator {
  const marks: Mark[] = [];
  let pendingOnsets: Onset[] = [];
  let lastStroke: Onset | null = null;
  let extraCount = 0;

  function getGapAfterSec(index: number): number {
    return (targets[index + 1]?.timeSec ?? Infinity) - (targets[index]?.timeSec ?? -Infinity);
  }

  function getWindowSec(target: TimedTarget, gapSec: number): number {
    const minWindowSec = target.pitches.length > 0 ? MIN_PITCHED_WINDOW_SEC : 0;
    return clampToRange(gapSec / 2, minWindowSec, MAX_WINDOW_SEC);
  }

  function isExtraStroke(onset: Onset): boolean {
    return (
      lastStroke !== null &&
      onset.timeSec - lastStroke.timeSec > MAX_STROKE_SEC &&
      onset.power >= MIN_EXTRA_POWER_RATIO * lastStroke.power &&
      onset.fluxDb >= MIN_EXTRA_FLUX_DB
    );
  }

  function consumeOnset(stroke: Onset): void {
    extraCount += pendingOnsets.filter(
      (onset) => onset.timeSec < stroke.timeSec - MAX_STROKE_SEC && isExtraStroke(onset),
    ).length;
    pendingOnsets = pendingOnsets.filter((onset) => onset.timeSec > stroke.timeSec);
    lastStroke = stroke;
  }

  /** Returns null until everything that could belong to the target has been heard. */
  function evaluateTarget(index: number, update: ListenerUpdate): Mark | null {
    const target = targets[index];
    const gapSec = getGapAfterSec(index);
    const earliestSec = target.timeSec - getWindowSec(target, getGapAfterSec(index - 1));
    const latestSec = target.timeSec + getWindowSec(target, gapSec);
    const ringSec = getRingSec(target, gapSec);
    if (update.settledSec < latestSec + ringSec) return null;

    const getDistanceSec = (onset: Onset): number => Math.abs(onset.timeSec - target.timeSec);
    const candidates = pendingOnsets
      .filter(({ timeSec }) => timeSec >= earliestSec && timeSec <= latestSec)
      .sort((left, right) => getDistanceSec(left) - getDistanceSec(right));

    let missedMark: Mark | undefined;
    for (const onset of candidates) {
      const mark = checkOnset(target, onset, ringSec, update);
      if (mark.kind === "hit") {
        consumeOnset(onset);
        return createTimedMark(onset.timeSec - target.timeSec, toleranceMs);
      }
      if (isDistinctOnset(onset)) missedMark ??= mark;
    }
    if (checkLegato(target, ringSec, update)) return { kind: "hit" };
    return missedMark ?? { kind: "missed", isSilent: true };
  }

  return {
    processUpdate(update) {
      const previousCount = marks.length;
      if (update.onsets.length > 0) {
        pendingOnsets = removePickContacts([...pendingOnsets, ...update.onsets]);
      }
      while (marks.length < targets.length) {
        const mark = evaluateTarget(marks.length, update);
        if (!mark) break;
        marks.push({ ...mark, addresses: targets[marks.length].addresses });
      }
      return marks.length > previousCount;
    },
    getResult: () => ({
      percent: computePercent(marks, marks.length + (countsExtraStrokes ? extraCount : 0)),
      marks: [...marks],
      timing: computeTiming(marks),
      ...(countsExtraStrokes && { extraCount }),
    }),
    isFinished: () => marks.length === targets.length,
  };
}
