import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { useLayout } from "@/hooks/useLayout";
import { TRAINER_MODES, type TrainerMode } from "@/lib/trainer/neckView";
import { MIN_TARGET_SIZE } from "@/themes";

interface ModePickerProps {
  mode: TrainerMode;
  onChange: (mode: TrainerMode) => void;
}

export function ModePicker({ mode, onChange }: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  return (
    <View
      role="group"
      aria-label={t("fretboard.mode")}
      style={[styles.row, hasTwoColumns && styles.wideRow]}
    >
      {TRAINER_MODES.map((option) => {
        const label = t(`fretboard.modes.${option}`);
        return (
          <View key={option} style={!hasTwoColumns && styles.narrowSlot}>
            <Chip
              // A phone fits all five on one row only if the longest takes two lines.
              label={hasTwoColumns ? label : label.replace("/", "/\n")}
              aria-label={label}
              selected={option === mode}
              onPress={() => onChange(option)}
              style={!hasTwoColumns && styles.narrowChip}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 2 },
  wideRow: { gap: 4 },
  narrowSlot: { flexGrow: 1 },
  narrowChip: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: 2 },
});
