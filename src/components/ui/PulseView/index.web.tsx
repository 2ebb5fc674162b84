// Browsers have no native driver, so Animated would render on every frame. CSS takes its place.
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { PULSE } from "@/themes";

export function PulseView({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[style, styles.pulse]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { "50%": { transform: `scale(${PULSE.minScale})` } },
    animationDuration: `${PULSE.periodMs}ms`,
    animationIterationCount: "infinite",
  } as ViewStyle,
});
