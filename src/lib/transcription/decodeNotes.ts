// Decides which onset peaks are played notes, and which are overtones, ringing strings or noise.
import { clampToRange } from "@/lib/common/math";
import { getPitchRange } from "@/lib/formats/conversion/chooseInstrument";
import type { Instrument } from "@/lib/instrument/geometry";
import { type Activations, getFrameTimeSec } from "./activations";
import { getActivation, listOnsetPeaks, type OnsetPeak } from "./onsetPeaks";
import type { DecodedNote } from "./types";

/** The semitones from a fundamental to its second to fifth harmonics. */
const OVERTONE_INTERVALS = new Set([12, 19, 24, 28]);
const SIMULTANEOUS_FRAME_COUNT = 4;
/** About two seconds to each side. */
const PASSAGE_FRAME_COUNT = 170;

// Thresholds and adjustments, all on the scale of OnsetPeak.strength.
/** Room noise, hum and distant speech stay below this; a take with no stronger peak is empty. */
const PLAYING_STRENGTH = 1.35;
const CLEAR_STRENGTH = 1.05;
/** The notes of a chord mask each other, so the threshold falls as a passage holds more chords. */
const MELODY_THRESHOLD = 1.25;
const CHORD_THRESHOLD = 1;
const CHORD_TONE_BONUS = 0.05;
const MAX_CHORD_TONE_COUNT = 2;
const OVERTONE_PENALTY = 0.4;
/** A small microphone weakens a low fundamental, which may trail its overtone by this much. */
const FUNDAMENTAL_MARGIN = 0.25;
const SEMITONE_PENALTY = 0.3;
const REPEAT_PENALTY = 0.15;
const EXTRA_REPEAT_PENALTY = 0.1;
/** The model is less sure of notes in a bass's range. */
const BASS_BONUS = { highestPitch: 43, perSemitone: 0.02, maximum: 0.2 };

const RELEASE_ACTIVATION = 0.25;
const RELEASE_FRAME_COUNT = 5;
/** An onset peak lags the attack by about half a frame. */
const PEAK_DELAY_SEC = 0.005;

/** Lists, for each of the time-ordered `peaks`, the index range of those within `frameCount`. */
function listNeighborRanges(peaks: readonly OnsetPeak[], frameCount: number): [number, number][] {
  let start = 0;
  let end = 0;
  return peaks.map(({ frameIndex }) => {
    while (peaks[start].frameIndex < frameIndex - frameCount) start++;
    while (end < peaks.length && peaks[end].frameIndex <= frameIndex + frameCount) end++;
    return [start, end];
  });
}

/** Counts the clear notes among `neighbors` that must come from another string than `peak`. */
function countChordTones(peak: OnsetPeak, neighbors: readonly OnsetPeak[]): number {
  return neighbors.filter(({ pitch, strength }) => {
    const interval = Math.abs(pitch - peak.pitch);
    return strength >= CLEAR_STRENGTH && interval > 1 && !OVERTONE_INTERVALS.has(interval);
  }).length;
}

/** Returns, for each peak, the fraction of the clear peaks in its passage that belong to a chord. */
function listChordFractions(
  peaks: readonly OnsetPeak[],
  chordToneCounts: readonly number[],
): number[] {
  const clearTotals = [0];
  const chordTotals = [0];
  peaks.forEach(({ strength }, index) => {
    const isClear = strength >= CLEAR_STRENGTH;
    clearTotals.push(clearTotals[index] + Number(isClear));
    chordTotals.push(chordTotals[index] + Number(isClear && chordToneCounts[index] > 0));
  });
  return listNeighborRanges(peaks, PASSAGE_FRAME_COUNT).map(
    ([start, end]) =>
      (chordTotals[end] - chordTotals[start]) / Math.max(1, clearTotals[end] - clearTotals[start]),
  );
}

/** A ringing string often gets a false onset when it swells or when another string is struck. */
function getRepeatPenalty(peak: OnsetPeak, strongerPeaks: readonly OnsetPeak[]): number {
  if (!peak.isRepeat) return 0;
  let penalty = REPEAT_PENALTY;
  if (!peak.hasAttack) penalty += EXTRA_REPEAT_PENALTY;
  if (strongerPeaks.some(({ isRepeat }) => !isRepeat)) penalty += EXTRA_REPEAT_PENALTY;
  return penalty;
}

