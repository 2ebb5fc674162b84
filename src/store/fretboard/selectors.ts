import { createSelector } from "@reduxjs/toolkit";
import { createInstrument } from "@/lib/instrument/tuning";
import { BUILT_IN_PROGRESSIONS } from "@/lib/theory/progressions";
import type { Progression } from "@/lib/theory/progressionSchema";
import { findWeakestDrill } from "@/lib/trainer/drills";
import { selectDefaultTuning } from "@/store/tunings/selectors";
import type { RootState } from "@/store/types";

export const selectDefaultInstrument = createSelector(selectDefaultTuning, (tuning) =>
  createInstrument(tuning),
);

/** Selects the user's progressions, newest first, followed by the built-in ones. */
export const selectProgressions = createSelector(
  (state: RootState) => state.progressions.customProgressions,
  (customProgressions): readonly Progression[] => [...customProgressions, ...BUILT_IN_PROGRESSIONS],
);

/** The route NeckDrill starts the selected `drillId`. */
export const selectWeakestDrill = createSelector(
  (state: RootState) => state.trainerProgress.results,
  findWeakestDrill,
);
