import type { Arrangement } from "./timeline";

/** A groove's grid decides which notes swing, so that the click and the band agree. */
function getSwungSubdivision({ groove, subdivision }: Arrangement): number {
  return groove?.subdivision ?? subdivision;
}

function isDuple(subdivision: number): boolean {
  return subdivision === 2 || subdivision === 4;
}

export function canSwing(arrangement: Arrangement): boolean {
  return isDuple(getSwungSubdivision(arrangement));
}

/** Returns how many beats after its beat a step sounds. `stepIndex` may pass `stepsPerBeat`. */
export function getStepOffsetBeats(
  arrangement: Arrangement,
  stepIndex: number,
  stepsPerBeat: number,
): number {
  const straightOffset = stepIndex / stepsPerBeat;
  if (!canSwing(arrangement) || !isDuple(stepsPerBeat)) return straightOffset;

  const pairsPerBeat = getSwungSubdivision(arrangement) / 2;
  const pairPhase = (straightOffset * pairsPerBeat) % 1;
  const midpointDelay = arrangement.swingPercent / 100 - 0.5;
  // The delay is greatest in the middle of a pair and zero at its ends.
  const delay = midpointDelay * (1 - Math.abs(2 * pairPhase - 1));
  return straightOffset + delay / pairsPerBeat;
}
