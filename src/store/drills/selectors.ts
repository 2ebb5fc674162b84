import { createSelector } from "@reduxjs/toolkit";
import { findWeakestPracticeDrill } from "@/lib/drills/records";
import { DEFAULT_SETUPS, type DrillSetup, type PracticeDrillId } from "@/lib/drills/setup";
import type { RootState } from "@/store/types";

export function selectBuiltInSetup(state: RootState, drillId: PracticeDrillId): DrillSetup {
  return state.drills.setupsByDrillId[drillId] ?? DEFAULT_SETUPS[drillId];
}

/** The route Drill starts the selected `drillId`. */
export const selectWeakestPracticeDrill = createSelector(
  (state: RootState) => state.drills.records,
  findWeakestPracticeDrill,
);
