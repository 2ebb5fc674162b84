import { Matrix4, Quaternion, type Vector3 } from "three";
import { computePercentile, computeSum } from "@/lib/common/math";
import type { HandJoint, HandVertex } from "./readHandModel";

const SLICE_HALF_THICKNESS_MM = 2.5;
/** A digit's base merges into the palm, so its radius is estimated from the next joint's. */
const BASE_RADIUS_RATIO = 1.25;

export interface DigitMeasurements {
  /** Three joint centres, then the centre of the sphere that fits the tip. */
  joints: Vector3[];
  radiiMm: number[];
  /** For each bone: x is its flexion axis, y its length and z its palm side. */
  rotations: Quaternion[];
}

export function getDigitWeight(vertex: HandVertex, digitIndex: number): number {
  return computeSum(vertex.weights.slice(digitIndex * 3, digitIndex * 3 + 3));
}

export function convertToBoneSpace(point: Vector3, origin: Vector3, rotation: Quaternion): Vector3 {
  return point.clone().sub(origin).applyQuaternion(rotation.clone().invert());
}

function computeBoneRotation(start: HandJoint, end: HandJoint): Quaternion {
  const lengthAxis = end.position.clone().sub(start.position).normalize();
  const flexionAxis = start.flexionAxis.clone().projectOnPlane(lengthAxis).normalize();
  const palmAxis = flexionAxis.clone().cross(lengthAxis);
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(flexionAxis, lengthAxis, palmAxis),
  );
}

/** Fits a circle to the skin in the plane through `origin` that is normal to a bone. */
function measureSlice(
  skin: Vector3[],
  origin: Vector3,
  rotation: Quaternion,
): { center: Vector3; radiusMm: number } {
  const points = skin
    .map((point) => convertToBoneSpace(point, origin, rotation))
    .filter((point) => Math.abs(point.y) < SLICE_HALF_THICKNESS_MM)
    .map((point) => point.setY(0));
  const minimum = points.reduce((bound, point) => bound.min(point), points[0].clone());
  const maximum = points.reduce((bound, point) => bound.max(point), points[0].clone());
  const center = minimum.lerp(maximum, 0.5);
  const radiusMm = computePercentile(
    points.map((point) => point.distanceTo(center)),
    0.5,
  );
  return { center: center.applyQuaternion(rotation).add(origin), radiusMm };
}

/** Moves the source's tip joint outwards until it is one radius from the end of the skin. */
function fitTipJoint(skin: Vector3[], endJoint: HandJoint, tipJoint: HandJoint): HandJoint {
  const { radiusMm } = measureSlice(
    skin,
    tipJoint.position,
    computeBoneRotation(endJoint, tipJoint),
  );
  const direction = tipJoint.position.clone().sub(endJoint.position).normalize();
  const lengthMm = Math.max(
    ...skin.map((point) => point.clone().sub(endJoint.position).dot(direction)),
  );
  return {
    ...tipJoint,
    position: endJoint.position.clone().addScaledVector(direction, lengthMm - radiusMm),
  };
}

/** Fits a chain of capsules to a digit's skin, so that the solver collides what is drawn. */
export function measureDigit(
  sourceJoints: HandJoint[],
  vertices: HandVertex[],
  digitIndex: number,
): DigitMeasurements {
  const skin = vertices
    .filter((vertex) => getDigitWeight(vertex, digitIndex) > 0.7)
    .map((vertex) => vertex.position);
  const joints = [...sourceJoints.slice(0, 3), fitTipJoint(skin, sourceJoints[2], sourceJoints[3])];
  const slices = [1, 2, 3].map((index) =>
    measureSlice(
      skin,
      joints[index].position,
      computeBoneRotation(joints[index - 1], joints[index]),
    ),
  );
  const centeredJoints = joints.map((joint, index) =>
    index === 0 ? joint : { ...joint, position: slices[index - 1].center },
  );
  return {
    joints: centeredJoints.map((joint) => joint.position),
    radiiMm: [slices[0].radiusMm * BASE_RADIUS_RATIO, ...slices.map((slice) => slice.radiusMm)],
    rotations: [0, 1, 2].map((index) =>
      computeBoneRotation(centeredJoints[index], centeredJoints[index + 1]),
    ),
  };
}
