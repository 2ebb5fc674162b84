import { type ReactElement, useMemo, useRef, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";
import { dragView, wrapAngleDeg, zoomView } from "@/lib/neck/view";
import { RADII } from "@/themes";
import { CAMERA_STEPS } from "./cameraSteps";
import { useWheelAndKeys } from "./useWheelAndKeys";
import type { ViewStore } from "./viewStore";

/** A drag must first move this far sideways, so that a vertical swipe still scrolls the page. */
const DRAG_ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function createGesture({ getView, setView }: ViewStore): ComposedGesture {
  // The library's own translation leaves out the movement before activation.
  let previousTouch = { absoluteX: 0, absoluteY: 0 };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onBegin((touch) => {
      previousTouch = touch;
    })
    .onUpdate((touch) => {
      const deltaX = touch.absoluteX - previousTouch.absoluteX;
      const deltaY = touch.absoluteY - previousTouch.absoluteY;
      previousTouch = touch;
      setView(dragView(getView(), deltaX, deltaY));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => setView(zoomView(getView(), scaleChange)));
  return Gesture.Simultaneous(drag, pinch);
}

interface GestureSurfaceProps {
  description: string;
  viewStore: ViewStore;
}

/** Covers the stage to take drags and pinches, and stands for the neck to screen readers. */
export function GestureSurface({ description, viewStore }: GestureSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const gesture = useMemo(() => createGesture(viewStore), [viewStore]);
  const angleDeg = useSyncExternalStore(viewStore.addListener, () =>
    wrapAngleDeg(Math.round(viewStore.getView().angleDeg)),
  );
  useWheelAndKeys(viewRef, viewStore);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepName = nativeEvent.actionName === "increment" ? "turnRight" : "turnLeft";
    viewStore.animateToView(CAMERA_STEPS[stepName](viewStore.getView()));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={viewRef}
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t("neck3d.stageLabel", { description })}
        aria-valuemin={0}
        aria-valuemax={359}
        aria-valuenow={angleDeg}
        aria-valuetext={t("neck3d.angleValue", { angle: angleDeg })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[StyleSheet.absoluteFill, styles.surface]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The stage clips its children, so the focus ring is drawn inside it.
  surface: { borderRadius: RADII.tile, outlineOffset: -2 },
});
