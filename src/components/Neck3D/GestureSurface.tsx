import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";
import { dragView, zoomView } from "@/lib/neck/view";
import type { ViewStore } from "./viewStore";

/** A drag must first move this far sideways, so that a vertical swipe still scrolls the page. */
const DRAG_ACTIVATION_DISTANCE = 4;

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
  viewStore: ViewStore;
  children: ReactNode;
}

/** Covers the stage to take drags and pinches. */
export function GestureSurface({ viewStore, children }: GestureSurfaceProps): ReactElement {
  const gesture = useMemo(() => createGesture(viewStore), [viewStore]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </GestureDetector>
  );
}
