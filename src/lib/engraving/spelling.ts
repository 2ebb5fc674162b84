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
const TRITONE_FIFTHS = 6;
/** Where a run of twelve spellings may start relative to the key, most usual first. */
const FLATTEST_FIFTHS_OFFSETS = [-3, -2, -4, -1, -5, 0, -6, 1, -7, -8];

/** Returns the alteration that the signature of `key` gives to `step`. */
export function getKeyAlteration(step: string, key: KeySignature): number {
  return Math.floor((key.fifths + 6 - STEPS_BY_FIFTHS.indexOf(step)) / 7);
}

/** Returns the spelling of `pitch` among the twelve that start at `flattestFifths`. */
function getFifthsFrom(flattestFifths: number, pitch: number): number {
  return flattestFifths + getPitchClass(pitch * 7 - flattestFifths);
}

function chooseFifths(pitch: number, key: KeySignature): number {
  // C major takes the twelve spellings from E♭ to G♯, and A minor those from B♭ to D♯.
  const fifths = getFifthsFrom(key.fifths - (key.mode === "major" ? 3 : 2), pitch);
  const fifthsFromKey = fifths - key.fifths;
  const isLeadingNote = key.mode === "minor" && fifthsFromKey === 8;
  if ((fifthsFromKey >= -1 && fifthsFromKey <= 5) || isLeadingNote) return fifths;
  // Other notes outside the key read more easily as F than as E♯, and as B than as C♭.
  if (fifths >= E_SHARP_FIFTHS) return fifths - 12;
  return fifths <= C_FLAT_FIFTHS ? fifths + 12 : fifths;
}

function getSpan(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Keeps the notes of a chord close together, so that B major has D♯ and F minor has A♭. */
function chooseChordFifths(pitches: readonly number[], key: KeySignature): number[] {
  let bestSpelling = pitches.map((pitch) => chooseFifths(pitch, key));
  if (getSpan(bestSpelling) <= TRITONE_FIFTHS) return bestSpelling;
  for (const offset of FLATTEST_FIFTHS_OFFSETS) {
    const spelling = pitches.map((pitch) => getFifthsFrom(key.fifths + offset, pitch));
    if (getSpan(spelling) < getSpan(bestSpelling)) bestSpelling = spelling;
  }
  return bestSpelling;
}

/** Spells `pitches`, which sound together. */
export function spellPitches(pitches: readonly number[], key: KeySignature): SpelledPitch[] {
  return chooseChordFifths(pitches, key).map((fifths, index) => {
    const alter = Math.floor((fifths + 1) / 7);
    const octave = Math.floor((pitches[index] - alter) / 12) - 1;
    return { step: STEPS_BY_FIFTHS[fifths + 1 - alter * 7], alter, octave };
  });
}

export function spellPitch(pitch: number, key: KeySignature): SpelledPitch {
  return spellPitches([pitch], key)[0];
}
