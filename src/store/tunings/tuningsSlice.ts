import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { type Tuning, tuningSchema } from "@/lib/instrument/tuning";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

interface TuningsState {
  customTunings: Tuning[];
}

const initialState: TuningsState = { customTunings: [] };

export const tuningsSlice = createSlice({
  name: "tunings",
  initialState,
  reducers: {
    addCustomTuning(state, action: PayloadAction<Tuning>) {
      state.customTunings.push(action.payload);
    },
  },
});

export const { addCustomTuning } = tuningsSlice.actions;

export const tuningsKind = defineStoredKind({
  slice: tuningsSlice,
  schema: z.object({ customTunings: z.array(tuningSchema) }),
  mergeState: (current, incoming) => ({
    customTunings: mergeById(current.customTunings, incoming.customTunings),
  }),
});
