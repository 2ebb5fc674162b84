import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { applyOpacity } from "@/themes";
import { getCellX, getRowTop, type NeckLayout } from "./layout";
import type { NeckFrame } from "./types";

export function ShapeFrame({
  frame,
  layout,
}: {
  frame: NeckFrame;
  layout: NeckLayout;
}): ReactElement | null {
  const firstFret = Math.max(frame.firstFret, layout.firstFret);
  const lastFret = Math.min(frame.lastFret, layout.lastFret);
  if (firstFret > lastFret) return null;

  const frameStyle = {
    left: Math.min(getCellX(layout, firstFret, 0), getCellX(layout, lastFret, 1)),
    top: getRowTop(layout, frame.firstString),
    width: (lastFret - firstFret + 1) * layout.cellWidth,
    height: (frame.lastString - frame.firstString + 1) * layout.cellHeight,
    borderColor: applyOpacity(frame.color, 0.6),
    backgroundColor: applyOpacity(frame.color, 0.08),
  };
  return (
    <View style={[styles.frame, frameStyle]}>
      {frame.letter ? (
        <AppText
          variant="button"
          color="onLayer"
          allowFontScaling={false}
          style={[styles.letter, { backgroundColor: frame.color }]}
        >
          {frame.letter}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    alignItems: "center",
    borderRadius: 12,
    borderWidth: 2,
    pointerEvents: "none",
  },
  letter: {
    position: "absolute",
    bottom: -19,
    overflow: "hidden",
    paddingHorizontal: 8,
    borderRadius: 8,
  },
});
