// A fingering is a list of positions in ascending pitch order.
import { computeSum, createRange } from "@/lib/common/math";
import {
  findPositions,
  type NeckPosition,
  getPitchAt,
  type Instrument,
} from "@/lib/instrument/geometry";
import { getNotePitchClass, getPitchClass } from "@/lib/instrument/pitch";
import {
  findNearestPosition,
  type FretWindow,
  getFretSpan,
  getPitchClassAt,
  isInWindow,
  isShapeInWindow,
  listNoteSetPositions,
  listPitchClassPositions,
  shiftPositions,
  WHOLE_NECK,
} from "./positions";
import { getKeyMode, getSemitoneCount, listPitchClasses, type NoteSet } from "./spelling";

const OCTAVE_FRETS = 12;
const NOTES_PER_STRING = 3;

/** The five boxes of any scale are anchored on the notes of its pentatonic. */
const BOX_ANCHOR_SEMITONES = { major: [0, 2, 4, 7, 9], minor: [0, 3, 5, 7, 10] };

/** Moves `positions` by whole octaves to the lowest frets that hold them. */
function shiftTowardsNut(positions: readonly NeckPosition[]): NeckPosition[] {
  const octaveCount = Math.floor(getFretSpan(positions).firstFret / OCTAVE_FRETS);
  return shiftPositions(positions, -octaveCount * OCTAVE_FRETS).filter((position) =>
    isInWindow(position, WHOLE_NECK),
  );
}

/**
 * Creates the fingering from one fret below `anchorFret` to three above it. It reaches further
 * only where neighbouring strings are tuned more than a fourth apart.
 */
export function createBoxAt(
  instrument: Instrument,
  noteSet: NoteSet,
  anchorFret: number,
): NeckPosition[] {
  const boxWindow = { firstFret: Math.max(0, anchorFret - 1), lastFret: anchorFret + 3 };
  const positions = listNoteSetPositions(instrument, noteSet, boxWindow);
  const pitches = positions.map((position) => getPitchAt(instrument, position));
  const meanFret = computeSum(positions.map((position) => position.fret)) / positions.length;
  const pitchClasses = listPitchClasses(noteSet);
  return createRange(Math.min(...pitches), Math.max(...pitches))
    .filter((pitch) => pitchClasses.includes(getPitchClass(pitch)))
    .map((pitch) => findNearestPosition(findPositions(instrument, pitch, Infinity), meanFret));
}

/** Lists the five boxes of a scale or arpeggio. Box 1 is anchored on the root. */
export function listBoxes(instrument: Instrument, noteSet: NoteSet): NeckPosition[][] {
  // The E string of a bass, or the top E of a guitar, which drop tunings leave unchanged.
  const anchorString = instrument.openPitches.length < 6 ? 4 : 1;
  const openPitch = getPitchAt(instrument, { string: anchorString, fret: 0 });
  return BOX_ANCHOR_SEMITONES[getKeyMode(noteSet.intervals)].map((semitones) => {
    const anchorFret = getPitchClass(getNotePitchClass(noteSet.root) + semitones - openPitch);
    // Built an octave up, where the nut cannot distort the shape.
    return shiftTowardsNut(createBoxAt(instrument, noteSet, anchorFret + OCTAVE_FRETS));
  });
}

/** Lists one fingering for each degree of a scale, starting on the lowest string. */
export function listThreeNoteFingerings(
  instrument: Instrument,
  noteSet: NoteSet,
): NeckPosition[][] {
  const stringCount = instrument.openPitches.length;
  const noteCount = stringCount * NOTES_PER_STRING;
  const lowestOpenPitch = getPitchAt(instrument, { string: stringCount, fret: 0 });
  const pitchClasses = listPitchClasses(noteSet);
  const rangeSemitones = Math.ceil(noteCount / pitchClasses.length) * OCTAVE_FRETS;

  return pitchClasses.map((firstPitchClass) => {
    const firstPitch = lowestOpenPitch + getPitchClass(firstPitchClass - lowestOpenPitch);
    const positions = createRange(firstPitch, firstPitch + rangeSemitones)
      .filter((pitch) => pitchClasses.includes(getPitchClass(pitch)))
      .slice(0, noteCount)
      .map((pitch, index) => {
        const string = stringCount - Math.floor(index / NOTES_PER_STRING);
        return { string, fret: pitch - getPitchAt(instrument, { string, fret: 0 }) };
      });
    return shiftTowardsNut(positions);
  });
}

/** Sorts `positions` by pitch, keeping the first position of each pitch. */
export function sortByPitch(
  instrument: Instrument,
  positions: readonly NeckPosition[],
): NeckPosition[] {
  const pitches = positions.map((position) => getPitchAt(instrument, position));
  return [...new Set(pitches)]
    .sort((left, right) => left - right)
    .map((pitch) => positions[pitches.indexOf(pitch)]);
}

/** Starts `fingering` on its lowest root, and ends it on its highest if it has two or more. */
function trimToRoots(
  instrument: Instrument,
  fingering: readonly NeckPosition[],
  root: string,
): NeckPosition[] {
  const pitchClasses = fingering.map((position) => getPitchClassAt(instrument, position));
  const firstRootIndex = pitchClasses.indexOf(getNotePitchClass(root));
  const lastRootIndex = pitchClasses.lastIndexOf(getNotePitchClass(root));
  if (lastRootIndex > firstRootIndex) return fingering.slice(firstRootIndex, lastRootIndex + 1);
  return fingering.slice(Math.max(0, firstRootIndex));
}

/** Creates a fingering from root to root inside `fretWindow`, in a box if one holds an octave. */
export function createAscendingRun(
  instrument: Instrument,
  noteSet: NoteSet,
  fretWindow: FretWindow = WHOLE_NECK,
): NeckPosition[] {
  const boxRun = listBoxes(instrument, noteSet)
    .map((box) => trimToRoots(instrument, box, noteSet.root))
    .find((run) => run.length > noteSet.intervals.length && isShapeInWindow(run, fretWindow));
  if (boxRun) return boxRun;

  const positions = listNoteSetPositions(instrument, noteSet, fretWindow);
  return trimToRoots(instrument, sortByPitch(instrument, positions), noteSet.root);
}

/**
 * Returns a root in `fretWindow` and the note at the two-note `interval` above it. The upper note
 * is outside the window only if no root has it inside. Empty if the window has no root.
 */
export function createIntervalPair(
  instrument: Instrument,
  interval: NoteSet,
  fretWindow: FretWindow,
): NeckPosition[] {
  const semitoneCount = getSemitoneCount(interval.intervals[1]);
  const roots = listPitchClassPositions(instrument, [getNotePitchClass(interval.root)], fretWindow);
  const pairs = sortByPitch(instrument, roots).flatMap((root) =>
    findPositions(instrument, getPitchAt(instrument, root) + semitoneCount)
      .sort((left, right) => Math.abs(left.fret - root.fret) - Math.abs(right.fret - root.fret))
      .map((upperPosition) => [root, upperPosition]),
  );
  return pairs.find((pair) => isShapeInWindow(pair, fretWindow)) ?? pairs.at(0) ?? [];
}
