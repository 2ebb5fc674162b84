// The cost of a fingering is a sum of table entries, which scripts/fitFingeringCosts.ts fits.
import { clampToRange, createRange } from "@/lib/common/math";
import {
  type NeckPosition,
  getPitchAt,
  type Instrument,
  MAX_FRET,
} from "@/lib/instrument/geometry";
import type { HandState, StringChoiceCost } from "@/lib/instrument/stringChooser";
import { estimateKey, getMajorTonic } from "./key";
import type { DetectedChord } from "./types";

/** The rows and columns of each table. "Texture" is 0 for a single note and 1 for a chord. */
export const COST_TABLE_SIZES = {
  /** Texture × string. */
  string: [2, 6],
  /** Note count − 2 × strings skipped inside a chord. */
  skippedStrings: [3, 4],
  /** Note count − 2 × a chord's lowest string. */
  bassString: [3, 6],
  /** A pair of strings × the fret difference between a chord's notes on them. */
  stringPair: [15, 9],
  /** Texture × hand fret. */
  handFret: [2, 15],
  /** Texture × hand fret, for each open string. */
  openString: [2, 6],
  /** Texture × a note's distance from the index finger. */
  reach: [2, 6],
  /** Texture × the semitones from the major tonic to the index finger's note on string 1. */
  scaleBox: [2, 12],
  /** Speed class × the distance that the hand shifts. */
  shift: [3, 8],
  /** Strings crossed × frets moved, between two fretted single notes. */
  melodyStep: [4, 11],
  /** Texture × 0 for a repeated pitch that changes string, or 1 for a ringing note cut short. */
  conflict: [2, 2],
  /** The lowest or the highest note × the strings that it moves by, to or from a chord. */
  voiceLeading: [2, 5],
  /** The string of a single note among chords, which is often a bass note. */
  accompanimentString: [1, 6],
} as const;

export type CostTableName = keyof typeof COST_TABLE_SIZES;

/** Returns one table entry. The fitting script passes a function that also counts its uses. */
type CostLookup = (tableName: CostTableName, row: number, column: number) => number;

interface FingeringModel extends Required<StringChoiceCost> {
  getHandCost: (positions: readonly NeckPosition[], handFret: number) => number;
  getShiftCost: (chordIndex: number, distance: number) => number;
}

const FITTED_STRING_COUNT = 6;
/** The index finger stretches one fret down, and the little finger one fret up. */
const MIN_REACH = -1;
const MAX_REACH = 4;
const MAX_CHORD_SPAN = 4;
const MAX_MELODY_STEP = 5;
/** The cost of each fret by which a chord exceeds MAX_CHORD_SPAN. */
const OVERSTRETCH_COST = 40;
/** Added for each fret of a shift, since long shifts are too rare for their costs to be fitted. */
const SHIFT_COST_PER_FRET = 0.5;
/** A single note with a chord this many onsets away is part of an accompaniment. */
const ACCOMPANIMENT_RADIUS = 2;
/** The upper limits of the time between onsets for speed classes 0 and 1. */
const SPEED_LIMITS_SEC = [0.2, 0.6];
/** A note that lasts this long past the next onset was left ringing. */
const MIN_RINGING_SEC = 0.08;

function getTexture(positions: readonly NeckPosition[]): number {
  return positions.length > 1 ? 1 : 0;
}

/** Numbers the pairs (0, 1), (0, 2), (1, 2), (0, 3) and so on. */
function getPairIndex(smaller: number, larger: number): number {
  return (larger * (larger - 1)) / 2 + smaller;
}

/** Lists the hand frets from which every fretted note of `positions` is in reach. */
function listHandFrets(positions: readonly NeckPosition[]): number[] {
  const frets = positions.map(({ fret }) => fret).filter((fret) => fret > 0);
  if (frets.length === 0) return createRange(1, COST_TABLE_SIZES.handFret[1]);
  const lastHandFret = Math.min(...frets) - MIN_REACH;
  return createRange(clampToRange(Math.max(...frets) - MAX_REACH, 1, lastHandFret), lastHandFret);
}

