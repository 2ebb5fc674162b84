import { type CameraView, rotateView, zoomView } from "@/lib/neck/view";

const TURN_STEP_DEG = 30;
const TILT_STEP_DEG = 20;
const ZOOM_STEP = 1.25;

/** What buttons, keys and screen readers do in place of a drag or a pinch. */
export const CAMERA_STEPS = {
  turnLeft: (view) => rotateView(view, -TURN_STEP_DEG, 0),
  turnRight: (view) => rotateView(view, TURN_STEP_DEG, 0),
  tiltUp: (view) => rotateView(view, 0, TILT_STEP_DEG),
  tiltDown: (view) => rotateView(view, 0, -TILT_STEP_DEG),
  zoomOut: (view) => zoomView(view, 1 / ZOOM_STEP),
  zoomIn: (view) => zoomView(view, ZOOM_STEP),
} satisfies Record<string, (view: CameraView) => CameraView>;

export type CameraStepName = keyof typeof CAMERA_STEPS;
