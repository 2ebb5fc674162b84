import { type ReactElement, useEffect } from "react";
import { Animated, Easing, type ViewProps } from "react-native";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { PULSE } from "@/themes";

/** Shrinks and grows for as long as it is mounted. */
export function PulseView({ style, ...viewProps }: ViewProps): ReactElement {
  const phase = useAnimatedNumber(0);

  // Unlike a sequence, a single timing animation loops without returning to JavaScript.
  useEffect(() => {
    const timing = { duration: PULSE.periodMs, easing: Easing.linear, useNativeDriver: true };
    const animation = Animated.loop(Animated.timing(phase, { toValue: 1, ...timing }));
    animation.start();
    return () => animation.stop();
  }, [phase]);

  const scale = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, PULSE.minScale, 1] });
  return <Animated.View style={[style, { transform: [{ scale }] }]} {...viewProps} />;
}
