import Trash from "lucide-react-native/icons/trash";
import type { ReactElement, ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "@/components/ui/Icon";
import { cancelDragClick } from "@/components/ui/Touchable/cancelDragClick";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { playHaptic } from "@/services/haptics";
import { createStyles, RADII, SPRINGS } from "@/themes";

const COMMIT_DISTANCE = 80;
const FLICK_DISTANCE = 40;
const FLICK_VELOCITY = 500;

interface SwipeToDeleteProps {
  /** Must confirm or offer undo. The row also needs a visible way to delete. */
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const offset = useAnimatedNumber(0);
  const backdropOpacity = offset.interpolate({
    inputRange: [-20, 0],
    outputRange: [1, 0],
    extrapolate: "clamp",
  });

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => offset.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, hasCompleted) => {
      cancelDragClick();
      const requiredDistance = -velocityX > FLICK_VELOCITY ? FLICK_DISTANCE : COMMIT_DISTANCE;
      if (hasCompleted && -translationX > requiredDistance) {
        playHaptic("warning");
        onDelete();
      }
      Animated.spring(offset, { toValue: 0, overshootClamping: true, ...SPRINGS.press }).start();
    });

  return (
    <View>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: backdropOpacity }]}
      >
        <Icon icon={Trash} color="onStatusFill" />
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 24,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerFill,
  },
}));
