import { createRange } from "@/lib/common/math";
import { Vector3 } from "@/lib/neck/linearAlgebra";
import type { Residual } from "./leastSquares";
import {
  ANGLES_PER_DIGIT,
  type HandSkeleton,
  type Hinge,
  PALM_PARAMETER_OFFSET,
  REST_DIGITS,
} from "./skeleton";

/** A sphere that is fixed to one bone or to the palm. */
export interface HandPoint {
  position: Vector3;
  radiusMm: number;
  /** The digit's pose parameters that move it; none for a point on the palm. */
  angleIndices: readonly number[];
  /** The digit's hinges, starting with those of `angleIndices`. */
  hinges: readonly Hinge[];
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
  const { joints, radiiMm, hinges } = skeleton.digits[digitIndex];
  const end = joints[boneIndex + 1];
  return {
    position: fraction === 1 ? end : new Vector3().lerpVectors(joints[boneIndex], end, fraction),
    radiusMm: radiiMm[boneIndex] * (1 - fraction) + radiiMm[boneIndex + 1] * fraction,
    angleIndices: ANGLE_INDICES_BY_BONE[digitIndex][boneIndex],
    hinges,
  };
}

/** Appends the derivative of `position` · `gradient` by the angle of each of the first hinges. */
function appendHingeDerivatives(
  derivatives: number[],
  hinges: readonly Hinge[],
  hingeCount: number,
  position: Vector3,
  { x: gradientX, y: gradientY, z: gradientZ }: Vector3,
): void {
  // This is a hot loop, so the triple product axis · (arm × gradient) is written out, and hinges
  // with one pivot share the cross product.
  let momentPivot: Vector3 | undefined;
  let momentX = 0;
  let momentY = 0;
  let momentZ = 0;
  for (let index = 0; index < hingeCount; index++) {
    const { pivot, axis } = hinges[index];
    if (pivot !== momentPivot) {
      const x = position.x - pivot.x;
      const y = position.y - pivot.y;
      const z = position.z - pivot.z;
      momentX = y * gradientZ - z * gradientY;
      momentY = z * gradientX - x * gradientZ;
      momentZ = x * gradientY - y * gradientX;
      momentPivot = pivot;
    }
    derivatives.push(axis.x * momentX + axis.y * momentY + axis.z * momentZ);
  }
}

/** Creates the residual of a point that is `errorMm` too far along `direction`. */
export function createPointResidual(
  { palm }: HandSkeleton,
  { position, angleIndices, hinges }: HandPoint,
  direction: Vector3,
  errorMm: number,
  weight: number,
): Residual {
  return {
    value: weight * errorMm,
    computeGradient() {
      const gradient = direction.clone().multiplyScalar(weight);
      const derivatives: number[] = [];
      appendHingeDerivatives(derivatives, hinges, angleIndices.length, position, gradient);
      derivatives.push(gradient.x, gradient.y, gradient.z);
      appendHingeDerivatives(derivatives, palm.hinges, palm.hinges.length, position, gradient);
      return { indices: angleIndices.concat(PALM_INDICES), derivatives };
    },
  };
}

/** Creates the residual of two points that overlap; `first` is on the lower-numbered finger. */
export function createOverlapResidual(
  first: HandPoint,
  second: HandPoint,
  overlapMm: number,
  weight: number,
): Residual {
  return {
    value: weight * overlapMm,
    computeGradient() {
      const gradient = second.position.clone().sub(first.position).setLength(weight);
      const derivatives: number[] = [];
      for (const { position, angleIndices, hinges } of [first, second]) {
        appendHingeDerivatives(derivatives, hinges, angleIndices.length, position, gradient);
        gradient.negate();
      }
      return { indices: first.angleIndices.concat(second.angleIndices), derivatives };
    },
  };
}
