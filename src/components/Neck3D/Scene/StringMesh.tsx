import { memo, useMemo } from "react";
import { DoubleSide } from "three/src/constants.js";
import { NECK_END_X, SCALE_LENGTH_MM } from "@/lib/neck/dimensions";
import { createStringRibbons } from "@/lib/neck/strings";
import { STRING_COLORS } from "@/themes/materials";
import { STRING_FRAGMENT_SHADER, STRING_VERTEX_SHADER } from "./shaders/strings";
import { createUniforms, parseLinearColor } from "./uniforms";

const UNIFORMS = createUniforms({
  plainColor: parseLinearColor(STRING_COLORS.plain),
  woundColor: parseLinearColor(STRING_COLORS.wound),
  scaleLength: SCALE_LENGTH_MM,
  neckEnd: NECK_END_X,
});

/** Key this by its props, as for `NeckMeshes`. */
export const StringMesh = memo(function StringMesh({ stringCount }: { stringCount: number }) {
  const ribbons = useMemo(() => createStringRibbons(stringCount), [stringCount]);
  return (
    <mesh>
      <bufferGeometry>
        <bufferAttribute attach="index" args={[ribbons.indices, 1]} />
        <bufferAttribute attach="attributes-position" args={[ribbons.positions, 3]} />
        <bufferAttribute attach="attributes-detail" args={[ribbons.details, 3]} />
      </bufferGeometry>
      <shaderMaterial
        vertexShader={STRING_VERTEX_SHADER}
        fragmentShader={STRING_FRAGMENT_SHADER}
        uniforms={UNIFORMS}
        side={DoubleSide}
        transparent
        depthWrite={false}
      />
    </mesh>
  );
});
