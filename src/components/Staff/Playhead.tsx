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
/** Phones round a view to whole pixels, and scaling up a smaller view would multiply that error. */
const UNSCALED_HEIGHT = 100;

export function Playhead({ staffWindow, getPosition, onEnterSystem }: PlayheadProps): ReactElement {
  const { layout, scale } = staffWindow;
  const backgroundColor = STAFF_COLORS_BY_SCHEME[useTheme().scheme].playhead;
  const translateX = useAnimatedNumber(0);
  const translateY = useAnimatedNumber(0);
  // Scaling sets the height, so that no frame needs a layout pass.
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
    scaleY.setValue(((bottom - top) * scale) / UNSCALED_HEIGHT);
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
    top: -UNSCALED_HEIGHT / 2,
    width: PLAYHEAD_WIDTH,
    height: UNSCALED_HEIGHT,
    opacity: 0.8,
  },
});
