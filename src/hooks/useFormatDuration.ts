import { useTranslation } from "@/hooks/useTranslation";

/** Returns a function that formats minutes as "45 min", "2 h" or "1 h 30 min". */
export function useFormatDuration(): (totalMinutes: number) => string {
  const { t } = useTranslation();
  return (totalMinutes) => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t("journal.minutes", { minutes });
    return minutes === 0
      ? t("journal.hours", { hours })
      : t("journal.hoursAndMinutes", { hours, minutes });
  };
}
