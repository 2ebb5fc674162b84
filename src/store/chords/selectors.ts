import { createSelector } from "@reduxjs/toolkit";
import type { Instrument } from "@/lib/instrument/geometry";
import { getOpenPitches } from "@/lib/instrument/tuning";
import { selectDefaultTuning } from "@/store/tunings/selectors";
import type { RootState } from "@/store/types";

export const selectChordInstrument = createSelector(
  (state: RootState) => state.chordInstrument,
  selectDefaultTuning,
  ({ openPitches, capo }, defaultTuning): Instrument => ({
    openPitches: openPitches ?? getOpenPitches(defaultTuning),
    capo,
  }),
);
