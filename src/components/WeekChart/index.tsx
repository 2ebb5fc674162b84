import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { PeriodHeader } from "@/components/PracticeCalendar/PeriodHeader";
import { AppText } from "@/components/ui/AppText";
import { useFormatDuration } from "@/hooks/useFormatDuration";
import { useToday } from "@/hooks/useToday";
import { useTranslation } from "@/hooks/useTranslation";
import { DAYS_PER_WEEK, type EpochDay, listWeekDays } from "@/lib/journal/days";
import { formatDay } from "@/lib/journal/formatDay";
import { sumMinutesOnDays } from "@/lib/journal/statistics";
import { useAppSelector } from "@/store/hooks";
import { selectDailyGoalMinutes, selectMinutesByDay } from "@/store/journal/selectors";
import { createStyles, SPACING } from "@/themes";

const PLOT_HEIGHT = 140;

interface DayBarProps {
  day: EpochDay;
  minutes: number;
  goalMinutes: number;
  pointsPerMinute: number;
}

function DayBar({ day, minutes, goalMinutes, pointsPerMinute }: DayBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t("journal.dayMinutes", { day: formatDay(day, "full"), count: minutes });
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View style={styles.plot}>
        <View style={[styles.goalLine, { bottom: goalMinutes * pointsPerMinute }]} />
        <View
          style={[
            styles.bar,
            minutes >= goalMinutes && styles.goalMetBar,
            { height: minutes * pointsPerMinute },
          ]}
        />
      </View>
      <AppText variant="caption" color="textSecondary" centered maxFontSizeMultiplier={1.3}>
        {formatDay(day, "weekday")}
      </AppText>
      <AppText variant="button" centered maxFontSizeMultiplier={1.3}>
        {minutes > 0 ? minutes : "–"}
      </AppText>
    </View>
  );
}

export function WeekChart(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDuration = useFormatDuration();
  const today = useToday();
  const minutesByDay = useAppSelector(selectMinutesByDay);
  const goalMinutes = useAppSelector(selectDailyGoalMinutes);
  const [weekOffset, setWeekOffset] = useState(0);

  const days = listWeekDays(today + weekOffset * DAYS_PER_WEEK);
  const getMinutes = (day: EpochDay): number => minutesByDay.get(day) ?? 0;
  const pointsPerMinute = PLOT_HEIGHT / Math.max(goalMinutes, ...days.map(getMinutes));
  const dateRange = t("journal.week.range", {
    first: formatDay(days[0], "dayAndMonth"),
    last: formatDay(days[DAYS_PER_WEEK - 1], "dayMonthAndYear"),
  });

  return (
    <View style={styles.chart}>
      <PeriodHeader
        title={weekOffset === 0 ? t("journal.week.current") : dateRange}
        totalMinutes={sumMinutesOnDays(minutesByDay, days)}
        previousLabel={t("journal.week.previous")}
        nextLabel={t("journal.week.next")}
        hasNext={weekOffset < 0}
        onStep={(offset) => setWeekOffset(weekOffset + offset)}
      />
      <View style={styles.columns}>
        {days.map((day, columnIndex) => (
          <DayBar
            key={columnIndex}
            day={day}
            minutes={getMinutes(day)}
            goalMinutes={goalMinutes}
            pointsPerMinute={pointsPerMinute}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" centered>
        {t("journal.week.goalLine", { duration: formatDuration(goalMinutes) })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: SPACING.cardGap },
  columns: { flexDirection: "row" },
  column: { flex: 1, gap: 3 },
  plot: {
    height: PLOT_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    borderBottomWidth: 1,
    borderBottomColor: colors.controlOutline,
  },
  goalLine: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.line },
  bar: { width: 24, borderTopLeftRadius: 6, borderTopRightRadius: 6, backgroundColor: colors.line },
  goalMetBar: { backgroundColor: colors.successFill },
}));
