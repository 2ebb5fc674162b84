import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import GripHorizontal from "lucide-react-native/icons/grip-horizontal";
import { type ReactElement, type ReactNode, useState } from "react";
import { Animated, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { ActionMenu } from "@/components/ui/ActionMenu";
import { IconButton } from "@/components/ui/IconButton";
import { cancelDragClick } from "@/components/ui/Touchable/cancelDragClick";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { useTranslation } from "@/hooks/useTranslation";
import { clampToRange } from "@/lib/common/math";
import { playHaptic } from "@/services/haptics";
import { createStyles, RADII, SHADOWS, SPACING } from "@/themes";

interface ReorderListProps<Item> {
  /** A short list whose rows have about the same height. */
  items: readonly Item[];
  getItemName: (item: Item) => string;
  /** Draws a row, with `grip` placed somewhere in it. */
  renderItem: (item: Item, grip: ReactElement, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Rows that are reordered by dragging their grip, or by tapping it for Move up and Move down. */
export function ReorderList<Item extends { id: string }>({
  items,
  getItemName,
  renderItem,
  onMove,
}: ReorderListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragOffset = useAnimatedNumber(0);
  const [listHeight, setListHeight] = useState(0);
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const [menu, setMenu] = useState({ isOpen: false, index: 0, name: "" });

  function getTargetIndex(fromIndex: number, translationY: number): number {
    const rowPitch = (listHeight + SPACING.controlGap) / items.length;
    return clampToRange(fromIndex + Math.round(translationY / rowPitch), 0, items.length - 1);
  }

  function renderGrip(item: Item, fromIndex: number): ReactElement {
    const name = getItemName(item);
    const dragGesture = Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .onStart(() => playHaptic("submit"))
      .onUpdate(({ translationY }) => {
        dragOffset.setValue(translationY);
        const toIndex = getTargetIndex(fromIndex, translationY);
        if (toIndex === drag?.toIndex) return;
        if (drag) playHaptic("tick");
        setDrag({ fromIndex, toIndex });
      })
      .onEnd(({ translationY }, hasCompleted) => {
        const toIndex = getTargetIndex(fromIndex, translationY);
        if (hasCompleted && toIndex !== fromIndex) onMove(fromIndex, toIndex);
        dragOffset.setValue(0);
        setDrag(null);
        cancelDragClick();
      });

    return (
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <IconButton
            icon={GripHorizontal}
            variant="plain"
            label={t("common.dragToReorder", { name })}
            onPress={() => setMenu({ isOpen: true, index: fromIndex, name })}
            disabled={items.length < 2}
          />
        </View>
      </GestureDetector>
    );
  }

  const menuItems = [
    { label: t("common.moveUp"), icon: ChevronUp, toIndex: menu.index - 1 },
    { label: t("common.moveDown"), icon: ChevronDown, toIndex: menu.index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < items.length)
    .map(({ label, icon, toIndex }) => ({
      label,
      icon,
      onPress: () => onMove(menu.index, toIndex),
    }));

  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      {items.map((item, index) => {
        const isDragged = index === drag?.fromIndex;
        const isDestination = !isDragged && index === drag?.toIndex;
        const transform = [{ translateY: isDragged ? dragOffset : 0 }];
        return (
          <Animated.View
            key={item.id}
            style={[
              styles.row,
              isDragged && styles.lifted,
              isDestination && styles.destination,
              { transform },
            ]}
          >
            {renderItem(item, renderGrip(item, index), index)}
          </Animated.View>
        );
      })}
      <ActionMenu
        visible={menu.isOpen}
        title={menu.name}
        items={menuItems}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: SPACING.controlGap },
  row: { borderRadius: RADII.card },
  lifted: { zIndex: 1, boxShadow: SHADOWS.lifted },
  destination: { boxShadow: `0 0 0 2px ${colors.line}` },
}));
