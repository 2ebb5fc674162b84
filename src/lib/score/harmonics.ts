import { getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { getNotePitch } from "./pitches";
import type { Note } from "./types";

/** How far the natural harmonic over each fret sounds above the open string. */
const HARMONIC_SEMITONES_BY_FRET: Record<number, number> = {
  3: 31,
  4: 28,
  5: 24,
  7: 19,
  9: 28,
  12: 12,
  16: 28,
  19: 19,
  24: 24,
};

/** Returns the pitch that `note` is heard at before any bend, or its drum number. */
export function getSoundingPitch(note: Note, instrument: Instrument): number {
  if (!note.harmonic || note.drumPitch !== undefined) return getNotePitch(note, instrument);
  const fret = HARMONIC_SEMITONES_BY_FRET[note.fret] ?? note.fret;
  return getPitchAt(instrument, { string: note.string, fret });
}
