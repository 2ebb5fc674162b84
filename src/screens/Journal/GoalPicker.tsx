import { type ReactElement, useState } from "react";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { PickerPill } from "@/components/ui/PickerPill";
import { useFormatDuration } from "@/hooks/useFormatDuration";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { setDailyGoal } from "@/store/journal/journalSlice";
import { selectDailyGoalMinutes } from "@/store/journal/selectors";

const GOAL_OPTIONS_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180];

export function GoalPicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatDuration = useFormatDuration();
  const goalMinutes = useAppSelector(selectDailyGoalMinutes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerPill
        caption={t("journal.goal.title")}
        value={formatDuration(goalMinutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t("journal.goal.title")}
        options={GOAL_OPTIONS_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        value={goalMinutes}
        onChange={(minutes) => dispatch(setDailyGoal(minutes))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
