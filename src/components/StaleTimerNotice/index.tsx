import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { useTranslation } from "@/hooks/useTranslation";
import { getLocalDay } from "@/lib/journal/days";
import { formatDay } from "@/lib/journal/formatDay";

export function StaleTimerNotice({ startedAt }: { startedAt: string }): ReactElement {
  const { t } = useTranslation();
  const startDate = new Date(startedAt);
  const day = formatDay(getLocalDay(startDate), "weekdayAndDate");
  return (
    <Notice
      message={t("journal.timer.staleMessage", { time: lightFormat(startDate, "HH:mm"), day })}
    />
  );
}
