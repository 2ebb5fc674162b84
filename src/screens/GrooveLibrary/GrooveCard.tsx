import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { useTranslation } from "@/hooks/useTranslation";
import type { Groove } from "@/lib/backing/types";
import { useAppSelector } from "@/store/hooks";
import { CATEGORY_COLORS, SPACING } from "@/themes";
import { DrumChart } from "./DrumChart";

interface GrooveCardProps {
  groove: Groove;
  isSelected: boolean;
  isPlaying: boolean;
  onPress: (groove: Groove) => void;
}

export const GrooveCard = memo(function GrooveCard(props: GrooveCardProps): ReactElement {
  const { groove, isSelected, isPlaying, onPress } = props;
  const { t } = useTranslation();
  const isUnlocked = useAppSelector((state) => state.pro.unlocked);
  return (
    <Card selected={isSelected} onPress={() => onPress(groove)} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="cardTitle">{groove.name}</AppText>
          <View style={styles.details}>
            <AppText variant="description" color="textSecondary">
              {t("metronome.library.details", { timeSig: groove.timeSig, bpm: groove.bpm })}
            </AppText>
            {groove.isFree && !isUnlocked && <Badge label={t("metronome.library.free")} />}
            {isPlaying && (
              <Badge label={t("metronome.library.playing")} tintColor={CATEGORY_COLORS.scales} />
            )}
          </View>
        </View>
        <DrumChart groove={groove} />
      </View>
      <AppText variant="description" color="textSecondary">
        {groove.description}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  summary: { flexDirection: "row", gap: SPACING.controlGap },
  text: { flex: 1, gap: 4 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
