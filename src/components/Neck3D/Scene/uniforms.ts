import type { Mesh, Object3D, ShaderMaterial } from "three";

const DISPLAY_GAMMA = 2.2;

type UniformValues = Record<string, number | ArrayLike<number>>;

export function createUniforms(values: UniformValues): ShaderMaterial["uniforms"] {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
}

/** Sets `values` on every material under `root`. */
export function setUniforms(root: Object3D, values: UniformValues): void {
  const uniforms = createUniforms(values);
  root.traverse((object) => {
    const material = (object as Mesh).material as ShaderMaterial | undefined;
    if (material) Object.assign(material.uniforms, uniforms);
  });
}

/** Converts a six-digit hex colour to the linear light that the shaders work in. */
export function parseLinearColor(hexColor: string): number[] {
  return [1, 3, 5].map(
    (index) => (parseInt(hexColor.slice(index, index + 2), 16) / 255) ** DISPLAY_GAMMA,
  );
}
