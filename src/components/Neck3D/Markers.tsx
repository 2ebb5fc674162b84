import Circle from "lucide-react-native/icons/circle";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useLayoutEffect, useMemo, useState } from "react";
import { Animated, StyleSheet, Text, View } from "react-native";
import { shallowEqual } from "react-redux";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { layoutMarker, listMarkers, type StringMarker } from "@/lib/hand/markers";
import { FONTS } from "@/themes";
import { MARKER_COLORS } from "@/themes/materials";
import type { SceneProps } from "./types";

/** Markers are laid out at their largest size and scaled down, which keeps their text sharp. */
const LAYOUT_SIZE = 32;
const SIGN_ICON_SIZE = 27;
const SIGN_ICONS = { open: Circle, muted: X };

interface MarkerProps extends Pick<SceneProps, "frameEmitter"> {
  marker: StringMarker;
}

function Marker({ marker, frameEmitter }: MarkerProps): ReactElement {
  const [center] = useState(() => new Animated.ValueXY());
  const scale = useAnimatedNumber(1);
  const opacity = useAnimatedNumber(0);

  useLayoutEffect(() => {
    opacity.setValue(0);
    let previousLayout = {};
    return frameEmitter.addListener(({ viewMatrix, stage, poseProgress }) => {
      const layout = layoutMarker(marker, viewMatrix, stage, poseProgress);
      if (shallowEqual(layout, previousLayout)) return;
      previousLayout = layout;
      center.setValue(layout);
      scale.setValue(Math.min(1, layout.size / LAYOUT_SIZE));
      opacity.setValue(layout.opacity);
    });
  }, [frameEmitter, marker, center, scale, opacity]);

  const SignIcon = typeof marker.label === "number" ? null : SIGN_ICONS[marker.label];
  const transform = [...center.getTranslateTransform(), { scale }];
  return (
    <Animated.View style={[styles.marker, SignIcon && styles.sign, { opacity, transform }]}>
      {SignIcon ? (
        <SignIcon size={SIGN_ICON_SIZE} color={MARKER_COLORS.signStroke} strokeWidth={3.8} />
      ) : (
        <Text allowFontScaling={false} style={styles.fingerNumber}>
          {marker.label}
        </Text>
      )}
    </Animated.View>
  );
}

/** Finger numbers and open and muted signs, drawn over the canvas so that nothing hides them. */
export function Markers({
  grip,
  frameEmitter,
}: Pick<SceneProps, "grip" | "frameEmitter">): ReactElement {
  const markers = useMemo(() => listMarkers(grip), [grip]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {markers.map((marker, stringIndex) => (
        <Marker key={stringIndex} marker={marker} frameEmitter={frameEmitter} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  marker: {
    position: "absolute",
    left: -LAYOUT_SIZE / 2,
    top: -LAYOUT_SIZE / 2,
    width: LAYOUT_SIZE,
    height: LAYOUT_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: LAYOUT_SIZE / 2,
    borderWidth: 1.5,
    borderColor: MARKER_COLORS.rim,
    backgroundColor: MARKER_COLORS.fingerFill,
  },
  sign: { borderWidth: 0, backgroundColor: MARKER_COLORS.signFill },
  fingerNumber: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 26,
    includeFontPadding: false,
    color: MARKER_COLORS.fingerLabel,
  },
});
