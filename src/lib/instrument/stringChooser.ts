import { findPositions, type FretPosition, type Instrument } from "./geometry";

/** A position for each pitch of a chord, in the same order; null where no string is left. */
export type Placement = (FretPosition | null)[];

export interface StringChoiceCost {
  getShapeCost: (positions: readonly FretPosition[]) => number;
  /** The cost of moving to the chord at `chordIndex`. Without it, chords are placed independently. */
  getTransitionCost?: (
    previousPositions: readonly FretPosition[],
    positions: readonly FretPosition[],
    chordIndex: number,
  ) => number;
}

interface Candidate {
  placement: Placement;
  positions: FretPosition[];
  shapeCost: number;
}

interface PathNode {
  candidate: Candidate;
  totalCost: number;
  previous: PathNode | null;
}

const MAX_CANDIDATE_COUNT = 24;
const HIGHEST_FRET_WEIGHT = 1000;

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
function listPlacements(options: readonly FretPosition[][], omittedCount: number): Placement[] {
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
function listPositionOptions(pitches: readonly number[], instrument: Instrument): FretPosition[][] {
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

  return placements
    .map((placement) => {
      const positions = placement.filter((position) => position !== null);
      return { placement, positions, shapeCost: cost.getShapeCost(positions) };
    })
    .sort((left, right) => left.shapeCost - right.shapeCost)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Runs the Viterbi algorithm over the candidates of consecutive chords. */
function findCheapestPath(
  candidatesByChord: readonly Candidate[][],
  getTransitionCost: NonNullable<StringChoiceCost["getTransitionCost"]>,
): Placement[] {
  let nodes: PathNode[] = [];
  candidatesByChord.forEach((candidates, chordIndex) => {
    nodes = candidates.map((candidate) => {
      let previous: PathNode | null = null;
      let pathCost = chordIndex === 0 ? 0 : Infinity;
      for (const node of nodes) {
        const moveCost = getTransitionCost(
          node.candidate.positions,
          candidate.positions,
          chordIndex,
        );
        if (previous === null || node.totalCost + moveCost < pathCost) {
          previous = node;
          pathCost = node.totalCost + moveCost;
        }
      }
      return { candidate, totalCost: pathCost + candidate.shapeCost, previous };
    });
  });

  const placements: Placement[] = [];
  nodes.sort((left, right) => left.totalCost - right.totalCost);
  for (let node: PathNode | null = nodes[0]; node; node = node.previous) {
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
  const candidateCache = new Map<string, Candidate[]>();
  const candidatesByChord = chords.map((pitches) => {
    const cacheKey = pitches.join();
    const candidates = candidateCache.get(cacheKey) ?? listCandidates(pitches, instrument, cost);
    candidateCache.set(cacheKey, candidates);
    return candidates;
  });

  return cost.getTransitionCost
    ? findCheapestPath(candidatesByChord, cost.getTransitionCost)
    : candidatesByChord.map((candidates) => candidates[0].placement);
}
