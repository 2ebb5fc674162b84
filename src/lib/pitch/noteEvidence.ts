// The rules that distinguish a played string from speech, transients, hum and resonances.

export interface NoteEvidence {
  frequencyHz: number;
  harmonics: readonly number[];
  clarity: number;
  /** The note's power over the last frame's. It exceeds 1 for a decaying sound. */
  powerShare: number;
  /** The note's power over the room's, as last measured with nothing playing. */
  prominence: number;
  /** The note's power over that of the loudest recent sound. */
  recentPowerRatio: number;
  /** The note's power over that of the note being tracked; Infinity if there is none. */
  trackedPowerRatio: number;
  /** The note's power over its own greatest since the attack. A string decays; hum does not. */
  decayRatio: number;
  /** Consecutive frames with about this frequency. A hard pluck starts sharp and settles. */
  similarFrameCount: number;
  /** Consecutive frames with almost exactly this frequency, which a voice does not hold. */
  steadyFrameCount: number;
}

/** A sound that has stopped, such as a click, is still in the window but not in the last frame. */
const MAX_POWER_SHARE = 6;
/** 12 dB. */
const MIN_PLUCK_PROMINENCE = 16;

/** The less clear a plucked note is, the longer it must hold. */
const PLUCK_THRESHOLDS = [
  { clarity: 0.7, powerShare: 0.4, similarFrameCount: 2 },
  { clarity: 0.5, powerShare: 0.25, similarFrameCount: 3 },
];

const SUSTAIN_THRESHOLDS = {
  clarity: 0.7,
  powerShare: 0.5,
  recentPowerRatio: 0.15,
  trackedPowerRatio: 4,
  steadyFrameCount: 6,
};

const MAINS_HUM_FREQUENCIES_HZ = [50, 60, 100, 120, 150, 180];
const MAINS_HUM_TOLERANCE = 0.006;
/** A sound at a hum frequency is a string only once it has lost half a decibel. */
const MAX_HUM_DECAY_RATIO = 0.9;

export function isMainsHum(frequencyHz: number): boolean {
  return MAINS_HUM_FREQUENCIES_HZ.some(
    (humHz) => Math.abs(frequencyHz / humHz - 1) < MAINS_HUM_TOLERANCE,
  );
}

/**
 * Two strings share a period far below both. A fourth or a fifth fills only the multiples of 2 and
 * 3 in its series, and a third leaves out the first three, so one string has a harmonic of each set.
 */
const SINGLE_STRING_HARMONIC_SETS = [
  [1, 5, 7],
  [1, 2, 3],
];

function isOneSoundingString({ harmonics, powerShare }: NoteEvidence): boolean {
  return (
    powerShare <= MAX_POWER_SHARE &&
    SINGLE_STRING_HARMONIC_SETS.every((set) => set.some((harmonic) => harmonics.includes(harmonic)))
  );
}

/** Tests a sound that has just begun with an attack. */
export function isPluckedNote(evidence: NoteEvidence): boolean {
  return (
    isOneSoundingString(evidence) &&
    evidence.prominence >= MIN_PLUCK_PROMINENCE &&
    (!isMainsHum(evidence.frequencyHz) || evidence.decayRatio <= MAX_HUM_DECAY_RATIO) &&
    PLUCK_THRESHOLDS.some(
      (threshold) =>
        evidence.clarity >= threshold.clarity &&
        evidence.powerShare >= threshold.powerShare &&
        evidence.similarFrameCount >= threshold.similarFrameCount,
    )
  );
}

/** The slower test that needs no attack: for a slide, a soft note or a tone already sounding. */
export function isSustainedNote(evidence: NoteEvidence): boolean {
  return (
    isOneSoundingString(evidence) &&
    evidence.clarity >= SUSTAIN_THRESHOLDS.clarity &&
    evidence.powerShare >= SUSTAIN_THRESHOLDS.powerShare &&
    evidence.recentPowerRatio >= SUSTAIN_THRESHOLDS.recentPowerRatio &&
    evidence.trackedPowerRatio >= SUSTAIN_THRESHOLDS.trackedPowerRatio &&
    evidence.steadyFrameCount >= SUSTAIN_THRESHOLDS.steadyFrameCount &&
    !isMainsHum(evidence.frequencyHz)
  );
}
