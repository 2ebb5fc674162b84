import type { Instrument } from "@/lib/instrument/geometry";
import { chooseStrings, type Placement } from "@/lib/instrument/stringChooser";
import type { Activations } from "./activations";
import { createChord, groupChords } from "./chords";
import { decodeNotes } from "./decodeNotes";
import type { DecodedNote, DetectedChord } from "./types";

/** A stronger note is kept even if it makes its chord hard to play. */
const MAX_LOW_CONFIDENCE_STRENGTH = 1.35;
const MAX_UNSTRETCHED_SPAN = 3;
const HIGHEST_COMMON_FRET = 12;
/** The difficulty of each fret of stretch beyond MAX_UNSTRETCHED_SPAN, and of a note with no string. */
const STRETCH_DIFFICULTY = 3;

/** Returns 0 for an ordinary shape, and more the wider it is or the higher up the neck. */
function getDifficulty(placement: Readonly<Placement>): number {
  const positions = placement.filter((position) => position !== null);
  const frets = positions.map(({ fret }) => fret).filter((fret) => fret > 0);
  const highestFret = Math.max(0, ...frets);
  const stretch = Math.max(0, highestFret - Math.min(...frets) - MAX_UNSTRETCHED_SPAN);
  return (
    Math.max(0, highestFret - HIGHEST_COMMON_FRET) +
    STRETCH_DIFFICULTY * (stretch + placement.length - positions.length)
  );
}

/** Creates a memoised function that returns the difficulty of the easiest shape for `notes`. */
function createDifficultyLookup(instrument: Instrument): (notes: readonly DecodedNote[]) => number {
  const cache = new Map<string, number>();
  return (notes) => {
    const pitches = notes.map((note) => note.pitch);
    const cacheKey = pitches.join();
    const difficulty =
      cache.get(cacheKey) ??
      getDifficulty(chooseStrings([pitches], instrument, { getShapeCost: getDifficulty })[0]);
    cache.set(cacheKey, difficulty);
    return difficulty;
  };
}

/**
 * Decodes the notes and strums in `activations`. One false note can force a whole chord into an
 * unplayable shape, so the weakest low-confidence note that does so is left out.
 */
export function decodeChords(activations: Activations, instrument: Instrument): DetectedChord[] {
  const lookUpDifficulty = createDifficultyLookup(instrument);
  return groupChords(decodeNotes(activations, instrument)).map((chord) => {
    const { onsetSec, notes } = chord;
    const maxEasierDifficulty = lookUpDifficulty(notes) - STRETCH_DIFFICULTY;
    if (notes.length === 1 || maxEasierDifficulty < 0) return chord;
    const easierNotes = notes
      .filter(({ strength }) => strength <= MAX_LOW_CONFIDENCE_STRENGTH)
      .sort((left, right) => left.strength - right.strength)
      .map((excludedNote) => notes.filter((note) => note !== excludedNote))
      .find((otherNotes) => lookUpDifficulty(otherNotes) <= maxEasierDifficulty);
    return easierNotes ? createChord(onsetSec, easierNotes) : chord;
  });
}
