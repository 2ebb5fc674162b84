import { computeSum } from "@/lib/common/math";
import {
  type DrillRecord,
  type DrillSetup,
  PRACTICE_DRILL_IDS,
  type PracticeDrillId,
  TEMPO_LIMITS,
} from "./setup";

export const DRILL_PASS_PERCENT = 85;
export const TEMPO_STEP = 5;
const RECENT_RECORD_COUNT = 3;

interface WeakestDrill {
  drillId: PracticeDrillId;
  /** The mean of the latest results, or null for a drill that has never been played. */
  percent: number | null;
}

/** Results are comparable when their set-ups have the same key. Tempo is part of the result. */
function getComparisonKey(setup: DrillSetup): string {
  switch (setup.kind) {
    case "changes":
      return `changes:${[...setup.chordNames].sort().join()}:${setup.durationSec}`;
    case "picking":
      return `picking:${setup.patternId}`;
    case "strumming":
      return `strumming:${setup.pattern}`;
    case "timing":
      return `timing:${setup.notesPerBeat}`;
    case "score":
      return `score:${setup.trackId}:${setup.range.firstMeasureIndex}:${setup.range.lastMeasureIndex}`;
  }
}

export function listComparableRecords(
  records: readonly DrillRecord[],
  drillId: string,
  setup: DrillSetup,
): DrillRecord[] {
  const key = getComparisonKey(setup);
  return records.filter(
    (record) => record.drillId === drillId && getComparisonKey(record.setup) === key,
  );
}

function getPassedTempo({ setup, percent }: DrillRecord): number {
  return setup.kind !== "changes" && percent >= DRILL_PASS_PERCENT ? setup.tempo : 0;
}

/** The best has the most changes, or the fastest pass, and then the highest score. */
export function findBestRecord(records: readonly DrillRecord[]): DrillRecord | undefined {
  return [...records].sort(
    (left, right) =>
      (right.changeCount ?? 0) - (left.changeCount ?? 0) ||
      getPassedTempo(right) - getPassedTempo(left) ||
      right.percent - left.percent,
  )[0];
}

/** Returns the set-up for the run after `record`: a passed picking drill gets faster. */
export function getNextSetup({ setup, percent }: DrillRecord): DrillSetup {
  if (setup.kind !== "picking" || percent < DRILL_PASS_PERCENT) return setup;
  return { ...setup, tempo: Math.min(TEMPO_LIMITS.maximum, setup.tempo + TEMPO_STEP) };
}

/** An unplayed drill ranks as just under the pass mark. `records` runs oldest first. */
export function findWeakestPracticeDrill(records: readonly DrillRecord[]): WeakestDrill {
  const drills = PRACTICE_DRILL_IDS.map((drillId) => {
    const percents = records
      .filter((record) => record.drillId === drillId)
      .slice(-RECENT_RECORD_COUNT)
      .map((record) => record.percent);
    const percent = percents.length > 0 ? Math.round(computeSum(percents) / percents.length) : null;
    return { drillId, percent };
  });
  const getRank = ({ percent }: WeakestDrill): number => percent ?? DRILL_PASS_PERCENT - 1;
  return drills.reduce((weakest, drill) => (getRank(drill) < getRank(weakest) ? drill : weakest));
}
