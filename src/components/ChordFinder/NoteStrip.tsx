import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNoteName } from "@/lib/instrument/pitch";

interface NoteStripProps {
  /** A null degree marks a slash chord's bass. */
  notes: readonly { noteName: string; degree: string | null }[];
  large?: boolean;
}

/** Note names in a row, each above its interval. */
export function NoteStrip({ notes, large }: NoteStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.strip, large && styles.largeStrip]}>
      {notes.map(({ noteName, degree }, index) => (
        <View key={index} style={styles.note}>
          <AppText variant={large ? "headline" : "mono"}>{formatNoteName(noteName)}</AppText>
          <AppText variant={large ? "mono" : "caption"} color="textSecondary">
            {degree ?? t("chords.details.bass")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", columnGap: 9 },
  largeStrip: { justifyContent: "space-evenly" },
  note: { alignItems: "center" },
});
