import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { getNotePitchClass } from "@/lib/instrument/pitch";
import { sortByPitch } from "@/lib/theory/fingerings";
import { findArpeggio } from "@/lib/theory/patterns";
import { getPitchClassAt, listNoteSetPositions, WHOLE_NECK } from "@/lib/theory/positions";
import { createNoteLabels, getSemitoneCount } from "@/lib/theory/spelling";
import { getViewKey } from "../neckView";
import { CHORD_SEC, createNoteSteps, SLOW_NOTE_SEC } from "../playbackSteps";
import { pickRandomItem } from "../targetSelection";
import { createBasePrompt, listUnisonPositions } from "./promptParts";
import type { DrillPrompt, PromptContext } from "./types";

const REFERENCE_NOTE_SEC = 1.1;
const PHRASE_NOTE_COUNT = 3;
/** A phrase moves to one of this many nearest notes of the key. */
const PHRASE_NEIGHBOR_COUNT = 4;
const ASKED_ARPEGGIOS = ["", "m", "7", "maj7", "m7", "dim"].map(findArpeggio);
/** C3. The notes of a close voicing are hard to distinguish below it. */
const LOWEST_CHORD_ROOT_PITCH = 48;

/** Lists one position for each other pitch of `positions`, the closest to `origin` first. */
function sortByPitchDistance(
  instrument: Instrument,
  positions: readonly NeckPosition[],
  origin: NeckPosition,
): NeckPosition[] {
  const getDistance = (position: NeckPosition): number =>
    Math.abs(getPitchAt(instrument, position) - getPitchAt(instrument, origin));
  return sortByPitch(instrument, positions)
    .filter((position) => getDistance(position) > 0)
    .sort((left, right) => getDistance(left) - getDistance(right));
}

/** Plays the tonic and then `noteCount` notes of the key, which are answered at their exact pitch. */
function createMelodyPrompt(context: PromptContext, noteCount: number): DrillPrompt {
  const { instrument, view, getRandom, pickTarget } = context;
  const key = getViewKey(view);
  const tonicOnly = { root: key.root, intervals: key.intervals.slice(0, 1) };
  const keyWithoutTonic = { root: key.root, intervals: key.intervals.slice(1) };
  const target = pickTarget(listNoteSetPositions(instrument, keyWithoutTonic, view.fretWindow));
  const prompt = createBasePrompt(context, target, key);

  const visibleNotes = listNoteSetPositions(instrument, key, prompt.visibleFrets);
  const melody = [target];
  while (melody.length < noteCount) {
    const neighbors = sortByPitchDistance(instrument, visibleNotes, melody[melody.length - 1]);
    melody.push(pickRandomItem(neighbors.slice(0, PHRASE_NEIGHBOR_COUNT), getRandom));
  }

  // A custom tuning may have no tonic in the visible frets.
  const [reference] = [prompt.visibleFrets, WHOLE_NECK].flatMap((fretWindow) =>
    sortByPitchDistance(
      instrument,
      listNoteSetPositions(instrument, tonicOnly, fretWindow),
      target,
    ),
  );
  const getNoteLabel = (position: NeckPosition): string =>
    prompt.noteLabels[getPitchClassAt(instrument, position)];
  const cue = [
    ...createNoteSteps(instrument, [reference], REFERENCE_NOTE_SEC),
    ...createNoteSteps(instrument, melody, SLOW_NOTE_SEC),
  ];
  return {
    ...prompt,
    questionValues: { reference: getNoteLabel(reference) },
    clues: [{ ...reference, role: "root", label: getNoteLabel(reference) }],
    answerPositions: melody.map((position) => listUnisonPositions(context, position)),
    answerLabel: melody.map(getNoteLabel).join(" "),
    cue,
    solution: cue,
  };
}

export function createHearNotePrompt(context: PromptContext): DrillPrompt {
  return createMelodyPrompt(context, 1);
}

export function createHearPhrasePrompt(context: PromptContext): DrillPrompt {
  return createMelodyPrompt(context, PHRASE_NOTE_COUNT);
}

export function createHearChordPrompt(context: PromptContext): DrillPrompt {
  const { view, accidentalStyle, getRandom } = context;
  const { name, intervals } = pickRandomItem(ASKED_ARPEGGIOS, getRandom);
  const rootPitch = LOWEST_CHORD_ROOT_PITCH + getNotePitchClass(view.tonic);
  const pitches = intervals.map((interval) => rootPitch + getSemitoneCount(interval));
  const chordStep = { pitches, positions: [], durationSec: CHORD_SEC };
  return {
    target: null,
    visibleFrets: view.fretWindow,
    clues: [],
    choice: { options: ASKED_ARPEGGIOS.map((arpeggio) => arpeggio.name), correctOption: name },
    answerPositions: [],
    answerLabel: name,
    noteLabels: createNoteLabels(getViewKey(view), accidentalStyle),
    cue: [{ pitches: [rootPitch], positions: [], durationSec: SLOW_NOTE_SEC }, chordStep],
    solution: [chordStep],
  };
}
