import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createStyles, MIN_TARGET_SIZE, useTheme } from "@/themes";

const CIRCLE_SIZE = 36;

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconComponent;
  /** Read by screen readers in place of the icon. */
  label: string;
  /** "glass" is frosted on iOS 26 and tinted elsewhere. */
  variant?: "glass" | "plain" | "solid";
}

export function IconButton({
  icon,
  label,
  variant = "glass",
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const appearance = touchableProps.selected ? "solid" : variant;
  const glyph = (
    <Icon icon={icon} size={20} color={appearance === "solid" ? "onPrimary" : "text"} />
  );

  return (
    <Touchable shrinksOnPress aria-label={label} style={[styles.target, style]} {...touchableProps}>
      {appearance === "glass" && isLiquidGlassAvailable() ? (
        <GlassView colorScheme={scheme} style={styles.circle}>
          {glyph}
        </GlassView>
      ) : (
        <View style={[styles.circle, styles[appearance]]}>{glyph}</View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: (MIN_TARGET_SIZE - CIRCLE_SIZE) / 2,
  },
  circle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CIRCLE_SIZE / 2,
  },
  glass: { backgroundColor: colors.resting },
  plain: {},
  solid: { backgroundColor: colors.primary },
}));
