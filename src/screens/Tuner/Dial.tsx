import { memo, type ReactElement, useEffect, useMemo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Line, Text as SvgText } from "react-native-svg";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { createRange } from "@/lib/common/math";
import { type Colors, FONTS, USE_NATIVE_DRIVER, useTheme } from "@/themes";
import { formatSignedNumber } from "./formatSignedNumber";

const MAX_CENTS = 50;
const MAX_ANGLE_DEGREES = 50;
const TICK_CENTS = createRange(-10, 10).map((step) => step * 5);
/** Critically damped, so that the needle never swings past the reading. */
const NEEDLE_SPRING = { stiffness: 400, damping: 40, mass: 1, useNativeDriver: USE_NATIVE_DRIVER };

// The drawing is 100 units wide. The arc's centre is (50, CENTRE_Y).
const VIEW_HEIGHT = 36;
const CENTRE_Y = 63;
const RADIUS = 60;
const LABEL_RADIUS = 50;
const NEEDLE_LENGTH = 15;
const NEEDLE_WIDTH = 1.8;

function getDialPoint(cents: number, radius: number): { x: number; y: number } {
  const radians = ((cents / MAX_CENTS) * MAX_ANGLE_DEGREES * Math.PI) / 180;
  return { x: 50 + radius * Math.sin(radians), y: CENTRE_Y - radius * Math.cos(radians) };
}

const DialScale = memo(function DialScale({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={(width * VIEW_HEIGHT) / 100} viewBox={`0 0 100 ${VIEW_HEIGHT}`}>
      {TICK_CENTS.map((cents) => {
        const isMajor = cents % 25 === 0;
        const outer = getDialPoint(cents, RADIUS);
        const inner = getDialPoint(cents, RADIUS - (isMajor ? 6 : 3));
        return (
          <Line
            key={cents}
            x1={outer.x}
            y1={outer.y}
            x2={inner.x}
            y2={inner.y}
            stroke={cents === 0 ? colors.text : colors.line}
            strokeWidth={isMajor ? 0.8 : 0.5}
            strokeLinecap="round"
          />
        );
      })}
      {[-MAX_CENTS, MAX_CENTS].map((cents) => (
        <SvgText
          key={cents}
          {...getDialPoint(cents, LABEL_RADIUS)}
          dy={2.5}
          fill={colors.textSecondary}
          fontFamily={FONTS.regular}
          fontSize={3.8}
          textAnchor="middle"
        >
          {formatSignedNumber(cents)}
        </SvgText>
      ))}
    </Svg>
  );
});

interface DialProps {
  width: number;
  /** Null hides the needle. */
  cents: number | null;
  needleColor: keyof Colors;
}

export function Dial({ width, cents, needleColor }: DialProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const needleCents = useAnimatedNumber(0);

  useEffect(() => {
    if (isMotionReduced) needleCents.setValue(cents ?? 0);
    else Animated.spring(needleCents, { toValue: cents ?? 0, ...NEEDLE_SPRING }).start();
  }, [cents, isMotionReduced, needleCents]);

  const needleStyle = useMemo(() => {
    const scale = width / 100;
    const pivotOffset = (CENTRE_Y - NEEDLE_LENGTH / 2) * scale;
    const rotate = needleCents.interpolate({
      inputRange: [-MAX_CENTS, MAX_CENTS],
      outputRange: [`${-MAX_ANGLE_DEGREES}deg`, `${MAX_ANGLE_DEGREES}deg`],
    });
    return {
      left: (50 - NEEDLE_WIDTH / 2) * scale,
      width: NEEDLE_WIDTH * scale,
      height: NEEDLE_LENGTH * scale,
      borderRadius: NEEDLE_WIDTH * scale,
      transform: [{ translateY: pivotOffset }, { rotate }, { translateY: -pivotOffset }],
    };
  }, [needleCents, width]);

  return (
    <View aria-hidden style={styles.overlay}>
      <DialScale width={width} />
      <Animated.View
        style={[
          styles.overlay,
          needleStyle,
          { backgroundColor: colors[needleColor], opacity: cents === null ? 0 : 1 },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 0 },
});
