import { z } from "zod";
import builtInTunings from "@/data/tunings.json";
import { type Instrument, MAX_STRING_COUNT, MIN_STRING_COUNT } from "./geometry";
import { formatNoteName, parsePitchName } from "./pitch";

export interface Tuning {
  id: string;
  name: string;
  builtIn: boolean;
  /** Pitch names such as "E2", lowest string first, in the order that players write them. */
  strings: string[];
}

/** C0 and B5, the range of an open string. */
export const MIN_OPEN_PITCH = 12;
export const MAX_OPEN_PITCH = 83;

/** C3, the top string of a six-string bass. */
const HIGHEST_BASS_OPEN_PITCH = 48;

export const BUILT_IN_TUNINGS: readonly Tuning[] = builtInTunings.map((tuning) => ({
  ...tuning,
  builtIn: true,
}));

export const STANDARD_TUNING: Tuning = BUILT_IN_TUNINGS[0];
export const BASS_TUNING: Tuning = findTuning(BUILT_IN_TUNINGS, "bass");

export function isOpenPitchName(pitchName: string): boolean {
  const pitch = parsePitchName(pitchName);
  return pitch !== null && pitch >= MIN_OPEN_PITCH && pitch <= MAX_OPEN_PITCH;
}

export const tuningSchema: z.ZodType<Tuning> = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  builtIn: z.boolean(),
  strings: z.array(z.string().refine(isOpenPitchName)).min(MIN_STRING_COUNT).max(MAX_STRING_COUNT),
});

/** Returns the tuning with `tuningId`, or standard tuning when `tunings` has none. */
export function findTuning(tunings: readonly Tuning[], tuningId: string): Tuning {
  return tunings.find((tuning) => tuning.id === tuningId) ?? STANDARD_TUNING;
}

/** Returns the open-string pitches of `tuning`, string 1 (the highest) first. */
export function getOpenPitches(tuning: Tuning): number[] {
  const pitches = tuning.strings.map((pitchName) => {
    const pitch = parsePitchName(pitchName);
    if (pitch === null) throw new Error(`Tuning "${tuning.id}" has invalid pitch "${pitchName}"`);
    return pitch;
  });
  return pitches.reverse();
}

/** Returns the first of `tunings` whose strings are `openPitches`, string 1 first. */
export function findTuningByPitches(
  tunings: readonly Tuning[],
  openPitches: readonly number[],
): Tuning | undefined {
  return tunings.find((tuning) => getOpenPitches(tuning).join() === openPitches.join());
}

export function createInstrument(tuning: Tuning, capo: number = 0): Instrument {
  return { openPitches: getOpenPitches(tuning), capo };
}

export function isBassInstrument(instrument: Instrument): boolean {
  return Math.max(...instrument.openPitches) <= HIGHEST_BASS_OPEN_PITCH;
}

export function isBassTuning(tuning: Tuning): boolean {
  return isBassInstrument(createInstrument(tuning));
}

/** Formats the strings of `tuning` without octaves, such as "D A D F♯ A D". */
export function formatTuningNotes(tuning: Tuning): string {
  return tuning.strings.map((pitchName) => formatNoteName(pitchName.slice(0, -1))).join(" ");
}
