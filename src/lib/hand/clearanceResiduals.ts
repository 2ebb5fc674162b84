import {
  CAPO_RADIUS_MM,
  FRETBOARD_THICKNESS_MM,
  getCapoCenter,
  getHalfWidthMm,
  getStringZ,
  getWoodThicknessMm,
  getWoodTopZ,
} from "@/lib/neck/dimensions";
import { Vector3 } from "@/lib/neck/linearAlgebra";
import { transformVector } from "./basis";
import { type Grip, isBarring } from "./grip";
import type { Residual } from "./leastSquares";
import {
  createOverlapResidual,
  createPointResidual,
  getBonePoint,
  type HandPoint,
} from "./pointResidual";
import { FINGERS, type HandSkeleton, THUMB } from "./skeleton";

const NECK_WEIGHT = 4.5;
const OVERLAP_WEIGHT = 1.4;
const WOOD_CLEARANCE_MM = 1.1;
/** Keeps the fretboard's edge from fitting between two sample points of a finger. */
const EDGE_MARGIN_MM = 1.3;
/** How far an arched finger stays above the strings that it must not touch. */
const STRING_CLEARANCE_MM = 2.5;
/** Fingers that lie side by side flatten each other a little. */
const FLESH_COMPRESSION_MM = 0.5;

const SAMPLE_LOCATIONS = [
  { boneIndex: 0, fraction: 0.3 },
  { boneIndex: 0, fraction: 0.53 },
  { boneIndex: 0, fraction: 0.76 },
  { boneIndex: 0, fraction: 1 },
  { boneIndex: 1, fraction: 0.5 },
  { boneIndex: 1, fraction: 1 },
  { boneIndex: 2, fraction: 1 },
];

/** The pads under the knuckles and the web of the thumb, in hand space. */
const PALM_SPHERES = [
  { center: new Vector3(-21, 0, 7), radiusMm: 14 },
  { center: new Vector3(0, 0, 5), radiusMm: 15 },
  { center: new Vector3(19, -5, 7), radiusMm: 14 },
  { center: new Vector3(35, -16, 12), radiusMm: 12 },
  { center: new Vector3(-26, -22, 16), radiusMm: 15 },
];

/**
 * Returns the signed distance from `position` to the neck and the direction in which it grows.
 * The fretboard counts as solid up to `topZ`.
 */
export function measureNeckDistance(
  stringCount: number,
  { x, y, z }: Vector3,
  topZ: number,
): { distanceMm: number; normal: Vector3 } {
  const halfWidthMm = getHalfWidthMm(stringCount, x) + EDGE_MARGIN_MM;
  const depthMm = z + FRETBOARD_THICKNESS_MM;
  if (depthMm < 0) {
    // A first-order estimate of the distance to the ellipse of the back.
    const thicknessMm = getWoodThicknessMm(x) - getWoodTopZ(x) - FRETBOARD_THICKNESS_MM;
    const level = Math.hypot(y / halfWidthMm, depthMm / thicknessMm);
    const gradient = new Vector3(0, y / halfWidthMm ** 2, depthMm / thicknessMm ** 2);
    return { distanceMm: (level * (level - 1)) / gradient.length(), normal: gradient.normalize() };
  }

  const sideMm = Math.abs(y) - halfWidthMm;
  const heightMm = z - topZ;
  if (heightMm <= 0 && sideMm > heightMm)
    return { distanceMm: sideMm, normal: new Vector3(0, Math.sign(y), 0) };
  if (sideMm <= 0) return { distanceMm: heightMm, normal: new Vector3(0, 0, 1) };
  const offset = new Vector3(0, Math.sign(y) * sideMm, heightMm);
  return { distanceMm: offset.length(), normal: offset.normalize() };
}

function listNeckResiduals(
  skeleton: HandSkeleton,
  grip: Grip,
  points: HandPoint[],
  topZ: number,
): Residual[] {
  const residuals: Residual[] = [];
  for (const point of points) {
    const minDistanceMm = point.radiusMm + WOOD_CLEARANCE_MM;
    if (point.position.z - topZ > minDistanceMm) continue;
    const { distanceMm, normal } = measureNeckDistance(grip.frets.length, point.position, topZ);
    if (distanceMm < minDistanceMm)
      residuals.push(
        createPointResidual(skeleton, point, normal, distanceMm - minDistanceMm, NECK_WEIGHT),
      );
  }
  return residuals;
}

