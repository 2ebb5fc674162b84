import type { NeckDot } from "@/components/FlatNeck/types";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import { excludePositions, getPitchClassAt } from "@/lib/theory/positions";
import type { PromptClue } from "@/lib/trainer/prompts/types";
import type { DrillSession } from "@/lib/trainer/session";
import { type Colors, LAYER_COLORS } from "@/themes";

const CLUE_APPEARANCES: Record<PromptClue["role"], Omit<NeckDot, keyof NeckPosition>> = {
  question: { color: LAYER_COLORS.pink, label: "?", isPulsing: true },
  root: { color: LAYER_COLORS.gold, shape: "root" },
  note: { color: LAYER_COLORS.turquoise },
};

/** Shows the clues and the scored taps, and after the verdict every correct position. */
export function createDrillDots(
  { prompt, foundPositions, verdict }: DrillSession,
  instrument: Instrument,
  colors: Colors,
): NeckDot[] {
  const createVerdictDot = (position: NeckPosition, isCorrect: boolean): NeckDot => ({
    ...position,
    color: isCorrect ? colors.successFill : colors.dangerFill,
    label: prompt.noteLabels[getPitchClassAt(instrument, position)],
    verdict: isCorrect ? "correct" : "wrong",
  });

  const wrongResponse = verdict?.isCorrect ? undefined : verdict?.response;
  const wrongPositions = wrongResponse?.kind === "position" ? [wrongResponse.position] : [];
  const correctPositions = verdict ? prompt.answerPositions.flat() : foundPositions;
  const verdictDots = [
    ...correctPositions.map((position) => createVerdictDot(position, true)),
    ...wrongPositions.map((position) => createVerdictDot(position, false)),
  ];
  const clueDots = excludePositions(prompt.clues, verdictDots).map(({ role, ...clue }) => ({
    ...CLUE_APPEARANCES[role],
    ...clue,
  }));
  return [...clueDots, ...verdictDots];
}
