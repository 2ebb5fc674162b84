import { createSelector } from "@reduxjs/toolkit";
import { BUILT_IN_TUNINGS, findTuning, type Tuning } from "@/lib/instrument/tuning";
import type { RootState } from "@/store/types";

/** Selects the built-in tunings followed by the custom ones. */
export const selectTunings = createSelector(
  (state: RootState) => state.tunings.customTunings,
  (customTunings): readonly Tuning[] => [...BUILT_IN_TUNINGS, ...customTunings],
);

export function selectDefaultTuning(state: RootState): Tuning {
  return findTuning(selectTunings(state), state.settings.defaultTuningId);
}
