import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { type Progression, progressionSchema } from "@/lib/theory/progressionSchema";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

interface ProgressionsState {
  customProgressions: Progression[];
}

const initialState: ProgressionsState = { customProgressions: [] };

export const progressionsSlice = createSlice({
  name: "progressions",
  initialState,
  reducers: {
    saveProgression({ customProgressions }, action: PayloadAction<Progression>) {
      const index = customProgressions.findIndex(({ id }) => id === action.payload.id);
      if (index >= 0) customProgressions[index] = action.payload;
      else customProgressions.unshift(action.payload);
    },
    deleteProgression(state, action: PayloadAction<string>) {
      state.customProgressions = state.customProgressions.filter(({ id }) => id !== action.payload);
    },
  },
});

export const { saveProgression, deleteProgression } = progressionsSlice.actions;

export const progressionsKind = defineStoredKind({
  slice: progressionsSlice,
  schema: z.object({ customProgressions: z.array(progressionSchema) }),
  mergeState: (current, incoming) => ({
    customProgressions: mergeById(current.customProgressions, incoming.customProgressions),
  }),
});
