import { computeSum } from "@/lib/common/math";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import {
  FIRST_OCTAVE,
  isShapeInWindow,
  listWindowPositions,
  WHOLE_NECK,
} from "@/lib/theory/positions";
import { compareLevels, type DrillLevel } from "./drills";
import type { NeckView, TrainerMode } from "./neckView";
import { getTotalsKey, type PositionTotals, type TotalsByKey } from "./positionTotals";

export interface AskedPosition extends NeckPosition, PositionTotals {}

export interface RankedGroup extends DrillLevel {
  label: string;
  answerCount: number;
}

export function listAskedPositions(
  totalsByKey: TotalsByKey,
  instrument: Instrument,
  mode: TrainerMode,
): AskedPosition[] {
  return listWindowPositions(instrument, WHOLE_NECK).flatMap((position) => {
    const totals = totalsByKey[getTotalsKey(instrument, mode, position)];
    return totals ? [{ ...position, ...totals }] : [];
  });
}

/** Removes the fret, note and string limits of `view`, so that a drill can reach every weak spot. */
export function widenViewToAskedPositions(
  view: NeckView,
  totalsByKey: TotalsByKey,
  instrument: Instrument,
  mode: TrainerMode,
): NeckView {
  const askedPositions = listAskedPositions(totalsByKey, instrument, mode);
  const fretWindow = isShapeInWindow(askedPositions, FIRST_OCTAVE) ? FIRST_OCTAVE : WHOLE_NECK;
  return { ...view, fretWindow, naturalNotesOnly: false, excludedStrings: [] };
}

/** Sums `totals`, which must not be empty. */
export function summarizeTotals(totals: readonly PositionTotals[]): Omit<RankedGroup, "label"> {
  const answerCount = computeSum(totals.map((entry) => entry.answerCount));
  return {
    answerCount,
    accuracy: computeSum(totals.map((entry) => entry.correctCount)) / answerCount,
    avgMs: computeSum(totals.map((entry) => entry.totalMs)) / answerCount,
  };
}

/** Groups `askedPositions` by their label, the weakest group first. */
export function rankGroups(
  askedPositions: readonly AskedPosition[],
  getLabel: (position: NeckPosition) => string,
): RankedGroup[] {
  const positionsByLabel = new Map<string, AskedPosition[]>();
  for (const position of askedPositions) {
    const label = getLabel(position);
    positionsByLabel.set(label, [...(positionsByLabel.get(label) ?? []), position]);
  }
  return [...positionsByLabel]
    .map(([label, positions]) => ({ label, ...summarizeTotals(positions) }))
    .sort(compareLevels);
}
