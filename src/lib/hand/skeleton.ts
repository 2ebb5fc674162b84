// Hand space, in millimetres, for a left hand: the origin is the middle finger's knuckle, x points
// to the little finger, y along the straight fingers and z out of the palm.
import rig from "@/data/generated/hand/rig.json";
import { Quaternion, Vector3 } from "@/lib/neck/linearAlgebra";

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

interface Hinge {
  pivot: Vector3;
  axis: Vector3;
}

export interface Digit {
  /** Three joint centres, then the centre of the fingertip. */
  joints: Vector3[];
  /** One for each of the three bones. */
  rotations: Quaternion[];
  radiiMm: readonly number[];
}

export interface HandSkeleton {
  palm: { position: Vector3; rotation: Quaternion };
  digits: Digit[];
  /** Indexed like the pose; null for the palm's three translations. */
  hinges: (Hinge | null)[];
}

export const REST_DIGITS: readonly Digit[] = rig.map(({ joints, rotations, radiiMm }) => ({
  joints: joints.map((joint) => new Vector3().fromArray(joint)),
  rotations: rotations.map((rotation) => new Quaternion().fromArray(rotation).normalize()),
  radiiMm,
}));

export const BONE_LENGTHS_MM = REST_DIGITS.map(({ joints }) =>
  joints.slice(1).map((joint, index) => joint.distanceTo(joints[index])),
);

const X_AXIS = new Vector3(1, 0, 0);
const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);
const SPREAD_AXIS = new Vector3(0, 0, -1);
const AXES_BY_JOINT = [[X_AXIS, SPREAD_AXIS, Y_AXIS], [X_AXIS], [X_AXIS]];
const PALM_AXES = [Z_AXIS, Y_AXIS, X_AXIS];

/** Turns `rotation` in place about its own `localAxis`, and returns that hinge in neck space. */
function applyHinge(
  rotation: Quaternion,
  pivot: Vector3,
  localAxis: Vector3,
  angle: number,
): Hinge {
  rotation.multiply(new Quaternion().setFromAxisAngle(localAxis, angle));
  return { pivot, axis: localAxis.clone().applyQuaternion(rotation) };
}

/** Forward kinematics: returns every joint of `pose` in neck space. */
export function computeSkeleton(pose: HandPose): HandSkeleton {
  const palm = {
    position: new Vector3().fromArray(pose, PALM_PARAMETER_OFFSET),
    rotation: new Quaternion(),
  };
  const palmHinges = PALM_AXES.map((axis, index) =>
    applyHinge(palm.rotation, palm.position, axis, pose[PALM_PARAMETER_OFFSET + 3 + index]),
  );

  const digitHinges: Hinge[] = [];
  const digits = REST_DIGITS.map((restDigit, digitIndex) => {
    const joints = [restDigit.joints[0].clone().applyQuaternion(palm.rotation).add(palm.position)];
    const rotation = palm.rotation.clone();
    // The thumb's angles are measured from its relaxed position, the fingers' from the palm.
    if (digitIndex === THUMB) rotation.multiply(restDigit.rotations[0]);

    const rotations = AXES_BY_JOINT.map((axes, jointIndex) => {
      const pivot = joints[jointIndex];
      for (const axis of axes)
        digitHinges.push(applyHinge(rotation, pivot, axis, pose[digitHinges.length]));
      const bone = new Vector3(0, BONE_LENGTHS_MM[digitIndex][jointIndex], 0);
      joints.push(bone.applyQuaternion(rotation).add(pivot));
      return rotation.clone();
    });
    return { joints, rotations, radiiMm: restDigit.radiiMm };
  });
  return { palm, digits, hinges: [...digitHinges, null, null, null, ...palmHinges] };
}
