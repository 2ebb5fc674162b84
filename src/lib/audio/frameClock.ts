/** How fast the estimate may move later, to follow an input clock that runs slow or drops audio. */
const MAX_DRIFT_RATIO = 0.002;

/**
 * Estimates on the audio clock when each consecutive frame began, from when it was delivered.
 * Delivery is only ever late, so the earliest recent delivery is the best estimate.
 */
export function createFrameClock(): (deliveryTimeSec: number, frameDurationSec: number) => number {
  let nextFrameTimeSec = Infinity;
  return (deliveryTimeSec, frameDurationSec) => {
    const frameTimeSec = Math.min(nextFrameTimeSec, deliveryTimeSec - frameDurationSec);
    nextFrameTimeSec = frameTimeSec + frameDurationSec * (1 + MAX_DRIFT_RATIO);
    return frameTimeSec;
  };
}
