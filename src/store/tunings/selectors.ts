import { createSelector } from "@reduxjs/toolkit";
import {
  BUILT_IN_TUNINGS,
  findTuning,
  STANDARD_TUNING,
  type Tuning,
} from "@/lib/instrument/tuning";
import type { RootState } from "@/store/types";

/** Selects the built-in tunings followed by the custom ones. */
export const selectTunings = createSelector(
  (state: RootState) => state.tunings.customTunings,
  (customTunings): readonly Tuning[] => [...BUILT_IN_TUNINGS, ...customTunings],
);

export function selectDefaultTuning(state: RootState): Tuning {
  return findTuning(selectTunings(state), state.settings.defaultTuningId);
}

export function selectTunerTuning(state: RootState): Tuning {
  const tuningId = state.tunings.tunerTuningId ?? state.settings.defaultTuningId;
  return findTuning(selectTunings(state), tuningId);
}

/** Selects the tuning that is the default once `deletedTuningId` is gone. */
export function selectReplacementTuning(state: RootState, deletedTuningId: string): Tuning {
  const defaultTuning = selectDefaultTuning(state);
  return defaultTuning.id === deletedTuningId ? STANDARD_TUNING : defaultTuning;
}
