import { clampToRange } from "@/lib/common/math";
import { chooseGrid } from "./grids";
import type { Grid, GridCell, TimedChord, TimedNote } from "./types";

/** A strum's largest gap between strings and its total length, in timing spreads. */
const MAX_STRUM_GAP = 1.5;
const MAX_STRUM_LENGTH = 5;

function continuesStrum(
  strum: readonly TimedNote[],
  note: TimedNote,
  spreadTicks: number,
): boolean {
  const gapTicks = note.startTick - strum[strum.length - 1].startTick;
  if (gapTicks === 0) return true;
  return (
    gapTicks <= MAX_STRUM_GAP * spreadTicks &&
    note.startTick - strum[0].startTick <= MAX_STRUM_LENGTH * spreadTicks &&
    strum.every(({ pitch }) => pitch !== note.pitch)
  );
}

/** Groups notes that were struck together. Each chord starts at the mean onset of its notes. */
export function groupStrums<Item extends TimedNote>(
  notes: readonly Item[],
  spreadTicks: number,
): TimedChord<Item>[] {
  const chords: TimedChord<Item>[] = [];
  let chord: TimedChord<Item> | undefined;
  for (const note of [...notes].sort((left, right) => left.startTick - right.startTick)) {
    if (chord && continuesStrum(chord.notes, note, spreadTicks)) {
      chord.notes.push(note);
      chord.startTick += (note.startTick - chord.startTick) / chord.notes.length;
    } else {
      chord = { startTick: note.startTick, endTick: note.endTick, notes: [note] };
      chords.push(chord);
    }
  }
  return chords;
}

/** Sets the grid of each of `cells`, and returns `chords` snapped to it, one for each onset. */
export function snapOnsets<Item>(
  chords: readonly TimedChord<Item>[],
  cells: readonly GridCell[],
  grids: readonly Grid[],
  spreadTicks: number,
): TimedChord<Item>[] {
  const snappedChords: TimedChord<Item>[] = [];
  let chordIndex = 0;
  for (const cell of cells) {
    const firstIndex = chordIndex;
    while (chordIndex < chords.length && chords[chordIndex].startTick < cell.endTick) chordIndex++;
    if (chordIndex === firstIndex) continue;

    const cellChords = chords.slice(firstIndex, chordIndex);
    cell.grid = chooseGrid(cell, cellChords, grids, spreadTicks);
    const { stepTicks } = cell.grid;
    const lastTick = cell === cells[cells.length - 1] ? cell.endTick - stepTicks : cell.endTick;
    for (const { startTick: playedTick, endTick, notes } of cellChords) {
      const step = Math.round((playedTick - cell.startTick) / stepTicks);
      const startTick = clampToRange(cell.startTick + step * stepTicks, cell.startTick, lastTick);
      const previousChord = snappedChords.at(-1);
      if (previousChord?.startTick === startTick) {
        previousChord.notes = previousChord.notes.concat(notes);
      } else {
        snappedChords.push({ startTick, endTick, notes });
      }
    }
  }
  return snappedChords;
}
