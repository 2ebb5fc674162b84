import NativeSegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { playHaptic } from "@/services/haptics";
import { FONTS, MIN_TARGET_SIZE, useTheme } from "@/themes";
import { DEFAULT_SEGMENT_WIDTH, type SegmentedControlProps } from "./types";

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, segmentWidth = DEFAULT_SEGMENT_WIDTH } = props;
  const { scheme, colors } = useTheme();
  const width = options.length * segmentWidth * Math.max(1, useWindowDimensions().fontScale);
  const segmentLabels = options.map((option) => option.label);
  // On Android the library reads a segment's test id aloud as its label; its types omit this prop.
  const androidLabelProps = { testIDS: segmentLabels };
  return (
    <NativeSegmentedControl
      accessibilityLabel={label}
      values={segmentLabels}
      {...androidLabelProps}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        playHaptic("choose");
        onChange(options[nativeEvent.selectedSegmentIndex].value);
      }}
      appearance={scheme}
      fontStyle={{ fontFamily: FONTS.regular, fontSize: 13, color: colors.text }}
      activeFontStyle={{ fontFamily: FONTS.semibold, fontWeight: "normal", color: colors.text }}
      style={{ width, flexShrink: 1, maxWidth: "100%", height: MIN_TARGET_SIZE }}
    />
  );
}
