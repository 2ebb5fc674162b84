import { MAX_FRET_SPAN } from "@/lib/chords/handLimits";
import { countPitchClasses, getPitchMask } from "@/lib/chords/pitchMask";
import { FINGER_COUNT, MUTED_FRET } from "@/lib/chords/voicing";
import { createRange } from "@/lib/common/math";
import { matchShape, type Shape, type ShapeConstraints } from "./constraints";

/**
 * Lists the shapes whose lowest held fret is `lowestFret` (0 for open strings only), by a
 * depth-first search from the lowest string. The sounding strings are neighbours, except that one
 * may be skipped directly above a held string, whose finger damps it.
 */
export function enumerateShapes(constraints: ShapeConstraints, lowestFret: number): Shape[] {
  const { openPitches, allowedMask, requiredMask, maxFret } = constraints;
  const stringCount = openPitches.length;
  const heldFrets =
    lowestFret === 0 ? [] : createRange(lowestFret, Math.min(maxFret, lowestFret + MAX_FRET_SPAN));
  const fretOptions = openPitches.map((openPitch) =>
    [0, ...heldFrets].filter((fret) => getPitchMask(openPitch + fret) & allowedMask),
  );
  const frets = openPitches.map(() => MUTED_FRET);
  const shapes: Shape[] = [];

  /** `fingerCount` is a lower bound: the held strings that an index barre cannot cover. */
  function visitString(
    index: number,
    missingMask: number,
    heldCount: number,
    fingerCount: number,
    canSkip: boolean,
  ): void {
    if (index >= stringCount || countPitchClasses(missingMask) > stringCount - index) return;
    const options = fretOptions[index];
    for (let optionIndex = 0; optionIndex < options.length; optionIndex++) {
      const fret = options[optionIndex];
      // No barre crosses an open string, so each held string below one needs its own finger.
      const nextFingerCount = fret === 0 ? heldCount : fingerCount + Number(fret > lowestFret);
      if (nextFingerCount > FINGER_COUNT) continue;
      const nextHeldCount = fret === 0 ? heldCount : heldCount + 1;
      const nextMissingMask = missingMask & ~getPitchMask(openPitches[index] + fret);

      frets[index] = fret;
      if (nextMissingMask === 0 && frets.includes(lowestFret)) {
        const shape = matchShape(frets, constraints);
        if (shape) shapes.push(shape);
      }
      visitString(index + 1, nextMissingMask, nextHeldCount, nextFingerCount, canSkip);
      if (canSkip && fret > 0) {
        visitString(index + 2, nextMissingMask, nextHeldCount, nextFingerCount, false);
      }
    }
    frets[index] = MUTED_FRET;
  }

  for (let index = 0; index < stringCount; index++) visitString(index, requiredMask, 0, 0, true);
  return shapes;
}
