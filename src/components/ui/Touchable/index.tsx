import type { ReactElement } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { type HapticEffect, playHaptic } from "@/services/haptics";
import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/themes";
import { getSelectionProps } from "./getSelectionProps";
import { getSpaceKeyProps } from "./getSpaceKeyProps";
import { usePressOnRelease } from "./usePressOnRelease";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Marks a button that stays chosen, for screen readers on every platform. */
  selected?: boolean;
  haptic?: HapticEffect | "none";
  /** Small controls also shrink while pressed. */
  shrinksOnPress?: boolean;
}

/** The base of everything that can be tapped: a button role, pressed feedback and a haptic. */
export function Touchable({
  style,
  selected,
  haptic = "choose",
  shrinksOnPress,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  function handlePress(event: GestureResponderEvent): void {
    onPress?.(event);
    if (haptic !== "none") playHaptic(haptic);
  }

  const pressProps = usePressOnRelease({ ...pressableProps, onPress: handlePress });

  return (
    <Pressable
      role="button"
      {...getSelectionProps(selected)}
      {...getSpaceKeyProps(pressableProps)}
      {...pressProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && shrinksOnPress && !isMotionReduced && styles.shrunk,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  shrunk: { transform: [{ scale: 0.95 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
