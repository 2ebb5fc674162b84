// Judges a posed hand from its joint positions and the outline that the neck is drawn from. It
// shares no limits, distance functions or residuals with the solver.
import { clampToRange, createRange } from "@/lib/common/math";
import type { FingerContact, Grip } from "@/lib/hand/grip";
import type { Digit, HandSkeleton } from "@/lib/hand/skeleton";
import { FRET_HEIGHT_MM, getBackOutline, getFretX, getStringY } from "@/lib/neck/dimensions";
import { lerp, radToDeg, Vector3 } from "@/lib/neck/linearAlgebra";

const SPHERES_PER_BONE = 6;
const SPHERES_PER_BARRE_BONE = 30;

/** Clinical ranges of motion; extension includes what pressing on a string adds passively. */
const FINGER_RANGES_DEG = { base: [-30, 90], spread: [-40, 40], middle: [0, 110], end: [-30, 85] };
const THUMB_RANGES_DEG = { abduction: [0, 80], middle: [-15, 60], end: [-35, 80] };

interface PoseReport {
  /** For each pressing finger, how far its skin is from its target; for a barre, the worst string. */
  contactErrorsMm: number[];
  /** Fingers that do not press between their fret and the one before. */
  fingersOutsideFret: number[];
  jointsOutOfRange: string[];
  neckPenetrationMm: number;
  fingerOverlapMm: number;
  /** The gap between the thumb's tip and the back of the neck; infinite if it is not behind it. */
  thumbGapMm: number;
}

interface Sphere {
  center: Vector3;
  radiusMm: number;
}

function listSpheres({ joints, radiiMm }: Digit, countPerBone: number): Sphere[] {
  return [0, 1, 2].flatMap((boneIndex) =>
    createRange(1, countPerBone).map((index) => ({
      center: joints[boneIndex].clone().lerp(joints[boneIndex + 1], index / countPerBone),
      radiusMm: lerp(radiiMm[boneIndex], radiiMm[boneIndex + 1], index / countPerBone),
    })),
  );
}

/** Returns the signed distance from `point` to the polygon of the neck's cross-section. */
export function measureOutlineDistanceMm(stringCount: number, point: Vector3): number {
  const back = getBackOutline(stringCount, point.x);
  const fretboard = [back[back.length - 1], back[0]].map((edge) => edge.clone().setZ(0));
  const polygon = point.x >= 0 ? [...back, ...fretboard] : back;

  let distanceMm = Infinity;
  let isInside = true;
  polygon.forEach((start, index) => {
    const edge = polygon[(index + 1) % polygon.length].clone().sub(start);
    const offset = point.clone().sub(start);
    if (edge.y * offset.z - edge.z * offset.y > 0) isInside = false;
    const fraction = clampToRange(offset.dot(edge) / edge.lengthSq(), 0, 1);
    distanceMm = Math.min(distanceMm, offset.addScaledVector(edge, -fraction).length());
  });
  return isInside ? -distanceMm : distanceMm;
}

/** For each of a contact's strings, finds the point of the finger's underside that presses it. */
function findPressPoints(
  digit: Digit,
  { stringIndices, x }: FingerContact,
  stringCount: number,
): { x: number; errorMm: number }[] {
  const spheres =
    stringIndices.length > 1
      ? listSpheres(digit, SPHERES_PER_BARRE_BONE)
      : listSpheres(digit, 1).slice(-1);
  const undersides = spheres.map(({ center, radiusMm }) => center.setZ(center.z - radiusMm));
  return stringIndices.map((stringIndex) => {
    const target = new Vector3(x, getStringY(stringCount, stringIndex, x), FRET_HEIGHT_MM);
    const errorsMm = undersides.map((underside) => underside.distanceTo(target));
    const errorMm = Math.min(...errorsMm);
    return { x: undersides[errorsMm.indexOf(errorMm)].x, errorMm };
  });
}

function measureJointAnglesDeg(
  skeleton: HandSkeleton,
  { joints, bases }: Digit,
): Record<string, number> {
  const bones = [0, 1, 2].map((index) => joints[index + 1].clone().sub(joints[index]).normalize());
  const [hingeAxis] = bases[0];
  const measureFlexion = (first: Vector3, second: Vector3): number =>
    Math.atan2(first.clone().cross(second).dot(hingeAxis), first.dot(second));
  const firstBone = new Vector3().fromArray(skeleton.palm.basis.map((axis) => axis.dot(bones[0])));
  return {
    base: radToDeg(Math.atan2(firstBone.z, firstBone.y)),
    spread: radToDeg(Math.asin(firstBone.x)),
    abduction: radToDeg(Math.acos(firstBone.y)),
    middle: radToDeg(measureFlexion(bones[0], bones[1])),
    end: radToDeg(measureFlexion(bones[1], bones[2])),
  };
}

function listJointsOutOfRange(skeleton: HandSkeleton): string[] {
  return skeleton.digits.flatMap((digit, digitIndex) => {
    const anglesDeg = measureJointAnglesDeg(skeleton, digit);
    const ranges = digitIndex === 0 ? THUMB_RANGES_DEG : FINGER_RANGES_DEG;
    return Object.entries(ranges).flatMap(([name, [minimum, maximum]]) => {
      const angleDeg = Math.round(anglesDeg[name]);
      return angleDeg >= minimum && angleDeg <= maximum
        ? []
        : [`digit ${digitIndex} ${name}: ${angleDeg}°`];
    });
  });
}

function measureOverlapMm(spheresByFinger: Sphere[][]): number {
  let overlapMm = 0;
  spheresByFinger.forEach((spheres, index) => {
    for (const other of spheresByFinger.slice(index + 1).flat()) {
      for (const { center, radiusMm } of spheres)
        overlapMm = Math.max(
          overlapMm,
          radiusMm + other.radiusMm - center.distanceTo(other.center),
        );
    }
  });
  return overlapMm;
}

export function checkPose(skeleton: HandSkeleton, { frets, contacts }: Grip): PoseReport {
  const measureGapMm = ({ center, radiusMm }: Sphere): number =>
    measureOutlineDistanceMm(frets.length, center) - radiusMm;
  const [thumbSpheres, ...fingerSpheres] = skeleton.digits.map((digit) =>
    listSpheres(digit, SPHERES_PER_BONE),
  );
  const thumbTip = thumbSpheres[thumbSpheres.length - 1];
  const spheresBelowFretboard = [thumbSpheres, ...fingerSpheres]
    .flat()
    .filter(({ center, radiusMm }) => center.z < radiusMm);

  const presses = contacts.map((contact) => ({
    ...contact,
    points: findPressPoints(skeleton.digits[contact.finger], contact, frets.length),
  }));

  return {
    contactErrorsMm: presses.map(({ points }) => Math.max(...points.map((point) => point.errorMm))),
    fingersOutsideFret: presses
      .filter(({ fret, points }) =>
        points.some(({ x }) => x <= getFretX(fret - 1) || x >= getFretX(fret)),
      )
      .map((press) => press.finger),
    jointsOutOfRange: listJointsOutOfRange(skeleton),
    neckPenetrationMm: Math.max(0, ...spheresBelowFretboard.map((sphere) => -measureGapMm(sphere))),
    fingerOverlapMm: measureOverlapMm(fingerSpheres),
    thumbGapMm: thumbTip.center.z < -2 * thumbTip.radiusMm ? measureGapMm(thumbTip) : Infinity,
  };
}
