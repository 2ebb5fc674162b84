import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BrowserCard } from "@/components/NeckBrowser/BrowserCard";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { useTranslation } from "@/hooks/useTranslation";
import {
  BUILT_IN_PROGRESSIONS,
  type ResolvedChord,
  resolveProgression,
} from "@/lib/theory/progressions";
import type { Progression } from "@/lib/theory/progressionSchema";
import { SPACING } from "@/themes";
import { ProgressionActions } from "./ProgressionActions";

interface ProgressionCardProps {
  progression: Progression;
  tonic: string;
  /** Set only on the selected card. */
  currentChord: ResolvedChord | undefined;
  onSelect: (progression: Progression) => void;
}

export const ProgressionCard = memo(function ProgressionCard(
  props: ProgressionCardProps,
): ReactElement {
  const { progression, tonic, currentChord, onSelect } = props;
  const { t } = useTranslation();
  const isCustom = !BUILT_IN_PROGRESSIONS.includes(progression);
  const actions = currentChord && (
    <ProgressionActions
      progression={progression}
      tonic={tonic}
      currentChord={currentChord}
      isCustom={isCustom}
    />
  );

  return (
    <BrowserCard
      isSelected={currentChord !== undefined}
      onSelect={() => onSelect(progression)}
      actions={actions}
    >
      <View style={styles.titleRow}>
        <AppText variant="cardTitle" style={styles.name}>
          {progression.name}
        </AppText>
        {isCustom && <Badge label={t("theory.progressions.own")} />}
      </View>
      <View style={styles.chords}>
        {resolveProgression(progression, tonic).map(({ numeral, label, barCount }, index) => (
          <View key={index}>
            <AppText variant="mono">{barCount > 1 ? `${numeral} ×${barCount}` : numeral}</AppText>
            <AppText variant="mono" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {progression.description ? (
        <AppText variant="description" color="textSecondary">
          {progression.description}
        </AppText>
      ) : null}
    </BrowserCard>
  );
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.controlGap },
  name: { flexShrink: 1 },
  chords: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 6 },
});
