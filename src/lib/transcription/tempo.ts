import { type Accent, ENVELOPE_RATE_HZ, renderEnvelope, sampleEnvelope } from "./accents";

const MIN_TEMPO = 60;
const MAX_TEMPO = 200;
const TEMPO_STEP = 0.5;
const TYPICAL_TEMPO = 110;
const TEMPO_SPREAD_OCTAVES = 0.8;
const MAX_INTERVAL_SEC = 8;

/** Computes the autocorrelation of the accents: how often each time interval occurs between two. */
function computeIntervalEnvelope(accents: readonly Accent[]): Float32Array {
  const weights = new Float32Array(MAX_INTERVAL_SEC * ENVELOPE_RATE_HZ + 1);
  accents.forEach(({ timeSec, weight }, index) => {
    for (let laterIndex = index + 1; laterIndex < accents.length; laterIndex++) {
      const intervalSec = accents[laterIndex].timeSec - timeSec;
      if (intervalSec > MAX_INTERVAL_SEC) break;
      weights[Math.round(intervalSec * ENVELOPE_RATE_HZ)] += weight * accents[laterIndex].weight;
    }
  });
  const intervals = Array.from(weights, (weight, index) => ({
    timeSec: index / ENVELOPE_RATE_HZ,
    weight,
  }));
  return renderEnvelope(intervals, MAX_INTERVAL_SEC);
}

/** Returns the tempo whose half beats, beats and bars best match the intervals between `accents`. */
export function estimateTempo(accents: readonly Accent[], beatsPerBar: number): number {
  const intervalEnvelope = computeIntervalEnvelope(accents);
  const beatMultiples = [0.5, 1, 2, beatsPerBar, 2 * beatsPerBar];
  let bestTempo = TYPICAL_TEMPO;
  let bestScore = 0;
  for (let tempo = MIN_TEMPO; tempo <= MAX_TEMPO; tempo += TEMPO_STEP) {
    let support = 0;
    for (const multiple of beatMultiples) {
      support += sampleEnvelope(intervalEnvelope, (multiple * 60) / tempo);
    }
    const deviation = Math.log2(tempo / TYPICAL_TEMPO) / TEMPO_SPREAD_OCTAVES;
    const score = support * Math.exp(-0.5 * deviation * deviation);
    if (score > bestScore) {
      bestTempo = tempo;
      bestScore = score;
    }
  }
  return bestTempo;
}
