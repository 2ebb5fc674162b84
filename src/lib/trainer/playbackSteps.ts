import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import type { SoundName } from "@/lib/instrument/sounds";
import { createSequence, type Sequence, type SoundEvent } from "@/lib/playback/sequence";
import { getCenterFret, getFretSpan } from "@/lib/theory/positions";

/** A note or a rolled chord, and the positions that are lit while it sounds. */
export interface PlaybackStep {
  pitches: readonly number[];
  positions: readonly NeckPosition[];
  durationSec: number;
}

export const SCALE_NOTE_SEC = 0.32;
export const SLOW_NOTE_SEC = 0.7;
export const CHORD_SEC = 1.6;

/** Slower than a strum, so that each note of a chord is heard as it ascends. */
export const ROLL_INTERVAL_SEC = 0.09;

/** As many tappable frets as the narrowest phone shows. */
export const VISIBLE_FRET_COUNT = 6;

export function createChordStep(
  instrument: Instrument,
  positions: readonly NeckPosition[],
  durationSec: number = CHORD_SEC,
): PlaybackStep {
  const pitches = positions.map((position) => getPitchAt(instrument, position));
  return { pitches, positions, durationSec };
}

export function createNoteSteps(
  instrument: Instrument,
  positions: readonly NeckPosition[],
  noteSec: number,
): PlaybackStep[] {
  return positions.map((position) => createChordStep(instrument, [position], noteSec));
}

/** Every note is released at the end of its step, so the sequence ends in silence. */
export function createStepSequence(steps: readonly PlaybackStep[], sound: SoundName): Sequence {
  const events: SoundEvent[] = [];
  let startSec = 0;
  for (const { pitches, durationSec } of steps) {
    for (const [index, pitch] of pitches.entries()) {
      const delaySec = index * ROLL_INTERVAL_SEC;
      events.push({
        sound,
        pitch,
        timeSec: startSec + delaySec,
        durationSec: durationSec - delaySec,
      });
    }
    startSec += durationSec;
  }
  return createSequence(events, startSec);
}

/** Returns the index of the step that sounds at `timeSec`, clamped to the first and the last. */
export function findStepIndex(steps: readonly PlaybackStep[], timeSec: number): number {
  let endSec = 0;
  for (const [index, step] of steps.entries()) {
    endSec += step.durationSec;
    if (timeSec < endSec) return index;
  }
  return steps.length - 1;
}

/**
 * Returns the fret to centre on during the step at `stepIndex`. Consecutive steps that fit in view
 * together share one, so that the neck scrolls only when the hand would shift.
 */
export function findFocusFret(
  steps: readonly PlaybackStep[],
  stepIndex: number,
): number | undefined {
  let groupPositions: readonly NeckPosition[] = [];
  for (const [index, { positions }] of steps.entries()) {
    const extendedGroup = [...groupPositions, ...positions];
    const { firstFret, lastFret } = getFretSpan(extendedGroup);
    if (lastFret - firstFret < VISIBLE_FRET_COUNT) groupPositions = extendedGroup;
    else if (index > stepIndex) break;
    else groupPositions = positions;
  }
  return groupPositions.length > 0 ? getCenterFret(getFretSpan(groupPositions)) : undefined;
}
