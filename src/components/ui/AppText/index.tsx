import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { type Colors, TEXT_VARIANTS, type TextVariant, useTheme } from "@/themes";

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
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      // On phones only View and Pressable translate `aria-live`.
      accessibilityLiveRegion={liveRegion === "off" ? "none" : liveRegion}
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.2 : 2}
      style={[variantStyle, { color: colors[color] }, centered && { textAlign: "center" }, style]}
      {...textProps}
    />
  );
}
