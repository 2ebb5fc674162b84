import { NUT_POSITION_FRET_COUNT } from "@/lib/chords/voicing";
import type { ShapeConstraints } from "./constraints";

/** On the same scale as the cost that `assignFingers` returns. */
const SHAPE_COSTS = {
  fret: 0.1,
  /** Per string more or fewer than the ideal count. */
  stringCountDifference: 0.6,
  mutedTrebleString: 0.3,
  skippedString: 0.6,
  openStringsUpTheNeck: 2.4,
  skippedStringAmongOpenStrings: 1,
  unison: 1,
  descendingInterval: 2,
  closeLowInterval: 1.5,
  wideInterval: 1.5,
};

/** Indexed by the distance between the lowest and the highest held fret. */
const SPAN_COSTS = [0, 0.15, 0.45, 1.5];

const IDEAL_STRING_COUNT = 6;
const IDEAL_POWER_CHORD_STRING_COUNT = 3;

/** Thirds below G2 and seconds below D3 lose their definition. */
const MIN_PITCH_OF_THIRD = 43;
const MIN_PITCH_OF_SECOND = 50;

/** Above the bass, a wider interval than this leaves a gap in the chord. */
const MAX_CLOSE_INTERVAL_SEMITONES = 8;

/** Returns the cost of the interval between two neighbouring sounding strings. */
function computeIntervalCost(lowerStringPitch: number, higherStringPitch: number): number {
  const semitones = higherStringPitch - lowerStringPitch;
  if (semitones > 4) return 0;
  if (semitones < 0) return SHAPE_COSTS.descendingInterval;
  if (semitones === 0) return SHAPE_COSTS.unison;
  const minPitch = semitones <= 2 ? MIN_PITCH_OF_SECOND : MIN_PITCH_OF_THIRD;
  return lowerStringPitch < minPitch ? SHAPE_COSTS.closeLowInterval : 0;
}

/** Rates how `frets` sound and strum, whichever fingers hold them. Lower is better. */
export function computeShapeCost(
  frets: readonly number[],
  lowestFret: number,
  { openPitches, toneCount }: ShapeConstraints,
): number {
  let cost = 0;
  let soundingCount = 0;
  let highestFret = 0;
  let previousIndex = -1;

  for (let index = 0; index < frets.length; index++) {
    const fret = frets[index];
    if (fret < 0) continue;
    if (soundingCount > 0) {
      const previousPitch = openPitches[previousIndex] + frets[previousIndex];
      const pitch = openPitches[index] + fret;
      cost += computeIntervalCost(previousPitch, pitch);
      if (soundingCount > 1 && pitch - previousPitch > MAX_CLOSE_INTERVAL_SEMITONES) {
        cost += SHAPE_COSTS.wideInterval;
      }
      if (index - previousIndex > 1) {
        cost += SHAPE_COSTS.skippedString;
        if (frets.includes(0)) cost += SHAPE_COSTS.skippedStringAmongOpenStrings;
      }
    }
    if (fret > highestFret) highestFret = fret;
    soundingCount++;
    previousIndex = index;
  }

  const isPowerChord = toneCount === 2;
  const idealStringCount = isPowerChord
    ? IDEAL_POWER_CHORD_STRING_COUNT
    : Math.min(frets.length, IDEAL_STRING_COUNT);
  cost += Math.abs(idealStringCount - soundingCount) * SHAPE_COSTS.stringCountDifference;
  if (!isPowerChord) cost += (frets.length - 1 - previousIndex) * SHAPE_COSTS.mutedTrebleString;
  if (highestFret > NUT_POSITION_FRET_COUNT && frets.includes(0)) {
    cost += SHAPE_COSTS.openStringsUpTheNeck;
  }
  return cost + lowestFret * SHAPE_COSTS.fret + SPAN_COSTS[highestFret - lowestFret];
}
