import { Vector3 } from "three";
import { computeSum } from "@/lib/common/math";
import { getDigitWeight } from "./measureDigit";
import type { HandModel, HandSurface, HandVertex } from "./readHandModel";

const WRIST_CENTER = new Vector3(2, -88, -2);
/** The normal of the plane that the source model's wrist is cut on. */
const WRIST_CUT_NORMAL = new Vector3(0, -0.94, -0.33);
/** How far the skin moves for each millimetre that it lies beyond the wrist. */
const FOREARM_STRETCH = new Vector3(0, -4.2, -1.1);
const FOREARM_WIDENING_PER_MM = 0.012;
const LITTLE_FINGER = 4;
const LITTLE_FINGER_SCALE = 1.1;

function blendVertices(terms: [vertex: HandVertex, factor: number][]): HandVertex {
  const position = new Vector3();
  for (const [vertex, factor] of terms) position.addScaledVector(vertex.position, factor);
  const weights = terms[0][0].weights.map((_, boneIndex) =>
    computeSum(terms.map(([vertex, factor]) => vertex.weights[boneIndex] * factor)),
  );
  return { position, weights };
}

/** Applies one level of Loop subdivision to a closed surface. */
export function subdivideSurface({ vertices, triangles }: HandSurface): HandSurface {
  // oppositeIndices[start].get(end) is the third vertex of the triangle with that directed edge.
  const oppositeIndices = vertices.map(() => new Map<number, number>());
  for (const [first, second, third] of triangles) {
    oppositeIndices[first].set(second, third);
    oppositeIndices[second].set(third, first);
    oppositeIndices[third].set(first, second);
  }

  const newVertices = vertices.map((vertex, index) => {
    const neighbors = [...oppositeIndices[index].keys()].map((neighbor) => vertices[neighbor]);
    const factor = neighbors.length === 3 ? 3 / 16 : 3 / (8 * neighbors.length);
    return blendVertices([
      [vertex, 1 - factor * neighbors.length],
      ...neighbors.map((neighbor): [HandVertex, number] => [neighbor, factor]),
    ]);
  });

  const midpointIndices: Record<string, number> = {};
  function getMidpointIndex(start: number, end: number): number {
    const edgeKey = `${Math.min(start, end)}-${Math.max(start, end)}`;
    if (!(edgeKey in midpointIndices)) {
      const [left, right] = [oppositeIndices[start].get(end), oppositeIndices[end].get(start)];
      if (left === undefined || right === undefined)
        throw new Error(`The surface is not closed at edge ${edgeKey}`);
      midpointIndices[edgeKey] = newVertices.length;
      newVertices.push(
        blendVertices([
          [vertices[start], 3 / 8],
          [vertices[end], 3 / 8],
          [vertices[left], 1 / 8],
          [vertices[right], 1 / 8],
        ]),
      );
    }
    return midpointIndices[edgeKey];
  }

  const newTriangles = triangles.flatMap((corners) => {
    const midpoints = corners.map((corner, index) =>
      getMidpointIndex(corner, corners[(index + 1) % 3]),
    );
    return [
      midpoints,
      ...corners.map((corner, index) => [corner, midpoints[index], midpoints[(index + 2) % 3]]),
    ];
  });
  return { vertices: newVertices, triangles: newTriangles };
}

/** Stretches the wrist into a forearm that is long enough to fade out. */
export function extendForearm({ vertices, triangles }: HandSurface): HandSurface {
  const extendedVertices = vertices.map(({ position, weights }) => {
    const offset = position.clone().sub(WRIST_CENTER);
    const distanceMm = Math.max(0, offset.dot(WRIST_CUT_NORMAL));
    const widening = distanceMm * FOREARM_WIDENING_PER_MM;
    const shift = offset
      .setY(0)
      .multiplyScalar(widening)
      .addScaledVector(FOREARM_STRETCH, distanceMm);
    return { position: shift.add(position), weights };
  });
  return { vertices: extendedVertices, triangles };
}

/** The source's little finger is short; a typical one reaches the ring finger's last joint. */
export function lengthenLittleFinger({ vertices, triangles, digits }: HandModel): HandModel {
  const knuckle = digits[LITTLE_FINGER][0].position;
  const scalePoint = (point: Vector3, weight: number): Vector3 =>
    knuckle.clone().lerp(point, 1 + weight * (LITTLE_FINGER_SCALE - 1));
  return {
    triangles,
    vertices: vertices.map((vertex) => ({
      ...vertex,
      position: scalePoint(vertex.position, getDigitWeight(vertex, LITTLE_FINGER)),
    })),
    digits: digits.map((joints, index) =>
      joints.map((joint) => ({
        ...joint,
        position: scalePoint(joint.position, index === LITTLE_FINGER ? 1 : 0),
      })),
    ),
  };
}

export function computeNormals({ vertices, triangles }: HandSurface): Vector3[] {
  const normals = vertices.map(() => new Vector3());
  for (const triangle of triangles) {
    const [first, second, third] = triangle.map((index) => vertices[index].position);
    const areaNormal = second.clone().sub(first).cross(third.clone().sub(first));
    for (const index of triangle) normals[index].add(areaNormal);
  }
  return normals.map((normal) => normal.normalize());
}

export function inflateSurface(surface: HandSurface, distanceMm: number): HandSurface {
  const normals = computeNormals(surface);
  const vertices = surface.vertices.map(({ position, weights }, index) => ({
    position: position.clone().addScaledVector(normals[index], distanceMm),
    weights,
  }));
  return { vertices, triangles: surface.triangles };
}
