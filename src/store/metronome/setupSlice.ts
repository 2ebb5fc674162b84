import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { DEFAULT_SETUP, type MetronomeSetup, setupSchema } from "@/lib/metronome/setup";
import { BUS_NAMES, type BusName } from "@/lib/playback/audioOutput";
import { defineStoredKind } from "@/store/persistence/storedKind";

const stateSchema = z.object({
  setup: setupSchema,
  volumePercents: z.record(z.enum(BUS_NAMES), z.int().min(0).max(100)),
});

const initialState: z.infer<typeof stateSchema> = {
  setup: DEFAULT_SETUP,
  volumePercents: { guitar: 85, bass: 85, drums: 85, click: 100 },
};

export const setupSlice = createSlice({
  name: "metronome",
  initialState,
  reducers: {
    updateMetronomeSetup(state, action: PayloadAction<Partial<MetronomeSetup>>) {
      Object.assign(state.setup, action.payload);
    },
    setMixVolume(state, { payload }: PayloadAction<{ bus: BusName; percent: number }>) {
      state.volumePercents[payload.bus] = payload.percent;
    },
  },
});

export const { updateMetronomeSetup, setMixVolume } = setupSlice.actions;

export const setupKind = defineStoredKind({
  slice: setupSlice,
  schema: stateSchema,
  // A backup's set-up replaces only one that the user has never changed.
  mergeState: (current, incoming) =>
    JSON.stringify(current) === JSON.stringify(initialState) ? incoming : current,
});
