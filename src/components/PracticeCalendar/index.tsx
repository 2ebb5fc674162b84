import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useToday } from "@/hooks/useToday";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import {
  DAYS_PER_WEEK,
  type EpochDay,
  getMonthStart,
  listMonthWeeks,
  listWeekDays,
} from "@/lib/journal/days";
import { formatDay } from "@/lib/journal/formatDay";
import { sumMinutesOnDays } from "@/lib/journal/statistics";
import { useAppSelector } from "@/store/hooks";
import { selectDailyGoalMinutes, selectMinutesByDay } from "@/store/journal/selectors";
import { MIN_TARGET_SIZE, SPACING } from "@/themes";
import { DayCell } from "./DayCell";
import { Legend } from "./Legend";
import { PeriodHeader } from "./PeriodHeader";

interface PracticeCalendarProps {
  selectedDay: EpochDay | null;
  onPressDay: (day: EpochDay) => void;
}

/** A month whose days are shaded by minutes practised. Future days are disabled. */
export function PracticeCalendar({ selectedDay, onPressDay }: PracticeCalendarProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const minutesByDay = useAppSelector(selectMinutesByDay);
  const goalMinutes = useAppSelector(selectDailyGoalMinutes);

  // `monthOffset` applies only to the `baseDay` it was set for, so a new selection is always in view.
  const baseDay = selectedDay ?? today;
  const [paging, setPaging] = useState({ baseDay, monthOffset: 0 });
  const monthOffset = paging.baseDay === baseDay ? paging.monthOffset : 0;
  const firstDay = getMonthStart(baseDay, monthOffset);
  const lastDay = getMonthStart(firstDay, 1) - 1;

  function renderDay(day: EpochDay | null, columnIndex: number): ReactElement {
    return (
      <View key={columnIndex} style={styles.column}>
        {day !== null && (
          <DayCell
            day={day}
            today={today}
            minutes={minutesByDay.get(day) ?? 0}
            goalMinutes={goalMinutes}
            selected={day === selectedDay}
            onPress={() => onPressDay(day)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.calendar}>
      <PeriodHeader
        title={formatDay(firstDay, "monthAndYear")}
        totalMinutes={sumMinutesOnDays(minutesByDay, createRange(firstDay, lastDay))}
        previousLabel={t("journal.calendar.previous")}
        nextLabel={t("journal.calendar.next")}
        hasNext={lastDay < today}
        onStep={(offset) => setPaging({ baseDay, monthOffset: monthOffset + offset })}
      />
      <View aria-hidden style={styles.week}>
        {listWeekDays(firstDay).map((day, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="caption"
            color="textSecondary"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatDay(day, "weekday")}
          </AppText>
        ))}
      </View>
      <View>
        {listMonthWeeks(firstDay).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
      <Legend />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen, `minWidth` extends into the page margins to keep full-size targets.
  calendar: {
    alignSelf: "center",
    width: "100%",
    minWidth: DAYS_PER_WEEK * MIN_TARGET_SIZE,
    gap: SPACING.controlGap,
  },
  week: { flexDirection: "row" },
  column: { flex: 1 },
});
