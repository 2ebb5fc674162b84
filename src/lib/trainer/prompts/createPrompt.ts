import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import type { AccidentalStyle } from "@/lib/instrument/pitch";
import { excludePositions } from "@/lib/theory/positions";
import { DRILL_MODES, type DrillId } from "../drills";
import type { NeckView } from "../neckView";
import { getTotalsKey, type TotalsByKey } from "../positionTotals";
import { pickWeightedPosition, type RandomSource } from "../targetSelection";
import { createFindChordTonePrompt, createNameShapePrompt } from "./cagedPrompts";
import { createHearChordPrompt, createHearNotePrompt, createHearPhrasePrompt } from "./earPrompts";
import {
  createFindIntervalPrompt,
  createHearIntervalPrompt,
  createNameIntervalPrompt,
} from "./intervalPrompts";
import { createFindNotePrompt, createNameNotePrompt } from "./notePrompts";
import { createCompleteScalePrompt, createNameDegreePrompt } from "./scalePrompts";
import type { DrillPrompt, PromptContext } from "./types";

export interface DrillSetup {
  drillId: DrillId;
  /** Must satisfy `isCagedTuning` for a CAGED drill. */
  instrument: Instrument;
  view: NeckView;
  accidentalStyle: AccidentalStyle;
  weakSpotsOnly: boolean;
}

const PROMPT_FACTORIES: Record<DrillId, (context: PromptContext) => DrillPrompt> = {
  "name-note": createNameNotePrompt,
  "find-note": createFindNotePrompt,
  "name-interval": createNameIntervalPrompt,
  "find-interval": createFindIntervalPrompt,
  "complete-scale": createCompleteScalePrompt,
  "name-degree": createNameDegreePrompt,
  "name-shape": createNameShapePrompt,
  "find-chord-tone": createFindChordTonePrompt,
  "hear-note": createHearNotePrompt,
  "hear-interval": createHearIntervalPrompt,
  "hear-phrase": createHearPhrasePrompt,
  "hear-chord": createHearChordPrompt,
};

/** Creates the next prompt. It repeats `previousTarget` only if there is no other candidate. */
export function createPrompt(
  { drillId, instrument, view, accidentalStyle, weakSpotsOnly }: DrillSetup,
  totalsByKey: TotalsByKey,
  previousTarget: NeckPosition | null,
  getRandom: RandomSource = Math.random,
): DrillPrompt {
  function pickTarget(candidates: readonly NeckPosition[]): NeckPosition {
    const newCandidates = excludePositions(candidates, previousTarget ? [previousTarget] : []);
    return pickWeightedPosition(newCandidates.length > 0 ? newCandidates : candidates, {
      getTotals: (position) =>
        totalsByKey[getTotalsKey(instrument, DRILL_MODES[drillId], position)],
      weakSpotsOnly,
      getRandom,
    });
  }
  return PROMPT_FACTORIES[drillId]({ instrument, view, accidentalStyle, getRandom, pickTarget });
}
