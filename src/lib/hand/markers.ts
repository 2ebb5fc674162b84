import { getBaseFret, MUTED_FRET } from "@/lib/chords/voicing";
import { getFretX, getStringY, getStringZ } from "@/lib/neck/dimensions";
import { lerp, type Matrix4, smoothstep, Vector3 } from "@/lib/neck/linearAlgebra";
import { projectPoint, type StageSize } from "@/lib/neck/view";
import type { Grip } from "./grip";

const SIGN_DISTANCE_MM = 10;
/** Up the neck, the signs stand this far before the first finger, clear of its knuckle. */
const SIGN_HAND_DISTANCE_MM = 34;
const MIN_FRAMED_LENGTH_MM = 105;

const FINGER_MARKER_SIZE = { diameterMm: 8.8, minPoints: 16 };
/** Signs stand in a row, so each is no wider than the space between strings. */
const SIGN_SIZE = { diameterMm: 7.2, minPoints: 12.5 };
const HIDDEN_SIDE_OPACITY = 0.7;
const FADE_IN_START_PROGRESS = 0.7;

export interface StringMarker {
  /** The finger's number, or the sign of a string that no finger holds. */
  label: number | "open" | "muted";
  position: Vector3;
}

/** The open and muted signs stand at the nut or capo, or follow a shape that is far from it. */
function getSignX({ frets, capo, contacts }: Grip): number {
  const nutX = getFretX(capo) - SIGN_DISTANCE_MM;
  if (getBaseFret(frets) === 1 || contacts.length === 0) return nutX;
  return Math.max(nutX, contacts[0].x - SIGN_HAND_DISTANCE_MM);
}

/** Lists one marker for each string, lowest first. */
export function listMarkers(grip: Grip): StringMarker[] {
  const signX = getSignX(grip);
  return grip.frets.map((fret, stringIndex) => {
    const contact = grip.contacts.find(({ stringIndices }) => stringIndices.includes(stringIndex));
    const x = contact?.x ?? signX;
    return {
      label: contact?.finger ?? (fret === MUTED_FRET ? "muted" : "open"),
      position: new Vector3(x, getStringY(grip.frets.length, stringIndex, x), getStringZ(x)),
    };
  });
}

/** Returns the point along the neck that centres the signs and the hand. */
export function getFocusX(grip: Grip): number {
  const signX = getSignX(grip);
  const lastX = Math.max(signX + MIN_FRAMED_LENGTH_MM, ...grip.contacts.map(({ x }) => x));
  return (signX + lastX) / 2;
}

/** Lays a marker out on the stage. It appears as the hand arrives, and dims behind the neck. */
export function layoutMarker(
  { label, position }: StringMarker,
  viewMatrix: Matrix4,
  stage: StageSize,
  poseProgress: number,
): { x: number; y: number; size: number; opacity: number } {
  const { x, y, pointsPerMm } = projectPoint(position, viewMatrix, stage);
  const { diameterMm, minPoints } = typeof label === "number" ? FINGER_MARKER_SIZE : SIGN_SIZE;
  const fretboardNormal = new Vector3(0, 0, 1).transformDirection(viewMatrix);
  const sideOpacity = lerp(HIDDEN_SIDE_OPACITY, 1, smoothstep(fretboardNormal.z, -0.2, 0));
  return {
    x,
    y,
    size: Math.max(minPoints, diameterMm * pointsPerMm),
    opacity: sideOpacity * smoothstep(poseProgress, FADE_IN_START_PROGRESS, 1),
  };
}
