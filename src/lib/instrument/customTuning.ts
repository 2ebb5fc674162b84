import { MAX_STRING_COUNT, MIN_STRING_COUNT } from "./geometry";
import { type AccidentalStyle, getPitchClass, getPitchName, parsePitchName } from "./pitch";
import { isOpenPitchName, MIN_OPEN_PITCH, type Tuning } from "./tuning";

export const MAX_TUNING_NAME_LENGTH = 40;
const FOURTH_SEMITONES = 5;

export type TuningNameError = "nameMissing" | "nameTooLong" | "nameTaken";
export type TuningStringsError = "tooFewStrings" | "tooManyStrings" | "noteOutOfRange";

function normalizeName(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}

function isNameTaken(name: string, tunings: readonly Tuning[]): boolean {
  return tunings.some((tuning) => normalizeName(tuning.name) === normalizeName(name));
}

/** Names are compared without case and outer spaces. Returns null for a valid name. */
export function validateTuningName(
  name: string,
  otherTunings: readonly Tuning[],
): TuningNameError | null {
  const { length } = name.trim();
  if (length === 0) return "nameMissing";
  if (length > MAX_TUNING_NAME_LENGTH) return "nameTooLong";
  return isNameTaken(name, otherTunings) ? "nameTaken" : null;
}

/** Returns null for 4 to 7 pitch names from C0 to B5. */
export function validateTuningStrings(strings: readonly string[]): TuningStringsError | null {
  if (strings.length < MIN_STRING_COUNT) return "tooFewStrings";
  if (strings.length > MAX_STRING_COUNT) return "tooManyStrings";
  return strings.every(isOpenPitchName) ? null : "noteOutOfRange";
}

/** Returns `name`, numbered as "Name (2)" if one of `tunings` already has it. */
export function createUniqueTuningName(name: string, tunings: readonly Tuning[]): string {
  let uniqueName = name;
  for (let copyNumber = 2; isNameTaken(uniqueName, tunings); copyNumber++) {
    uniqueName = `${name.trim()} (${copyNumber})`;
  }
  return uniqueName;
}

interface NoteAndOctave {
  /** 0 for C up to 11 for B. */
  pitchClass: number;
  octave: number;
}

function parseOpenPitch(pitchName: string): number {
  const pitch = parsePitchName(pitchName);
  if (pitch === null) throw new Error(`Invalid pitch name "${pitchName}"`);
  return pitch;
}

export function splitPitchName(pitchName: string): NoteAndOctave {
  const pitch = parseOpenPitch(pitchName);
  return { pitchClass: getPitchClass(pitch), octave: Math.floor(pitch / 12) - 1 };
}

export function joinPitchName(
  { pitchClass, octave }: NoteAndOctave,
  accidentalStyle: AccidentalStyle,
): string {
  return getPitchName(12 * (octave + 1) + pitchClass, accidentalStyle);
}

/** Adds a string a fourth below the lowest, as extended-range guitars and basses do. */
export function addLowestString(
  strings: readonly string[],
  accidentalStyle: AccidentalStyle,
): string[] {
  const pitch = Math.max(MIN_OPEN_PITCH, parseOpenPitch(strings[0]) - FOURTH_SEMITONES);
  return [getPitchName(pitch, accidentalStyle), ...strings];
}
