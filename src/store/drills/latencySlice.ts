import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { defineStoredKind } from "@/store/persistence/storedKind";

const latencySchema = z.object({
  /** From scheduling a click to capturing it; null until it is calibrated. */
  roundTripMs: z.int().min(0).nullable(),
});

const initialState: z.infer<typeof latencySchema> = { roundTripMs: null };

export const latencySlice = createSlice({
  name: "latency",
  initialState,
  reducers: {
    setRoundTripLatency(state, action: PayloadAction<number | null>) {
      state.roundTripMs = action.payload;
    },
  },
});

export const { setRoundTripLatency } = latencySlice.actions;

export const latencyKind = defineStoredKind({
  slice: latencySlice,
  schema: latencySchema,
  mergeState: (current) => current,
  isDeviceLocal: true,
});
