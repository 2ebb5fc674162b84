// A pitch is a MIDI note number. Stored note names use "#" and "b"; displayed ones use ♯ and ♭.
import * as Midi from "@tonaljs/midi";
import * as Note from "@tonaljs/note";
import { createRange } from "@/lib/common/math";

export type AccidentalStyle = "sharps" | "flats";

export const STANDARD_A4_HZ = 440;
const A4_PITCH = 69;

export const PITCH_CLASSES = createRange(0, 11);

/** Returns 0 for C up to 11 for B. */
export function getPitchClass(pitch: number): number {
  return ((pitch % 12) + 12) % 12;
}

export function getNotePitchClass(noteName: string): number {
  return Note.get(noteName).chroma;
}

/** Parses a name with an octave, such as "E2" or "Bb3"; returns null for anything else. */
export function parsePitchName(pitchName: string): number | null {
  return Note.get(pitchName).midi ?? null;
}

/** Returns the stored name of `pitch`, such as "F#2". */
export function getPitchName(pitch: number, accidentalStyle: AccidentalStyle): string {
  return Midi.midiToNoteName(pitch, { sharps: accidentalStyle === "sharps" });
}

/** Formats a stored note name for display: "Bb3" becomes "B♭3". */
export function formatNoteName(noteName: string): string {
  return noteName.charAt(0) + noteName.slice(1).replace(/#/g, "♯").replace(/b/g, "♭");
}

/** Formats `pitch` with its octave, such as "F♯2". */
export function formatPitch(pitch: number, accidentalStyle: AccidentalStyle): string {
  return formatNoteName(getPitchName(pitch, accidentalStyle));
}

/** Formats `pitch` without its octave, such as "F♯". */
export function formatPitchClass(pitch: number, accidentalStyle: AccidentalStyle): string {
  const options = { sharps: accidentalStyle === "sharps", pitchClass: true };
  return formatNoteName(Midi.midiToNoteName(getPitchClass(pitch), options));
}

export function convertPitchToHz(pitch: number, a4Hz: number = STANDARD_A4_HZ): number {
  return a4Hz * 2 ** ((pitch - A4_PITCH) / 12);
}

/** Returns a fractional pitch: 69.5 is 50 cents above A4. */
export function convertHzToPitch(frequencyHz: number, a4Hz: number = STANDARD_A4_HZ): number {
  return A4_PITCH + 12 * Math.log2(frequencyHz / a4Hz);
}
