import { TICKS_PER_QUARTER } from "@/lib/score/time";
import { findSpanIndex } from "./grids";
import type { GridCell, TimedChord, TimedNote } from "./types";

/** A note that overlaps the next onset by less is legato playing, not a held note. */
const MIN_HELD_OVERLAP_TICKS = 0.4 * TICKS_PER_QUARTER;
/** Sequencers end a note up to one of their own ticks early. */
const EXACT_RELEASE_TOLERANCE_TICKS = TICKS_PER_QUARTER / 400;
/** Players release early, so a release this far into a step fills the step. */
const RELEASE_ROUNDING_THRESHOLD = 0.3;

interface ReleaseOptions {
  /** The step for releases in a straight cell whose onsets need no finer one. */
  releaseStepTicks: number;
  minRestTicks: number;
  isPercussive: boolean;
}

/** Splits `chords` into the moving notes and the notes that are held under or over them. */
export function splitVoices<Item extends TimedNote>(
  chords: readonly TimedChord<Item>[],
): TimedChord<Item>[][] {
  const movingChords: TimedChord<Item>[] = [];
  const heldChords: TimedChord<Item>[] = [];
  let heldUntilTick = 0;

  chords.forEach((chord, index) => {
    const minHeldEndTick = (chords[index + 1]?.startTick ?? Infinity) + MIN_HELD_OVERLAP_TICKS;
    const heldNotes = chord.notes.filter((note) => note.endTick >= minHeldEndTick);
    if (heldNotes.length === 0 || heldUntilTick >= chord.startTick + MIN_HELD_OVERLAP_TICKS) {
      movingChords.push(chord);
      return;
    }
    heldChords.push({ ...chord, notes: heldNotes });
    heldUntilTick = getLatestRelease(heldNotes);
    const movingNotes = chord.notes.filter((note) => note.endTick < minHeldEndTick);
    if (movingNotes.length > 0) movingChords.push({ ...chord, notes: movingNotes });
  });
  return [movingChords, heldChords];
}

function getLatestRelease(notes: readonly TimedNote[]): number {
  return notes.reduce((latestTick, note) => Math.max(latestTick, note.endTick), 0);
}

function getReleaseStep({ grid }: GridCell, releaseStepTicks: number): number {
  return grid.tuplet ? grid.stepTicks : Math.min(grid.stepTicks, releaseStepTicks);
}

/** Sets the `endTick` of each of one voice's `chords` to a grid point at or before the next onset. */
export function snapReleases(
  chords: readonly TimedChord<TimedNote>[],
  cells: readonly GridCell[],
  { releaseStepTicks, minRestTicks, isPercussive }: ReleaseOptions,
): void {
  chords.forEach((chord, index) => {
    const nextOnsetTick = chords[index + 1]?.startTick ?? cells[cells.length - 1].endTick;
    const releaseTick = getLatestRelease(chord.notes);
    chord.endTick = nextOnsetTick;
    if (releaseTick >= nextOnsetTick && !isPercussive) return;

    const onsetCell = cells[findSpanIndex(cells, chord.startTick)];
    if (isPercussive) {
      chord.endTick = Math.min(nextOnsetTick, onsetCell.endTick);
      return;
    }

    const cell = cells[findSpanIndex(cells, releaseTick)];
    const stepTicks = getReleaseStep(cell, releaseStepTicks);
    const step = Math.ceil((releaseTick - cell.startTick) / stepTicks - RELEASE_ROUNDING_THRESHOLD);
    const endTick = Math.max(
      cell.startTick + step * stepTicks,
      chord.startTick + getReleaseStep(onsetCell, releaseStepTicks),
    );
    const isExact = Math.abs(endTick - releaseTick) <= EXACT_RELEASE_TOLERANCE_TICKS;
    if (isExact || nextOnsetTick - endTick >= minRestTicks) {
      chord.endTick = Math.min(endTick, nextOnsetTick);
    }
  });
}
