import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useFormatDuration } from "@/hooks/useFormatDuration";
import { useToday } from "@/hooks/useToday";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";
import {
  selectCurrentStreak,
  selectDailyGoalMinutes,
  selectLongestStreak,
  selectMinutesByDay,
} from "@/store/journal/selectors";
import { SPACING, useTheme } from "@/themes";

/** Today's minutes against the daily goal, and the streak. */
export function DailyProgress(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDuration = useFormatDuration();
  const today = useToday();
  const minutes = useAppSelector(selectMinutesByDay).get(today) ?? 0;
  const goalMinutes = useAppSelector(selectDailyGoalMinutes);
  const currentStreak = useAppSelector((state) => selectCurrentStreak(state, today));
  const longestStreak = useAppSelector(selectLongestStreak);
  const isGoalMet = minutes >= goalMinutes;

  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <View accessible testID="today-minutes">
          <AppText variant="headline">{formatDuration(minutes)}</AppText>
          <AppText variant="description" color={isGoalMet ? "successText" : "textSecondary"}>
            {isGoalMet
              ? t("journal.goal.met")
              : t("journal.goal.unmet", { duration: formatDuration(goalMinutes) })}
          </AppText>
        </View>
        <View accessible testID="streak" style={styles.streak}>
          <View style={styles.streakValue}>
            <Icon icon={Flame} size={20} color={minutes > 0 ? "warningText" : "textSecondary"} />
            <AppText variant="headline">
              {t("journal.streak.days", { count: currentStreak })}
            </AppText>
          </View>
          <AppText variant="description" color="textSecondary">
            {longestStreak > currentStreak
              ? t("journal.streak.currentAndBest", { best: longestStreak })
              : t("journal.streak.current")}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={t("journal.goal.title")}
        fraction={minutes / goalMinutes}
        fillColor={isGoalMet ? colors.successFill : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.controlGap },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.controlGap,
  },
  streak: { alignItems: "flex-end" },
  streakValue: { flexDirection: "row", alignItems: "center", gap: 4 },
});
