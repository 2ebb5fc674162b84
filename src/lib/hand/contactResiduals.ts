import { clampToRange } from "@/lib/common/math";
import {
  FRET_HEIGHT_MM,
  getHalfWidthMm,
  getStringSpacingMm,
  getStringY,
  getStringZ,
} from "@/lib/neck/dimensions";
import { degToRad, Vector3 } from "@/lib/neck/linearAlgebra";
import { measureNeckDistance } from "./clearanceResiduals";
import { type FingerContact, type Grip, isBarring } from "./grip";
import type { Residual } from "./leastSquares";
import { createPointResidual, getBonePoint, type HandPoint } from "./pointResidual";
import { getHoverX, getThumbX } from "./posture";
import { BONE_LENGTHS_MM, FINGERS, type HandSkeleton, THUMB } from "./skeleton";

const HEIGHT_WEIGHT = 6;
const PRESS_WEIGHT = 3;
const BARRE_ALIGNMENT_WEIGHT = 2;
const THUMB_WEIGHT = 2;
const LANDING_WEIGHT = 1.2;
const THUMB_JOINT_WEIGHT = 0.8;
const HINT_WEIGHT = 0.18;

/** A finger comes down at least this steeply, so that it lands on its tip. */
const MIN_LANDING_SINE = Math.sin(degToRad(57));
const MIN_HOVER_MM = 9;
const MAX_HOVER_MM = 18;
/** By finger: unused fingers hover on the treble side, where they do not seem to be pressing. */
const MIN_HOVER_Y_FRACTIONS: Record<number, number> = { 1: 0.2, 2: 0, 3: 0.4, 4: 0.75 };
const THUMB_Y = -3;
const THUMB_TIP_GAP_MM = 0.6;
const THUMB_JOINT_GAP_MM = 2.5;
const MAX_EDGE_OVERHANG_MM = 9;

const AXES = { x: new Vector3(1, 0, 0), y: new Vector3(0, 1, 0), z: new Vector3(0, 0, 1) };

/** Constrains one coordinate of a point to a range. */
interface Goal {
  point: HandPoint;
  axis: keyof typeof AXES;
  minimum: number;
  maximum: number;
  weight: number;
}

function createExactGoal(
  point: HandPoint,
  axis: Goal["axis"],
  target: number,
  weight: number,
): Goal {
  return { point, axis, minimum: target, maximum: target, weight };
}

function getTip(skeleton: HandSkeleton, digitIndex: number): HandPoint {
  return getBonePoint(skeleton, digitIndex, 2, 1);
}

function getPointBehindTip(skeleton: HandSkeleton, finger: number, distanceMm: number): HandPoint {
  const lengthsMm = BONE_LENGTHS_MM[finger];
  let boneIndex = 2;
  let remainingMm = distanceMm;
  while (boneIndex > 0 && remainingMm > lengthsMm[boneIndex]) remainingMm -= lengthsMm[boneIndex--];
  return getBonePoint(skeleton, finger, boneIndex, 1 - remainingMm / lengthsMm[boneIndex]);
}

function listPressGoals(
  skeleton: HandSkeleton,
  grip: Grip,
  { finger, stringIndices, x }: FingerContact,
): Goal[] {
  const tip = getTip(skeleton, finger);
  const tipZ = FRET_HEIGHT_MM + tip.radiusMm;
  const endJoint = getBonePoint(skeleton, finger, 1, 1);
  return [
    createExactGoal(tip, "x", x, PRESS_WEIGHT),
    createExactGoal(tip, "y", getStringY(grip.frets.length, stringIndices[0], x), PRESS_WEIGHT),
    createExactGoal(tip, "z", tipZ, HEIGHT_WEIGHT),
    {
      point: endJoint,
      axis: "z",
      minimum: tipZ + MIN_LANDING_SINE * BONE_LENGTHS_MM[finger][2],
      maximum: Infinity,
      weight: LANDING_WEIGHT,
    },
  ];
}

/** A barre's tip may reach on over strings that are stopped higher up, and a little past the neck. */
function getMaxOverhangMm(frets: readonly number[], lowestIndex: number, x: number): number {
  let stringIndex = lowestIndex;
  while (frets[stringIndex - 1] > frets[lowestIndex]) stringIndex--;
  const coveredMm = (lowestIndex - stringIndex) * getStringSpacingMm(frets.length, x);
  return coveredMm + (stringIndex === 0 ? MAX_EDGE_OVERHANG_MM : 0);
}

