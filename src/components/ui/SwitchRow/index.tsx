import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { getInertProps } from "@/components/ui/Overlay/getInertProps";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/themes";

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it a large target with one label. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <ListRow label={label} description={description}>
        <View {...getInertProps(true)} style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.switchOn, false: colors.line }}
            {...thumbColors}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
