import type { MicrophoneFrame } from "@/lib/audio/types";
import { createDecimator } from "@/lib/pitch/decimator";
import { appendToHistory, createHighPassFilter } from "@/lib/pitch/filters";
import { MAX_PLAYING_HZ } from "./narrowClick";
import type { Onset } from "./onset";
import { ANALYSIS_RATE, createOnsetDetector, ONSET_DELAY_SEC } from "./onsetDetector";
import { createPartialFinder, type SoundPartial } from "./partials";

const HISTORY_SEC = 1.6;
/** Also tilts the spectrum, so that the body's thump does not outweigh the strings. */
const HIGH_PASS_CUTOFF_HZ = 150;
const MAX_PRIOR_SEC = 0.1;

interface AnalysisSpan {
  onsetSec: number;
  startSec: number;
  endSec: number;
}

/** What is known after one frame. Times are those of the frames. */
export interface ListenerUpdate {
  /** The onsets that this frame confirmed, in time order. */
  onsets: readonly Onset[];
  /** Every onset before this time has been reported. */
  settledSec: number;
  /** Analyses a span within the second before `settledSec`. Valid until the next frame. */
  findPartials: (span: AnalysisSpan) => SoundPartial[];
}

export type Listener = (frame: MicrophoneFrame) => ListenerUpdate;

/** Creates the function that receives each consecutive frame of one capture. */
export function createListener(inputRate: number, a4Hz: number): Listener {
  const { sampleRate, decimateSamples } = createDecimator(inputRate, ANALYSIS_RATE);
  const removeRumble = createHighPassFilter(HIGH_PASS_CUTOFF_HZ, sampleRate);
  const detectOnsets = createOnsetDetector(sampleRate, MAX_PLAYING_HZ);
  const findWindowPartials = createPartialFinder(sampleRate, a4Hz);
  const history = new Float32Array(Math.round(HISTORY_SEC * sampleRate));
  let historyEndSec = 0;

  function getHistoryIndex(timeSec: number): number {
    return Math.max(0, history.length - Math.round((historyEndSec - timeSec) * sampleRate));
  }

  function findPartials({ onsetSec, startSec, endSec }: AnalysisSpan): SoundPartial[] {
    const priorStartSec = onsetSec - Math.min(MAX_PRIOR_SEC, endSec - startSec);
    return findWindowPartials(
      history.subarray(getHistoryIndex(startSec), getHistoryIndex(endSec)),
      history.subarray(getHistoryIndex(priorStartSec), getHistoryIndex(onsetSec)),
    );
  }

  return (frame) => {
    const samples = removeRumble(decimateSamples(frame.samples));
    appendToHistory(history, samples);
    historyEndSec = frame.timeSec + frame.samples.length / frame.sampleRate;
    const onsets = detectOnsets(samples, historyEndSec);
    return { onsets, settledSec: historyEndSec - ONSET_DELAY_SEC, findPartials };
  };
}
