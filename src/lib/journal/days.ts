import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { createRange } from "@/lib/common/math";

/** A calendar date as days since 1970-01-01. It has no time zone, so DST cannot affect arithmetic. */
export type EpochDay = number;

export const DAYS_PER_WEEK = 7;

const MS_PER_DAY = 86_400_000;
const ISO_DATE_LENGTH = "2000-01-01".length;
const ISO_LOCAL_TIME_LENGTH = "2000-01-01T00:00:00".length;

/** Returns the calendar date of `date` in the device's time zone. */
export function getLocalDay(date: Date): EpochDay {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** Returns the first instant of `day` in the device's time zone. */
export function convertDayToDate(day: EpochDay): Date {
  return new Date(1970, 0, 1 + day);
}

/** Returns the calendar date of an ISO `timestamp` at the UTC offset that it carries. */
export function getTimestampDay(timestamp: string): EpochDay {
  return Date.parse(timestamp.slice(0, ISO_DATE_LENGTH)) / MS_PER_DAY;
}

export function formatIsoDate(day: EpochDay): string {
  return formatISO(convertDayToDate(day), { representation: "date" });
}

/** The inverse of `formatIsoDate`. Returns null unless `isoDate` is from 1970 to `lastDay`. */
export function parseIsoDate(isoDate: unknown, lastDay: EpochDay): EpochDay | null {
  if (typeof isoDate !== "string") return null;
  const day = getLocalDay(parseISO(isoDate));
  return day >= 0 && day <= lastDay ? day : null;
}

/** Returns the local timestamp on `day` that has the wall-clock time of `timestamp`. */
export function moveTimestampToDay(timestamp: string, day: EpochDay): string {
  if (getTimestampDay(timestamp) === day) return timestamp;
  const wallClockTime = timestamp.slice(ISO_DATE_LENGTH, ISO_LOCAL_TIME_LENGTH);
  return formatISO(parseISO(formatIsoDate(day) + wallClockTime));
}

/** Lists Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day: EpochDay): EpochDay[] {
  const daysSinceMonday = (convertDayToDate(day).getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const monday = day - daysSinceMonday;
  return createRange(monday, monday + DAYS_PER_WEEK - 1);
}

/** Returns the first day of the month that is `monthOffset` months after that of `day`. */
export function getMonthStart(day: EpochDay, monthOffset: number = 0): EpochDay {
  const date = convertDayToDate(day);
  return Date.UTC(date.getFullYear(), date.getMonth() + monthOffset, 1) / MS_PER_DAY;
}

/** Lists the weeks of the month that contains `day`. Days of adjacent months are null. */
export function listMonthWeeks(day: EpochDay): (EpochDay | null)[][] {
  const startDay = getMonthStart(day);
  const endDay = getMonthStart(day, 1);
  const weeks: (EpochDay | null)[][] = [];
  for (let monday = listWeekDays(startDay)[0]; monday < endDay; monday += DAYS_PER_WEEK) {
    weeks.push(
      listWeekDays(monday).map((weekDay) =>
        weekDay >= startDay && weekDay < endDay ? weekDay : null,
      ),
    );
  }
  return weeks;
}
