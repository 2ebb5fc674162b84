import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useNeckView } from "@/hooks/useNeckView";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import type { ShapeSeries } from "@/lib/trainer/modeScenes";

/** Steps through boxes or CAGED shapes. Its arrows point the way the shape moves on the neck. */
export function ShapeStepper({ series }: { series: ShapeSeries }): ReactElement {
  const { t } = useTranslation();
  const { updateView } = useNeckView();
  const leftHanded = useSetting("leftHanded");
  const shapeCount = series.fretSpans.length;
  const stepBy = (offset: number): void =>
    updateView({ [series.indexField]: (series.index + offset + shapeCount) % shapeCount });

  return (
    <View style={[styles.stepper, leftHanded && styles.mirrored]}>
      <IconButton
        icon={leftHanded ? ChevronRight : ChevronLeft}
        label={t("fretboard.shapes.previous")}
        onPress={() => stepBy(-1)}
      />
      <AppText variant="cardTitle" centered aria-live="polite" style={styles.name}>
        {t(`fretboard.shapes.${series.kind}`, { name: series.name })}
      </AppText>
      <IconButton
        icon={leftHanded ? ChevronLeft : ChevronRight}
        label={t("fretboard.shapes.next")}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  mirrored: { flexDirection: "row-reverse" },
  name: { minWidth: 88 },
});
