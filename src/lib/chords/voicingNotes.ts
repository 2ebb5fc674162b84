import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { type AccidentalStyle, getNotePitchClass } from "@/lib/instrument/pitch";
import { createVoicing } from "./createVoicing";
import { findChordsByPitches } from "./findChordsByPitches";
import { type ChordTone, findChordTone, getChordTones, type Inversion } from "./tones";
import type { Chord, ChordVoicing } from "./types";
import { getVoicingPitches, getVoicingPositions } from "./voicing";

interface VoicingNote extends NeckPosition {
  noteName: string;
  /** Null for a slash chord's bass that is not a chord tone. */
  degree: string | null;
}

/** Spells the note on each sounding string of `voicing`, lowest string first. */
export function getVoicingNotes(voicing: ChordVoicing, instrument: Instrument): VoicingNote[] {
  const tones = getChordTones(voicing);
  const bassNoteName = voicing.bass ?? voicing.root;
  return getVoicingPositions(voicing).map((position) => {
    const tone = findChordTone(tones, getPitchAt(instrument, position));
    return { ...position, noteName: tone?.noteName ?? bassNoteName, degree: tone?.degree ?? null };
  });
}

export function getRootStrings(voicing: ChordVoicing, instrument: Instrument): number[] {
  return getVoicingNotes(voicing, instrument)
    .filter(({ noteName }) => noteName === voicing.root)
    .map(({ string }) => string);
}

function findBassTone(voicing: ChordVoicing, instrument: Instrument): ChordTone | undefined {
  return findChordTone(getChordTones(voicing), Math.min(...getVoicingPitches(voicing, instrument)));
}

export function getBassNoteName(voicing: ChordVoicing, instrument: Instrument): string {
  return voicing.bass ?? findBassTone(voicing, instrument)?.noteName ?? voicing.root;
}

/** Returns null when the bass is an extension or lies outside the chord. */
export function getInversion(voicing: ChordVoicing, instrument: Instrument): Inversion | null {
  return findBassTone(voicing, instrument)?.inversion ?? null;
}

export function getOmittedTones(voicing: ChordVoicing, instrument: Instrument): ChordTone[] {
  const soundingDegrees = getVoicingNotes(voicing, instrument).map(({ degree }) => degree);
  return getChordTones(voicing).filter(({ degree }) => !soundingDegrees.includes(degree));
}

/** Lists the names that `voicing` has on other roots without omitting more tones. */
export function getOtherNames(
  voicing: ChordVoicing,
  instrument: Instrument,
  accidentalStyle: AccidentalStyle,
): Chord[] {
  const rootPitchClass = getNotePitchClass(voicing.root);
  const omittedToneCount = getOmittedTones(voicing, instrument).length;
  return findChordsByPitches(getVoicingPitches(voicing, instrument), accidentalStyle).filter(
    (chord) =>
      getNotePitchClass(chord.root) !== rootPitchClass &&
      getOmittedTones(createVoicing(chord, voicing), instrument).length <= omittedToneCount,
  );
}
