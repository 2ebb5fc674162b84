import type { FrameAnalysis } from "./frameAnalyzer";
import { fitStringModel, type StringFit } from "./partialFit";
import { type SpectralPeak, subtractPeaks } from "./peaks";

/** The relative variance by which a string's frequency drifts in a frame: about (1.2 cents)². */
const DRIFT_VARIANCE = 0.0007 ** 2;
/** A muted note is still in the window, but no longer in the last frame. */
const MAX_POWER_SHARE = 10;
/** With less of the frame's power than this, a fit counts only if it is where it was expected. */
const DOMINANT_POWER_SHARE = 0.5;
/** About 12 cents. */
const MAX_WEAK_FIT_OFFSET = 0.007;
/** More than 1, so that hum of varying level is removed entirely. */
const ROOM_SUBTRACTION_GAIN = 1.5;

/** A reading is held for five frames without partials, to span a beat or the next attack. */
const MAX_MISS_SCORE = 5;
/** Subtracted from `missScore` per fitted frame; below 1, so that noise cannot sustain a note. */
const MISS_SCORE_DECREMENT = 0.5;

export interface TrackedNote extends StringFit {
  missScore: number;
}

/** One step of a Kalman filter: a clean fit moves the reading at once, and a noisy one slowly. */
function applyFit(note: TrackedNote, fit: StringFit): TrackedNote {
  const predictedVariance = note.variance + DRIFT_VARIANCE;
  const gain = predictedVariance / (predictedVariance + fit.variance);
  return {
    ...fit,
    frequencyHz: note.frequencyHz + gain * (fit.frequencyHz - note.frequencyHz),
    stretch: note.stretch + gain * (fit.stretch - note.stretch),
    variance: (1 - gain) * predictedVariance,
    missScore: Math.max(0, note.missScore - MISS_SCORE_DECREMENT),
  };
}

function isContinuation(note: TrackedNote, fit: StringFit, analysis: FrameAnalysis): boolean {
  const powerShare = fit.power / analysis.framePower;
  if (analysis.isSilent || powerShare > MAX_POWER_SHARE) return false;
  const offset = Math.abs(fit.frequencyHz / note.frequencyHz - 1);
  return powerShare >= DOMINANT_POWER_SHARE || offset <= MAX_WEAK_FIT_OFFSET;
}

/**
 * Follows `note` into the next frame by its own partials, so that it cannot jump an octave or onto
 * the hum in `roomPeaks` as it fades. Returns null once it has ended.
 */
export function followNote(
  note: TrackedNote,
  analysis: FrameAnalysis,
  roomPeaks: readonly SpectralPeak[],
): TrackedNote | null {
  const peaks = subtractPeaks(analysis.peaks, roomPeaks, {
    gain: ROOM_SUBTRACTION_GAIN,
    toleranceHz: analysis.resolutionHz,
  });
  const fit = fitStringModel(peaks, note);
  if (fit && isContinuation(note, fit, analysis)) return applyFit(note, fit);
  const missScore = note.missScore + 1;
  return missScore > MAX_MISS_SCORE ? null : { ...note, power: 0, missScore };
}
