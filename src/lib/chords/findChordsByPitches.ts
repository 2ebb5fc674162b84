import { type AccidentalStyle, getPitchClass } from "@/lib/instrument/pitch";
import { countPitchClasses, createPitchMask, getPitchMask } from "./pitchMask";
import { CHORD_QUALITIES } from "./qualities";
import { spellChord } from "./spelling";
import { getChordTones } from "./tones";
import type { Chord } from "./types";

/** The name with the lowest total cost comes first. */
const NAME_COSTS = {
  qualityRank: 0.08,
  omittedTone: 0.7,
  /** Among three notes, so that an inverted triad comes before an incomplete larger chord. */
  omittedToneOfThree: 2,
  inversion: 2.5,
  foreignBass: 3.6,
};

/** A quality on the root C, so that bit `n` of a mask is `n` semitones above the root. */
interface Formula {
  quality: string;
  rank: number;
  toneMask: number;
  requiredMask: number;
  acceptsForeignBass: boolean;
}

const FORMULAS = CHORD_QUALITIES.map(({ id, group }, rank): Formula => {
  const tones = getChordTones({ root: "C", quality: id });
  const requiredTones = tones.filter((tone) => !tone.isOptional);
  return {
    quality: id,
    rank,
    toneMask: createPitchMask(tones.map((tone) => tone.pitchClass)),
    requiredMask: createPitchMask(requiredTones.map((tone) => tone.pitchClass)),
    acceptsForeignBass: group === "basic" && tones.length > 2,
  };
});

/** Returns null unless `formula` names the notes of `noteMask` over the note of `bassMask`. */
function computeNameCost(formula: Formula, noteMask: number, bassMask: number): number | null {
  if (formula.requiredMask & ~noteMask) return null;
  const foreignMask = noteMask & ~formula.toneMask;
  if (foreignMask !== 0 && !(foreignMask === bassMask && formula.acceptsForeignBass)) return null;

  const omittedCount = countPitchClasses(formula.toneMask & ~noteMask);
  const omissionCost =
    countPitchClasses(noteMask) === 3 ? NAME_COSTS.omittedToneOfThree : NAME_COSTS.omittedTone;
  const cost = formula.rank * NAME_COSTS.qualityRank + omittedCount * omissionCost;
  if (bassMask === getPitchMask(0)) return cost;
  return cost + (foreignMask === 0 ? NAME_COSTS.inversion : NAME_COSTS.foreignBass);
}

/** Lists the names of the chord that `pitches` sound, the most likely first. */
export function findChordsByPitches(
  pitches: readonly number[],
  accidentalStyle: AccidentalStyle,
): Chord[] {
  const pitchClasses = [...new Set(pitches.map(getPitchClass))];
  const bass = getPitchClass(Math.min(...pitches));
  const matches: { chord: Chord; cost: number }[] = [];

  for (const root of pitchClasses) {
    const noteMask = createPitchMask(
      pitchClasses.map((pitchClass) => getPitchClass(pitchClass - root)),
    );
    const bassMask = getPitchMask(getPitchClass(bass - root));
    for (const formula of FORMULAS) {
      const cost = computeNameCost(formula, noteMask, bassMask);
      if (cost === null) continue;
      matches.push({
        chord: spellChord({ root, quality: formula.quality, bass }, accidentalStyle),
        cost,
      });
    }
  }
  return matches.sort((left, right) => left.cost - right.cost).map(({ chord }) => chord);
}
