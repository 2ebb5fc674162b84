import { createChord, splitChordName } from "./chordName";
import { findQualitiesByPrefix, findQualityBySuffix } from "./suffix";
import { getChordTones } from "./tones";
import type { Chord } from "./types";

const MAX_MATCH_COUNT = 12;

/** Words that are completed when half typed, so that a query matches at every keystroke. */
const COMPLETED_WORDS = [
  "sharp",
  "flat",
  "major",
  "minor",
  "second",
  "fourth",
  "fifth",
  "sixth",
  "seventh",
  "ninth",
  "eleventh",
  "thirteenth",
  "suspended",
  "chord",
];

function listInversions(chord: Chord): Chord[] {
  return getChordTones(chord)
    .filter(({ inversion }) => inversion !== null)
    .map(({ noteName }) => createChord(chord.root, chord.quality, noteName));
}

function findMatches(query: string): Chord[] {
  const parts = splitChordName(query);
  if (!parts) return [];
  const { root, suffix, bass } = parts;

  const exactQuality = findQualityBySuffix(suffix);
  if (exactQuality && suffix.endsWith("/")) {
    return listInversions({ root, quality: exactQuality.id });
  }

  // The plain major chord does not complete "Am", although its name starts with "m".
  const completions = findQualitiesByPrefix(suffix).filter(
    (quality) => quality !== exactQuality && quality.symbol !== "",
  );
  const qualities = exactQuality ? [exactQuality, ...completions] : completions;
  return qualities.slice(0, MAX_MATCH_COUNT).map(({ id }) => createChord(root, id, bass));
}

/** Lists the chords that `query` names or begins to name, best match first. */
export function searchChords(query: string): Chord[] {
  const matches = findMatches(query);
  const lastWord = /\s([a-z]+)$/i.exec(query)?.[1].toLowerCase();
  if (matches.length > 0 || !lastWord) return matches;

  const matchLists = COMPLETED_WORDS.filter((word) => word.startsWith(lastWord)).map((word) =>
    findMatches(query + word.slice(lastWord.length)),
  );
  return matchLists.find((completedMatches) => completedMatches.length > 0) ?? [];
}
