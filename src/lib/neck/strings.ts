import { createRange } from "@/lib/common/math";
import {
  FRET_HEIGHT_MM,
  getFretX,
  getStringGaugeMm,
  getStringY,
  getStringZ,
  SCALE_LENGTH_MM,
} from "./dimensions";
import { getStringAnchor } from "./hardware";
import { Vector3 } from "./linearAlgebra";

const SEGMENT_COUNT = 48;
const NUT_BREAK_X = -3;
const PRESSED_STRING_Z = FRET_HEIGHT_MM + 0.6;
const VIBRATION_DURATION_SEC = 1.4;
/** Far slower and wider than a real string's, so that a 60 Hz screen can show it. */
const VIBRATION_FREQUENCY_HZ = 11;
const VIBRATION_AMPLITUDE_MM = 2.2;

/** Each string is a ribbon of vertex pairs, which the shader turns to face the camera. */
interface StringRibbons {
  positions: Float32Array;
  /** For each vertex: its side (−1 or 1), the string's radius and the string's index. */
  details: Float32Array;
  indices: Uint16Array;
}

export function createStringRibbons(stringCount: number): StringRibbons {
  const positions: number[] = [];
  const details: number[] = [];
  const indices: number[] = [];
  for (let stringIndex = 0; stringIndex < stringCount; stringIndex++) {
    const radiusMm = getStringGaugeMm(stringCount, stringIndex) / 2;
    const xValues = createRange(0, SEGMENT_COUNT).map(
      (index) => (SCALE_LENGTH_MM * index) / SEGMENT_COUNT,
    );
    const path = [NUT_BREAK_X, ...xValues].map(
      (x) => new Vector3(x, getStringY(stringCount, stringIndex, x), getStringZ(x)),
    );
    [getStringAnchor(stringCount, stringIndex), ...path].forEach(({ x, y, z }, pointIndex) => {
      const vertexIndex = positions.length / 3;
      positions.push(x, y, z, x, y, z);
      details.push(-1, radiusMm, stringIndex, 1, radiusMm, stringIndex);
      if (pointIndex > 0)
        indices.push(...[-2, 0, 1, -2, 1, -1].map((offset) => vertexIndex + offset));
    });
  }
  return {
    positions: new Float32Array(positions),
    details: new Float32Array(details),
    indices: new Uint16Array(indices),
  };
}

/** Returns where a string is stopped at `fret`, counted from the nut, and how far it is pressed down. */
export function getStringStop(fret: number): { x: number; depthMm: number } {
  const x = getFretX(fret);
  return { x, depthMm: fret > 0 ? getStringZ(x) - PRESSED_STRING_Z : 0 };
}

export function hasVibrationEnded(elapsedSec: number): boolean {
  return elapsedSec >= VIBRATION_DURATION_SEC;
}

/** Returns a string's sideways displacement `elapsedSec` after it is plucked. */
export function getStringDisplacementMm(stringIndex: number, elapsedSec: number): number {
  if (elapsedSec < 0 || hasVibrationEnded(elapsedSec)) return 0;
  const envelope = (1 - elapsedSec / VIBRATION_DURATION_SEC) ** 2;
  const phase = 2 * Math.PI * (VIBRATION_FREQUENCY_HZ + stringIndex) * elapsedSec;
  return VIBRATION_AMPLITUDE_MM * envelope * Math.cos(phase);
}
