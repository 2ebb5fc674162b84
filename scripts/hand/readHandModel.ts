import { type SkinnedMesh, Matrix4, Vector3 } from "three";
import { GLTFLoader } from "three/addons/loaders/GLTFLoader.js";
import { mergeVertices } from "three/addons/utils/BufferGeometryUtils.js";
import { createRange } from "@/lib/common/math";

const FINGER_JOINTS = ["phalanx-proximal", "phalanx-intermediate", "phalanx-distal", "tip"];
const JOINT_NAMES_BY_DIGIT = [
  ["thumb-metacarpal", "thumb-phalanx-proximal", "thumb-phalanx-distal", "thumb-tip"],
  ...["index", "middle", "ring", "pinky"].map((finger) =>
    FINGER_JOINTS.map((joint) => `${finger}-finger-${joint}`),
  ),
];
/** Three bones for each digit, thumb first, then the palm, which takes every other joint. */
const BONE_COUNT = 16;

export interface HandVertex {
  position: Vector3;
  /** One weight for each bone. */
  weights: number[];
}

export interface HandSurface {
  vertices: HandVertex[];
  triangles: number[][];
}

export interface HandJoint {
  position: Vector3;
  flexionAxis: Vector3;
}

export interface HandModel extends HandSurface {
  /** Four joints for each digit, from its base to its tip. */
  digits: HandJoint[][];
}

function getBoneIndex(jointName: string): number {
  const digitIndex = JOINT_NAMES_BY_DIGIT.findIndex((names) => names.includes(jointName));
  if (digitIndex < 0) return BONE_COUNT - 1;
  return digitIndex * 3 + Math.min(2, JOINT_NAMES_BY_DIGIT[digitIndex].indexOf(jointName));
}

function readSurface(mesh: SkinnedMesh, modelToHand: Matrix4): HandSurface {
  const geometry = mergeVertices(mesh.geometry.deleteAttribute("uv").deleteAttribute("normal"));
  const { position, skinIndex, skinWeight } = geometry.applyMatrix4(modelToHand).attributes;
  const vertices = createRange(0, position.count - 1).map((vertexIndex) => {
    const weights = Array.from({ length: BONE_COUNT }, () => 0);
    for (let component = 0; component < skinIndex.itemSize; component++) {
      const joint = mesh.skeleton.bones[skinIndex.getComponent(vertexIndex, component)];
      weights[getBoneIndex(joint.name)] += skinWeight.getComponent(vertexIndex, component);
    }
    return { position: new Vector3().fromBufferAttribute(position, vertexIndex), weights };
  });
  const indices = Array.from(geometry.index?.array ?? []);
  const triangles = createRange(0, indices.length / 3 - 1).map((index) =>
    indices.slice(index * 3, index * 3 + 3),
  );
  return { vertices, triangles };
}

/** Reads the WebXR generic left hand into hand space, which src/lib/hand/skeleton.ts defines. */
export async function readHandModel(glbBytes: Uint8Array): Promise<HandModel> {
  const { scene } = await new GLTFLoader().parseAsync(new Uint8Array(glbBytes).buffer, "");
  const mesh = scene.getObjectByProperty("type", "SkinnedMesh") as SkinnedMesh;
  const joints = Object.fromEntries(mesh.skeleton.bones.map((bone) => [bone.name, bone]));

  const origin = joints["middle-finger-phalanx-proximal"].position;
  const modelToHand = new Matrix4()
    .makeBasis(new Vector3(0, 0, 1000), new Vector3(0, -1000, 0), new Vector3(1000, 0, 0))
    .multiply(new Matrix4().makeTranslation(origin.clone().negate()));

  const digits = JOINT_NAMES_BY_DIGIT.map((names) =>
    names.map((name) => ({
      position: joints[name].position.clone().applyMatrix4(modelToHand),
      flexionAxis: new Vector3(-1, 0, 0)
        .applyQuaternion(joints[name].quaternion)
        .transformDirection(modelToHand),
    })),
  );
  return { ...readSurface(mesh, modelToHand), digits };
}
