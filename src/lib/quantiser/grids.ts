import { clampToRange, computePercentile } from "@/lib/common/math";
import { getBeatTicks, TICKS_PER_QUARTER } from "@/lib/score/time";
import { type Duration, TRIPLET, type Tuplet } from "@/lib/score/types";
import { getGridSpanTicks } from "./bars";
import { QUINTUPLET, SEPTUPLET } from "./noteValues";
import type { BarSpan, Grid, GridCell, TickSpan, TimedChord, TimedNote } from "./types";

/** Covers the rounding of a file that has 480 ticks to a quarter note. */
const EXACT_TOLERANCE_TICKS = 12;
const MIN_SPREAD_TICKS = 0.004 * TICKS_PER_QUARTER;
const MAX_SPREAD_TICKS = 0.04 * TICKS_PER_QUARTER;
const SPREAD_SAMPLE_COUNT = 400;
/** The cost of snapping two separate onsets to one step. */
const COLLISION_PENALTY = 12;

function createGrid(duration: Duration, penalty: number, tuplet?: Tuplet): Grid {
  const stepTicks = getBeatTicks({ duration, dotted: false, tuplet });
  return { stepTicks, duration, tuplet, penalty };
}

/** In order of penalty. */
const GRIDS: readonly Grid[] = [
  createGrid(4, 0),
  createGrid(8, 0.5),
  createGrid(16, 2.5),
  createGrid(8, 4, TRIPLET),
  createGrid(16, 9, TRIPLET),
  createGrid(32, 10),
  createGrid(16, 18, QUINTUPLET),
  createGrid(32, 20, TRIPLET),
  createGrid(64, 22),
  createGrid(16, 26, SEPTUPLET),
  createGrid(64, 30, TRIPLET),
];
const COMMON_GRIDS = GRIDS.filter((grid) => grid.penalty <= 10);

function getGridError(tick: number, { stepTicks }: Grid): number {
  return Math.abs(tick - Math.round(tick / stepTicks) * stepTicks);
}

/** Estimates how loosely `notes` were played from their distance to the common grids. */
export function estimateTimingSpread(notes: readonly TimedNote[]): number {
  const errors = [0];
  const stride = Math.ceil(notes.length / SPREAD_SAMPLE_COUNT);
  for (let index = 0; index < notes.length; index += stride) {
    const { startTick } = notes[index];
    const isExact = GRIDS.some((grid) => getGridError(startTick, grid) <= EXACT_TOLERANCE_TICKS);
    errors.push(
      isExact ? 0 : Math.min(...COMMON_GRIDS.map((grid) => getGridError(startTick, grid))),
    );
  }
  return clampToRange(2 * computePercentile(errors, 0.75), MIN_SPREAD_TICKS, MAX_SPREAD_TICKS);
}

export function listGrids(finestDuration: Duration, allowTuplets: boolean): Grid[] {
  const minStepTicks = getBeatTicks({ duration: finestDuration, dotted: false });
  return GRIDS.filter((grid) => grid.stepTicks >= minStepTicks && (allowTuplets || !grid.tuplet));
}

function dividesSpan(grid: Grid, span: TickSpan): boolean {
  return (span.endTick - span.startTick) % grid.stepTicks === 0;
}

/** Splits `bars` into counted beats, each on the coarsest straight grid that fits it. */
export function createCells(bars: readonly BarSpan[]): GridCell[] {
  const cells: GridCell[] = [];
  for (const bar of bars) {
    const pulseTicks = getGridSpanTicks(bar.timeSig);
    for (let startTick = bar.startTick; startTick < bar.endTick; startTick += pulseTicks) {
      const span = { startTick, endTick: Math.min(startTick + pulseTicks, bar.endTick) };
      const grid = GRIDS.find((candidate) => !candidate.tuplet && dividesSpan(candidate, span));
      if (!grid) throw new Error(`The bar at tick ${bar.startTick} is not a whole number of 64ths`);
      cells.push({ startTick, endTick: span.endTick, grid });
    }
  }
  return cells;
}

/** Returns the grid that best trades the timing error of `chords` against simplicity. */
export function chooseGrid(
  cell: GridCell,
  chords: readonly TimedChord<unknown>[],
  grids: readonly Grid[],
  spreadTicks: number,
): Grid {
  let bestGrid = cell.grid;
  let bestCost = Infinity;
  for (const grid of grids) {
    if (grid.penalty >= bestCost) break;
    if (!dividesSpan(grid, cell)) continue;

    let cost = grid.penalty;
    let previousStep = -1;
    for (const chord of chords) {
      const offsetTicks = chord.startTick - cell.startTick;
      const step = Math.round(offsetTicks / grid.stepTicks);
      cost += (getGridError(offsetTicks, grid) / spreadTicks) ** 2;
      if (step === previousStep) cost += COLLISION_PENALTY;
      previousStep = step;
    }
    if (cost < bestCost) {
      bestGrid = grid;
      bestCost = cost;
    }
  }
  return bestGrid;
}

/** Returns the index of the span that holds `tick`, or of the nearest one. `spans` are sorted. */
export function findSpanIndex(spans: readonly TickSpan[], tick: number): number {
  let lowIndex = 0;
  let highIndex = spans.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (spans[middleIndex].endTick <= tick) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
