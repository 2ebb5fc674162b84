import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNotes } from "@/lib/theory/spelling";
import type { ResolvedLayer } from "@/lib/trainer/layers";
import { updateLayer } from "@/store/fretboard/neckViewSlice";
import { useAppDispatch } from "@/store/hooks";
import { MIN_TARGET_SIZE } from "@/themes";
import { ColorSwatch } from "./ColorSwatch";

interface LayerRowProps {
  layer: ResolvedLayer;
  name: string;
  noteLabels: readonly string[];
  grip: ReactElement;
  onEdit: () => void;
}

export function LayerRow({ layer, name, noteLabels, grip, onEdit }: LayerRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, kind, color, isVisible, noteSet, marks, pitchClasses } = layer;

  function describeNotes(): string {
    if (marks.length > 0) {
      const chosenNotes = pitchClasses.map((pitchClass) => noteLabels[pitchClass]);
      return noteSet ? formatNotes(noteSet) : chosenNotes.join(" ");
    }
    if (kind === "caged") return t("fretboard.caged.unsupportedTitle");
    return t(kind === "chord" ? "fretboard.layers.noVoicing" : "fretboard.layers.noNotes");
  }

  return (
    <Card style={styles.row}>
      <ColorSwatch
        role="checkbox"
        aria-label={t("fretboard.layers.show", { name })}
        aria-checked={isVisible}
        color={color}
        isTicked={isVisible}
        isHollow={!isVisible}
        onPress={() => dispatch(updateLayer({ id, isVisible: !isVisible }))}
      />
      <Touchable
        aria-label={t("fretboard.layers.edit", { name })}
        onPress={onEdit}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <AppText variant="cardTitle">{name}</AppText>
          {noteSet && <Badge label={t(`fretboard.layers.kinds.${kind}`)} />}
        </View>
        <AppText variant={marks.length > 0 ? "mono" : "description"} color="textSecondary">
          {describeNotes()}
        </AppText>
      </Touchable>
      {grip}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4, padding: 8 },
  summary: { flex: 1, justifyContent: "center", gap: 2, minHeight: MIN_TARGET_SIZE },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