function listBarreGoals(
  skeleton: HandSkeleton,
  grip: Grip,
  { finger, stringIndices, x }: FingerContact,
): Goal[] {
  const [lowestIndex] = stringIndices;
  const lowestY = getStringY(grip.frets.length, lowestIndex, x);
  const highestY = getStringY(grip.frets.length, Math.max(...stringIndices), x);
  const minTipY = lowestY - getMaxOverhangMm(grip.frets, lowestIndex, x);

  const tip = getTip(skeleton, finger);
  const tipY = clampToRange(tip.position.y, minTipY, lowestY);
  const ends = [lowestY, highestY].map((y) => getPointBehindTip(skeleton, finger, y - tipY));
  return [
    { point: tip, axis: "y", minimum: minTipY, maximum: lowestY, weight: PRESS_WEIGHT },
    {
      point: tip,
      axis: "z",
      minimum: FRET_HEIGHT_MM + tip.radiusMm,
      maximum: Infinity,
      weight: HEIGHT_WEIGHT,
    },
    createExactGoal(tip, "y", lowestY, HINT_WEIGHT),
    ...ends.flatMap((point) => [
      createExactGoal(point, "x", x, BARRE_ALIGNMENT_WEIGHT),
      createExactGoal(point, "z", FRET_HEIGHT_MM + point.radiusMm, HEIGHT_WEIGHT),
    ]),
  ];
}

function listHoverGoals(skeleton: HandSkeleton, grip: Grip, finger: number): Goal[] {
  const point = getTip(skeleton, finger);
  const touchingZ = getStringZ(point.position.x) + point.radiusMm;
  const halfWidthMm = getHalfWidthMm(grip.frets.length, point.position.x);
  return [
    createExactGoal(point, "x", getHoverX(grip, finger), HINT_WEIGHT),
    { point, axis: "z", minimum: touchingZ + MIN_HOVER_MM, maximum: Infinity, weight: 1 },
    {
      point,
      axis: "z",
      minimum: -Infinity,
      maximum: touchingZ + MAX_HOVER_MM,
      weight: HINT_WEIGHT,
    },
    {
      point,
      axis: "y",
      minimum: halfWidthMm * MIN_HOVER_Y_FRACTIONS[finger],
      maximum: halfWidthMm,
      weight: HINT_WEIGHT,
    },
  ];
}

function listFingerGoals(skeleton: HandSkeleton, grip: Grip, finger: number): Goal[] {
  const contact = grip.contacts.find((candidate) => candidate.finger === finger);
  if (!contact) return listHoverGoals(skeleton, grip, finger);
  return isBarring(grip, finger)
    ? listBarreGoals(skeleton, grip, contact)
    : listPressGoals(skeleton, grip, contact);
}

function listThumbGoals(skeleton: HandSkeleton, grip: Grip): Goal[] {
  const tip = getTip(skeleton, THUMB);
  return [
    createExactGoal(tip, "x", getThumbX(grip), HINT_WEIGHT),
    createExactGoal(tip, "y", THUMB_Y, HINT_WEIGHT),
  ];
}

/** Rests the thumb's pad on the back of the neck. */
function listThumbPadResiduals(skeleton: HandSkeleton, grip: Grip): Residual[] {
  return [
    { point: getTip(skeleton, THUMB), gapMm: THUMB_TIP_GAP_MM, weight: THUMB_WEIGHT },
    {
      point: getBonePoint(skeleton, THUMB, 1, 1),
      gapMm: THUMB_JOINT_GAP_MM,
      weight: THUMB_JOINT_WEIGHT,
    },
  ].map(({ point, gapMm, weight }) => {
    const { distanceMm, normal } = measureNeckDistance(grip.frets.length, point.position, 0);
    return createPointResidual(
      skeleton,
      point,
      normal,
      distanceMm - point.radiusMm - gapMm,
      weight,
    );
  });
}

/** Lists the residuals that put each finger on or over the strings and the thumb behind the neck. */
export function listContactResiduals(skeleton: HandSkeleton, grip: Grip): Residual[] {
  const goals = listThumbGoals(skeleton, grip);
  for (const finger of FINGERS) goals.push(...listFingerGoals(skeleton, grip, finger));

  const residuals = listThumbPadResiduals(skeleton, grip);
  for (const { point, axis, minimum, maximum, weight } of goals) {
    const coordinate = point.position[axis];
    const errorMm = coordinate - clampToRange(coordinate, minimum, maximum);
    if (errorMm !== 0)
      residuals.push(createPointResidual(skeleton, point, AXES[axis], errorMm, weight));
  }
  return residuals;
}
