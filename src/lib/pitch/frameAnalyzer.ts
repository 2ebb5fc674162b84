import { createAttackDetector } from "./attack";
import { createDecimator } from "./decimator";
import { appendToHistory, createHighPassFilter } from "./filters";
import { computeLevelDb, computeMeanSquare, MIN_LEVEL_DB } from "./level";
import { estimateNoiseFloor, findSpectralPeaks, type SpectralPeak } from "./peaks";
import { createSpectrumAnalyzer } from "./spectrum";

const ANALYSIS_RATE = 6000;
/** 256 ms, which is four periods of C0. */
const HISTORY_LENGTH = 1536;
const MIN_WINDOW_LENGTH = 192;
const FFT_SIZE = 2048;
const RUMBLE_CUTOFF_HZ = 60;

export interface FrameAnalysis {
  /** The peaks of the window since the last attack, strongest first. Empty for silence. */
  peaks: SpectralPeak[];
  resolutionHz: number;
  /** The mean square of this frame alone, within the analysed band. */
  framePower: number;
  isSilent: boolean;
  hasAttack: boolean;
  /** Infinity before the first attack. */
  attackAgeSec: number;
}

/** Creates a function that analyses each consecutive frame together with its history. */
export function createFrameAnalyzer(inputRate: number): (frame: Float32Array) => FrameAnalysis {
  const { sampleRate, decimateSamples } = createDecimator(inputRate, ANALYSIS_RATE);
  const removeRumble = createHighPassFilter(RUMBLE_CUTOFF_HZ, sampleRate);
  const findAttack = createAttackDetector(sampleRate);
  const computeSpectrum = createSpectrumAnalyzer(FFT_SIZE, sampleRate);
  const history = new Float32Array(HISTORY_LENGTH);
  let samplesSinceAttack = Infinity;
  let noiseFloor: number[] | null = null;

  function findPeaks(windowLength: number): SpectralPeak[] {
    const spectrum = computeSpectrum(history.subarray(HISTORY_LENGTH - windowLength));
    // A short window has no gaps between a low note's partials, so the earlier floor stays.
    if (!noiseFloor || windowLength === HISTORY_LENGTH) noiseFloor = estimateNoiseFloor(spectrum);
    return findSpectralPeaks(spectrum, noiseFloor);
  }

  return (frame) => {
    const samples = removeRumble(decimateSamples(frame));
    appendToHistory(history, samples);
    const attackIndex = findAttack(samples);
    samplesSinceAttack =
      attackIndex === null ? samplesSinceAttack + samples.length : samples.length - attackIndex;

    const windowLength = Math.min(samplesSinceAttack, HISTORY_LENGTH);
    return {
      peaks: windowLength < MIN_WINDOW_LENGTH ? [] : findPeaks(windowLength),
      resolutionHz: sampleRate / windowLength,
      framePower: computeMeanSquare(samples),
      isSilent: computeLevelDb(frame) < MIN_LEVEL_DB,
      hasAttack: attackIndex !== null,
      attackAgeSec: samplesSinceAttack / sampleRate,
    };
  };
}
