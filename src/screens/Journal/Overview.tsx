import { type ComponentProps, type ReactElement, useState } from "react";
import { DailyProgress } from "@/components/DailyProgress";
import { PracticeCalendar } from "@/components/PracticeCalendar";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { WeekChart } from "@/components/WeekChart";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { GoalPicker } from "./GoalPicker";

const PERIODS = ["month", "week"] as const;

/** In one column, only one chart is shown at a time, so that the history starts on screen. */
export function Overview(calendarProps: ComponentProps<typeof PracticeCalendar>): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("month");
  return (
    <>
      <Card>
        <DailyProgress />
      </Card>
      <ControlRow>
        {!hasTwoColumns && (
          <SegmentedControl
            label={t("journal.period.label")}
            options={PERIODS.map((value) => ({ value, label: t(`journal.period.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        )}
        <GoalPicker />
      </ControlRow>
      {(hasTwoColumns || period === "month") && <PracticeCalendar {...calendarProps} />}
      {(hasTwoColumns || period === "week") && <WeekChart />}
    </>
  );
}
