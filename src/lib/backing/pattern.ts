import type { GrooveStep } from "./types";

export const HOLD_SYMBOL = "-";

/** Returns the symbol of `pattern` at `stepOffset` steps after `step`. */
export function getSymbol(pattern: string, step: GrooveStep, stepOffset: number = 0): string {
  return pattern[(step.barIndex * step.stepsPerBar + step.stepIndex + stepOffset) % pattern.length];
}

/** Returns how long the note at `step` lasts: through `sustainSymbols`, but not past its bar. */
export function getSustainSec(pattern: string, step: GrooveStep, sustainSymbols: string): number {
  const maxStepCount = step.stepsPerBar - step.stepIndex;
  let stepCount = 1;
  while (stepCount < maxStepCount && sustainSymbols.includes(getSymbol(pattern, step, stepCount))) {
    stepCount++;
  }
  return step.getDurationSec(stepCount);
}
