/** Levels are in decibels with an RMS of full scale taken as 100 dB. */
const FULL_SCALE_DB = 100;

/** Anything quieter counts as silence. */
export const MIN_LEVEL_DB = 30;

export function computeMeanSquare(samples: Float32Array): number {
  const { length } = samples;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    sum += sample * sample;
  }
  return sum / length;
}

/** Returns the RMS level of `samples`: 100 at full scale and −Infinity for digital silence. */
export function computeLevelDb(samples: Float32Array): number {
  return FULL_SCALE_DB + 10 * Math.log10(computeMeanSquare(samples));
}
