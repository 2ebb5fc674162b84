// The standard-tuning voicings that scripts/buildVoicings.ts writes. The app imports this lazily.
import bundledFingerings from "@/data/generated/voicings.json";
import { getNotePitchClass } from "@/lib/instrument/pitch";
import { createChord, getChordName, parseChordName } from "./chordName";
import { createVoicing } from "./createVoicing";
import { getBassPitchClass, ROOT_NAMES } from "./tones";
import type { Chord, ChordVoicing, Fingering } from "./types";
import { parseFingering } from "./voicing";

/** Roots and basses in the keys are spelled as in ROOT_NAMES. */
const FINGERINGS_BY_CHORD_NAME: Record<string, string[]> = bundledFingerings;

/** Returns undefined for an uncommon slash chord, which is not bundled. */
export function findBundledFingerings(chord: Chord): Fingering[] | undefined {
  const root = ROOT_NAMES[getNotePitchClass(chord.root)];
  const bass = ROOT_NAMES[getBassPitchClass(chord)];
  const chordName = getChordName(createChord(root, chord.quality, bass));
  return FINGERINGS_BY_CHORD_NAME[chordName]?.map(parseFingering);
}

export function listBundledVoicings(): ChordVoicing[] {
  return Object.entries(FINGERINGS_BY_CHORD_NAME).flatMap(([chordName, fingerings]) => {
    const chord = parseChordName(chordName);
    if (!chord) throw new Error(`Bundled chord name "${chordName}" is invalid`);
    return fingerings.map((text) => createVoicing(chord, parseFingering(text)));
  });
}
