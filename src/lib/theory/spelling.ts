// Note names are stored names without an octave ("Bb"). Intervals are tonal's ("3m").
import * as Interval from "@tonaljs/interval";
import * as Note from "@tonaljs/note";
import { computeSum } from "@/lib/common/math";
import { formatDegree } from "@/lib/instrument/degree";
import {
  type AccidentalStyle,
  formatNoteName,
  formatPitchClass,
  getNotePitchClass,
  getPitchClass,
  PITCH_CLASSES,
} from "@/lib/instrument/pitch";

export const KEY_MODES = ["major", "minor"] as const;
export type KeyMode = (typeof KEY_MODES)[number];

/** A scale, chord or interval on a root. */
export interface NoteSet {
  root: string;
  intervals: readonly string[];
}

export const DIATONIC_NOTE_COUNT = 7;

export const KEY_INTERVALS: Record<KeyMode, readonly string[]> = {
  major: ["1P", "2M", "3M", "4P", "5P", "6M", "7M"],
  minor: ["1P", "2M", "3m", "4P", "5P", "6m", "7m"],
};

/** The usual interval for each semitone count. */
export const CHROMATIC_INTERVALS = "1P 2m 2M 3m 3M 4P 5d 5P 6m 6M 7m 7M".split(" ");

/** The usual tonic of each key, indexed by pitch class. */
export const TONICS: Record<KeyMode, readonly string[]> = {
  major: ["C", "Db", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"],
  minor: ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "G#", "A", "Bb", "B"],
};

export function isTonicName(name: unknown): name is string {
  return typeof name === "string" && /^[A-G][#b]?$/.test(name);
}

export function getSemitoneCount(interval: string): number {
  return Interval.get(interval).semitones;
}

export function listPitchClasses({ root, intervals }: NoteSet): number[] {
  const rootPitchClass = getNotePitchClass(root);
  return intervals.map((interval) => getPitchClass(rootPitchClass + Interval.get(interval).chroma));
}

/** The intervals that are spelled from a minor key's tonic, unless there is also a major 3rd. */
const MINOR_MODE_INTERVALS = ["2m", "3m", "6m"];

export function getKeyMode(intervals: readonly string[]): KeyMode {
  const hasMinorInterval = MINOR_MODE_INTERVALS.some((interval) => intervals.includes(interval));
  return hasMinorInterval && !intervals.includes("3M") ? "minor" : "major";
}

/** False for the altered scale, whose seven notes include two 2nds and no 4th. */
function hasEachDegreeOnce(intervals: readonly string[]): boolean {
  return (
    intervals.length === DIATONIC_NOTE_COUNT &&
    intervals.every((interval, index) => Interval.get(interval).step === index)
  );
}

function countAccidentals(root: string, intervals: readonly string[]): number {
  return computeSum(
    intervals.map((interval) => Math.abs(Note.get(Note.transpose(root, interval)).alt)),
  );
}

/** Puts `intervals` on `tonic`, or on its enharmonic if that has fewer accidentals: C♯ minor. */
export function createNoteSet(tonic: string, intervals: readonly string[]): NoteSet {
  const keyIntervals = hasEachDegreeOnce(intervals)
    ? intervals
    : KEY_INTERVALS[getKeyMode(intervals)];
  const enharmonic = Note.enharmonic(tonic);
  const isEnharmonicSimpler =
    countAccidentals(enharmonic, keyIntervals) < countAccidentals(tonic, keyIntervals);
  return { root: isEnharmonicSimpler ? enharmonic : tonic, intervals };
}

/** Transposes `root`, replacing a double sharp or double flat with its enharmonic. */
export function transposeNote(root: string, interval: string): string {
  const noteName = Note.transpose(root, interval);
  return Math.abs(Note.get(noteName).alt) > 1 ? Note.simplify(noteName) : noteName;
}

/** A scale with each degree once keeps double accidentals, so that no letter is used twice. */
export function spellNotes({ root, intervals }: NoteSet): string[] {
  const transpose = hasEachDegreeOnce(intervals) ? Note.transpose : transposeNote;
  return intervals.map((interval) => transpose(root, interval));
}

/** Formats the notes of `noteSet`, such as "F G A B♭ C D E". */
export function formatNotes(noteSet: NoteSet): string {
  return spellNotes(noteSet).map(formatNoteName).join(" ");
}

export function formatFormula(intervals: readonly string[]): string {
  return intervals.map(formatDegree).join(" ");
}

/**
 * Returns display names indexed by pitch class. Notes outside `noteSet` follow its key signature,
 * or `fallbackStyle` if that is empty.
 */
export function createNoteLabels(noteSet: NoteSet, fallbackStyle: AccidentalStyle): string[] {
  const keyIntervals = KEY_INTERVALS[getKeyMode(noteSet.intervals)];
  const keyNotes = spellNotes({ root: noteSet.root, intervals: keyIntervals });
  const signature = computeSum(keyNotes.map((noteName) => Note.get(noteName).alt));
  const signatureStyle = signature > 0 ? "sharps" : "flats";
  const style = signature === 0 ? fallbackStyle : signatureStyle;

  const labels = PITCH_CLASSES.map((pitchClass) => formatPitchClass(pitchClass, style));
  for (const noteName of spellNotes(noteSet)) {
    labels[getNotePitchClass(noteName)] = formatNoteName(noteName);
  }
  return labels;
}

/** Returns scale degrees from the root of `noteSet`, indexed by pitch class. */
export function createDegreeLabels({ root, intervals }: NoteSet): string[] {
  return PITCH_CLASSES.map((pitchClass) => {
    const semitones = getPitchClass(pitchClass - getNotePitchClass(root));
    const ownInterval = intervals.find((interval) => Interval.get(interval).chroma === semitones);
    return formatDegree(ownInterval ?? CHROMATIC_INTERVALS[semitones]);
  });
}
