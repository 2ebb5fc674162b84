// The theory screens' view of the Chord Finder's names and voicings.
import { parseChordName } from "@/lib/chords/chordName";
import { findVoicings } from "@/lib/chords/findVoicings";
import { getChordQuality } from "@/lib/chords/qualities";
import { getBassPitchClass, getChordTones } from "@/lib/chords/tones";
import type { Chord, ChordVoicing } from "@/lib/chords/types";
import type { Instrument } from "@/lib/instrument/geometry";
import { getNotePitchClass, getPitchClass } from "@/lib/instrument/pitch";
import { CHROMATIC_INTERVALS, type NoteSet } from "./spelling";

/** Lists the voicings of a stored chord name, the usual shape first. A tuning may have none. */
export function listNamedVoicings(chordName: string, instrument: Instrument): ChordVoicing[] {
  const chord = parseChordName(chordName);
  if (!chord) throw new Error(`chordName "${chordName}" is not a valid chord name`);
  return findVoicings(chord, instrument);
}

/**
 * Converts the tones that a scale must contain to fit `chord`. They include a slash chord's bass,
 * but not an altered chord's optional fifth, which the altered scale lacks.
 */
export function convertChordToNoteSet(chord: Chord): NoteSet {
  const isAltered = getChordQuality(chord.quality).group === "altered";
  const tonePitchClasses = getChordTones(chord)
    .filter((tone) => !(isAltered && tone.isOptional))
    .map((tone) => tone.pitchClass);
  const pitchClasses = new Set([...tonePitchClasses, getBassPitchClass(chord)]);
  const intervals = [...pitchClasses].map(
    (pitchClass) => CHROMATIC_INTERVALS[getPitchClass(pitchClass - getNotePitchClass(chord.root))],
  );
  return { root: chord.root, intervals };
}
