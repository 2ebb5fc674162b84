import {
  type AccidentalStyle,
  formatNoteName,
  formatPitch,
  parsePitchName,
} from "@/lib/instrument/pitch";
import type { Tuning } from "@/lib/instrument/tuning";

/** Formats `pitch` as `tuning` spells it, so that an E♭ string never reads D♯. */
export function formatPitchInTuning(
  pitch: number,
  tuning: Tuning,
  accidentalStyle: AccidentalStyle,
): string {
  const stringName = tuning.strings.find((pitchName) => parsePitchName(pitchName) === pitch);
  return stringName ? formatNoteName(stringName) : formatPitch(pitch, accidentalStyle);
}

/** Formats the open note of `string`, where string 1 is the highest. */
export function formatOpenString(tuning: Tuning, string: number): string {
  return formatNoteName(tuning.strings[tuning.strings.length - string]);
}
