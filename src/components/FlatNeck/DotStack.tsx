import { type ReactElement, useEffect } from "react";
import { Animated, View, type ViewStyle } from "react-native";
import { PulseView } from "@/components/ui/PulseView";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { applyOpacity, createStyles, SPRINGS } from "@/themes";
import type { NeckDot } from "./types";
import { VerdictBadge } from "./VerdictBadge";

/** Each later dot is smaller by this fraction of the first. */
const RING_STEP = 0.18;
const GHOST_OPACITY = 0.3;
const ENTRY_SCALE = 0.6;

function getDotStyle({ color, shape }: NeckDot, size: number): ViewStyle {
  const geometry = {
    width: size,
    height: size,
    borderRadius: shape === "root" ? size / 5 : size / 2,
  };
  if (shape === "ring") return { ...geometry, borderColor: color, borderWidth: 2.5 };
  if (shape === "ghost") {
    return { ...geometry, backgroundColor: applyOpacity(color, GHOST_OPACITY), borderWidth: 0 };
  }
  return { ...geometry, backgroundColor: color };
}

interface DotStackProps {
  /** Outermost first. */
  dots: readonly NeckDot[];
  size: number;
}

/** The concentric dots of one cell. They spring in, and pulse if one of them asks to. */
export function DotStack({ dots, size }: DotStackProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scale = useAnimatedNumber(isMotionReduced ? 1 : ENTRY_SCALE);
  const isPulsing = !isMotionReduced && dots.some((dot) => dot.isPulsing);
  const verdict = dots.at(-1)?.verdict;

  useEffect(() => {
    if (isMotionReduced) {
      scale.setValue(1);
      return;
    }
    const animation = Animated.spring(scale, { toValue: 1, ...SPRINGS.dot });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, scale]);

  const stackStyle = [styles.stack, { width: size, height: size }];
  const rings = dots.map((dot, index) => (
    <View key={index} style={[styles.dot, getDotStyle(dot, size * (1 - index * RING_STEP))]} />
  ));
  return (
    <Animated.View style={[stackStyle, { transform: [{ scale }] }]}>
      {isPulsing ? <PulseView style={stackStyle}>{rings}</PulseView> : rings}
      {verdict && <VerdictBadge verdict={verdict} />}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  stack: { position: "absolute", alignItems: "center", justifyContent: "center" },
  dot: { position: "absolute", borderWidth: 1, borderColor: colors.layerRim },
}));
