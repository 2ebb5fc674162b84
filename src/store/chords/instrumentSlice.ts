import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { resetUserData } from "@/store/persistence/actions";
import { updateSettings } from "@/store/settings/settingsSlice";

/** The strings and capo of the Chords tab. They last until the app closes. */
interface ChordInstrumentState {
  /** Null follows the default tuning. */
  openPitches: number[] | null;
  capo: number;
}

const initialState: ChordInstrumentState = { openPitches: null, capo: 0 };

export const instrumentSlice = createSlice({
  name: "chordInstrument",
  initialState,
  reducers: {
    updateChordInstrument(state, action: PayloadAction<Partial<ChordInstrumentState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(resetUserData, () => initialState)
      .addCase(updateSettings, (state, { payload: settings }) => {
        if (settings.defaultTuningId !== undefined) state.openPitches = null;
      }),
});

export const { updateChordInstrument } = instrumentSlice.actions;
