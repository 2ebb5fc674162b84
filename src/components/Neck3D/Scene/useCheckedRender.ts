import { useState } from "react";
import { useFrame } from "./fiber";

/** With a priority above zero, fiber leaves the drawing to the callback. */
const RENDER_PRIORITY = 1;

function throwShaderError(context: WebGLRenderingContext, program: WebGLProgram): never {
  throw new Error(`Shader program failed to link: ${context.getProgramInfoLog(program)}`);
}

/** Draws each frame, and passes a failure of the device's GL to the nearest error boundary. */
export function useCheckedRender(): void {
  const [renderError, setRenderError] = useState<unknown>(null);
  if (renderError) throw renderError;

  useFrame(({ gl, scene, camera, size }) => {
    // A hidden tab measures zero.
    if (size.width === 0) return;
    try {
      gl.debug.onShaderError = throwShaderError;
      gl.render(scene, camera);
    } catch (error) {
      setRenderError(error);
    }
  }, RENDER_PRIORITY);
}
