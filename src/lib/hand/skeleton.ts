// Hand space, in millimetres, for a left hand: the origin is the middle finger's knuckle, x points
// to the little finger, y along the straight fingers and z out of the palm.
import rig from "@/data/generated/hand/rig.json";
import { Quaternion, Vector3 } from "@/lib/neck/linearAlgebra";
import { type Basis, IDENTITY_BASIS, rotateBasis, transformVector } from "./basis";

/** A digit's index is its finger number. */
export const THUMB = 0;
export const FINGERS = [1, 2, 3, 4];
export const ANGLES_PER_DIGIT = 5;
export const PALM_PARAMETER_OFFSET = rig.length * ANGLES_PER_DIGIT;

/** The order of a digit's angles. Zero is straight; positive spread is towards the little finger. */
export const ANGLE_INDICES = {
  baseFlexion: 0,
  spread: 1,
  twist: 2,
  middleFlexion: 3,
  endFlexion: 4,
};

/** Each digit's angles in radians, then the palm's x, y, z, yaw, roll and pitch in neck space. */
export type HandPose = readonly number[];

export interface Hinge {
  pivot: Vector3;
  axis: Vector3;
}

export interface Digit {
  /** Three joint centres, then the centre of the fingertip. */
  joints: Vector3[];
  /** One for each of the three bones. */
  bases: Basis[];
  radiiMm: readonly number[];
  /** In the order of ANGLE_INDICES. */
  hinges: Hinge[];
}

interface Palm {
  position: Vector3;
  basis: Basis;
  /** Yaw, roll and pitch. */
  hinges: Hinge[];
}

export interface HandSkeleton {
  palm: Palm;
  digits: Digit[];
}

export const REST_DIGITS = rig.map(({ joints, rotations, radiiMm }) => ({
  joints: joints.map((joint) => new Vector3().fromArray(joint)),
  rotations: rotations.map((rotation) => new Quaternion().fromArray(rotation).normalize()),
  radiiMm,
}));

export const BONE_LENGTHS_MM = REST_DIGITS.map(({ joints }) =>
  joints.slice(1).map((joint, index) => joint.distanceTo(joints[index])),
);

const [X_AXIS, Y_AXIS, Z_AXIS] = [0, 1, 2];
const THUMB_REST_BASIS = IDENTITY_BASIS.map((axis) =>
  axis.clone().applyQuaternion(REST_DIGITS[THUMB].rotations[0]),
);

function computePalm(pose: HandPose): Palm {
  const [x, y, z, yaw, roll, pitch] = pose.slice(PALM_PARAMETER_OFFSET);
  const position = new Vector3(x, y, z);
  const yawBasis = rotateBasis(IDENTITY_BASIS, Z_AXIS, yaw);
  const basis = rotateBasis(rotateBasis(yawBasis, Y_AXIS, roll), X_AXIS, pitch);
  const hinges = [
    { pivot: position, axis: yawBasis[Z_AXIS] },
    { pivot: position, axis: yawBasis[Y_AXIS] },
    { pivot: position, axis: basis[X_AXIS] },
  ];
  return { position, basis, hinges };
}

function computeDigit(pose: HandPose, palm: Palm, digitIndex: number): Digit {
  const offset = digitIndex * ANGLES_PER_DIGIT;
  const { baseFlexion, spread, twist, middleFlexion, endFlexion } = ANGLE_INDICES;
  // The thumb's angles are measured from its relaxed position, the fingers' from the palm.
  const restBasis =
    digitIndex === THUMB
      ? THUMB_REST_BASIS.map((axis) => transformVector(palm.basis, axis))
      : palm.basis;
  const flexedBasis = rotateBasis(restBasis, X_AXIS, pose[offset + baseFlexion]);
  const spreadBasis = rotateBasis(flexedBasis, Z_AXIS, -pose[offset + spread]);
  const firstBasis = rotateBasis(spreadBasis, Y_AXIS, pose[offset + twist]);
  const middleBasis = rotateBasis(firstBasis, X_AXIS, pose[offset + middleFlexion]);
  const endBasis = rotateBasis(middleBasis, X_AXIS, pose[offset + endFlexion]);
  const bases = [firstBasis, middleBasis, endBasis];

  const restDigit = REST_DIGITS[digitIndex];
  const joints = [transformVector(palm.basis, restDigit.joints[0]).add(palm.position)];
  BONE_LENGTHS_MM[digitIndex].forEach((lengthMm, index) => {
    joints.push(joints[index].clone().addScaledVector(bases[index][Y_AXIS], lengthMm));
  });
  const hinges = [
    { pivot: joints[0], axis: flexedBasis[X_AXIS] },
    { pivot: joints[0], axis: spreadBasis[Z_AXIS].clone().negate() },
    { pivot: joints[0], axis: firstBasis[Y_AXIS] },
    { pivot: joints[1], axis: middleBasis[X_AXIS] },
    { pivot: joints[2], axis: endBasis[X_AXIS] },
  ];
  return { joints, bases, radiiMm: restDigit.radiiMm, hinges };
}

/** Forward kinematics: returns every joint of `pose` in neck space. */
export function computeSkeleton(pose: HandPose): HandSkeleton {
  const palm = computePalm(pose);
  return { palm, digits: REST_DIGITS.map((_, digitIndex) => computeDigit(pose, palm, digitIndex)) };
}
