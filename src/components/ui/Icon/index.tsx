import { type ComponentType, memo, type ReactElement } from "react";
import { View } from "react-native";
import { type Colors, useTheme } from "@/themes";

/** A Lucide icon, or one of our own with the same props. */
export type IconComponent = ComponentType<{ size?: number; color?: string }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: keyof Colors;
}

/** A decorative icon; the control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = "text",
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
