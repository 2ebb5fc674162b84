import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import { clampToRange } from "@/lib/common/math";

interface StepperProps {
  /** Completes the buttons' labels: "Increase <label>". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  valueText?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  valueText,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const changeValueBy = (delta: number): void =>
    onChange(clampToRange(value + delta, minimum, maximum));
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t("common.decrease", { name: label })}
        disabled={value <= minimum}
        onPress={() => changeValueBy(-step)}
      />
      <AppText variant="cardTitle" centered aria-live="polite" style={styles.value}>
        {valueText ?? value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t("common.increase", { name: label })}
        disabled={value >= maximum}
        onPress={() => changeValueBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 64 },
});
