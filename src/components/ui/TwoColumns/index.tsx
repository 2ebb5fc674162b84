import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/themes";

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on tablets and stacked on phones. Rotation does not remount the content. */
export function TwoColumns({ first, second }: TwoColumnsProps): ReactElement {
  const { hasTwoColumns } = useLayout();
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];
  return (
    <View style={hasTwoColumns ? styles.row : styles.column}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 20 },
  column: { gap: SPACING.cardGap },
  halfWidth: { flex: 1, minWidth: 0 },
});
