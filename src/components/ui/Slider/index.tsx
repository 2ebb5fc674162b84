import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { MIN_TARGET_SIZE, useTheme } from "@/themes";
import type { SliderProps } from "./types";

/** Fills its parent's width. */
export function Slider({
  label,
  value,
  minimum,
  maximum,
  step,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={minimum}
      maximumValue={maximum}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.line}
      thumbTintColor={colors.primary}
      style={{ width: "100%", height: MIN_TARGET_SIZE }}
    />
  );
}
