import { createHighPassFilter } from "./filters";
import { computeMeanSquare } from "./level";

/** A frame holds an attack when its power exceeds that of each recent frame by this ratio. */
const ATTACK_POWER_RATIO = 1.7;
/** Three frames span two periods of the lowest note, whose power varies within a period. */
const RECENT_FRAME_COUNT = 3;
/** High partials decay first, so a pluck over a ringing string stands out above this frequency. */
const TREBLE_CUTOFF_HZ = 1000;

/** Returns the index at which an attack starts within the next consecutive frame, or null. */
type FindAttack = (samples: Float32Array) => number | null;

/** Finds the change point of a step in power: the minimum of the cumulative excess power. */
function findPowerStepIndex(samples: Float32Array, thresholdPower: number): number {
  let stepIndex = 0;
  let excess = 0;
  let minimumExcess = 0;
  for (let index = 0; index < samples.length; index++) {
    excess += samples[index] * samples[index] - thresholdPower;
    if (excess < minimumExcess) {
      minimumExcess = excess;
      stepIndex = index;
    }
  }
  return stepIndex;
}

function createPowerRiseDetector(): FindAttack {
  // What already sounds when the capture starts has no attack.
  let recentPowers = [Infinity];
  return (samples) => {
    const recentPower = Math.max(...recentPowers);
    const power = computeMeanSquare(samples);
    const attackIndex =
      power > ATTACK_POWER_RATIO * recentPower
        ? findPowerStepIndex(samples, recentPower + 0.1 * power)
        : null;
    const latestPower =
      attackIndex === null ? power : computeMeanSquare(samples.subarray(attackIndex));
    recentPowers = [...recentPowers.filter(Number.isFinite), latestPower].slice(
      -RECENT_FRAME_COUNT,
    );
    return attackIndex;
  };
}

/** Creates a detector of plucks: sudden rises in the power of the whole band or of the treble. */
export function createAttackDetector(sampleRate: number): FindAttack {
  const applyFirstPole = createHighPassFilter(TREBLE_CUTOFF_HZ, sampleRate);
  const applySecondPole = createHighPassFilter(TREBLE_CUTOFF_HZ, sampleRate);
  const findFullBandAttack = createPowerRiseDetector();
  const findTrebleAttack = createPowerRiseDetector();
  return (samples) => {
    const fullBandIndex = findFullBandAttack(samples);
    const trebleIndex = findTrebleAttack(applySecondPole(applyFirstPole(samples)));
    return fullBandIndex ?? trebleIndex;
  };
}
