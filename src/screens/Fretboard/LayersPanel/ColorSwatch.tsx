import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import type { ColorName } from "@/lib/trainer/neckView";
import { LAYER_COLORS, MIN_TARGET_SIZE } from "@/themes";

const SWATCH_SIZE = 28;

interface ColorSwatchProps extends Omit<TouchableProps, "children"> {
  color: ColorName;
  isTicked: boolean;
  isHollow?: boolean;
}

export function ColorSwatch(props: ColorSwatchProps): ReactElement {
  const { color, isTicked, isHollow, ...touchableProps } = props;
  const borderColor = LAYER_COLORS[color];
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.swatch, { borderColor }, !isHollow && { backgroundColor: borderColor }]}>
        {isTicked && <Icon icon={Check} size={16} color="onLayer" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 2,
  },
});
