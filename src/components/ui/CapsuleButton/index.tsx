import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createStyles, MIN_TARGET_SIZE, RADII } from "@/themes";

const LABEL_COLORS = { outline: "text", primary: "onPrimary", danger: "dangerText" } as const;
const HAPTICS = { outline: "choose", primary: "submit", danger: "warning" } as const;

interface CapsuleButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof LABEL_COLORS;
  /** For a screen's main action, tapped while holding a guitar. */
  large?: boolean;
  badge?: ReactElement;
}

export function CapsuleButton({
  label,
  icon,
  variant = "outline",
  large,
  badge,
  style,
  ...touchableProps
}: CapsuleButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      shrinksOnPress
      haptic={HAPTICS[variant]}
      style={[styles.pill, styles[variant], large && styles.large, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={large ? 22 : 16} color={color} />}
      <AppText variant={large ? "title" : "button"} color={color} centered style={styles.label}>
        {label}
      </AppText>
      {badge}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  outline: { borderColor: colors.controlOutline },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary, paddingHorizontal: 24 },
  danger: { borderColor: colors.dangerTint, backgroundColor: colors.dangerTint },
  large: { minHeight: 56, gap: 8 },
  label: { flexShrink: 1 },
}));
