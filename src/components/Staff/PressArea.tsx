import { memo, type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

export interface PressPoint {
  x: number;
  y: number;
}

interface PressAreaProps {
  height: number;
  onTap: (point: PressPoint) => void;
  onLongPress: (point: PressPoint) => void;
}

const LONG_PRESS_MS = 500;
const MAX_TAP_DISTANCE = 10;

/** Reports where it was pressed, in its own coordinates, and leaves drags to the scroll view. */
export const PressArea = memo(function PressArea(props: PressAreaProps): ReactElement {
  const { height, onTap, onLongPress } = props;
  const gesture = useMemo(() => {
    const tap = Gesture.Tap().maxDuration(LONG_PRESS_MS).maxDistance(MAX_TAP_DISTANCE);
    const longPress = Gesture.LongPress().minDuration(LONG_PRESS_MS);
    return Gesture.Race(
      tap.runOnJS(true).onStart(onTap),
      longPress.runOnJS(true).onStart(onLongPress),
    );
  }, [onTap, onLongPress]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="staff-music" collapsable={false} style={{ height }} />
    </GestureDetector>
  );
});
