import { createSelector } from "@reduxjs/toolkit";
import type { EpochDay } from "@/lib/journal/days";
import { countCurrentStreak, countLongestStreak, sumMinutesByDay } from "@/lib/journal/statistics";
import type { RootState } from "@/store/types";

const DEFAULT_GOAL_MINUTES = 20;

export function selectDailyGoalMinutes(state: RootState): number {
  return state.journal.dailyGoalMinutes ?? DEFAULT_GOAL_MINUTES;
}

export const selectMinutesByDay = createSelector(
  (state: RootState) => state.journal.sessions,
  sumMinutesByDay,
);

export const selectCurrentStreak = createSelector(
  [selectMinutesByDay, (_state: RootState, today: EpochDay) => today],
  countCurrentStreak,
);

export const selectLongestStreak = createSelector(selectMinutesByDay, countLongestStreak);
