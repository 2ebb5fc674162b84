import type { MicrophoneFrame } from "@/lib/audio/types";
import { computePercentile, createRange } from "@/lib/common/math";
import { CLICK_PITCHES } from "@/lib/instrument/sounds";
import { createDecimator } from "@/lib/pitch/decimator";
import { createSequence, type Sequence } from "@/lib/playback/sequence";
import { type Onset, removePickContacts } from "./onset";
import { ANALYSIS_RATE, createOnsetDetector } from "./onsetDetector";

const CLICK_COUNT = 8;
const CLICK_INTERVAL_SEC = 0.75;
const CLICK_TIMES_SEC = createRange(1, CLICK_COUNT).map((number) => number * CLICK_INTERVAL_SEC);
const MIN_LATENCY_SEC = -0.06;
/** Wireless headphones delay sound by up to about 300 ms. */
const MAX_LATENCY_SEC = 0.5;
/** This many clicks must each be followed by a sound after the same delay. */
const MIN_AGREEING_COUNT = 6;
const MAX_DEVIATION_SEC = 0.035;

export const CALIBRATION_DURATION_SEC = (CLICK_COUNT + 1) * CLICK_INTERVAL_SEC;

export function createCalibrationSequence(): Sequence {
  const pitch = CLICK_PITCHES.narrowBeat;
  const events = CLICK_TIMES_SEC.map((timeSec) => ({ timeSec, sound: "click" as const, pitch }));
  return createSequence(events, Infinity);
}

function estimateLatencyMs(onsetTimesSec: readonly number[]): number | null {
  // Only the first sound after a click counts, since a later one may be its echo.
  const delaysSec = CLICK_TIMES_SEC.flatMap((clickSec) => {
    const onsetSec = onsetTimesSec.find((timeSec) => timeSec - clickSec >= MIN_LATENCY_SEC);
    return onsetSec !== undefined && onsetSec - clickSec <= MAX_LATENCY_SEC
      ? [onsetSec - clickSec]
      : [];
  });
  const medianSec = computePercentile(delaysSec, 0.5);
  const agreeingDelays = delaysSec.filter(
    (delaySec) => Math.abs(delaySec - medianSec) <= MAX_DEVIATION_SEC,
  );
  if (agreeingDelays.length < MIN_AGREEING_COUNT) return null;
  return Math.max(0, Math.round(1000 * medianSec));
}

export interface LatencyMeter {
  /** Frame times count from the start of the calibration sequence. */
  pushFrame: (frame: MicrophoneFrame) => void;
  /** Returns the round-trip latency, or null if the clicks were not answered steadily. */
  getLatencyMs: () => number | null;
}

/** Times the clicks as the microphone hears them, or else the notes that are played on them. */
export function createLatencyMeter(inputRate: number): LatencyMeter {
  const { sampleRate, decimateSamples } = createDecimator(inputRate, ANALYSIS_RATE);
  const detectOnsets = createOnsetDetector(sampleRate, Infinity);
  const onsets: Onset[] = [];
  return {
    pushFrame({ samples, timeSec }) {
      onsets.push(...detectOnsets(decimateSamples(samples), timeSec + samples.length / inputRate));
    },
    getLatencyMs: () => estimateLatencyMs(removePickContacts(onsets).map(({ timeSec }) => timeSec)),
  };
}
