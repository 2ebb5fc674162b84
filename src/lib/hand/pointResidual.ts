import { createRange } from "@/lib/common/math";
import type { Vector3 } from "@/lib/neck/linearAlgebra";
import type { Residual } from "./leastSquares";
import {
  ANGLES_PER_DIGIT,
  type HandSkeleton,
  PALM_PARAMETER_OFFSET,
  REST_DIGITS,
} from "./skeleton";

/** A sphere of flesh that is fixed to one bone. */
export interface HandPoint {
  position: Vector3;
  radiusMm: number;
  /** The digit's pose parameters that move it; none for a point on the palm. */
  angleIndices: readonly number[];
}

const PALM_INDICES = createRange(PALM_PARAMETER_OFFSET, PALM_PARAMETER_OFFSET + 5);
const ANGLE_COUNTS_BY_BONE = [3, 4, 5];
const ANGLE_INDICES_BY_BONE = REST_DIGITS.map((_, digitIndex) => {
  const firstIndex = digitIndex * ANGLES_PER_DIGIT;
  return ANGLE_COUNTS_BY_BONE.map((count) => createRange(firstIndex, firstIndex + count - 1));
});

/** Returns the point at `fraction` of the way along a bone. */
export function getBonePoint(
  skeleton: HandSkeleton,
  digitIndex: number,
  boneIndex: number,
  fraction: number,
): HandPoint {
  const { joints, radiiMm } = skeleton.digits[digitIndex];
  return {
    position: joints[boneIndex].clone().lerp(joints[boneIndex + 1], fraction),
    radiusMm: radiiMm[boneIndex] * (1 - fraction) + radiiMm[boneIndex + 1] * fraction,
    angleIndices: ANGLE_INDICES_BY_BONE[digitIndex][boneIndex],
  };
}

/** Returns how fast each parameter moves `position` along `direction`, multiplied by `weight`. */
function computeDerivatives(
  { hinges }: HandSkeleton,
  indices: readonly number[],
  position: Vector3,
  direction: Vector3,
  weight: number,
): number[] {
  // This is a hot loop, so the triple product axis · (arm × force) is written out.
  const { x: forceX, y: forceY, z: forceZ } = direction.clone().multiplyScalar(weight);
  const derivatives: number[] = [];
  for (let term = 0; term < indices.length; term++) {
    const hinge = hinges[indices[term]];
    if (!hinge) {
      derivatives[term] = weight * direction.getComponent(indices[term] - PALM_PARAMETER_OFFSET);
      continue;
    }
    const { pivot, axis } = hinge;
    const x = position.x - pivot.x;
    const y = position.y - pivot.y;
    const z = position.z - pivot.z;
    derivatives[term] =
      axis.x * (y * forceZ - z * forceY) +
      axis.y * (z * forceX - x * forceZ) +
      axis.z * (x * forceY - y * forceX);
  }
  return derivatives;
}

/** Creates the residual of a point that is `errorMm` too far along `direction`. */
export function createPointResidual(
  skeleton: HandSkeleton,
  point: HandPoint,
  direction: Vector3,
  errorMm: number,
  weight: number,
): Residual {
  const indices = point.angleIndices.concat(PALM_INDICES);
  const derivatives = computeDerivatives(skeleton, indices, point.position, direction, weight);
  return { value: weight * errorMm, indices, derivatives };
}

/** Creates the residual of two points that overlap; `first` is on the lower-numbered finger. */
export function createOverlapResidual(
  skeleton: HandSkeleton,
  first: HandPoint,
  second: HandPoint,
  overlapMm: number,
  weight: number,
): Residual {
  const direction = second.position.clone().sub(first.position).normalize();
  return {
    value: weight * overlapMm,
    indices: first.angleIndices.concat(second.angleIndices),
    derivatives: [
      ...computeDerivatives(skeleton, first.angleIndices, first.position, direction, weight),
      ...computeDerivatives(skeleton, second.angleIndices, second.position, direction, -weight),
    ],
  };
}