/** Creates the costs of playing `chords`. Positions must be in the order of a chord's notes. */
export function createFingeringModel(
  chords: readonly DetectedChord[],
  instrument: Instrument,
  lookUpCost: CostLookup,
): FingeringModel {
  const tonic = getMajorTonic(estimateKey(chords).fifths);
  // A bass is fingered like the lowest strings of a guitar.
  const stringOffset = Math.max(0, FITTED_STRING_COUNT - instrument.openPitches.length) - 1;
  const isAccompaniment = chords.map((_, index) =>
    chords
      .slice(Math.max(0, index - ACCOMPANIMENT_RADIUS), index + ACCOMPANIMENT_RADIUS + 1)
      .some(({ notes }) => notes.length > 1),
  );

  function getCost(tableName: CostTableName, row: number, column: number): number {
    const size = COST_TABLE_SIZES[tableName];
    return lookUpCost(tableName, Math.min(row, size[0] - 1), clampToRange(column, 0, size[1] - 1));
  }

  function getShapeCost(positions: readonly NeckPosition[]): number {
    let cost = 0;
    const strings = positions.map(({ string }) => string);
    for (const string of strings) {
      cost += getCost("string", getTexture(positions), string + stringOffset);
    }
    if (positions.length < 2) return cost;

    const skippedCount = Math.max(...strings) - Math.min(...strings) + 1 - strings.length;
    cost += getCost("skippedStrings", strings.length - 2, skippedCount);
    cost += getCost("bassString", strings.length - 2, Math.max(...strings) + stringOffset);
    const frettedPositions = positions.filter(({ fret }) => fret > 0);
    for (const lower of frettedPositions) {
      for (const higher of frettedPositions) {
        if (higher.string >= lower.string) continue;
        const pairIndex = getPairIndex(higher.string + stringOffset, lower.string + stringOffset);
        cost += getCost("stringPair", pairIndex, lower.fret - higher.fret + MAX_CHORD_SPAN);
      }
    }
    const frets = frettedPositions.map(({ fret }) => fret);
    const span = Math.max(...frets) - Math.min(...frets);
    return cost + OVERSTRETCH_COST * Math.max(0, span - MAX_CHORD_SPAN);
  }

  function getHandCost(positions: readonly NeckPosition[], handFret: number): number {
    const texture = getTexture(positions);
    const scaleDegree = (getPitchAt(instrument, { string: 1, fret: handFret }) - tonic) % 12;
    let cost =
      getCost("handFret", texture, handFret - 1) + getCost("scaleBox", texture, scaleDegree);
    for (const { fret } of positions) {
      cost +=
        fret === 0
          ? getCost("openString", texture, handFret - 1)
          : getCost("reach", texture, fret - handFret - MIN_REACH);
    }
    return cost;
  }

  function listHandStates(positions: readonly NeckPosition[]): HandState[] {
    return listHandFrets(positions).map((handFret) => ({
      handFret,
      cost: getHandCost(positions, handFret),
    }));
  }

  function getMelodyCost(from: NeckPosition, to: NeckPosition): number {
    if (from.fret === 0 || to.fret === 0) return 0;
    // A step and its reverse share one entry.
    const direction = Math.sign(to.string - from.string || to.fret - from.fret);
    const fretStep = (to.fret - from.fret) * direction;
    return getCost("melodyStep", Math.abs(to.string - from.string), fretStep + MAX_MELODY_STEP);
  }

  function getVoiceLeadingCost(from: readonly NeckPosition[], to: readonly NeckPosition[]): number {
    if (from.length === 0 || to.length === 0) return 0;
    const topStep = from[from.length - 1].string - to[to.length - 1].string;
    return (
      getCost("voiceLeading", 0, Math.abs(from[0].string - to[0].string)) +
      getCost("voiceLeading", 1, Math.abs(topStep))
    );
  }

  function isStillRinging(pitch: number, chordIndex: number): boolean {
    const minOffsetSec = chords[chordIndex].onsetSec + MIN_RINGING_SEC;
    const { notes } = chords[chordIndex - 1];
    return notes.some((note) => note.pitch === pitch && note.offsetSec > minOffsetSec);
  }

  function getTransitionCost(
    previousPositions: readonly NeckPosition[],
    positions: readonly NeckPosition[],
    chordIndex: number,
  ): number {
    const isMelody = previousPositions.length === 1 && positions.length === 1;
    const texture = isMelody ? 0 : 1;
    let cost = isMelody
      ? getMelodyCost(previousPositions[0], positions[0])
      : getVoiceLeadingCost(previousPositions, positions);
    if (positions.length === 1 && isAccompaniment[chordIndex]) {
      cost += getCost("accompanimentString", 0, positions[0].string + stringOffset);
    }
    for (const previous of previousPositions) {
      const previousPitch = getPitchAt(instrument, previous);
      for (const position of positions) {
        if (position.string !== previous.string) {
          if (getPitchAt(instrument, position) === previousPitch)
            cost += getCost("conflict", texture, 0);
        } else if (position.fret !== previous.fret && isStillRinging(previousPitch, chordIndex)) {
          cost += getCost("conflict", texture, 1);
        }
      }
    }
    return cost;
  }

  function getSpeedClass(chordIndex: number): number {
    const intervalSec = chords[chordIndex].onsetSec - (chords[chordIndex - 1]?.onsetSec ?? 0);
    return SPEED_LIMITS_SEC.filter((limitSec) => intervalSec > limitSec).length;
  }

  function getShiftCost(chordIndex: number, distance: number): number {
    if (distance === 0) return 0;
    return (
      SHIFT_COST_PER_FRET * distance + getCost("shift", getSpeedClass(chordIndex), distance - 1)
    );
  }

  const shiftCostsBySpeedClass: number[][] = [];
  function getShiftCosts(chordIndex: number): number[] {
    const speedClass = getSpeedClass(chordIndex);
    shiftCostsBySpeedClass[speedClass] ??= createRange(0, MAX_FRET).map((distance) =>
      getShiftCost(chordIndex, distance),
    );
    return shiftCostsBySpeedClass[speedClass];
  }

  return {
    shapeCostMargin: OVERSTRETCH_COST / 2,
    getShapeCost,
    getHandCost,
    listHandStates,
    getTransitionCost,
    getShiftCost,
    getShiftCosts,
  };
}
