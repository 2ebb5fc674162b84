import { createRange } from "@/lib/common/math";
import { findPositions, type NeckPosition, getPitchAt } from "@/lib/instrument/geometry";
import {
  type FretWindow,
  getPitchClassAt,
  isInWindow,
  listPitchClassPositions,
} from "@/lib/theory/positions";
import { createNoteLabels, type NoteSet } from "@/lib/theory/spelling";
import { createNoteSteps, SLOW_NOTE_SEC, VISIBLE_FRET_COUNT } from "../playbackSteps";
import { pickRandomItem } from "../targetSelection";
import type { DrillPrompt, PromptContext } from "./types";

/** Places `target` at a random offset, so that the scroll position does not reveal it. */
function pickVisibleFrets({ view, getRandom }: PromptContext, target: NeckPosition): FretWindow {
  const { firstFret, lastFret } = view.fretWindow;
  const fretDistance = Math.min(VISIBLE_FRET_COUNT - 1, lastFret - firstFret);
  const startFrets = createRange(
    Math.max(firstFret, target.fret - fretDistance),
    Math.min(target.fret, lastFret - fretDistance),
  );
  const startFret = pickRandomItem(startFrets, getRandom);
  return { firstFret: startFret, lastFret: startFret + fretDistance };
}

/** Lists the positions of the drill's window that have the note name of `position`. */
export function listOctavePositions(
  { instrument, view }: PromptContext,
  position: NeckPosition,
): NeckPosition[] {
  const pitchClass = getPitchClassAt(instrument, position);
  return listPitchClassPositions(instrument, [pitchClass], view.fretWindow);
}

/** Lists the positions of the drill's window that have the exact pitch of `position`. */
export function listUnisonPositions(
  { instrument, view }: PromptContext,
  position: NeckPosition,
): NeckPosition[] {
  return findPositions(instrument, getPitchAt(instrument, position)).filter((unison) =>
    isInWindow(unison, view.fretWindow),
  );
}

/** Creates a prompt whose answer is the note of `target` in any octave, spelled for `key`. */
export function createBasePrompt(
  context: PromptContext,
  target: NeckPosition,
  key: NoteSet,
): DrillPrompt {
  const { instrument, accidentalStyle } = context;
  const noteLabels = createNoteLabels(key, accidentalStyle);
  return {
    target,
    visibleFrets: pickVisibleFrets(context, target),
    clues: [],
    answerPositions: [listOctavePositions(context, target)],
    answerLabel: noteLabels[getPitchClassAt(instrument, target)],
    noteLabels,
    solution: createNoteSteps(instrument, [target], SLOW_NOTE_SEC),
  };
}
