import { assignFingers } from "@/lib/chords/fingering";
import { getBassPitchClass } from "@/lib/chords/tones";
import type { Chord, Fingering } from "@/lib/chords/types";
import { MUTED_FRET, NECK_REGIONS } from "@/lib/chords/voicing";
import type { Instrument } from "@/lib/instrument/geometry";
import { createConstraints, type ShapeConstraints } from "./constraints";
import { enumerateShapes } from "./enumerateShapes";
import { computeShapeCost } from "./shapeCost";
import { findTaughtShapes } from "./taughtShapes";

/** How many shapes are kept for each bass note in each of NECK_REGIONS. */
const NAMED_BASS_QUOTA = 6;
const INVERSION_QUOTA = 3;

/** Fingering is the slow step, so it stops after this many playable shapes per kept one. */
const CANDIDATES_PER_QUOTA = 4;

/** A shape that costs more is kept only while the chord has fewer than MIN_VOICING_COUNT. */
const MAX_COMFORTABLE_COST = 7.5;
const MIN_VOICING_COUNT = 4;

interface RatedShape {
  frets: readonly number[];
  cost: number;
}

type RatedFingering = RatedShape & Fingering;

function compareByCost(left: RatedShape, right: RatedShape): number {
  return left.cost - right.cost;
}

/** Rates every shape whose lowest held fret is in the range, grouped by bass pitch class. */
function rateShapesByBass(
  constraints: ShapeConstraints,
  firstFret: number,
  lastFret: number,
): Map<number, RatedShape[]> {
  const shapesByBass = new Map<number, RatedShape[]>();
  for (let fret = firstFret; fret <= Math.min(lastFret, constraints.maxFret); fret++) {
    for (const { frets, bassPitchClass } of enumerateShapes(constraints, fret)) {
      const shapes = shapesByBass.get(bassPitchClass) ?? [];
      shapes.push({ frets, cost: computeShapeCost(frets, fret, constraints) });
      shapesByBass.set(bassPitchClass, shapes);
    }
  }
  return shapesByBass;
}

/** Fingers the best `maxCount` playable `shapes`, and sorts them by shape plus fingering cost. */
function fingerBestShapes(shapes: RatedShape[], maxCount: number): RatedFingering[] {
  const fingerings: RatedFingering[] = [];
  for (const { frets, cost } of shapes.sort(compareByCost)) {
    const assignment = assignFingers(frets);
    if (!assignment) continue;
    fingerings.push({ frets, fingers: assignment.fingers, cost: cost + assignment.cost });
    if (fingerings.length === maxCount) break;
  }
  return fingerings.sort(compareByCost);
}

/** True if `frets` is `fullFrets` with strings above the bass left out. */
function isPartialShape(frets: readonly number[], fullFrets: readonly number[]): boolean {
  const isSounding = (fret: number): boolean => fret !== MUTED_FRET;
  return (
    frets.every((fret, index) => fret === MUTED_FRET || fret === fullFrets[index]) &&
    frets.findIndex(isSounding) === fullFrets.findIndex(isSounding)
  );
}

function selectDistinctShapes(
  shapes: RatedShape[],
  quota: number,
  taughtShapes: readonly Fingering[],
): RatedFingering[] {
  const selection: RatedFingering[] = [];
  for (const candidate of fingerBestShapes(shapes, quota * CANDIDATES_PER_QUOTA)) {
    const containsCandidate = ({ frets }: Fingering): boolean =>
      isPartialShape(candidate.frets, frets);
    if (taughtShapes.some(containsCandidate) || selection.some(containsCandidate)) continue;
    selection.push(candidate);
    if (selection.length === quota) break;
  }
  return selection;
}

function keepComfortableShapes(fingerings: RatedFingering[], minCount: number): Fingering[] {
  return fingerings
    .sort(compareByCost)
    .filter(({ cost }, index) => cost <= MAX_COMFORTABLE_COST || index < minCount)
    .map(({ frets, fingers }) => ({ frets, fingers }));
}

/**
 * Generates the ways to play `chord` in display order: the taught shapes, other shapes over the
 * root (or a slash chord's bass), then inversions.
 */
export function generateFingerings(chord: Chord, instrument: Instrument): Fingering[] {
  const constraints = createConstraints(chord, instrument);
  const namedBassPitchClass = getBassPitchClass(chord);
  const taughtShapes = findTaughtShapes(chord, constraints);
  const namedBassShapes: RatedFingering[] = [];
  const inversions: RatedFingering[] = [];

  for (const { firstFret, lastFret } of Object.values(NECK_REGIONS)) {
    for (const [bassPitchClass, shapes] of rateShapesByBass(constraints, firstFret, lastFret)) {
      if (bassPitchClass === namedBassPitchClass) {
        namedBassShapes.push(...selectDistinctShapes(shapes, NAMED_BASS_QUOTA, taughtShapes));
      } else {
        inversions.push(...selectDistinctShapes(shapes, INVERSION_QUOTA, []));
      }
    }
  }

  const fingerings = [...taughtShapes];
  fingerings.push(...keepComfortableShapes(namedBassShapes, MIN_VOICING_COUNT - fingerings.length));
  fingerings.push(...keepComfortableShapes(inversions, MIN_VOICING_COUNT - fingerings.length));
  return fingerings;
}
