import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStableCallback } from "@/hooks/useStableCallback";

export interface PressPoint {
  x: number;
  y: number;
}

interface PressAreaProps {
  height: number;
  onTap: (point: PressPoint) => void;
  onLongPress: (point: PressPoint) => void;
  children: ReactNode;
}

const LONG_PRESS_MS = 500;
const MAX_TAP_DISTANCE = 10;

/** Reports where it was pressed, in its own coordinates, and leaves drags to the scroll view. */
export function PressArea({ height, onTap, onLongPress, children }: PressAreaProps): ReactElement {
  const handleTap = useStableCallback(onTap);
  const handleLongPress = useStableCallback(onLongPress);
  const gesture = useMemo(() => {
    const tap = Gesture.Tap().maxDuration(LONG_PRESS_MS).maxDistance(MAX_TAP_DISTANCE);
    const longPress = Gesture.LongPress().minDuration(LONG_PRESS_MS);
    return Gesture.Race(
      tap.runOnJS(true).onStart(handleTap),
      longPress.runOnJS(true).onStart(handleLongPress),
    );
  }, [handleTap, handleLongPress]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="staff-music" collapsable={false} style={{ height }}>
        <View style={styles.content}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Without this, each touch is hit-tested against every SVG path.
  content: { flex: 1, pointerEvents: "none" },
});
