import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/themes";

/** Lays out chips, pills or buttons in centred rows that wrap. */
export function ControlRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.controlGap,
  },
});
