import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useLayout } from "@/hooks/useLayout";
import { MIN_TARGET_SIZE } from "@/themes";

const TALL_WINDOW_MIN_HEIGHT = 760;
const TALL_ROW_HEIGHT = 48;
/** A row that overflows by less than a key's padding hides nothing. */
const OVERFLOW_TOLERANCE = 4;

interface KeyRowProps {
  /** They fill the row, and scroll sideways when there are too many. */
  children: ReactNode;
  /** Always in view, at the right. */
  pinnedKeys: ReactNode;
  hasOnePinnedKey?: boolean;
}

export function KeyRow({ children, pinnedKeys, hasOnePinnedKey }: KeyRowProps): ReactElement {
  const isTall = useLayout().height >= TALL_WINDOW_MIN_HEIGHT;
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = contentWidth > availableWidth + OVERFLOW_TOLERANCE;

  return (
    <View style={[styles.row, { height: isTall ? TALL_ROW_HEIGHT : MIN_TARGET_SIZE }]}>
      <View
        style={styles.scrollArea}
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      >
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={(width) => setContentWidth(width)}
          contentContainerStyle={styles.keys}
        >
          {children}
        </ScrollView>
        {isOverflowing && (
          <View style={styles.overflowHint}>
            <Icon icon={ChevronRight} size={12} color="textSecondary" />
          </View>
        )}
      </View>
      <View style={[styles.pinnedKeys, hasOnePinnedKey && styles.onePinnedKey]}>{pinnedKeys}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  scrollArea: { flex: 1, flexDirection: "row" },
  keys: { flexGrow: 1 },
  overflowHint: { justifyContent: "center" },
  pinnedKeys: { flexDirection: "row", minWidth: "28%" },
  onePinnedKey: { minWidth: "14%" },
});
