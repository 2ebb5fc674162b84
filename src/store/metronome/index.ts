import { playbackSlice } from "./playbackSlice";
import { setupKind, setupSlice } from "./setupSlice";

export const metronomeReducers = {
  metronome: setupSlice.reducer,
  metronomePlayback: playbackSlice.reducer,
};
export const metronomeStoredKinds = [setupKind];
