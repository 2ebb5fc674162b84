import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { type Colors, createStyles, TEXT_VARIANTS, type TextVariant } from "@/themes";

/** Text that is already large grows less with the system's text size. */
const LARGE_FONT_SIZE = 24;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  centered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  centered,
  style,
  "aria-live": liveRegion,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      // On phones only View and Pressable translate `aria-live`.
      accessibilityLiveRegion={liveRegion === "off" ? "none" : liveRegion}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].fontSize >= LARGE_FONT_SIZE ? 1.2 : 2}
      style={[styles[variant], colorStyles[color], centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: "center" } });

const useColorStyles = createStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
