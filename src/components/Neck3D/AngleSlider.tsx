import { type ReactElement, useRef, useSyncExternalStore } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { useTranslation } from "@/hooks/useTranslation";
import { wrapAngleDeg } from "@/lib/neck/view";
import { RADII } from "@/themes";
import { CAMERA_STEPS } from "./cameraSteps";
import { useWheelAndKeys } from "./useWheelAndKeys";
import type { ViewStore } from "./viewStore";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface AngleSliderProps {
  description: string;
  viewStore: ViewStore;
}

/** An invisible slider that represents the neck to screen readers and the keyboard. */
export function AngleSlider({ description, viewStore }: AngleSliderProps): ReactElement {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const angleDeg = useSyncExternalStore(viewStore.addListener, () =>
    wrapAngleDeg(Math.round(viewStore.getView().angleDeg)),
  );
  useWheelAndKeys(viewRef, viewStore);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepName = nativeEvent.actionName === "increment" ? "turnRight" : "turnLeft";
    viewStore.animateToView(CAMERA_STEPS[stepName](viewStore.getView()));
  }

  return (
    <View
      ref={viewRef}
      accessible
      tabIndex={0}
      // iOS offers its swipe actions for this name only; browsers map it to role="slider".
      accessibilityRole="adjustable"
      aria-label={t("neck3d.stageLabel", { description })}
      aria-valuemin={0}
      aria-valuemax={359}
      aria-valuenow={angleDeg}
      aria-valuetext={t("neck3d.angleValue", { angle: angleDeg })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  // The stage clips its children, so the focus ring is drawn inside it.
  slider: { flex: 1, borderRadius: RADII.tile, outlineOffset: -2 },
});
