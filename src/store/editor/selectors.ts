import { createSelector } from "@reduxjs/toolkit";
import { getBeat } from "@/lib/score/edits/voices";
import { getTrackInstrument } from "@/lib/score/pitches";
import type { Beat, Score, Track } from "@/lib/score/types";
import { selectTunings } from "@/store/tunings/selectors";
import type { RootState } from "@/store/types";

/** Like the selectors below, it is for components that are mounted only while a score is open. */
export function selectOpenScore({ editor }: RootState): Score {
  if (!editor.score) throw new Error("state.editor.score is null: no score is open");
  return editor.score;
}

export function selectCursorTrack(state: RootState): Track {
  return selectOpenScore(state).tracks[state.editor.cursor.trackIndex];
}

export function selectCursorBeat(state: RootState): Beat | undefined {
  return getBeat(selectOpenScore(state), state.editor.cursor);
}

export function selectHasCursorDrum(state: RootState, drumPitch: number): boolean {
  return selectCursorBeat(state)?.notes.some((note) => note.drumPitch === drumPitch) ?? false;
}

export function selectIsDrumTrack(state: RootState): boolean {
  return selectCursorTrack(state).instrument === "drums";
}

/** Keeps its identity while only notes change. */
export const selectCursorInstrument = createSelector(
  [
    (state: RootState) => selectOpenScore(state).tuningId,
    (state: RootState) => selectCursorTrack(state).openPitches,
    (state: RootState) => selectCursorTrack(state).capo,
    selectTunings,
  ],
  (tuningId, openPitches, capo, tunings) =>
    getTrackInstrument({ tuningId }, { openPitches, capo }, tunings),
);
