import { format } from "date-fns/format";
import { convertDayToDate, type EpochDay } from "./days";

const DAY_PATTERNS = {
  full: "EEEE d MMMM yyyy",
  medium: "EEE d MMM yyyy",
  dayAndMonth: "d MMM",
  dayMonthAndYear: "d MMM yyyy",
  monthAndYear: "MMMM yyyy",
  weekday: "EEE",
  weekdayAndDate: "EEEE d MMMM",
};

export function formatDay(day: EpochDay, style: keyof typeof DAY_PATTERNS): string {
  return format(convertDayToDate(day), DAY_PATTERNS[style]);
}
