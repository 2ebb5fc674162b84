import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import type { RankedGroup } from "@/lib/trainer/statistics";
import { MIN_TARGET_SIZE, SPACING } from "@/themes";
import { getHeatColor } from "./heatColors";

interface RankingCardProps {
  title: string;
  /** Weakest first. */
  groups: readonly RankedGroup[];
}

export function RankingCard({ title, groups }: RankingCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="cardTitle">{title}</AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        groups.map((group) => (
          <View key={group.label} style={styles.row}>
            <AppText style={styles.label}>{group.label}</AppText>
            <View style={styles.bar}>
              <ProgressBar
                label={group.label}
                fraction={group.accuracy}
                fillColor={getHeatColor(group, "accuracy")}
              />
            </View>
            <AppText variant="mono" style={styles.percent}>
              {t("common.percent", { value: Math.round(group.accuracy * 100) })}
            </AppText>
            <AppText variant="mono" color="textSecondary" style={styles.time}>
              {t("fretboard.milliseconds", { value: Math.round(group.avgMs) })}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: MIN_TARGET_SIZE,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.controlGap, paddingBottom: 10 },
  label: { minWidth: 56 },
  bar: { flex: 1 },
  percent: { minWidth: 34, textAlign: "right" },
  time: { minWidth: 64, textAlign: "right" },
});
