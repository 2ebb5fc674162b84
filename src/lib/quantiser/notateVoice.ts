import { TICKS_PER_QUARTER } from "@/lib/score/time";
import type { Beat, Note } from "@/lib/score/types";
import { getGridSpanTicks } from "./bars";
import { createTiedNotes, PLAIN_VALUES, SHORTEST_VALUE_TICKS, splitIntoValues } from "./noteValues";
import type { BarSpan, GridCell, NoteValue, TimedChord } from "./types";

const GRID_VALUES = PLAIN_VALUES.filter(({ ticks }) => ticks % SHORTEST_VALUE_TICKS === 0);
const EIGHTH_TICKS = TICKS_PER_QUARTER / 2;

/** Tells whether a value of `ticks` at `offsetTicks` in its bar leaves the beats easy to see. */
function isReadable(offsetTicks: number, ticks: number, pulseTicks: number): boolean {
  const pulseOffsetTicks = offsetTicks % pulseTicks;
  if (pulseOffsetTicks + ticks <= pulseTicks) return true;
  if (pulseTicks !== TICKS_PER_QUARTER) return pulseOffsetTicks === 0 && ticks % pulseTicks === 0;
  if (pulseOffsetTicks === 0) return true;
  // A syncopation is written as one value only within a pair of beats.
  return offsetTicks % (2 * pulseTicks) === EIGHTH_TICKS && ticks <= 3 * EIGHTH_TICKS;
}

function splitStraightSpan(offsetTicks: number, ticks: number, pulseTicks: number): NoteValue[] {
  const values: NoteValue[] = [];
  const endTick = offsetTicks + ticks;
  for (let tick = offsetTicks; tick < endTick;) {
    const value = GRID_VALUES.find(
      (candidate) =>
        tick + candidate.ticks <= endTick && isReadable(tick, candidate.ticks, pulseTicks),
    );
    if (!value) throw new Error(`The span ${tick}–${endTick} is not on the 64th-note grid`);
    values.push({ duration: value.duration, dotted: value.dotted });
    tick += value.ticks;
  }
  return values;
}

/** Writes snapped, non-overlapping `chords` as the beats of each bar, with rests and ties. */
export function notateVoice(
  chords: readonly TimedChord<Note>[],
  bars: readonly BarSpan[],
  cells: readonly GridCell[],
): Beat[][] {
  const beatsByBar = bars.map((): Beat[] => []);
  const pulseTicksByBar = bars.map((bar) => getGridSpanTicks(bar.timeSig));
  const tupletCells = cells.filter((cell) => cell.grid.tuplet);
  let tick = 0;
  let barIndex = 0;
  let tupletCellIndex = 0;

  /** Advances to `endTick`, or to a bar line or tuplet boundary before it. */
  function takeValues(endTick: number): NoteValue[] {
    const startTick = tick;
    const tupletCell = tupletCells.at(tupletCellIndex);
    if (tupletCell && tupletCell.startTick <= startTick) {
      tick = Math.min(endTick, tupletCell.endTick);
      if (tick === tupletCell.endTick) tupletCellIndex++;
      return splitIntoValues(tick - startTick, tupletCell.grid.tuplet);
    }
    const bar = bars[barIndex];
    tick = Math.min(endTick, bar.endTick, tupletCell?.startTick ?? Infinity);
    return splitStraightSpan(
      startTick - bar.startTick,
      tick - startTick,
      pulseTicksByBar[barIndex],
    );
  }

  function writeUntil(endTick: number, notes: Note[]): void {
    let isTied = false;
    while (tick < endTick) {
      for (const { duration, dotted, tuplet } of takeValues(endTick)) {
        const beat: Beat = { duration, dotted, notes: isTied ? createTiedNotes(notes) : notes };
        if (tuplet) beat.tuplet = tuplet;
        beatsByBar[barIndex].push(beat);
        isTied = true;
      }
      if (tick === bars[barIndex].endTick) barIndex++;
    }
  }

  for (const chord of chords) {
    writeUntil(chord.startTick, []);
    writeUntil(chord.endTick, chord.notes);
  }
  writeUntil(bars[bars.length - 1].endTick, []);
  return beatsByBar;
}
