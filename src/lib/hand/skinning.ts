import { degToRad, lerp, Quaternion, type Vector3 } from "@/lib/neck/linearAlgebra";
import { convertBasisToQuaternion } from "./basis";
import {
  ANGLE_INDICES,
  ANGLES_PER_DIGIT,
  FINGERS,
  type HandPose,
  type HandSkeleton,
  REST_DIGITS,
} from "./skeleton";

const LIFT_ANGLE = degToRad(13);

/** Returns the pose at `progress` (0–1) of a chord change, with the fingers lifted on the way. */
export function interpolatePoses(start: HandPose, end: HandPose, progress: number): HandPose {
  const pose = start.map((value, index) => lerp(value, end[index], progress));
  const lift = LIFT_ANGLE * 4 * progress * (1 - progress);
  for (const finger of FINGERS) pose[finger * ANGLES_PER_DIGIT + ANGLE_INDICES.baseFlexion] -= lift;
  return pose;
}

function createDualQuaternion(rotation: Quaternion, { x, y, z }: Vector3): number[] {
  const dual = new Quaternion(x / 2, y / 2, z / 2, 0).multiply(rotation);
  return [...rotation.toArray(), ...dual.toArray()];
}

/** Lists each bone's transform from the mesh to neck space as a dual quaternion; the palm is last. */
export function listBoneTransforms({ digits, palm }: HandSkeleton): number[] {
  const digitTransforms = digits.flatMap(({ joints, bases }, digitIndex) =>
    bases.flatMap((basis, boneIndex) => {
      const boneRotation = convertBasisToQuaternion(basis);
      const rest = REST_DIGITS[digitIndex];
      const rotation = rest.rotations[boneIndex].clone().invert().premultiply(boneRotation);
      const rotatedOrigin = rest.joints[boneIndex].clone().applyQuaternion(rotation);
      return createDualQuaternion(rotation, joints[boneIndex].clone().sub(rotatedOrigin));
    }),
  );
  const palmTransform = createDualQuaternion(convertBasisToQuaternion(palm.basis), palm.position);
  return [...digitTransforms, ...palmTransform];
}

/** Lists the centre and radius of every joint, from which the shaders cast the hand's shadow. */
export function listJointSpheres({ digits }: HandSkeleton): number[] {
  return digits.flatMap(({ joints, radiiMm }) =>
    joints.flatMap(({ x, y, z }, index) => [x, y, z, radiiMm[index]]),
  );
}
