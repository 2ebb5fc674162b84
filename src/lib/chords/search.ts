import { createChord, splitChordName } from "./chordName";
import { findQualitiesByPrefix, findQualityBySuffix } from "./suffix";
import { getChordTones } from "./tones";
import type { Chord } from "./types";

const MAX_MATCH_COUNT = 12;

/** Completes a half-typed "sharp" or "flat", so that a query matches at every keystroke. */
function completeAccidental(query: string): string {
  return query
    .replace(/(\S[\s-])(?:sh|sha|shar)$/i, "$1sharp")
    .replace(/(\S[\s-])(?:fl|fla)$/i, "$1flat");
}

function listInversions(chord: Chord): Chord[] {
  return getChordTones(chord)
    .filter(({ inversion }) => inversion !== null)
    .map(({ noteName }) => createChord(chord.root, chord.quality, noteName));
}

/** Lists the chords that `query` names or begins to name, best match first. */
export function searchChords(query: string): Chord[] {
  const parts = splitChordName(completeAccidental(query));
  if (!parts) return [];
  const { root, suffix, bass } = parts;

  const exactQuality = findQualityBySuffix(suffix);
  if (exactQuality && suffix.endsWith("/")) {
    return listInversions({ root, quality: exactQuality.id });
  }

  const completions = findQualitiesByPrefix(suffix).filter((quality) => quality !== exactQuality);
  const qualities = exactQuality
    ? // The plain major chord does not complete "Am", although its name starts with "m".
      [exactQuality, ...completions.filter(({ symbol }) => symbol !== "")]
    : completions;
  return qualities.slice(0, MAX_MATCH_COUNT).map(({ id }) => createChord(root, id, bass));
}
