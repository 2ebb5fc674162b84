import type { TimelineOptions } from "@/lib/playback/score/timeline";
import { type MeasureSplice, shiftMeasureRange } from "@/lib/score/measureSplice";
import type { MeasureRange } from "@/lib/score/ranges";

export const MIN_SPEED_PERCENT = 25;
export const MAX_SPEED_PERCENT = 200;

export interface PlaybackSettings {
  speedPercent: number;
  loop: MeasureRange | null;
  /** Raises the speed on each pass of the loop. */
  trainer: { stepPercent: number; targetPercent: number } | null;
}

const TRAINER_STEP_PERCENT = 5;
const TRAINER_START_PERCENT = 60;

/** Enables the speed trainer, below its target speed. Without a loop it repeats the whole score. */
export function enableTrainer(settings: PlaybackSettings, measureCount: number): PlaybackSettings {
  const targetPercent = Math.max(100, settings.speedPercent);
  return {
    speedPercent: settings.speedPercent < 100 ? settings.speedPercent : TRAINER_START_PERCENT,
    loop: settings.loop ?? { firstMeasureIndex: 0, lastMeasureIndex: measureCount - 1 },
    trainer: { stepPercent: TRAINER_STEP_PERCENT, targetPercent },
  };
}

/** Keeps the loop on the same measures. Deleting them all switches the loop and the trainer off. */
export function shiftLoop(settings: PlaybackSettings, splice: MeasureSplice): PlaybackSettings {
  const loop = settings.loop && shiftMeasureRange(settings.loop, splice);
  if (loop === settings.loop) return settings;
  return { ...settings, loop, trainer: loop ? settings.trainer : null };
}

export function getTimelineOptions(settings: PlaybackSettings): TimelineOptions {
  const { speedPercent, loop, trainer } = settings;
  return {
    tempoScale: speedPercent / 100,
    range: loop ?? undefined,
    loop: loop !== null,
    tempoRamp: trainer
      ? { step: trainer.stepPercent / 100, maxScale: trainer.targetPercent / 100 }
      : undefined,
  };
}
