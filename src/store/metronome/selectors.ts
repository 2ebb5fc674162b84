import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { createBackingChords } from "@/lib/backing/backingChords";
import { findGroove } from "@/lib/backing/grooves";
import type { Groove } from "@/lib/backing/types";
import type { Arrangement } from "@/lib/metronome/timeline";
import type { Progression } from "@/lib/theory/progressionSchema";
import { selectProgressions } from "@/store/fretboard/selectors";
import type { RootState } from "@/store/types";

/** Selects the remembered groove if it is a Pro groove that the user may not play now. */
export function selectLockedGroove(state: RootState): Groove | null {
  const groove = findGroove(state.metronome.setup.grooveId);
  const hasAccess = state.pro.unlocked || state.metronomePlayback.hasLibraryAccess;
  return hasAccess || groove?.isFree ? null : groove;
}

function selectPlayableGroove(state: RootState): Groove | null {
  const { grooveId, timeSig } = state.metronome.setup;
  const groove = findGroove(grooveId);
  return groove?.timeSig === timeSig && !selectLockedGroove(state) ? groove : null;
}

/** The mix outlasts a groove, so a click that was turned off for the band may be the only part. */
export function selectIsMetronomeSilent(state: RootState): boolean {
  return state.metronome.volumePercents.click === 0 && !selectPlayableGroove(state);
}

/** Selects the progression that the band plays; null without a groove or after its deletion. */
export function selectBackingProgression(state: RootState): Progression | null {
  if (!selectPlayableGroove(state)) return null;
  const { progressionId } = state.metronome.setup;
  return selectProgressions(state).find(({ id }) => id === progressionId) ?? null;
}

const selectBackingChords = createSelector(
  [selectBackingProgression, (state: RootState) => state.metronome.setup.tonic],
  (progression, tonic) => (progression ? createBackingChords(progression, tonic) : []),
  { memoize: lruMemoize },
);

/** Selects what a start would play. All playback goes through it, which enforces the Pro lock. */
export const selectArrangement = createSelector(
  [(state: RootState) => state.metronome.setup, selectPlayableGroove, selectBackingChords],
  (setup, groove, chords): Arrangement => ({
    ...setup,
    grooveId: groove?.id ?? null,
    groove,
    chords,
  }),
);
