// The preferred posture, from which the solver deviates only as far as a grip requires.
import { computeSum } from "@/lib/common/math";
import { getFretX, getHalfWidthMm } from "@/lib/neck/dimensions";
import { degToRad, lerp } from "@/lib/neck/linearAlgebra";
import { type Grip, isBarring } from "./grip";
import type { Parameter } from "./leastSquares";
import { FINGERS } from "./skeleton";

type Range = [minimum: number, preferred: number, maximum: number];

const ANGLE_STEP_COST = 1500;
const LENGTH_STEP_COST = 1;

/** By finger number: where a relaxed fingertip falls along the neck, from the middle knuckle. */
const TIP_OFFSETS_MM = [0, -24, 0, 21, 42];
const SLANT_OFFSET_MM = 12;
const KNUCKLE_DISTANCE_MM = 32;
const KNUCKLE_HEIGHT_MM = 5;
/** The thumb sits opposite the gap between the index and the middle finger. */
const THUMB_OFFSET_MM = -16;
const MIN_THUMB_NUT_DISTANCE_MM = 14;
const MAX_FINGERTIP_BARRE_STRING_COUNT = 3;
const HOVER_SPACING_MM = 14;
const SPREAD_RANGES_DEG: Record<number, Range> = {
  1: [-30, -3, 25],
  2: [-20, 0, 20],
  3: [-15, 2, 24],
  4: [-22, 3, 40],
};

/** `toleranceDeg` is the deviation from the preferred angle that costs one unit. */
function createAngle([minimum, preferred, maximum]: Range, toleranceDeg: number): Parameter {
  return {
    minimum: degToRad(minimum),
    preferred: degToRad(preferred),
    maximum: degToRad(maximum),
    stiffness: degToRad(toleranceDeg) ** -2,
    stepCost: ANGLE_STEP_COST,
  };
}

function createLength(preferred: number, toleranceMm: number): Parameter {
  return {
    minimum: -Infinity,
    preferred,
    maximum: Infinity,
    stiffness: toleranceMm ** -2,
    stepCost: LENGTH_STEP_COST,
  };
}

/** Returns where the middle fingertip would fall along the neck. */
function getHandX({ contacts, capo }: Grip): number {
  if (contacts.length === 0) return getFretX(capo + 2);
  return computeSum(contacts.map(({ x, finger }) => x - TIP_OFFSETS_MM[finger])) / contacts.length;
}

export function getThumbX(grip: Grip): number {
  return Math.max(
    getFretX(grip.capo) + MIN_THUMB_NUT_DISTANCE_MM,
    getHandX(grip) + THUMB_OFFSET_MM,
  );
}

/** Returns where an unused finger hovers: beside the nearest finger that is pressing. */
export function getHoverX(grip: Grip, finger: number): number {
  const lower = grip.contacts.filter((contact) => contact.finger < finger).at(-1);
  const higher = grip.contacts.find((contact) => contact.finger > finger);
  if (lower && higher)
    return lerp(lower.x, higher.x, (finger - lower.finger) / (higher.finger - lower.finger));
  const nearest = lower ?? higher;
  return nearest
    ? nearest.x + (finger - nearest.finger) * HOVER_SPACING_MM
    : getHandX(grip) + TIP_OFFSETS_MM[finger];
}

function listThumbParameters(): Parameter[] {
  const baseFlexion = createAngle([-25, 20, 50], 18);
  const spread = createAngle([-35, -16, 25], 14);
  const twist = createAngle([-15, 20, 45], 10);
  const middleFlexion = createAngle([-10, 10, 55], 10);
  const endFlexion = createAngle([-30, -10, 60], 10);
  return [baseFlexion, spread, twist, middleFlexion, endFlexion];
}

function listFingerParameters(grip: Grip, finger: number): Parameter[] {
  const isFlat = isBarring(grip, finger);
  const coveredStringCount = grip.fingers.length - grip.fingers.indexOf(finger);
  const isStraight =
    isFlat && finger === 1 && coveredStringCount > MAX_FINGERTIP_BARRE_STRING_COUNT;
  const baseFlexion = createAngle([-25, isStraight ? 45 : 25, 90], 18);
  const spread = createAngle(SPREAD_RANGES_DEG[finger], 10);
  const twist = createAngle([-20, 0, 20], 6);
  const middleFlexion = createAngle([0, isStraight ? 20 : 65, 108], 20);
  const endFlexion = isFlat ? createAngle([-28, 0, 30], 12) : createAngle([0, 40, 80], 25);
  return [baseFlexion, spread, twist, middleFlexion, endFlexion];
}

/** The knuckles lie parallel to the neck for a barre, and slant away from it otherwise. */
function listPalmParameters(grip: Grip): Parameter[] {
  const handX = getHandX(grip);
  const isParallel = isBarring(grip, 1);
  const x = createLength(isParallel ? handX : handX - SLANT_OFFSET_MM, 40);
  const y = createLength(getHalfWidthMm(grip.frets.length, handX) + KNUCKLE_DISTANCE_MM, 12);
  const z = createLength(KNUCKLE_HEIGHT_MM, 12);
  const yaw = createAngle([-18, isParallel ? -3 : 15, 40], 5);
  const roll = createAngle([-28, -14, 8], 6);
  const pitch = createAngle([95, 121, 145], 7);
  return [x, y, z, yaw, roll, pitch];
}

/** Lists the range and preferred value of each parameter of a `HandPose`. */
export function listPoseParameters(grip: Grip): Parameter[] {
  return [
    ...listThumbParameters(),
    ...FINGERS.flatMap((finger) => listFingerParameters(grip, finger)),
    ...listPalmParameters(grip),
  ];
}
