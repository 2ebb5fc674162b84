import { createRange } from "@/lib/common/math";
import { type Matrix4, Vector3 } from "./linearAlgebra";

export interface Surface {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint16Array;
}

/** Rows of points. Seen from outside with each row running left to right, the rows run upwards. */
export type Patch = Vector3[][];

const LATHE_SEGMENT_COUNT = 16;

/** Joins patches into one mesh, smooth within each patch and sharp between them. */
export function createSurface(patches: readonly Patch[]): Surface {
  const points = patches.flat(2);
  const normals = points.map(() => new Vector3());
  const indices: number[] = [];
  let firstIndex = 0;
  for (const rows of patches) {
    const columnCount = rows[0].length;
    for (let row = 0; row < rows.length - 1; row++) {
      for (let column = 0; column < columnCount - 1; column++) {
        const lower = firstIndex + row * columnCount + column;
        const upper = lower + columnCount;
        indices.push(lower, lower + 1, upper + 1, lower, upper + 1, upper);
        const diagonal = points[upper + 1].clone().sub(points[lower]);
        const normal = diagonal.cross(points[upper].clone().sub(points[lower + 1]));
        for (const index of [lower, lower + 1, upper, upper + 1]) normals[index].add(normal);
      }
    }
    firstIndex += rows.length * columnCount;
  }
  return {
    positions: packVectors(points),
    normals: packVectors(normals.map((normal) => normal.normalize())),
    indices: new Uint16Array(indices),
  };
}

function packVectors(vectors: readonly Vector3[]): Float32Array {
  const values = new Float32Array(vectors.length * 3);
  vectors.forEach((vector, index) => vector.toArray(values, index * 3));
  return values;
}

/** Revolves `profile`, listed from bottom to top, about the z-axis and then applies `transform`. */
export function createLathePatch(
  profile: readonly [radius: number, z: number][],
  transform: Matrix4,
): Patch {
  return profile.map(([radius, z]) =>
    createRange(0, LATHE_SEGMENT_COUNT).map((index) => {
      const angle = (2 * Math.PI * index) / LATHE_SEGMENT_COUNT;
      return new Vector3(radius * Math.cos(angle), radius * Math.sin(angle), z).applyMatrix4(
        transform,
      );
    }),
  );
}

/** Returns flat faces that close the first and last rows of `patch`. */
export function createEndCaps(patch: Patch): Patch[] {
  const collapseRow = (row: Vector3[]): Vector3[] => {
    const center = row[0].clone().lerp(row[row.length - 1], 0.5);
    return row.map(() => center);
  };
  const [firstRow, lastRow] = [patch[0], patch[patch.length - 1]];
  return [
    [collapseRow(firstRow), firstRow],
    [lastRow, collapseRow(lastRow)],
  ];
}
