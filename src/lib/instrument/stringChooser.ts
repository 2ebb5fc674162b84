import { findPositions, type NeckPosition, type Instrument, MAX_FRET } from "./geometry";

/** A position for each pitch of a chord, in the same order; null where no string is left. */
export type Placement = (NeckPosition | null)[];

export interface HandState {
  /** The fret under the index finger. */
  handFret: number;
  cost: number;
}

export interface StringChoiceCost {
  getShapeCost: (positions: readonly NeckPosition[]) => number;
  /** A shape that costs this much more than the chord's cheapest is left out of the search. */
  shapeCostMargin?: number;
  /** The cost of moving to the chord at `chordIndex`. Without it, chords are placed independently. */
  getTransitionCost?: (
    previousPositions: readonly NeckPosition[],
    positions: readonly NeckPosition[],
    chordIndex: number,
  ) => number;
  /** Lists at least one hand position that holds a shape. The path then runs over these too. */
  listHandStates?: (positions: readonly NeckPosition[]) => HandState[];
  /** The costs of shifting the hand before the chord at `chordIndex`, indexed by distance in frets. */
  getShiftCosts?: (chordIndex: number) => readonly number[];
}

interface Candidate {
  placement: Placement;
  positions: NeckPosition[];
  shapeCost: number;
  handStates: readonly HandState[];
}

interface PathNode {
  candidate: Candidate;
  handFret: number;
  totalCost: number;
  previous: PathNode | null;
}

const MAX_CANDIDATE_COUNT = 24;
const HIGHEST_FRET_WEIGHT = 1000;
const SINGLE_HAND_STATE: readonly HandState[] = [{ handFret: 0, cost: 0 }];
const FREE_SHIFT_COSTS: readonly number[] = Array.from({ length: MAX_FRET + 1 }, () => 0);

/** Minimises the highest fret, then the sum of the frets. */
export const LOWEST_POSITION_COST: StringChoiceCost = {
  getShapeCost(positions) {
    let highestFret = 0;
    let fretSum = 0;
    for (const { fret } of positions) {
      highestFret = Math.max(highestFret, fret);
      fretSum += fret;
    }
    return highestFret * HIGHEST_FRET_WEIGHT + fretSum;
  },
};

/** Lists the placements with one note per string that omit exactly `omittedCount` pitches. */
function listPlacements(options: readonly NeckPosition[][], omittedCount: number): Placement[] {
  const placements: Placement[] = [];
  const placement: Placement = [];

  function placePitch(pitchIndex: number, usedStringMask: number, omissionsLeft: number): void {
    if (pitchIndex === options.length) {
      if (omissionsLeft === 0) placements.push([...placement]);
      return;
    }
    for (const position of options[pitchIndex]) {
      const stringBit = 1 << position.string;
      if (usedStringMask & stringBit) continue;
      placement[pitchIndex] = position;
      placePitch(pitchIndex + 1, usedStringMask | stringBit, omissionsLeft);
    }
    if (omissionsLeft > 0) {
      placement[pitchIndex] = null;
      placePitch(pitchIndex + 1, usedStringMask, omissionsLeft - 1);
    }
  }

  placePitch(0, 0, omittedCount);
  return placements;
}

/** Lists each pitch's positions. Of more pitches than strings, the bass and the highest are kept. */
function listPositionOptions(pitches: readonly number[], instrument: Instrument): NeckPosition[][] {
  const options = pitches.map((pitch) => findPositions(instrument, pitch));
  const playableIndices = pitches
    .map((_, index) => index)
    .filter((index) => options[index].length > 0)
    .sort((left, right) => pitches[left] - pitches[right]);
  const excessCount = Math.max(0, playableIndices.length - instrument.openPitches.length);
  for (const index of playableIndices.slice(1, 1 + excessCount)) options[index] = [];
  return options;
}

