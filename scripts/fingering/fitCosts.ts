// A conditional random field: a fingering's probability is proportional to exp(−cost). The hand
// position is not labelled, so it is summed over.
import { computeSum } from "@/lib/common/math";
import { createRandom } from "../../test/createRandom";
import { type Entries, ENTRY_COUNT, type LatticeLayer } from "./lattice";

const EPOCH_COUNT = 16;
const LEARNING_RATE = 0.8;
const WEIGHT_DECAY = 0.01;

type EdgeVisitor = (previousIndex: number, index: number, weight: number) => void;

function computeWeight(costs: Float64Array, entries: Entries): number {
  return Math.exp(-entries.reduce((sum, entry) => sum + costs[entry], 0));
}

/** Creates a function that visits each edge into `layer` with its unnormalised probability. */
function createEdgeIterator(
  previousLayer: LatticeLayer,
  layer: LatticeLayer,
  costs: Float64Array,
  isLabelledOnly: boolean,
): (visitEdge: EdgeVisitor) => void {
  const getWeight = (entries: Entries): number => computeWeight(costs, entries);
  const transitionWeights = layer.transitionEntries.map((row) => row.map(getWeight));
  const shiftWeights = layer.shiftEntries.map(getWeight);
  return (visitEdge) =>
    layer.states.forEach((state, index) => {
      if (isLabelledOnly && !state.isLabelled) return;
      const stateWeight = getWeight(state.entries);
      previousLayer.states.forEach(({ shapeIndex, handFret }, previousIndex) => {
        const shiftWeight = shiftWeights[Math.abs(state.handFret - handFret)];
        const transitionWeight = transitionWeights[shapeIndex][state.shapeIndex];
        visitEdge(previousIndex, index, stateWeight * shiftWeight * transitionWeight);
      });
    });
}

/** Computes by the forward-backward algorithm how often a path is expected to use each entry. */
function computeExpectedCounts(
  lattice: readonly LatticeLayer[],
  costs: Float64Array,
  isLabelledOnly: boolean,
): Float64Array {
  const forward = [lattice[0].states.map(() => 1)];
  const steps = lattice.slice(1).map((layer, step) => {
    const visitEdges = createEdgeIterator(lattice[step], layer, costs, isLabelledOnly);
    const sums = layer.states.map(() => 0);
    visitEdges((previousIndex, index, weight) => {
      sums[index] += forward[step][previousIndex] * weight;
    });
    const scale = computeSum(sums);
    forward.push(sums.map((sum) => sum / scale));
    return { layer, visitEdges, scale };
  });

  const counts = new Float64Array(ENTRY_COUNT);
  let backward = lattice[steps.length].states.map(() => 1);
  for (let step = steps.length - 1; step >= 0; step--) {
    const { layer, visitEdges, scale } = steps[step];
    const previousStates = lattice[step].states;
    const sums = previousStates.map(() => 0);
    visitEdges((previousIndex, index, weight) => {
      const previous = previousStates[previousIndex];
      const { entries, shapeIndex, handFret } = layer.states[index];
      const suffixWeight = (weight * backward[index]) / scale;
      const probability = forward[step][previousIndex] * suffixWeight;
      sums[previousIndex] += suffixWeight;
      addCounts(counts, entries, probability);
      addCounts(counts, layer.transitionEntries[previous.shapeIndex][shapeIndex], probability);
      addCounts(counts, layer.shiftEntries[Math.abs(handFret - previous.handFret)], probability);
    });
    backward = sums;
  }
  return counts;
}

function addCounts(counts: Float64Array, entries: Entries, probability: number): void {
  for (const entry of entries) counts[entry] += probability;
}

/** Maximises the labels' likelihood with AdaGrad, and returns the mean costs of the last half. */
export function fitCosts(
  lattices: readonly LatticeLayer[][],
  initialCosts: Float64Array,
): Float64Array {
  const getRandom = createRandom(1);
  const stepCount = EPOCH_COUNT * lattices.length;
  const costs = initialCosts.slice();
  const squaredSums = new Float64Array(ENTRY_COUNT).fill(1);
  const meanCosts = new Float64Array(ENTRY_COUNT);

  for (let step = 0; step < stepCount; step++) {
    const lattice = lattices[Math.floor(getRandom() * lattices.length)];
    const labelledCounts = computeExpectedCounts(lattice, costs, true);
    const predictedCounts = computeExpectedCounts(lattice, costs, false);
    for (let entry = 0; entry < ENTRY_COUNT; entry++) {
      const gradient = labelledCounts[entry] - predictedCounts[entry] + WEIGHT_DECAY * costs[entry];
      squaredSums[entry] += gradient ** 2;
      costs[entry] -= (LEARNING_RATE * gradient) / Math.sqrt(squaredSums[entry]);
      if (step >= stepCount / 2) meanCosts[entry] += (2 * costs[entry]) / stepCount;
    }
  }
  return meanCosts;
}
