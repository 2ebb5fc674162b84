import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { MetronomeBeat, MetronomeTimeline } from "@/lib/metronome/timeline";
import { resetUserData } from "@/store/persistence/actions";

interface MetronomePlaybackState {
  /** Null unless playing. */
  timeline: MetronomeTimeline | null;
  /** The beat at which an interruption paused playback. */
  pausedBeat: MetronomeBeat | null;
  isLibraryOpen: boolean;
  /** True inside the groove library, and afterwards until the playback from that visit stops. */
  hasLibraryAccess: boolean;
}

const initialState: MetronomePlaybackState = {
  timeline: null,
  pausedBeat: null,
  isLibraryOpen: false,
  hasLibraryAccess: false,
};

export const playbackSlice = createSlice({
  name: "metronomePlayback",
  initialState,
  reducers: {
    setTimeline: (state, { payload: timeline }: PayloadAction<MetronomeTimeline>) => ({
      ...state,
      timeline,
      pausedBeat: null,
    }),
    markPaused: (state, { payload: pausedBeat }: PayloadAction<MetronomeBeat>) => ({
      ...state,
      timeline: null,
      pausedBeat,
    }),
    markStopped(state) {
      state.timeline = null;
      state.pausedBeat = null;
      state.hasLibraryAccess = state.isLibraryOpen;
    },
    setLibraryOpen(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isLibraryOpen = isOpen;
      state.hasLibraryAccess = isOpen || state.timeline !== null || state.pausedBeat !== null;
    },
  },
  extraReducers: (builder) => builder.addCase(resetUserData, () => initialState),
});

export const { setTimeline, markPaused, markStopped, setLibraryOpen } = playbackSlice.actions;
