import type { NeckPosition } from "@/lib/instrument/geometry";
import {
  formatTriadName,
  listCagedShapeNames,
  listCagedShapes,
  TRIAD_INTERVALS,
} from "@/lib/theory/caged";
import {
  getFretSpan,
  getPitchClassAt,
  includesPosition,
  isShapeInWindow,
  listWindowPositions,
} from "@/lib/theory/positions";
import { listPitchClasses, TONICS } from "@/lib/theory/spelling";
import { createChordStep } from "../playbackSteps";
import { pickRandomItem } from "../targetSelection";
import { createBasePrompt } from "./promptParts";
import type { DrillPrompt, PromptClue, PromptContext } from "./types";

/** The i18next contexts of the question, in the order of TRIAD_INTERVALS. */
const CHORD_TONE_CONTEXTS = ["root", "third", "fifth"];

interface ShapeDraft {
  /** Shows the shape without labels. */
  prompt: DrillPrompt;
  shapeName: string;
  chordName: string;
  /** Returns the index in TRIAD_INTERVALS of the note at `position`. */
  getToneIndex: (position: NeckPosition) => number;
  target: NeckPosition;
}

/** Draws from all twelve roots, because a narrow window holds only one shape of any one chord. */
function createShapeDraft(context: PromptContext): ShapeDraft {
  const { instrument, view, getRandom, pickTarget } = context;
  const shapeName = pickRandomItem(listCagedShapeNames(view.keyMode), getRandom);
  const shapes = TONICS[view.keyMode].flatMap((root) =>
    listCagedShapes(instrument, root, view.keyMode)
      .filter(
        ({ name, positions }) => name === shapeName && isShapeInWindow(positions, view.fretWindow),
      )
      .map(({ positions }) => ({ root, positions })),
  );
  const listShapesAt = (position: NeckPosition): typeof shapes =>
    shapes.filter((shape) => includesPosition(shape.positions, position));

  const target = pickTarget(
    listWindowPositions(instrument, view.fretWindow).filter(
      (position) => listShapesAt(position).length > 0,
    ),
  );
  const { root, positions } = pickRandomItem(listShapesAt(target), getRandom);
  const triad = { root, intervals: TRIAD_INTERVALS[view.keyMode] };
  const clues = positions.map((position): PromptClue => ({ ...position, role: "note" }));
  return {
    prompt: {
      ...createBasePrompt(context, target, triad),
      clues,
      visibleFrets: getFretSpan(positions),
    },
    shapeName,
    chordName: formatTriadName(root, view.keyMode),
    getToneIndex: (position) =>
      listPitchClasses(triad).indexOf(getPitchClassAt(instrument, position)),
    target,
  };
}

export function createNameShapePrompt(context: PromptContext): DrillPrompt {
  const { prompt, shapeName, chordName, getToneIndex } = createShapeDraft(context);
  return {
    ...prompt,
    questionValues: { chord: chordName },
    clues: prompt.clues.map((clue) =>
      getToneIndex(clue) === 0 ? { ...clue, role: "root", label: "R" } : clue,
    ),
    choice: { options: listCagedShapeNames(context.view.keyMode), correctOption: shapeName },
    answerPositions: [],
    answerLabel: shapeName,
    solution: [createChordStep(context.instrument, prompt.clues)],
  };
}

export function createFindChordTonePrompt(context: PromptContext): DrillPrompt {
  const { prompt, shapeName, chordName, getToneIndex, target } = createShapeDraft(context);
  const toneContext = CHORD_TONE_CONTEXTS[getToneIndex(target)];
  return {
    ...prompt,
    questionValues: { context: toneContext, chord: chordName, shape: shapeName },
  };
}