function isPossibleOvertone(peak: OnsetPeak, neighbors: readonly OnsetPeak[]): boolean {
  return neighbors.some(
    ({ pitch, strength }) =>
      OVERTONE_INTERVALS.has(peak.pitch - pitch) && strength + FUNDAMENTAL_MARGIN > peak.strength,
  );
}

/** Chords double their notes at the octave and the twelfth, so in a chord the penalty is lower. */
function getOvertonePenalty(neighbors: readonly OnsetPeak[], chordFraction: number): number {
  const isChord = neighbors.some(
    (peak) => peak.strength >= CLEAR_STRENGTH && countChordTones(peak, neighbors) > 0,
  );
  return OVERTONE_PENALTY * (isChord ? 1 - chordFraction : 1);
}

function getBassBonus(pitch: number): number {
  const { highestPitch, perSemitone, maximum } = BASS_BONUS;
  return clampToRange((highestPitch - pitch) * perSemitone, 0, maximum);
}

/** Returns the strength that `peak` needs to count as a note. */
function getThreshold(
  peak: OnsetPeak,
  neighbors: readonly OnsetPeak[],
  chordFraction: number,
): number {
  const strongerPeaks = neighbors.filter(({ strength }) => strength > peak.strength);
  let threshold = MELODY_THRESHOLD + (CHORD_THRESHOLD - MELODY_THRESHOLD) * chordFraction;
  threshold -= CHORD_TONE_BONUS * Math.min(MAX_CHORD_TONE_COUNT, countChordTones(peak, neighbors));
  threshold -= getBassBonus(peak.pitch);
  threshold += getRepeatPenalty(peak, strongerPeaks);
  if (isPossibleOvertone(peak, neighbors))
    threshold += getOvertonePenalty(neighbors, chordFraction);
  if (strongerPeaks.some(({ pitch }) => Math.abs(pitch - peak.pitch) === 1)) {
    threshold += SEMITONE_PENALTY;
  }
  return threshold;
}

function selectPlayedPeaks(peaks: readonly OnsetPeak[]): OnsetPeak[] {
  if (!peaks.some(({ pitch, strength }) => strength + getBassBonus(pitch) >= PLAYING_STRENGTH))
    return [];
  const neighborLists = listNeighborRanges(peaks, SIMULTANEOUS_FRAME_COUNT).map(([start, end]) =>
    peaks.slice(start, end),
  );
  const chordToneCounts = peaks.map((peak, index) => countChordTones(peak, neighborLists[index]));
  const chordFractions = listChordFractions(peaks, chordToneCounts);
  return peaks.filter(
    (peak, index) =>
      peak.strength >= getThreshold(peak, neighborLists[index], chordFractions[index]),
  );
}

/** Returns the frame at which the note that starts at `peak` has faded, or else `maxFrameIndex`. */
function findReleaseFrame(notes: Float32Array, peak: OnsetPeak, maxFrameIndex: number): number {
  let releaseIndex = peak.frameIndex + RELEASE_FRAME_COUNT;
  for (let index = releaseIndex; index < maxFrameIndex; index++) {
    if (getActivation(notes, index, peak.pitch) >= RELEASE_ACTIVATION) releaseIndex = index + 1;
    else if (index - releaseIndex >= RELEASE_FRAME_COUNT) break;
  }
  return releaseIndex;
}

/** Decodes the notes that `instrument` can play, in time order. Silence or noise gives none. */
export function decodeNotes(activations: Activations, instrument: Instrument): DecodedNote[] {
  const peaks = selectPlayedPeaks(listOnsetPeaks(activations, getPitchRange(instrument)));
  const nextOnsetByPitch = new Map<number, number>();
  const notes: DecodedNote[] = [];
  for (const peak of peaks.reverse()) {
    const maxFrameIndex = nextOnsetByPitch.get(peak.pitch) ?? activations.levelsDb.length;
    const releaseFrameIndex = findReleaseFrame(activations.notes, peak, maxFrameIndex);
    nextOnsetByPitch.set(peak.pitch, peak.frameIndex);
    notes.push({
      onsetSec: Math.max(0, getFrameTimeSec(activations, peak.frameIndex) - PEAK_DELAY_SEC),
      offsetSec: getFrameTimeSec(activations, releaseFrameIndex),
      pitch: peak.pitch,
      strength: peak.strength,
    });
  }
  return notes.reverse();
}
