import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { createStyles, MIN_TARGET_SIZE, RADII, SHADOWS } from "@/themes";

interface StatusPillProps {
  icon: IconComponent;
  label: string;
  stopLabel: string;
  onPress: () => void;
  onStop: () => void;
}

/** Shows something that runs on across tabs, above the tab bar. */
export function StatusPill({
  icon,
  label,
  stopLabel,
  onPress,
  onStop,
}: StatusPillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Icon icon={icon} size={16} color="onPrimary" />
        <AppText variant="button" color="onPrimary" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <IconButton icon={Square} variant="solid" label={stopLabel} onPress={onStop} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    marginBottom: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  summary: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 14,
  },
  label: { flexShrink: 1 },
}));
