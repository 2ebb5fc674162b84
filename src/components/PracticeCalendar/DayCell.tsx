import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { convertDayToDate, type EpochDay } from "@/lib/journal/days";
import { formatDay } from "@/lib/journal/formatDay";
import { getGoalLevel } from "@/lib/journal/statistics";
import { createStyles, MIN_TARGET_SIZE, RADII } from "@/themes";
import { useLevelStyles } from "./useLevelStyles";

interface DayCellProps {
  day: EpochDay;
  today: EpochDay;
  minutes: number;
  goalMinutes: number;
  selected: boolean;
  onPress: () => void;
}

export function DayCell({
  day,
  today,
  minutes,
  goalMinutes,
  selected,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const levelStyles = useLevelStyles();
  const level = getGoalLevel(minutes, goalMinutes);
  return (
    <Touchable
      aria-label={t("journal.dayMinutes", { day: formatDay(day, "full"), count: minutes })}
      selected={selected}
      disabled={day > today}
      onPress={onPress}
      style={[styles.cell, selected && styles.selected]}
    >
      <View style={[styles.fill, levelStyles[level]]}>
        <AppText
          variant={day === today ? "button" : "body"}
          color={level === "met" ? "onStatusFill" : "text"}
          maxFontSizeMultiplier={1.4}
          style={day === today && styles.today}
        >
          {convertDayToDate(day).getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    height: MIN_TARGET_SIZE,
    padding: 1,
    borderRadius: RADII.row,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.text },
  fill: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADII.row - 3 },
  today: { textDecorationLine: "underline" },
}));
