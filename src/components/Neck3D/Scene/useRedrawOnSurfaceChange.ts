import { useEffect } from "react";
import { useThree } from "./fiber";

/** expo-gl resizes and clears its buffers on another thread, possibly after the frame for that size. */
const RESIZE_REDRAW_DELAY_MS = 200;

/** Draws again when the drawing buffer has lost its picture, since no render loop is running. */
export function useRedrawOnSurfaceChange(): void {
  const invalidate = useThree((state) => state.invalidate);
  const canvas = useThree((state) => state.gl.domElement);
  const width = useThree((state) => state.size.width);
  const height = useThree((state) => state.size.height);

  useEffect(() => {
    const timeoutId = setTimeout(() => invalidate(), RESIZE_REDRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [width, height, invalidate]);

  useEffect(() => {
    const requestFrame = (): void => invalidate();
    canvas.addEventListener("webglcontextrestored", requestFrame);
    return () => canvas.removeEventListener("webglcontextrestored", requestFrame);
  }, [canvas, invalidate]);
}
