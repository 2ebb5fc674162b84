import { type ReactElement, useRef } from "react";
import { Animated, StyleSheet } from "react-native";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { useAnimationFrame } from "@/hooks/useAnimationFrame";
import { getStavesExtent, locateTick } from "@/lib/engraving/layout/positions";
import { useTheme } from "@/themes";
import { STAFF_COLORS_BY_SCHEME } from "@/themes/staff";
import type { StaffWindow } from "./frames";
import type { PlayheadPosition } from "./types";

interface PlayheadProps {
  staffWindow: StaffWindow;
  getPosition: () => PlayheadPosition | null;
  onEnterSystem: (systemIndex: number) => void;
}

const PLAYHEAD_WIDTH = 3;

export function Playhead({ staffWindow, getPosition, onEnterSystem }: PlayheadProps): ReactElement {
  const { layout, scale } = staffWindow;
  const backgroundColor = STAFF_COLORS_BY_SCHEME[useTheme().scheme].playhead;
  const translateX = useAnimatedNumber(0);
  const translateY = useAnimatedNumber(0);
  // The view is 1 point high, so its scale is its height and no frame needs a layout pass.
  const scaleY = useAnimatedNumber(0);
  const shownCenterY = useRef<number | null>(null);

  useAnimationFrame(true, () => {
    const position = getPosition();
    if (!position) {
      shownCenterY.current = null;
      scaleY.setValue(0);
      return;
    }
    const { systemIndex, x } = locateTick(layout, position.measureIndex, position.tick);
    translateX.setValue(x * scale);

    const { top, bottom } = getStavesExtent(layout, systemIndex);
    const centerY = ((top + bottom) / 2) * scale;
    if (centerY === shownCenterY.current) return;
    shownCenterY.current = centerY;
    translateY.setValue(centerY);
    scaleY.setValue((bottom - top) * scale);
    onEnterSystem(systemIndex);
  });

  const transform = [{ translateX }, { translateY }, { scaleY }];
  return (
    <Animated.View
      testID="staff-playhead"
      style={[styles.playhead, { backgroundColor, transform }]}
    />
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: "absolute",
    left: -PLAYHEAD_WIDTH / 2,
    top: 0,
    width: PLAYHEAD_WIDTH,
    height: 1,
    opacity: 0.8,
  },
});
