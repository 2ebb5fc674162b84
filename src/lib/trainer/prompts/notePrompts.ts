import { createRange } from "@/lib/common/math";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import { PITCH_CLASSES } from "@/lib/instrument/pitch";
import { listPitchClassPositions } from "@/lib/theory/positions";
import { KEY_INTERVALS, listPitchClasses } from "@/lib/theory/spelling";
import { getViewKey, type NeckView } from "../neckView";
import { createBasePrompt, listOctavePositions } from "./promptParts";
import type { DrillPrompt, PromptContext } from "./types";

const NATURAL_PITCH_CLASSES = listPitchClasses({ root: "C", intervals: KEY_INTERVALS.major });

/** Lists every string if all are excluded, as can happen after a change to fewer strings. */
export function listAskedStrings(instrument: Instrument, view: NeckView): number[] {
  const strings = createRange(1, instrument.openPitches.length);
  const askedStrings = strings.filter((string) => !view.excludedStrings.includes(string));
  return askedStrings.length > 0 ? askedStrings : strings;
}

function pickNoteTarget({ instrument, view, pickTarget }: PromptContext): NeckPosition {
  const pitchClasses = view.naturalNotesOnly ? NATURAL_PITCH_CLASSES : PITCH_CLASSES;
  const askedStrings = listAskedStrings(instrument, view);
  const positions = listPitchClassPositions(instrument, pitchClasses, view.fretWindow);
  return pickTarget(positions.filter(({ string }) => askedStrings.includes(string)));
}

export function createNameNotePrompt(context: PromptContext): DrillPrompt {
  const target = pickNoteTarget(context);
  const prompt = createBasePrompt(context, target, getViewKey(context.view));
  return {
    ...prompt,
    questionValues: { ...target },
    clues: [{ ...target, role: "question" }],
    choice: { options: prompt.noteLabels, correctOption: prompt.answerLabel },
    answerPositions: [[target]],
  };
}

export function createFindNotePrompt(context: PromptContext): DrillPrompt {
  const target = pickNoteTarget(context);
  const prompt = createBasePrompt(context, target, getViewKey(context.view));
  const octavePositions = listOctavePositions(context, target);
  return {
    ...prompt,
    questionValues: { note: prompt.answerLabel, string: target.string },
    askedString: target.string,
    answerPositions: [octavePositions.filter(({ string }) => string === target.string)],
  };
}
