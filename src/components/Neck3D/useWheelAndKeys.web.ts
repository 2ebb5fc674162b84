import { type RefObject, useEffect } from "react";
import type { View } from "react-native";
import { zoomView } from "@/lib/neck/view";
import { CAMERA_STEPS, type CameraStepName } from "./cameraSteps";
import type { ViewStore } from "./viewStore";

const WHEEL_ZOOM_PER_PIXEL = 0.0015;
/** Browsers report a trackpad pinch as small wheel movements with the control key down. */
const TRACKPAD_ZOOM_PER_PIXEL = 0.01;

const STEP_NAMES_BY_KEY: Partial<Record<string, CameraStepName>> = {
  ArrowLeft: "turnLeft",
  ArrowRight: "turnRight",
  ArrowUp: "tiltUp",
  ArrowDown: "tiltDown",
};

/** Zooms with the wheel over the view, and turns with the arrow keys while it has the focus. */
export function useWheelAndKeys(viewRef: RefObject<View | null>, viewStore: ViewStore): void {
  useEffect(() => {
    const element = viewRef.current as unknown as HTMLElement;

    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const rate = event.ctrlKey ? TRACKPAD_ZOOM_PER_PIXEL : WHEEL_ZOOM_PER_PIXEL;
      viewStore.setView(zoomView(viewStore.getView(), Math.exp(-event.deltaY * rate)));
    }

    function handleKeyDown(event: KeyboardEvent): void {
      const stepName = STEP_NAMES_BY_KEY[event.key];
      if (!stepName || event.altKey || event.metaKey) return;
      event.preventDefault();
      viewStore.animateToView(CAMERA_STEPS[stepName](viewStore.getView()));
    }

    element.addEventListener("wheel", handleWheel, { passive: false });
    element.addEventListener("keydown", handleKeyDown);
    return () => {
      element.removeEventListener("wheel", handleWheel);
      element.removeEventListener("keydown", handleKeyDown);
    };
  }, [viewRef, viewStore]);
}
