import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { MIN_TARGET_SIZE } from "@/themes";

const TALL_WINDOW_MIN_HEIGHT = 760;
const TALL_ROW_HEIGHT = 48;

interface KeyRowProps {
  /** They fill the row, and scroll sideways when there are too many. */
  children: ReactNode;
  /** Always in view, at the right. */
  pinnedKeys: ReactNode;
  hasOnePinnedKey?: boolean;
}

export function KeyRow({ children, pinnedKeys, hasOnePinnedKey }: KeyRowProps): ReactElement {
  const isTall = useLayout().height >= TALL_WINDOW_MIN_HEIGHT;
  return (
    <View style={[styles.row, { height: isTall ? TALL_ROW_HEIGHT : MIN_TARGET_SIZE }]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.scroller}
        contentContainerStyle={styles.keys}
      >
        {children}
      </ScrollView>
      <View style={[styles.pinnedKeys, hasOnePinnedKey && styles.onePinnedKey]}>{pinnedKeys}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  scroller: { flex: 1 },
  keys: { flexGrow: 1 },
  pinnedKeys: { flexDirection: "row", minWidth: "28%" },
  onePinnedKey: { minWidth: "14%" },
});