function listCapoResiduals(skeleton: HandSkeleton, grip: Grip, points: HandPoint[]): Residual[] {
  const center = getCapoCenter(grip.capo);
  const halfWidthMm = getHalfWidthMm(grip.frets.length, center.x);
  return points.flatMap((point) => {
    const offset = point.position.clone().sub(center);
    offset.y = Math.max(0, offset.y - halfWidthMm);
    const gapMm = offset.length() - point.radiusMm - CAPO_RADIUS_MM;
    return gapMm < 0
      ? [createPointResidual(skeleton, point, offset.normalize(), gapMm, OVERLAP_WEIGHT)]
      : [];
  });
}

/** Separates each point of one finger from the point of another that it overlaps most. */
function listOverlapResiduals(firstPoints: HandPoint[], secondPoints: HandPoint[]): Residual[] {
  const secondMinX = Math.min(
    ...secondPoints.map(({ position, radiusMm }) => position.x - radiusMm),
  );
  const residuals: Residual[] = [];
  for (const first of firstPoints) {
    const radiusMm = first.radiusMm - FLESH_COMPRESSION_MM;
    if (first.position.x + radiusMm < secondMinX) continue;
    const { x, y, z } = first.position;
    let deepestPoint: HandPoint | undefined;
    let maxOverlapMm = 0;
    for (let index = 0; index < secondPoints.length; index++) {
      const point = secondPoints[index];
      const minDistanceMm = radiusMm + point.radiusMm;
      const offsetX = point.position.x - x;
      if (offsetX > minDistanceMm) continue;
      const offsetY = point.position.y - y;
      const offsetZ = point.position.z - z;
      const squaredDistance = offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ;
      if (squaredDistance >= minDistanceMm * minDistanceMm) continue;
      const overlapMm = minDistanceMm - Math.sqrt(squaredDistance);
      if (overlapMm > maxOverlapMm) {
        deepestPoint = point;
        maxOverlapMm = overlapMm;
      }
    }
    if (deepestPoint)
      residuals.push(createOverlapResidual(first, deepestPoint, maxOverlapMm, OVERLAP_WEIGHT));
  }
  return residuals;
}

/** Lists the residuals that keep the hand out of the neck, the capo and itself. */
export function listClearanceResiduals(skeleton: HandSkeleton, grip: Grip): Residual[] {
  const { palm } = skeleton;
  const palmPoints = PALM_SPHERES.map(({ center, radiusMm }) => ({
    position: transformVector(palm.basis, center).add(palm.position),
    radiusMm,
    angleIndices: [],
    hinges: [],
  }));
  const pointsByDigit = skeleton.digits.map((_, digitIndex) =>
    SAMPLE_LOCATIONS.map(({ boneIndex, fraction }) =>
      getBonePoint(skeleton, digitIndex, boneIndex, fraction),
    ),
  );

  // Tips are left out: their own residuals put them on or above the surface.
  const residuals = listNeckResiduals(
    skeleton,
    grip,
    [...palmPoints, ...pointsByDigit[THUMB].slice(2, -1)],
    0,
  );
  for (const finger of FINGERS) {
    const points = pointsByDigit[finger];
    const topZ = isBarring(grip, finger) ? 0 : getStringZ(palm.position.x) + STRING_CLEARANCE_MM;
    residuals.push(...listNeckResiduals(skeleton, grip, points.slice(0, -1), topZ));
    // Only the next two fingers can be reached, and fingers cannot collide near their bases.
    for (const otherPoints of pointsByDigit.slice(finger + 1, finger + 3))
      residuals.push(...listOverlapResiduals(points.slice(1), otherPoints.slice(2)));
  }
  if (grip.capo > 0) residuals.push(...listCapoResiduals(skeleton, grip, pointsByDigit[1]));
  return residuals;
}
