import fittedCosts from "@/data/generated/fingeringCosts.json";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import { chooseStrings, type HandState, type Placement } from "@/lib/instrument/stringChooser";
import { listChordPitches } from "./chords";
import { createFingeringModel } from "./fingeringModel";
import type { DetectedChord } from "./types";

/** A note within this many frets of the preferred fret costs nothing extra. */
const PREFERRED_FRET_TOLERANCE = 2;
/** For each further fret; high enough to outweigh the fitted costs. */
const PREFERRED_FRET_COST = 3;

function getDistanceCost(positions: readonly NeckPosition[], preferredFret: number): number {
  let cost = 0;
  for (const { fret } of positions) {
    const distance = Math.max(0, Math.abs(fret - preferredFret) - PREFERRED_FRET_TOLERANCE);
    // An open string is in reach from anywhere, so it only gives way to a fret that is near.
    cost += PREFERRED_FRET_COST * (fret === 0 ? Math.min(1, distance) : distance);
  }
  return cost;
}

/** Chooses the strings that a player would use for `chords`, near `preferredFret` if it is set. */
export function placeChords(
  chords: readonly DetectedChord[],
  instrument: Instrument,
  preferredFret: number | null = null,
): Placement[] {
  const model = createFingeringModel(
    chords,
    instrument,
    (tableName, row, column) => fittedCosts[tableName][row][column],
  );

  function listHandStates(positions: readonly NeckPosition[]): HandState[] {
    const distanceCost = preferredFret === null ? 0 : getDistanceCost(positions, preferredFret);
    return model
      .listHandStates(positions)
      .map(({ handFret, cost }) => ({ handFret, cost: cost + distanceCost }));
  }

  return chooseStrings(chords.map(listChordPitches), instrument, { ...model, listHandStates });
}
