import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ControlRow } from "@/components/ui/ControlRow";
import { useTranslation } from "@/hooks/useTranslation";
import { useLevelStyles } from "./useLevelStyles";

const SHADED_LEVELS = ["started", "half", "met"] as const;

export function Legend(): ReactElement {
  const { t } = useTranslation();
  const levelStyles = useLevelStyles();
  return (
    <ControlRow>
      {SHADED_LEVELS.map((level) => (
        <View key={level} style={styles.entry}>
          <View style={[styles.swatch, levelStyles[level]]} />
          <AppText variant="caption" color="textSecondary">
            {t(`journal.calendar.levels.${level}`)}
          </AppText>
        </View>
      ))}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
