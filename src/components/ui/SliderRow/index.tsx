import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Slider } from "@/components/ui/Slider";
import type { SliderProps } from "@/components/ui/Slider/types";

interface SliderRowProps extends SliderProps {
  valueText: string;
}

/** A row of a RowGroup with a label and a value above a slider. */
export function SliderRow({ valueText, ...sliderProps }: SliderRowProps): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="label">{sliderProps.label}</AppText>
        <AppText color="textSecondary">{valueText}</AppText>
      </View>
      <Slider {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", justifyContent: "space-between", paddingTop: 12 },
});
