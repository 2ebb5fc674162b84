import { computeSum } from "@/lib/common/math";
import { type EpochDay, getTimestampDay } from "./days";
import type { PracticeSession } from "./session";

/** Has an entry only for days with at least one session. */
type MinutesByDay = ReadonlyMap<EpochDay, number>;

/** A session that crosses midnight counts in full towards the day on which it started. */
export function sumMinutesByDay(sessions: readonly PracticeSession[]): MinutesByDay {
  const minutesByDay = new Map<EpochDay, number>();
  for (const { startedAt, minutes } of sessions) {
    const day = getTimestampDay(startedAt);
    minutesByDay.set(day, (minutesByDay.get(day) ?? 0) + minutes);
  }
  return minutesByDay;
}

export function sumMinutesOnDays(minutesByDay: MinutesByDay, days: readonly EpochDay[]): number {
  return computeSum(days.map((day) => minutesByDay.get(day) ?? 0));
}

function countStreakEndingOn(minutesByDay: MinutesByDay, lastDay: EpochDay): number {
  let dayCount = 0;
  while (minutesByDay.has(lastDay - dayCount)) dayCount++;
  return dayCount;
}

/** Counts consecutive days with a session. A `today` without one does not end the streak. */
export function countCurrentStreak(minutesByDay: MinutesByDay, today: EpochDay): number {
  return countStreakEndingOn(minutesByDay, minutesByDay.has(today) ? today : today - 1);
}

export function countLongestStreak(minutesByDay: MinutesByDay): number {
  let longestStreak = 0;
  for (const day of minutesByDay.keys()) {
    if (minutesByDay.has(day + 1)) continue;
    longestStreak = Math.max(longestStreak, countStreakEndingOn(minutesByDay, day));
  }
  return longestStreak;
}

type GoalLevel = "none" | "started" | "half" | "met";

export function getGoalLevel(minutes: number, goalMinutes: number): GoalLevel {
  if (minutes === 0) return "none";
  if (minutes >= goalMinutes) return "met";
  return minutes >= goalMinutes / 2 ? "half" : "started";
}
