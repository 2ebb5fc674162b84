import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { TRAINER_MODES, type TrainerMode } from "@/lib/trainer/neckView";
import { MIN_TARGET_SIZE } from "@/themes";

interface ModePickerProps {
  mode: TrainerMode;
  onChange: (mode: TrainerMode) => void;
}

/** One row of modes, which scrolls on the smallest phones and with large text. */
export function ModePicker({ mode, onChange }: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  return (
    <View role="group" aria-label={t("fretboard.mode")} style={hasTwoColumns && styles.widePicker}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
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
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  widePicker: { alignSelf: "center", maxWidth: "100%" },
  row: { flexGrow: 1, alignItems: "center", gap: 3 },
  narrowSlot: { flexGrow: 1 },
  narrowChip: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: 7 },
});
