import { findPeriodicity } from "./autocorrelation";
import type { FrameAnalysis } from "./frameAnalyzer";
import { isMainsHum, isPluckedNote, isSustainedNote, type NoteEvidence } from "./noteEvidence";
import { fitStringModel, type StringFit } from "./partialFit";
import { type SpectralPeak, subtractPeaks } from "./peaks";

/** Pick noise and body transients mask the string until this long after an attack. */
const MIN_PLUCK_AGE_SEC = 0.075;
/** An attack that has led to no note by this time was not a pluck. */
export const MAX_PLUCK_AGE_SEC = 0.45;
/** Attacks closer than this, such as the pick's scrape and the string's release, are one pluck. */
const MIN_PLUCK_INTERVAL_SEC = 0.15;
/** Less than 1, so that a string plucked again while it rings keeps all of its partials. */
const RINGING_SUBTRACTION_GAIN = 0.8;

/** About 20 cents and 4 cents, from one frame to the next. */
const SIMILAR_FREQUENCY_TOLERANCE = 0.012;
const STEADY_FREQUENCY_TOLERANCE = 0.0025;

/** A tracked note with this share of the power leaves too little for another to replace it. */
const UNCONTESTED_POWER_SHARE = 0.5;

/** About 5 dB a second. */
const RECENT_POWER_DECAY_PER_FRAME = 0.95;

interface DetectedNote {
  fit: StringFit;
  /** False for a slide, or for a tone that began before the capture. */
  hasAttack: boolean;
}

interface ReferencePowers {
  /** The power of the note that is being tracked, or 0. */
  trackedPower: number;
  roomPower: number;
}

/** Returns a note in the frame that establishes it, and otherwise null. */
type DetectNote = (analysis: FrameAnalysis, references: ReferencePowers) => DetectedNote | null;

/** Creates a counter of consecutive frequencies that are each within `tolerance` of the last. */
function createRunCounter(tolerance: number): (frequencyHz: number | undefined) => number {
  let previousHz: number | undefined;
  let runLength = 0;
  return (frequencyHz) => {
    const isClose =
      frequencyHz && previousHz && Math.abs(frequencyHz / previousHz - 1) <= tolerance;
    runLength = isClose ? runLength + 1 : 1;
    previousHz = frequencyHz;
    return runLength;
  };
}

/** Creates a filter that removes what rang before a recent attack, or without one, mains hum. */
function createBackgroundFilter(): (analysis: FrameAnalysis) => SpectralPeak[] {
  let settledPeaks: SpectralPeak[] = [];
  let ringingPeaks: SpectralPeak[] = [];
  return ({ peaks, resolutionHz, hasAttack, attackAgeSec }) => {
    if (hasAttack) ringingPeaks = settledPeaks;
    if (attackAgeSec > MIN_PLUCK_INTERVAL_SEC) settledPeaks = peaks;
    if (attackAgeSec > MAX_PLUCK_AGE_SEC) {
      return peaks.filter((peak) => !isMainsHum(peak.frequencyHz));
    }
    return subtractPeaks(peaks, ringingPeaks, {
      gain: RINGING_SUBTRACTION_GAIN,
      toleranceHz: resolutionHz,
    });
  };
}

/** Creates the detector that decides when a periodic sound is a newly played note. */
export function createNoteDetector(): DetectNote {
  const removeBackground = createBackgroundFilter();
  const countSimilarFrames = createRunCounter(SIMILAR_FREQUENCY_TOLERANCE);
  const countSteadyFrames = createRunCounter(STEADY_FREQUENCY_TOLERANCE);
  let isAttackPending = false;
  let recentPower = 0;
  let maxNotePower = 0;

  return (analysis, { trackedPower, roomPower }) => {
    const { framePower, attackAgeSec } = analysis;
    recentPower = Math.max(framePower, recentPower * RECENT_POWER_DECAY_PER_FRAME);
    isAttackPending = (isAttackPending || analysis.hasAttack) && attackAgeSec <= MAX_PLUCK_AGE_SEC;
    if (analysis.hasAttack) maxNotePower = 0;

    const peaks = removeBackground(analysis);
    const mayHoldNewNote = isAttackPending || trackedPower < UNCONTESTED_POWER_SHARE * framePower;
    const periodicity = mayHoldNewNote ? findPeriodicity(peaks, analysis.resolutionHz) : null;
    const fit = periodicity && fitStringModel(peaks, { ...periodicity, stretch: 0 });
    const similarFrameCount = countSimilarFrames(fit?.frequencyHz);
    const steadyFrameCount = countSteadyFrames(fit?.frequencyHz);
    if (!fit || analysis.isSilent || attackAgeSec < MIN_PLUCK_AGE_SEC) return null;

    maxNotePower = Math.max(maxNotePower, fit.power);
    const evidence: NoteEvidence = {
      frequencyHz: fit.frequencyHz,
      harmonics: fit.harmonics,
      clarity: periodicity.clarity,
      powerShare: periodicity.power / framePower,
      prominence: periodicity.power / roomPower,
      recentPowerRatio: Math.min(periodicity.power, framePower) / recentPower,
      trackedPowerRatio: fit.power / trackedPower,
      decayRatio: fit.power / maxNotePower,
      similarFrameCount,
      steadyFrameCount,
    };
    const hasAttack = isAttackPending;
    if (!(hasAttack && isPluckedNote(evidence)) && !isSustainedNote(evidence)) return null;
    isAttackPending = false;
    return { fit, hasAttack };
  };
}
