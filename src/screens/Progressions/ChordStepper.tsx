import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import type { ResolvedChord } from "@/lib/theory/progressions";

interface ChordStepperProps {
  chords: readonly ResolvedChord[];
  index: number;
  onStep: (index: number) => void;
}

export function ChordStepper({ chords, index, onStep }: ChordStepperProps): ReactElement {
  const { t } = useTranslation();
  const { label, numeral, barCount } = chords[index];
  const previousIndex = (index + chords.length - 1) % chords.length;
  const nextIndex = (index + 1) % chords.length;
  const nextChord = chords[nextIndex].label;
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t("theory.progressions.previous")}
        onPress={() => onStep(previousIndex)}
      />
      <View role="status" aria-live="polite" style={styles.chord}>
        <AppText variant="title" centered>
          {t("theory.progressions.currentChord", { label, numeral })}
        </AppText>
        <AppText variant="caption" color="textSecondary" centered>
          {t("theory.progressions.stepDetail", { count: barCount, nextChord })}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label={t("theory.progressions.next")}
        onPress={() => onStep(nextIndex)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chord: { flex: 1 },
});
