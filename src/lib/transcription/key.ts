import { computeSum } from "@/lib/common/math";
import { C_MAJOR, type KeySignature } from "@/lib/score/types";
import type { DetectedChord } from "./types";

/** How typical each semitone above the tonic is: 3 for the triad, 2 for the rest of the scale. */
const PROFILES = {
  major: [3.5, 0, 2, 0, 3, 2, 0, 3, 0, 2, 0.5, 2],
  minor: [3.5, 0, 2, 3, 0, 2, 0, 3, 2, 0, 2, 0.5],
};
const SEMITONES_PER_FIFTH = 7;
const RELATIVE_MINOR_SEMITONES = 9;
const MAX_FLAT_COUNT = 5;
const MAX_SHARP_COUNT = 6;

/** Returns the pitch class of the major key that has the signature `fifths`. */
export function getMajorTonic(fifths: number): number {
  return ((fifths + 12) * SEMITONES_PER_FIFTH) % 12;
}

/** Returns the key whose profile best matches how often each pitch class occurs in `chords`. */
export function estimateKey(chords: readonly DetectedChord[]): KeySignature {
  const counts = Array.from({ length: 12 }, () => 0);
  for (const chord of chords) for (const note of chord.notes) counts[note.pitch % 12]++;

  let bestKey = C_MAJOR;
  let bestScore = 0;
  for (let fifths = -MAX_FLAT_COUNT; fifths <= MAX_SHARP_COUNT; fifths++) {
    for (const mode of ["major", "minor"] as const) {
      const tonic = getMajorTonic(fifths) + (mode === "minor" ? RELATIVE_MINOR_SEMITONES : 0);
      const score = computeSum(
        PROFILES[mode].map((weight, semitones) => weight * counts[(tonic + semitones) % 12]),
      );
      if (score > bestScore) {
        bestKey = { fifths, mode };
        bestScore = score;
      }
    }
  }
  return bestKey;
}
