import { type ReactElement, useEffect } from "react";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Popup } from "@/components/ui/Popup";
import { Touchable } from "@/components/ui/Touchable";
import { playHaptic } from "@/services/haptics";
import { createStyles } from "@/themes";

export interface MenuItem {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  visible: boolean;
  /** Names what the menu acts on. */
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

export function ActionMenu({ visible, title, items, onClose }: ActionMenuProps): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    if (visible) playHaptic("menu");
  }, [visible]);

  function chooseItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Popup visible={visible} label={title} width={240} onDismiss={onClose}>
      <AppText variant="description" color="textSecondary" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {items.map((item) => {
        const color = item.isDestructive ? "dangerText" : "text";
        return (
          <Touchable key={item.label} onPress={() => chooseItem(item)} style={styles.item}>
            <AppText variant="label" color={color} style={styles.label}>
              {item.label}
            </AppText>
            <Icon icon={item.icon} size={18} color={color} />
          </Touchable>
        );
      })}
    </Popup>
  );
}

const useStyles = createStyles((colors) => ({
  title: { paddingHorizontal: 16, paddingVertical: 10 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
    borderTopWidth: 1,
    borderTopColor: colors.cardOutline,
  },
  label: { flex: 1 },
}));
