import { getPitchAt } from "@/lib/instrument/geometry";
import { getNotePitchClass } from "@/lib/instrument/pitch";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { type ResolvedChord, resolveProgression } from "@/lib/theory/progressions";
import type { Progression } from "@/lib/theory/progressionSchema";
import {
  findScaleForChord,
  findScaleForProgression,
  type RootedScale,
} from "@/lib/theory/scaleMatching";
import { getSemitoneCount } from "@/lib/theory/spelling";
import { voiceChord } from "@/lib/trainer/progressionScene";
import type { BackingChord } from "./types";

/** The band's guitar is in standard tuning, whatever the user plays. */
const BAND_GUITAR = createInstrument(STANDARD_TUNING);

function getDegrees({ intervals }: ResolvedChord): BackingChord["degrees"] {
  const findInterval = (pattern: RegExp): string | undefined =>
    intervals.find((interval) => pattern.test(interval));
  const fifth = findInterval(/^5/) ?? "5P";
  const third = findInterval(/^[234]/) ?? fifth;
  const seventh = findInterval(/^[67]/) ?? "8P";
  // A major sixth suits every major chord, but is outside the key over many minor ones.
  const sixth = third === "3M" && fifth === "5P" ? "6M" : seventh;
  return {
    third: getSemitoneCount(third),
    fifth: getSemitoneCount(fifth),
    sixth: getSemitoneCount(sixth),
    seventh: getSemitoneCount(seventh),
  };
}

function createBackingChord(chord: ResolvedChord, scale: RootedScale): BackingChord {
  return {
    ...chord,
    rootPitchClass: getNotePitchClass(chord.root),
    degrees: getDegrees(chord),
    voicing: voiceChord(chord, BAND_GUITAR).positions.map((position) => ({
      string: position.string,
      pitch: getPitchAt(BAND_GUITAR, position),
    })),
    scale,
  };
}

/** Lists the chord of each bar of `progression`. Bars with the same chord share one object. */
export function createBackingChords(progression: Progression, tonic: string): BackingChord[] {
  const keyScale = findScaleForProgression(progression, tonic);
  // A conventional scale, as in the blues, is played over every chord even where they clash.
  const findScale = (chord: ResolvedChord): RootedScale =>
    progression.scaleId ? keyScale : findScaleForChord(chord, keyScale);
  const chordByName = new Map<string, BackingChord>();
  return resolveProgression(progression, tonic).flatMap((chord) => {
    const backingChord = chordByName.get(chord.name) ?? createBackingChord(chord, findScale(chord));
    chordByName.set(chord.name, backingChord);
    return Array<BackingChord>(chord.barCount).fill(backingChord);
  });
}

/** Finds the first different chord after the bar at `barIndex`; null if there is only one chord. */
export function findNextChange(
  chords: readonly BackingChord[],
  barIndex: number,
): { chord: BackingChord; barOffset: number } | null {
  for (let barOffset = 1; barOffset < chords.length; barOffset++) {
    const chord = chords[(barIndex + barOffset) % chords.length];
    if (chord !== chords[barIndex]) return { chord, barOffset };
  }
  return null;
}
