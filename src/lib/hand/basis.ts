// The solver needs the axis of every hinge. A basis holds those axes, whereas a quaternion
// needs a vector rotation for each.
import { Matrix4, Quaternion, Vector3 } from "@/lib/neck/linearAlgebra";

/** An orientation, as its own x, y and z axes in neck space. */
export type Basis = readonly Vector3[];

export const IDENTITY_BASIS: Basis = [
  new Vector3(1, 0, 0),
  new Vector3(0, 1, 0),
  new Vector3(0, 0, 1),
];

function combineVectors(
  first: Vector3,
  firstScale: number,
  second: Vector3,
  secondScale: number,
): Vector3 {
  return new Vector3(
    first.x * firstScale + second.x * secondScale,
    first.y * firstScale + second.y * secondScale,
    first.z * firstScale + second.z * secondScale,
  );
}

/** Rotates `basis` by `angle` radians about its own axis at `axisIndex`. */
export function rotateBasis(basis: Basis, axisIndex: number, angle: number): Basis {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const firstIndex = (axisIndex + 1) % 3;
  const secondIndex = (axisIndex + 2) % 3;
  const rotatedBasis = basis.slice();
  rotatedBasis[firstIndex] = combineVectors(basis[firstIndex], cosine, basis[secondIndex], sine);
  rotatedBasis[secondIndex] = combineVectors(basis[firstIndex], -sine, basis[secondIndex], cosine);
  return rotatedBasis;
}

/** Converts a vector in the coordinates of `basis` to neck space. */
export function transformVector(basis: Basis, { x, y, z }: Vector3): Vector3 {
  return combineVectors(basis[0], x, basis[1], y).addScaledVector(basis[2], z);
}

export function convertBasisToQuaternion(basis: Basis): Quaternion {
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(basis[0], basis[1], basis[2]),
  );
}
