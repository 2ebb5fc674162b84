import * as Interval from "@tonaljs/interval";
import * as Note from "@tonaljs/note";
import { computeSum } from "@/lib/common/math";
import { type AccidentalStyle, getPitchClass, getPitchName } from "@/lib/instrument/pitch";
import { findChordTone, getChordTones } from "./tones";
import type { Chord } from "./types";

const MIDDLE_C_PITCH = 60;

/** A chord whose root and bass are pitch classes. */
interface UnspelledChord {
  root: number;
  quality: string;
  bass: number;
}

function spellPitchClass(pitchClass: number, accidentalStyle: AccidentalStyle): string {
  return Note.pitchClass(getPitchName(MIDDLE_C_PITCH + pitchClass, accidentalStyle));
}

/** Counts the accidentals of the major or minor triad that `chord` is built on. */
function countTriadAccidentals(chord: Chord): number {
  const isMinor = getChordTones(chord).some(({ semitones }) => semitones === 3);
  const triad = getChordTones({ root: chord.root, quality: isMinor ? "minor" : "major" });
  return computeSum(triad.map(({ noteName }) => noteName.length - 1));
}

/** Chooses the spelling with fewer accidentals (B♭ major, but C♯ minor), or else the preferred one. */
function spellRoot({ root, quality }: UnspelledChord, preferredStyle: AccidentalStyle): string {
  const preferredName = spellPitchClass(root, preferredStyle);
  if (preferredName.length === 1) return preferredName;
  const otherName = spellPitchClass(root, preferredStyle === "sharps" ? "flats" : "sharps");
  const isOtherSimpler =
    countTriadAccidentals({ root: otherName, quality }) <
    countTriadAccidentals({ root: preferredName, quality });
  return isOtherSimpler ? otherName : preferredName;
}

/** Names the root, then the bass as a chord tone or else by its interval above the root. */
export function spellChord(unspelledChord: UnspelledChord, preferredStyle: AccidentalStyle): Chord {
  const { root, quality, bass } = unspelledChord;
  const chord = { root: spellRoot(unspelledChord, preferredStyle), quality };
  if (bass === root) return chord;
  const bassName =
    findChordTone(getChordTones(chord), bass)?.noteName ??
    Note.simplify(Note.transpose(chord.root, Interval.fromSemitones(getPitchClass(bass - root))));
  return { ...chord, bass: bassName };
}
