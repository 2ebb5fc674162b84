// Follows a drifting pulse by dynamic programming over the accents.
import { type Accent, ENVELOPE_RATE_HZ, renderEnvelope } from "./accents";

/**
 * An accent supports a beat at these offsets, in beats, with these weights. The two half-beat
 * weights sum to 1, so that a syncopated passage does not pull the beats onto the offbeats.
 */
const SUBDIVISION_WEIGHTS = [
  { offset: 0, weight: 1 },
  { offset: -0.5, weight: 0.5 },
  { offset: 0.5, weight: 0.5 },
  { offset: -0.25, weight: 0.3 },
  { offset: 0.25, weight: 0.3 },
];
/** Most takes start on a beat, which settles the choice between beats and offbeats. */
const FIRST_ACCENT_BONUS = 2;
const MAX_PERIOD_CHANGE = 0.12;
/** The cost of a beat, for each squared relative deviation from the period. */
const DEVIATION_COST = 80;

/** Renders how well a beat at each time would explain `accents`, up to one period past the last. */
export function renderBeatSupport(accents: readonly Accent[], periodSec: number): Float32Array {
  const pulses = accents.flatMap((accent) =>
    SUBDIVISION_WEIGHTS.map(({ offset, weight }) => ({
      timeSec: accent.timeSec + offset * periodSec,
      weight: accent.weight * weight,
    })),
  );
  pulses.push({ timeSec: accents[0].timeSec, weight: FIRST_ACCENT_BONUS });
  return renderEnvelope(pulses, accents[accents.length - 1].timeSec + periodSec);
}

/** Returns the indices into `support` of the best chain of beats, about `period` samples apart. */
function findBestChain(support: Float32Array, period: number): number[] {
  const minLag = Math.round(period * (1 - MAX_PERIOD_CHANGE));
  const maxLag = Math.round(period * (1 + MAX_PERIOD_CHANGE));
  const lagCosts = Array.from(
    { length: maxLag + 1 },
    (_, lag) => DEVIATION_COST * (lag / period - 1) ** 2,
  );
  const scores = new Float64Array(support.length);
  const previousIndices = new Int32Array(support.length);
  for (let index = 0; index < support.length; index++) {
    let bestScore = -Infinity;
    for (let lag = minLag; lag <= maxLag; lag++) {
      const score = (lag > index ? 0 : scores[index - lag]) - lagCosts[lag];
      if (score > bestScore) {
        bestScore = score;
        previousIndices[index] = index - lag;
      }
    }
    scores[index] = bestScore + support[index];
  }

  const finalScores = scores.subarray(-Math.round(period));
  const indices = [scores.lastIndexOf(Math.max(...finalScores))];
  // The chain ends with one beat before time 0, so it always holds at least two.
  while (indices[0] >= 0) indices.unshift(previousIndices[indices[0]]);
  return indices;
}

/** Returns the times of two or more beats near `tempo`, covering the non-empty `accents`. */
export function trackBeats(accents: readonly Accent[], tempo: number): number[] {
  const periodSec = 60 / tempo;
  const support = renderBeatSupport(accents, periodSec);
  return findBestChain(support, periodSec * ENVELOPE_RATE_HZ).map(
    (index) => index / ENVELOPE_RATE_HZ,
  );
}
