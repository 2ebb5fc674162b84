/** A wave shaper's input of ±1 stands for a mix this many times full scale. */
export const LIMITER_INPUT_RANGE = 4;

export const KNEE_LEVEL = 0.7;
const CEILING_LEVEL = 0.98;
const CURVE_POINT_COUNT = 1025;

/** Creates a wave shaper curve that is linear up to the knee and never passes the ceiling. */
export function createLimiterCurve(): Float32Array<ArrayBuffer> {
  const softRange = CEILING_LEVEL - KNEE_LEVEL;
  return Float32Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
    const level = ((2 * index) / (CURVE_POINT_COUNT - 1) - 1) * LIMITER_INPUT_RANGE;
    const excess = Math.abs(level) - KNEE_LEVEL;
    if (excess <= 0) return level;
    return Math.sign(level) * (KNEE_LEVEL + softRange * Math.tanh(excess / softRange));
  });
}
