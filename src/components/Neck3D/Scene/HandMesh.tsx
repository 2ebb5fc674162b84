import { memo, type ReactElement } from "react";
import mesh from "@/data/generated/hand/mesh.json";
import { HAND_COLORS } from "@/themes/materials";
import type { HandMode } from "../types";
import { HAND_FRAGMENT_SHADER, HAND_VERTEX_SHADER } from "./shaders/hand";
import { createUniforms, parseLinearColor } from "./uniforms";

const INDICES = new Uint16Array(mesh.indices);
const ATTRIBUTES = [
  { name: "position", values: new Float32Array(mesh.positions), itemSize: 3 },
  { name: "normal", values: new Float32Array(mesh.normals), itemSize: 3 },
  { name: "boneIndices", values: new Float32Array(mesh.boneIndices), itemSize: 3 },
  { name: "boneWeights", values: new Float32Array(mesh.boneWeights), itemSize: 3 },
  { name: "detail", values: new Float32Array(mesh.details), itemSize: 4 },
];

const UNIFORMS = createUniforms({
  skinColor: parseLinearColor(HAND_COLORS.skin),
  flushedColor: parseLinearColor(HAND_COLORS.flushedSkin),
  nailColor: parseLinearColor(HAND_COLORS.nail),
});

function HandPass({
  visible,
  isDepthOnly,
}: {
  visible: boolean;
  isDepthOnly: boolean;
}): ReactElement {
  // The shader moves the vertices, so the geometry's own bounds cannot be used for culling.
  return (
    <mesh visible={visible} renderOrder={isDepthOnly ? 1 : 2} frustumCulled={false}>
      <bufferGeometry>
        <bufferAttribute attach="index" args={[INDICES, 1]} />
        {ATTRIBUTES.map(({ name, values, itemSize }) => (
          <bufferAttribute key={name} attach={`attributes-${name}`} args={[values, itemSize]} />
        ))}
      </bufferGeometry>
      <shaderMaterial
        vertexShader={HAND_VERTEX_SHADER}
        fragmentShader={HAND_FRAGMENT_SHADER}
        uniforms={UNIFORMS}
        transparent
        colorWrite={!isDepthOnly}
      />
    </mesh>
  );
}

/** A see-through hand draws its depth first, so that only its nearest surface is blended. */
export const HandMesh = memo(function HandMesh({ mode }: { mode: HandMode }) {
  return (
    <>
      <HandPass visible={mode === "seeThrough"} isDepthOnly />
      <HandPass visible={mode !== "hidden"} isDepthOnly={false} />
    </>
  );
});