/** Lists the cheapest placements among those that omit the fewest pitches. */
function listCandidates(
  pitches: readonly number[],
  instrument: Instrument,
  cost: StringChoiceCost,
): Candidate[] {
  const options = listPositionOptions(pitches, instrument);
  let omittedCount = options.filter((positions) => positions.length === 0).length;
  let placements = listPlacements(options, omittedCount);
  while (placements.length === 0) placements = listPlacements(options, ++omittedCount);

  const shapes = placements
    .map((placement) => {
      const positions = placement.filter((position) => position !== null);
      return { placement, positions, shapeCost: cost.getShapeCost(positions) };
    })
    .sort((left, right) => left.shapeCost - right.shapeCost);
  const maxShapeCost = shapes[0].shapeCost + (cost.shapeCostMargin ?? Infinity);
  return shapes
    .filter(({ shapeCost }, index) => index < MAX_CANDIDATE_COUNT && shapeCost <= maxShapeCost)
    .map((shape) => ({
      ...shape,
      handStates: cost.listHandStates?.(shape.positions) ?? SINGLE_HAND_STATE,
    }));
}

/** Lists the shapes among which `chooseStrings` chooses, cheapest first. */
export function listCandidatesByChord(
  chords: readonly (readonly number[])[],
  instrument: Instrument,
  cost: StringChoiceCost,
): Candidate[][] {
  const candidateCache = new Map<string, Candidate[]>();
  return chords.map((pitches) => {
    const cacheKey = pitches.join();
    const candidates = candidateCache.get(cacheKey) ?? listCandidates(pitches, instrument, cost);
    candidateCache.set(cacheKey, candidates);
    return candidates;
  });
}

/** Extends the cheapest path to each hand state of `candidate`. A node group shares one candidate. */
function extendPaths(
  nodeGroups: readonly PathNode[][],
  candidate: Candidate,
  chordIndex: number,
  cost: StringChoiceCost,
): PathNode[] {
  const shiftCosts = cost.getShiftCosts?.(chordIndex) ?? FREE_SHIFT_COSTS;
  const transitionCosts = nodeGroups.map(
    (nodes) =>
      cost.getTransitionCost?.(nodes[0].candidate.positions, candidate.positions, chordIndex) ?? 0,
  );
  return candidate.handStates.map(({ handFret, cost: handCost }) => {
    let previous: PathNode | null = null;
    let pathCost = 0;
    for (let groupIndex = 0; groupIndex < nodeGroups.length; groupIndex++) {
      const nodes = nodeGroups[groupIndex];
      const transitionCost = transitionCosts[groupIndex];
      // This loop runs for every pair of states without JIT, so it avoids function calls.
      for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
        const node = nodes[nodeIndex];
        const shift = handFret - node.handFret;
        const nodeCost = node.totalCost + transitionCost + shiftCosts[shift < 0 ? -shift : shift];
        if (nodeCost < pathCost || previous === null) {
          previous = node;
          pathCost = nodeCost;
        }
      }
    }
    return { candidate, handFret, totalCost: pathCost + candidate.shapeCost + handCost, previous };
  });
}

/** Runs the Viterbi algorithm over the shapes and hand positions of consecutive chords. */
function findCheapestPath(
  candidatesByChord: readonly Candidate[][],
  cost: StringChoiceCost,
): Placement[] {
  let nodeGroups: PathNode[][] = [];
  candidatesByChord.forEach((candidates, chordIndex) => {
    nodeGroups = candidates.map((candidate) =>
      extendPaths(nodeGroups, candidate, chordIndex, cost),
    );
  });

  const placements: Placement[] = [];
  const lastNodes = nodeGroups.flat().sort((left, right) => left.totalCost - right.totalCost);
  for (let node: PathNode | null = lastNodes[0]; node; node = node.previous) {
    placements.push(node.candidate.placement);
  }
  return placements.reverse();
}

/** Chooses a string and fret for every pitch of `chords`, one note per string, at the least `cost`. */
export function chooseStrings(
  chords: readonly (readonly number[])[],
  instrument: Instrument,
  cost: StringChoiceCost,
): Placement[] {
  const candidatesByChord = listCandidatesByChord(chords, instrument, cost);
  return cost.getTransitionCost || cost.listHandStates
    ? findCheapestPath(candidatesByChord, cost)
    : candidatesByChord.map((candidates) => candidates[0].placement);
}
