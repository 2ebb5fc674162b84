import { formatDegree } from "@/lib/instrument/degree";
import { type NeckPosition, isSamePosition } from "@/lib/instrument/geometry";
import { findPattern, formatPatternName } from "@/lib/theory/patterns";
import { excludePositions, getPitchClassAt, listNoteSetPositions } from "@/lib/theory/positions";
import { createDegreeLabels, createNoteSet } from "@/lib/theory/spelling";
import { createBasePrompt } from "./promptParts";
import type { DrillPrompt, PromptClue, PromptContext } from "./types";

interface ScaleDraft {
  /** Shows the whole scale, with only its roots labelled. */
  prompt: DrillPrompt;
  target: NeckPosition;
  targetDegree: string;
  degrees: string[];
}

function createScaleDraft(context: PromptContext): ScaleDraft {
  const { instrument, view, pickTarget } = context;
  const pattern = findPattern(view.patternId);
  const scale = createNoteSet(view.tonic, pattern.intervals);
  const degrees = scale.intervals.map(formatDegree);
  const degreeLabels = createDegreeLabels(scale);
  const positions = listNoteSetPositions(instrument, scale, view.fretWindow);
  const target = pickTarget(positions);
  const clues = positions.map((position): PromptClue => {
    const label = degreeLabels[getPitchClassAt(instrument, position)];
    return label === degrees[0]
      ? { ...position, role: "root", label }
      : { ...position, role: "note" };
  });
  const questionValues = { scale: formatPatternName(scale.root, pattern) };
  return {
    prompt: { ...createBasePrompt(context, target, scale), clues, questionValues },
    target,
    targetDegree: degreeLabels[getPitchClassAt(instrument, target)],
    degrees,
  };
}

export function createCompleteScalePrompt(context: PromptContext): DrillPrompt {
  const { prompt, targetDegree } = createScaleDraft(context);
  return {
    ...prompt,
    clues: excludePositions(prompt.clues, prompt.answerPositions[0]),
    answerLabel: `${prompt.answerLabel} (${targetDegree})`,
  };
}

export function createNameDegreePrompt(context: PromptContext): DrillPrompt {
  const { prompt, target, targetDegree, degrees } = createScaleDraft(context);
  return {
    ...prompt,
    clues: prompt.clues.map((clue) =>
      isSamePosition(clue, target) ? { ...target, role: "question" } : clue,
    ),
    choice: { options: degrees, correctOption: targetDegree },
    answerPositions: [[target]],
    answerLabel: `${targetDegree} (${prompt.answerLabel})`,
  };
}
