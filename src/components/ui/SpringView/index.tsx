import { type ReactElement, useEffect, useRef } from "react";
import { Animated, type ViewProps } from "react-native";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { SPRINGS } from "@/themes";

const START_SCALE = 0.85;

interface SpringViewProps extends ViewProps {
  /** The view springs from a smaller size whenever this value changes. */
  trigger: unknown;
}

export function SpringView({ trigger, style, ...viewProps }: SpringViewProps): ReactElement {
  const scale = useAnimatedNumber(1);
  const isMotionReduced = useReducedMotion();
  const previousTrigger = useRef(trigger);

  useEffect(() => {
    if (previousTrigger.current === trigger) return;
    previousTrigger.current = trigger;
    if (isMotionReduced) return;
    scale.setValue(START_SCALE);
    Animated.spring(scale, { toValue: 1, ...SPRINGS.change }).start();
  }, [trigger, isMotionReduced, scale]);

  return <Animated.View style={[style, { transform: [{ scale }] }]} {...viewProps} />;
}
