import { Interval, Note } from "tonal";
import { computeSum } from "@/lib/common/math";
import { type AccidentalStyle, getPitchClass, getPitchName } from "@/lib/instrument/pitch";
import { createChord } from "./chordName";
import { CHORD_QUALITIES } from "./qualities";
import { findChordTone, getChordTones, getNotePitchClass } from "./tones";
import type { Chord } from "./types";

/** The name with the lowest total cost comes first. */
const NAME_COSTS = { qualityRank: 0.08, omittedTone: 0.7, inversion: 2.5, foreignBass: 4.5 };
const MIDDLE_C_PITCH = 60;

const FORMULAS = CHORD_QUALITIES.map(({ id, group, intervals, optionalIntervals }, rank) => {
  const getOffset = (interval: string): number => getPitchClass(Interval.get(interval).semitones);
  return {
    qualityId: id,
    rank,
    offsets: intervals.map(getOffset),
    optionalOffsets: optionalIntervals.map(getOffset),
    acceptsForeignBass: group === "basic" && intervals.length > 2,
  };
});

/** Returns null unless `formula` names the notes at `offsets`, in semitones above the root. */
function computeNameCost(
  formula: (typeof FORMULAS)[number],
  offsets: readonly number[],
  bassOffset: number,
): number | null {
  const isAllowed = (offset: number): boolean =>
    formula.offsets.includes(offset) || (offset === bassOffset && formula.acceptsForeignBass);
  if (!offsets.every(isAllowed)) return null;
  const omittedOffsets = formula.offsets.filter((offset) => !offsets.includes(offset));
  if (!omittedOffsets.every((offset) => formula.optionalOffsets.includes(offset))) return null;

  const cost =
    formula.rank * NAME_COSTS.qualityRank + omittedOffsets.length * NAME_COSTS.omittedTone;
  if (bassOffset === 0) return cost;
  const isInversion = formula.offsets.includes(bassOffset);
  return cost + (isInversion ? NAME_COSTS.inversion : NAME_COSTS.foreignBass);
}

/** Chooses the spelling whose chord has fewer accidentals: B♭ major, but G♯ minor. */
function spellRoot(pitchClass: number, quality: string, preferredStyle: AccidentalStyle): string {
  const getRootName = (style: AccidentalStyle): string =>
    Note.pitchClass(getPitchName(MIDDLE_C_PITCH + pitchClass, style));
  const countAccidentals = (root: string): number =>
    computeSum(getChordTones({ root, quality }).map(({ noteName }) => noteName.length - 1));

  const preferredRoot = getRootName(preferredStyle);
  const otherRoot = getRootName(preferredStyle === "sharps" ? "flats" : "sharps");
  return countAccidentals(otherRoot) < countAccidentals(preferredRoot) ? otherRoot : preferredRoot;
}

/** Spells `pitch` as a tone of `chord`, or else by its interval above the root. */
export function spellNoteInChord(chord: Chord, pitch: number): string {
  const tone = findChordTone(getChordTones(chord), pitch);
  if (tone) return tone.noteName;
  const semitones = getPitchClass(pitch - getNotePitchClass(chord.root));
  return Note.simplify(Note.transpose(chord.root, Interval.fromSemitones(semitones)));
}

/** Lists the names of the chord that `pitches` sound, the most likely first. */
export function identifyChords(
  pitches: readonly number[],
  accidentalStyle: AccidentalStyle,
): Chord[] {
  const pitchClasses = [...new Set(pitches.map(getPitchClass))];
  const bassPitch = Math.min(...pitches);
  const matches: { chord: Chord; cost: number }[] = [];

  for (const rootPitchClass of pitchClasses) {
    const offsets = pitchClasses.map((pitchClass) => getPitchClass(pitchClass - rootPitchClass));
    const bassOffset = getPitchClass(bassPitch - rootPitchClass);
    for (const formula of FORMULAS) {
      const cost = computeNameCost(formula, offsets, bassOffset);
      if (cost === null) continue;
      const quality = formula.qualityId;
      const root = spellRoot(rootPitchClass, quality, accidentalStyle);
      const bass = spellNoteInChord({ root, quality }, bassPitch);
      matches.push({ chord: createChord(root, quality, bass), cost });
    }
  }
  return matches.sort((left, right) => left.cost - right.cost).map(({ chord }) => chord);
}
