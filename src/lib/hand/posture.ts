// The posture that a teacher asks for, which the solver leaves only as far as a grip demands.
import { computeSum } from "@/lib/common/math";
import { getFretX, getHalfWidthMm } from "@/lib/neck/dimensions";
import { degToRad, lerp } from "@/lib/neck/linearAlgebra";
import { type FingerContact, type Grip, isBarre } from "./grip";
import type { Parameter } from "./leastSquares";
import { FINGERS } from "./skeleton";

type Range = [minimum: number, preferred: number, maximum: number];

const ANGLE_STEP_COST = 1500;
const LENGTH_STEP_COST = 1;

/** By finger number: where a relaxed fingertip falls along the neck, from the middle knuckle. */
const TIP_OFFSETS_MM = [0, -24, 0, 21, 42];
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
  return Math.max(getFretX(grip.capo) + 14, getHandX(grip) - 16);
}

/** Returns where an unused finger waits: beside the nearest finger that is pressing. */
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
  return [
    createAngle([-25, 20, 50], 18),
    createAngle([-35, -16, 25], 14),
    createAngle([-15, 20, 45], 10),
    createAngle([-10, 10, 55], 10),
    createAngle([-30, -10, 60], 10),
  ];
}

function listFingerParameters(
  finger: number,
  contact: FingerContact | undefined,
  stringCount: number,
): Parameter[] {
  const isFlat = contact !== undefined && isBarre(contact);
  const isLong = isFlat && finger === 1 && stringCount - contact.stringIndices[0] > 3;
  return [
    createAngle([-25, isLong ? 45 : 25, 90], 18),
    createAngle(SPREAD_RANGES_DEG[finger], 10),
    createAngle([-20, 0, 20], 6),
    createAngle([0, isLong ? 20 : 65, 108], 20),
    isFlat ? createAngle([-28, 0, 30], 12) : createAngle([0, 40, 80], 25),
  ];
}

function listPalmParameters(grip: Grip): Parameter[] {
  const x = getHandX(grip);
  const hasIndexBarre = grip.contacts.some((contact) => contact.finger === 1 && isBarre(contact));
  return [
    createLength(hasIndexBarre ? x : x - 12, 40),
    createLength(getHalfWidthMm(grip.frets.length, x) + 32, 12),
    createLength(5, 12),
    createAngle([-18, hasIndexBarre ? -3 : 14, 40], 6),
    createAngle([-28, -14, 8], 6),
    createAngle([95, 121, 145], 7),
  ];
}

/** Lists the range and preferred value of each parameter of a `HandPose`. */
export function listPoseParameters(grip: Grip): Parameter[] {
  return [
    ...listThumbParameters(),
    ...FINGERS.flatMap((finger) =>
      listFingerParameters(
        finger,
        grip.contacts.find((contact) => contact.finger === finger),
        grip.frets.length,
      ),
    ),
    ...listPalmParameters(grip),
  ];
}
