import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useTranslation } from "@/hooks/useTranslation";
import { PROMPT_COUNT } from "@/lib/trainer/drills";
import type { DrillSession } from "@/lib/trainer/session";
import { SPACING } from "@/themes";

export function DrillScore({ session }: { session: DrillSession }): ReactElement {
  const { t } = useTranslation();
  const { answers, verdict } = session;
  const promptNumber = verdict ? answers.length : answers.length + 1;
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  return (
    <View style={styles.row}>
      <AppText variant="mono">
        {t("fretboard.drill.promptNumber", { number: promptNumber, count: PROMPT_COUNT })}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          label={t("fretboard.drill.answered")}
          fraction={answers.length / PROMPT_COUNT}
        />
      </View>
      <AppText variant="mono" color="textSecondary">
        {t("fretboard.drill.score", { count: correctCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.cardGap },
  bar: { flex: 1 },
});
