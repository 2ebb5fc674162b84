import { type NeckPosition, getPitchAt } from "@/lib/instrument/geometry";
import { INTERVALS } from "@/lib/theory/patterns";
import { type FretWindow, getPitchClassAt, listWindowPositions } from "@/lib/theory/positions";
import { createNoteLabels, createNoteSet, TONICS } from "@/lib/theory/spelling";
import { getViewKey } from "../neckView";
import { createNoteSteps, SLOW_NOTE_SEC } from "../playbackSteps";
import { pickRandomItem } from "../targetSelection";
import { createBasePrompt, listOctavePositions, listUnisonPositions } from "./promptParts";
import type { DrillPrompt, PromptContext } from "./types";

const OCTAVE_SEMITONES = 12;

interface IntervalDraft {
  prompt: DrillPrompt;
  lower: NeckPosition;
  upper: NeckPosition;
  interval: (typeof INTERVALS)[number];
  getNoteLabel: (position: NeckPosition) => string;
}

/** Pairs `target` with a lower note, or with a higher one if nothing in `visibleFrets` is lower. */
function pickPair(
  { instrument, getRandom }: PromptContext,
  target: NeckPosition,
  visibleFrets: FretWindow,
  maxSemitones: number,
): [lower: NeckPosition, upper: NeckPosition] {
  const listPartners = (direction: number): NeckPosition[] =>
    listWindowPositions(instrument, visibleFrets).filter((position) => {
      const semitones =
        direction * (getPitchAt(instrument, position) - getPitchAt(instrument, target));
      return semitones >= 1 && semitones <= maxSemitones;
    });
  const lowerPartners = listPartners(-1);
  if (lowerPartners.length > 0) return [pickRandomItem(lowerPartners, getRandom), target];
  return [target, pickRandomItem(listPartners(1), getRandom)];
}

function createIntervalDraft(context: PromptContext, maxSemitones: number): IntervalDraft {
  const { instrument, view, accidentalStyle, pickTarget } = context;
  const target = pickTarget(listWindowPositions(instrument, view.fretWindow));
  const prompt = createBasePrompt(context, target, getViewKey(view));
  const [lower, upper] = pickPair(context, target, prompt.visibleFrets, maxSemitones);
  const interval = INTERVALS[getPitchAt(instrument, upper) - getPitchAt(instrument, lower) - 1];
  const root = TONICS.minor[getPitchClassAt(instrument, lower)];
  const noteLabels = createNoteLabels(createNoteSet(root, interval.intervals), accidentalStyle);
  const solution = createNoteSteps(instrument, [lower, upper], SLOW_NOTE_SEC);
  return {
    prompt: { ...prompt, noteLabels, solution },
    lower,
    upper,
    interval,
    getNoteLabel: (position) => noteLabels[getPitchClassAt(instrument, position)],
  };
}

export function createNameIntervalPrompt(context: PromptContext): DrillPrompt {
  const { prompt, lower, upper, interval } = createIntervalDraft(context, OCTAVE_SEMITONES);
  return {
    ...prompt,
    clues: [
      { ...lower, role: "root", label: "R" },
      { ...upper, role: "question" },
    ],
    choice: {
      options: INTERVALS.map(({ shortName }) => shortName),
      correctOption: interval.shortName,
    },
    answerPositions: [[upper]],
    answerLabel: interval.name,
  };
}

export function createFindIntervalPrompt(context: PromptContext): DrillPrompt {
  // Any octave of the answer counts, so the octave itself would accept the marked root.
  const draft = createIntervalDraft(context, OCTAVE_SEMITONES - 1);
  const { prompt, lower, upper, interval, getNoteLabel } = draft;
  return {
    ...prompt,
    questionValues: { interval: interval.name.toLowerCase(), root: getNoteLabel(lower) },
    clues: [{ ...lower, role: "root", label: getNoteLabel(lower) }],
    answerPositions: [listOctavePositions(context, upper)],
    answerLabel: getNoteLabel(upper),
  };
}

export function createHearIntervalPrompt(context: PromptContext): DrillPrompt {
  const draft = createIntervalDraft(context, OCTAVE_SEMITONES);
  const { prompt, lower, upper, interval, getNoteLabel } = draft;
  return {
    ...prompt,
    clues: [{ ...lower, role: "root", label: getNoteLabel(lower) }],
    answerPositions: [listUnisonPositions(context, upper)],
    answerLabel: `${getNoteLabel(upper)} (${interval.name.toLowerCase()})`,
    cue: prompt.solution,
  };
}
