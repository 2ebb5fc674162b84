import { MAX_FRET_SPAN } from "@/lib/chords/handLimits";
import { countPitchClasses, getPitchMask } from "@/lib/chords/pitchMask";
import { FINGER_COUNT, MUTED_FRET } from "@/lib/chords/voicing";
import { createRange } from "@/lib/common/math";
import { matchShape, type Shape, type ShapeConstraints } from "./constraints";

/**
 * Lists the shapes whose lowest held fret is `lowestFret` (0 for open strings only), by a
 * depth-first search from the lowest string. The sounding strings are neighbours, except that the
 * one after the first may be skipped when the first is held, since that finger damps it.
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

  /**
   * `lowestCount` strings are held at `lowestFret` so far, and `upperCount` above it. `canBarre`
   * is false once an open or skipped string lies in the way of an index barre.
   */
  function visitString(
    index: number,
    missingMask: number,
    lowestCount: number,
    upperCount: number,
    canBarre: boolean,
    isFirstString: boolean,
  ): void {
    for (const fret of fretOptions[index]) {
      const nextLowestCount = fret > 0 && fret === lowestFret ? lowestCount + 1 : lowestCount;
      const nextUpperCount = fret > lowestFret ? upperCount + 1 : upperCount;
      const nextCanBarre = canBarre && (fret > 0 || lowestCount === 0);
      const fingerCount = nextUpperCount + (nextCanBarre ? 1 : nextLowestCount);
      // With every finger in use, the last one can still lie across the next string.
      if (fingerCount > FINGER_COUNT && fret !== frets[index - 1]) continue;

      frets[index] = fret;
      const nextMissingMask = missingMask & ~getPitchMask(openPitches[index] + fret);
      if (nextMissingMask === 0 && (nextLowestCount > 0 || lowestFret === 0)) {
        const shape = matchShape(frets, constraints);
        if (shape) shapes.push(shape);
      }

      const lastUsefulIndex = stringCount - Math.max(1, countPitchClasses(nextMissingMask));
      if (index + 1 <= lastUsefulIndex) {
        visitString(
          index + 1,
          nextMissingMask,
          nextLowestCount,
          nextUpperCount,
          nextCanBarre,
          false,
        );
      }
      if (index + 2 <= lastUsefulIndex && isFirstString && fret > 0) {
        visitString(
          index + 2,
          nextMissingMask,
          nextLowestCount,
          nextUpperCount,
          nextLowestCount === 0,
          false,
        );
      }
    }
    frets[index] = MUTED_FRET;
  }

  for (let index = 0; index < stringCount; index++) {
    visitString(index, requiredMask, 0, 0, true, true);
  }
  return shapes;
}
