import { MAX_BARRE_STRING_COUNTS, REACH_LIMITS } from "./handLimits";
import { FINGER_COUNT } from "./voicing";

/** What one finger holds. String indices count from 0 at the lowest string. */
interface Placement {
  fret: number;
  lowIndex: number;
  /** Greater than `lowIndex` for a barre. */
  highIndex: number;
}

interface FingerAssignment {
  fingers: number[];
  /** About 1 for an easy open chord, and 3 for a full barre chord. */
  cost: number;
}

const FINGERING_COSTS = {
  finger: 0.3,
  littleFinger: 0.2,
  unusedLeadingFinger: 0.3,
  skippedFinger: 0.5,
  stretchedFret: 1.8,
  indexBarre: 0.7,
  partialBarre: 1.5,
  littleFingerBarre: 1.2,
  /** Per string beyond COMFORTABLE_STRING_GAP. */
  stringGap: 0.6,
  littleFingerTowardsBass: 0.4,
};
const COMFORTABLE_STRING_GAP = 2;

/** Every ascending choice of fingers, indexed by how many are needed. */
const FINGER_COMBINATIONS: readonly number[][][] = [
  [[]],
  [[1], [2], [3]],
  [
    [1, 2],
    [1, 3],
    [1, 4],
    [2, 3],
    [2, 4],
    [3, 4],
  ],
  [
    [1, 2, 3],
    [1, 2, 4],
    [1, 3, 4],
    [2, 3, 4],
  ],
  [[1, 2, 3, 4]],
];

function isBarre(placement: Placement): boolean {
  return placement.highIndex > placement.lowIndex;
}

/** Lists one placement per held string in finger order: up the neck, then towards the treble. */
function listSinglePlacements(frets: readonly number[]): Placement[] {
  return frets
    .map((fret, index) => ({ fret, lowIndex: index, highIndex: index }))
    .filter(({ fret }) => fret > 0)
    .sort((left, right) => left.fret - right.fret || left.lowIndex - right.lowIndex);
}

/** Merges the placements on the lowest fret into one barre, or returns null if none can lie there. */
function mergeIndexBarre(placements: Placement[], frets: readonly number[]): Placement[] | null {
  const barredCount = placements.filter(({ fret }) => fret === placements[0].fret).length;
  if (barredCount < 2) return null;
  const { fret, lowIndex } = placements[0];
  const { highIndex } = placements[barredCount - 1];
  for (let index = lowIndex; index < frets.length; index++) {
    // The finger would sound a muted string beneath it, and damp an open one on its treble side.
    if (frets[index] === 0 || (frets[index] < 0 && index < highIndex)) return null;
  }
  return [{ fret, lowIndex, highIndex }, ...placements.slice(barredCount)];
}

/** Merges the last placements into a barre if they are the top sounding strings, on one fret. */
function mergePartialBarre(placements: Placement[], frets: readonly number[]): Placement[] | null {
  if (placements.length < FINGER_COUNT) return null;
  const { fret, highIndex } = placements[placements.length - 1];
  if (fret === placements[0].fret) return null;
  if (frets.some((otherFret, index) => index > highIndex && otherFret >= 0)) return null;
  let barredCount = 1;
  while (frets[highIndex - barredCount] === fret) barredCount++;
  if (barredCount === 1) return null;
  const barre = { fret, lowIndex: highIndex - barredCount + 1, highIndex };
  return [...placements.slice(0, -barredCount), barre];
}

/** Lists the ways to hold `frets` with at most four fingers. */
function listPlacementSets(frets: readonly number[]): Placement[][] {
  const singlePlacements = listSinglePlacements(frets);
  const placementSets: Placement[][] = [];
  for (const placements of [singlePlacements, mergeIndexBarre(singlePlacements, frets)]) {
    if (!placements) continue;
    placementSets.push(placements);
    const mergedPlacements = mergePartialBarre(placements, frets);
    if (mergedPlacements) placementSets.push(mergedPlacements);
  }
  return placementSets.filter((placements) => placements.length <= FINGER_COUNT);
}

function isWithinReach(placements: readonly Placement[], fingers: readonly number[]): boolean {
  for (let upper = 0; upper < placements.length; upper++) {
    const { lowIndex, highIndex } = placements[upper];
    if (highIndex - lowIndex >= MAX_BARRE_STRING_COUNTS[fingers[upper]]) return false;
    for (let lower = 0; lower < upper; lower++) {
      const limit = REACH_LIMITS[fingers[lower]][fingers[upper]];
      const stringOffset = lowIndex - placements[lower].lowIndex;
      if (
        placements[upper].fret - placements[lower].fret > limit.frets ||
        stringOffset > limit.stringsTowardsTreble ||
        -stringOffset > limit.stringsTowardsBass
      ) {
        return false;
      }
    }
  }
  return true;
}

function computePlacementCost(placement: Placement, finger: number): number {
  const isLittleFinger = finger === FINGER_COUNT;
  const cost = FINGERING_COSTS.finger + (isLittleFinger ? FINGERING_COSTS.littleFinger : 0);
  if (!isBarre(placement)) return cost;
  if (finger === 1) return cost + FINGERING_COSTS.indexBarre;
  return (
    cost + FINGERING_COSTS.partialBarre + (isLittleFinger ? FINGERING_COSTS.littleFingerBarre : 0)
  );
}

function computeFingeringCost(
  placements: readonly Placement[],
  fingers: readonly number[],
): number {
  if (placements.length === 0) return 0;
  let cost = (fingers[0] - 1) * FINGERING_COSTS.unusedLeadingFinger;
  cost += computePlacementCost(placements[0], fingers[0]);

  for (let index = 1; index < placements.length; index++) {
    const previous = placements[index - 1];
    const current = placements[index];
    const fingerGap = fingers[index] - fingers[index - 1];
    const fretGap = current.fret - previous.fret;
    const bassGap = previous.lowIndex - current.lowIndex;
    const stringGap = Math.max(bassGap, current.lowIndex - previous.highIndex) - (fingerGap - 1);

    cost += computePlacementCost(current, fingers[index]);
    cost += Math.max(0, fretGap - fingerGap) * FINGERING_COSTS.stretchedFret;
    cost += Math.max(0, fingerGap - Math.max(1, fretGap)) * FINGERING_COSTS.skippedFinger;
    cost += Math.max(0, stringGap - COMFORTABLE_STRING_GAP) * FINGERING_COSTS.stringGap;
    if (fingers[index] === FINGER_COUNT && bassGap > 0) {
      cost += bassGap * FINGERING_COSTS.littleFingerTowardsBass;
    }
  }
  return cost;
}

/** Chooses the most comfortable fingers for `frets`, or returns null if no hand can hold them. */
export function assignFingers(frets: readonly number[]): FingerAssignment | null {
  let bestAssignment: FingerAssignment | null = null;
  for (const placements of listPlacementSets(frets)) {
    for (const combination of FINGER_COMBINATIONS[placements.length]) {
      if (!isWithinReach(placements, combination)) continue;
      const cost = computeFingeringCost(placements, combination);
      if (bestAssignment && bestAssignment.cost <= cost) continue;

      const fingers = frets.map(() => 0);
      placements.forEach(({ fret, lowIndex, highIndex }, placementIndex) => {
        for (let index = lowIndex; index <= highIndex; index++) {
          if (frets[index] === fret) fingers[index] = combination[placementIndex];
        }
      });
      bestAssignment = { fingers, cost };
    }
  }
  return bestAssignment;
}
