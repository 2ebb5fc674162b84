import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { formatFormula, formatNotes, type NoteSet } from "@/lib/theory/spelling";

interface PatternSummaryProps {
  title: string;
  noteSet: NoteSet;
  description: string;
}

export function PatternSummary({ title, noteSet, description }: PatternSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <AppText variant="cardTitle">{title}</AppText>
      <View style={styles.formulaRow}>
        <AppText variant="mono">{formatFormula(noteSet.intervals)}</AppText>
        <AppText variant="mono" color="textSecondary">
          {formatNotes(noteSet)}
        </AppText>
      </View>
      <AppText variant="description" color="textSecondary">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  formulaRow: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, rowGap: 2 },
});
