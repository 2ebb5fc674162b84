import { memo, type ReactElement, useMemo } from "react";
import { getStringSpacingMm, SCALE_LENGTH_MM } from "@/lib/neck/dimensions";
import { createCapoSurface } from "@/lib/neck/hardware";
import { createNeckSurfaces } from "@/lib/neck/neckSurfaces";
import type { Surface } from "@/lib/neck/surface";
import { TRIMS, WOODS } from "@/themes/materials";
import { NECK_VERTEX_SHADER, TRIM_FRAGMENT_SHADER, WOOD_FRAGMENT_SHADER } from "./shaders/neck";
import { createUniforms, parseLinearColor } from "./uniforms";

function SurfaceGeometry({ surface }: { surface: Surface }): ReactElement {
  return (
    <bufferGeometry>
      <bufferAttribute attach="index" args={[surface.indices, 1]} />
      <bufferAttribute attach="attributes-position" args={[surface.positions, 3]} />
      <bufferAttribute attach="attributes-normal" args={[surface.normals, 3]} />
    </bufferGeometry>
  );
}

interface WoodMeshProps {
  surface: Surface;
  wood: keyof typeof WOODS;
  stringCount: number;
}

function WoodMesh({ surface, wood, stringCount }: WoodMeshProps): ReactElement {
  const { lightColor, darkColor, gloss } = WOODS[wood];
  const uniforms = createUniforms({
    lightColor: parseLinearColor(lightColor),
    darkColor: parseLinearColor(darkColor),
    gloss,
    stringCount,
    stringSpacing: [0, SCALE_LENGTH_MM].map((x) => getStringSpacingMm(stringCount, x)),
    scaleLength: SCALE_LENGTH_MM,
  });
  return (
    <mesh>
      <SurfaceGeometry surface={surface} />
      <shaderMaterial
        vertexShader={NECK_VERTEX_SHADER}
        fragmentShader={WOOD_FRAGMENT_SHADER}
        uniforms={uniforms}
      />
    </mesh>
  );
}

function TrimMesh({ surface, trim }: { surface: Surface; trim: keyof typeof TRIMS }): ReactElement {
  const { color, ...finish } = TRIMS[trim];
  return (
    <mesh>
      <SurfaceGeometry surface={surface} />
      <shaderMaterial
        vertexShader={NECK_VERTEX_SHADER}
        fragmentShader={TRIM_FRAGMENT_SHADER}
        uniforms={createUniforms({ baseColor: parseLinearColor(color), ...finish })}
      />
    </mesh>
  );
}

/** Key this by its props: three frees a geometry's buffers on unmount, but not a replaced attribute's. */
export const NeckMeshes = memo(function NeckMeshes({ stringCount }: { stringCount: number }) {
  const surfaces = useMemo(() => createNeckSurfaces(stringCount), [stringCount]);
  return (
    <>
      <WoodMesh surface={surfaces.back} wood="mahogany" stringCount={stringCount} />
      <WoodMesh surface={surfaces.fretboard} wood="rosewood" stringCount={stringCount} />
      <WoodMesh surface={surfaces.veneer} wood="ebony" stringCount={stringCount} />
      <TrimMesh surface={surfaces.bone} trim="bone" />
      <TrimMesh surface={surfaces.pearl} trim="pearl" />
      <TrimMesh surface={surfaces.metal} trim="nickel" />
    </>
  );
});

/** Key this by its props, as for `NeckMeshes`. */
export function CapoMesh({
  stringCount,
  capo,
}: {
  stringCount: number;
  capo: number;
}): ReactElement {
  const surface = useMemo(() => createCapoSurface(stringCount, capo), [stringCount, capo]);
  return <TrimMesh surface={surface} trim="capo" />;
}
