// Every way to finger a clip, with the cost table entries that each choice uses.
import { computeSum, createRange } from "@/lib/common/math";
import { type NeckPosition, isSamePosition, MAX_FRET } from "@/lib/instrument/geometry";
import { listCandidatesByChord } from "@/lib/instrument/stringChooser";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { listChordPitches } from "@/lib/transcription/chords";
import {
  COST_TABLE_SIZES,
  type CostTableName,
  createFingeringModel,
} from "@/lib/transcription/fingeringModel";
import type { DetectedChord, DetectedNote } from "@/lib/transcription/types";

export const GUITAR = createInstrument(STANDARD_TUNING);
export const TABLE_NAMES = Object.keys(COST_TABLE_SIZES) as CostTableName[];
const TABLE_LENGTHS = Object.values(COST_TABLE_SIZES).map(([rows, columns]) => rows * columns);
const TABLE_OFFSETS = TABLE_LENGTHS.map((_, index) => computeSum(TABLE_LENGTHS.slice(0, index)));
export const ENTRY_COUNT = computeSum(TABLE_LENGTHS);

export type LabelledChord = DetectedChord<DetectedNote & NeckPosition>;

/** Indices into the cost tables laid end to end. */
export type Entries = number[];

interface LatticeState {
  shapeIndex: number;
  handFret: number;
  isLabelled: boolean;
  entries: Entries;
}

/** The choices for one chord. */
export interface LatticeLayer {
  states: LatticeState[];
  /** Indexed by the previous chord's shape, then by this chord's. */
  transitionEntries: Entries[][];
  /** Indexed by the distance that the hand shifts. */
  shiftEntries: Entries[];
}

export function getEntryIndex(tableName: CostTableName, row: number, column: number): number {
  const tableOffset = TABLE_OFFSETS[TABLE_NAMES.indexOf(tableName)];
  return tableOffset + row * COST_TABLE_SIZES[tableName][1] + column;
}

/** Counts the notes of `chord` whose labelled position is among `positions`. */
export function countMatches(
  chord: LabelledChord,
  positions: readonly (NeckPosition | null)[],
): number {
  return chord.notes.filter((note) =>
    positions.some((position) => position && isSamePosition(position, note)),
  ).length;
}

export function createLattice(chords: readonly LabelledChord[]): LatticeLayer[] {
  let usedEntries: Entries = [];
  const model = createFingeringModel(chords, GUITAR, (tableName, row, column) => {
    usedEntries.push(getEntryIndex(tableName, row, column));
    return 0;
  });
  function recordEntries(computeCost: () => number): Entries {
    usedEntries = [];
    computeCost();
    return [...usedEntries];
  }

  const shapesByChord = listCandidatesByChord(chords.map(listChordPitches), GUITAR, model);
  return shapesByChord.map((shapes, index) => {
    const matchCounts = shapes.map(({ positions }) => countMatches(chords[index], positions));
    return {
      states: shapes.flatMap(({ positions, handStates }, shapeIndex) =>
        handStates.map(({ handFret }) => ({
          shapeIndex,
          handFret,
          isLabelled: matchCounts[shapeIndex] === Math.max(...matchCounts),
          entries: recordEntries(
            () => model.getShapeCost(positions) + model.getHandCost(positions, handFret),
          ),
        })),
      ),
      transitionEntries: (shapesByChord[index - 1] ?? []).map((previous) =>
        shapes.map(({ positions }) =>
          recordEntries(() => model.getTransitionCost(previous.positions, positions, index)),
        ),
      ),
      shiftEntries: createRange(0, MAX_FRET).map((distance) =>
        recordEntries(() => model.getShiftCost(index, distance)),
      ),
    };
  });
}
