import { measureOutlineDistanceMm } from "@test/poseChecker";
import mesh from "@/data/generated/hand/mesh.json";
import { parseFrets } from "@/lib/chords/voicing";
import { createRange } from "@/lib/common/math";
import { FRET_HEIGHT_MM, getStringY } from "@/lib/neck/dimensions";
import { Quaternion, Vector3 } from "@/lib/neck/linearAlgebra";
import { planGrip } from "../grip";
import { computeSkeleton } from "../skeleton";
import { interpolatePoses, listBoneTransforms } from "../skinning";
import { solvePose } from "../solvePose";

function createGrip(frets, fingers) {
  return planGrip({ frets: parseFrets(frets), fingers: [...fingers].map(Number) }, 0);
}

/** Skins the mesh as the vertex shader does. */
function listSkinPoints(grip) {
  const transforms = listBoneTransforms(computeSkeleton(solvePose(grip)));
  const getRotation = (index) =>
    new Quaternion().fromArray(transforms, mesh.boneIndices[index] * 8);
  return createRange(0, mesh.positions.length / 3 - 1).map((vertexIndex) => {
    const blend = Array(8).fill(0);
    for (let index = vertexIndex * 3; index < vertexIndex * 3 + 3; index++) {
      const hemisphere = getRotation(index).dot(getRotation(vertexIndex * 3)) < 0 ? -1 : 1;
      const weight = hemisphere * mesh.boneWeights[index];
      for (let component = 0; component < 8; component++)
        blend[component] += weight * transforms[mesh.boneIndices[index] * 8 + component];
    }
    const real = new Quaternion().fromArray(blend);
    const translation = new Quaternion().fromArray(blend, 4).multiply(real.clone().conjugate());
    return new Vector3()
      .fromArray(mesh.positions, vertexIndex * 3)
      .applyQuaternion(real.clone().normalize())
      .addScaledVector(translation, 2 / real.lengthSq());
  });
}

describe.each([
  ["C", "x32010", "032010"],
  ["G", "320003", "210003"],
  ["F", "133211", "134211"],
  ["Bm", "x24432", "013421"],
  ["D7", "xx0212", "000213"],
  ["G at the 10th fret", "x-10-12-12-12-10", "012341"],
])("the drawn skin for %s", (_, frets, fingers) => {
  const grip = createGrip(frets, fingers);
  const skinPoints = listSkinPoints(grip);

  test("is within 3 mm of every stopped string", () => {
    const targets = grip.contacts.flatMap(({ stringIndices, x }) =>
      stringIndices.map((index) => new Vector3(x, getStringY(6, index, x), FRET_HEIGHT_MM)),
    );
    const distancesMm = targets.map((target) =>
      Math.min(...skinPoints.map((point) => point.distanceTo(target))),
    );
    expect(Math.max(...distancesMm)).toBeLessThan(3);
  });

  test("stays out of the neck", () => {
    const nearbyPoints = skinPoints.filter(({ y, z }) => Math.abs(y) < 30 && z < 1 && z > -26);
    const distancesMm = nearbyPoints.map((point) => measureOutlineDistanceMm(6, point));
    expect(Math.min(...distancesMm)).toBeGreaterThan(-1);
  });
});

test("fingers lift off the strings halfway through a chord change", () => {
  const start = solvePose(createGrip("133211", "134211"));
  const end = solvePose(createGrip("577655", "134211"));
  const fingers = computeSkeleton(interpolatePoses(start, end, 0.5)).digits.slice(1);
  const heightsMm = fingers.map(({ joints, radiiMm }) => joints[3].z - radiiMm[3]);
  expect(Math.min(...heightsMm)).toBeGreaterThan(6);
});
