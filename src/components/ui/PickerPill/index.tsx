import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStyles, MIN_TARGET_SIZE, RADII } from "@/themes";

interface PickerPillProps {
  caption: string;
  value: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Shows a grey caption and a bold value, and opens the sheet that changes it. */
export function PickerPill({ caption, value, onPress, disabled }: PickerPillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      shrinksOnPress
      aria-label={`${caption}: ${value}`}
      onPress={onPress}
      disabled={disabled}
      style={styles.pill}
    >
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <AppText variant="button" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <Icon icon={ChevronDown} size={14} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    maxWidth: "100%",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 13,
    borderColor: colors.controlOutline,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  value: { flexShrink: 1 },
}));
