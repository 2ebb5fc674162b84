import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { applyOpacity, createStyles, RADII } from "@/themes";

interface BadgeProps {
  /** Shown in capitals, so it must not hold a note or chord name. */
  label: string;
  tintColor?: string;
}

export function Badge({ label, tintColor }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.badge, tintColor ? { backgroundColor: applyOpacity(tintColor, 0.25) } : null]}
    >
      <AppText variant="badge">{label}</AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    backgroundColor: colors.resting,
  },
}));
