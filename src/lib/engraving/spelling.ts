// A spelling is a position on the line of fifths: … B♭ -2, F -1, C 0, G 1 … F♯ 6 …
import { getPitchClass } from "@/lib/instrument/pitch";
import type { KeySignature } from "@/lib/score/types";

interface SpelledPitch {
  /** One of STEPS. */
  step: string;
  /** In semitones: 1 is a sharp and -1 a flat. */
  alter: number;
  octave: number;
}

export const STEPS = "CDEFGAB";
const STEPS_BY_FIFTHS = "FCGDAEB";
const E_SHARP_FIFTHS = 11;
const C_FLAT_FIFTHS = -7;

/** Returns the alteration that the signature of `key` gives to `step`. */
export function getKeyAlteration(step: string, key: KeySignature): number {
  return Math.floor((key.fifths + 6 - STEPS_BY_FIFTHS.indexOf(step)) / 7);
}

function chooseFifths(pitch: number, key: KeySignature): number {
  // C major takes the twelve spellings from E♭ to G♯, and A minor those from B♭ to D♯.
  const flattestFifths = key.fifths - (key.mode === "major" ? 3 : 2);
  const fifths = flattestFifths + getPitchClass(pitch * 7 - flattestFifths);
  const fifthsFromKey = fifths - key.fifths;
  const isLeadingNote = key.mode === "minor" && fifthsFromKey === 8;
  if ((fifthsFromKey >= -1 && fifthsFromKey <= 5) || isLeadingNote) return fifths;
  // Other notes outside the key read more easily as F than as E♯, and as B than as C♭.
  if (fifths >= E_SHARP_FIFTHS) return fifths - 12;
  return fifths <= C_FLAT_FIFTHS ? fifths + 12 : fifths;
}

export function spellPitch(pitch: number, key: KeySignature): SpelledPitch {
  const fifthsFromF = chooseFifths(pitch, key) + 1;
  const alter = Math.floor(fifthsFromF / 7);
  return {
    step: STEPS_BY_FIFTHS[fifthsFromF - alter * 7],
    alter,
    octave: Math.floor((pitch - alter) / 12) - 1,
  };
}
