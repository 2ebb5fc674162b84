import type { SoundEvent } from "@/lib/playback/sequence";
import { getSymbol } from "./pattern";
import { DRUM_PITCHES, type DrumName, type Groove, type GrooveStep } from "./types";

/** The symbols of a drum pattern: an accent, a normal stroke and a ghost note. */
export const DRUM_STROKE_GAINS: Record<string, number> = { X: 1.2, x: 0.75, o: 0.3 };

/** The kit's cymbals are too quiet to keep time by, and its percussion covers them. */
const DRUM_BALANCE_GAINS: Partial<Record<DrumName, number>> = {
  hiHat: 2,
  openHiHat: 1.6,
  ride: 1.3,
  rideBell: 1.3,
  tambourine: 0.6,
  shaker: 0.5,
};

const HI_HAT_DRUMS: readonly DrumName[] = ["hiHat", "openHiHat", "pedalHiHat"];

function createStroke(drum: DrumName, symbol: string, timeSec: number): SoundEvent[] {
  if (!(symbol in DRUM_STROKE_GAINS)) return [];
  const gain = DRUM_STROKE_GAINS[symbol] * (DRUM_BALANCE_GAINS[drum] ?? 1);
  const chokeGroup = HI_HAT_DRUMS.includes(drum) ? "hi-hat" : undefined;
  return [{ timeSec, sound: "drums", pitch: DRUM_PITCHES[drum], gain, chokeGroup, bus: "drums" }];
}

export function createDrumEvents(
  groove: Groove,
  fillInterval: number,
  step: GrooveStep,
): SoundEvent[] {
  const { timeSec, barIndex, stepIndex, stepsPerBar } = step;
  const hasFill = (index: number): boolean =>
    fillInterval > 0 && index % fillInterval === fillInterval - 1;

  const fillStepIndex = stepIndex - (stepsPerBar - groove.fill[0].pattern.length);
  if (hasFill(barIndex) && fillStepIndex >= 0) {
    return groove.fill.flatMap(({ drum, pattern }) =>
      createStroke(drum, pattern[fillStepIndex], timeSec),
    );
  }

  const strokes = groove.drums.flatMap(({ drum, pattern }) =>
    createStroke(drum, getSymbol(pattern, step), timeSec),
  );
  const hasCrash = stepIndex === 0 && hasFill(barIndex - 1) && !groove.omitsCrash;
  return hasCrash ? [...strokes, ...createStroke("crash", "x", timeSec)] : strokes;
}
