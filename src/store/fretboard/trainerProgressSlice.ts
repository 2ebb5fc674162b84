import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { type DrillResult, drillResultSchema, type TimedAnswer } from "@/lib/trainer/drills";
import {
  addAnswerToTotals,
  mergeTotals,
  positionTotalsSchema,
  type TotalsByKey,
} from "@/lib/trainer/positionTotals";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

interface TrainerProgressState {
  /** Oldest first. */
  results: DrillResult[];
  totalsByKey: TotalsByKey;
}

const initialState: TrainerProgressState = { results: [], totalsByKey: {} };

export const trainerProgressSlice = createSlice({
  name: "trainerProgress",
  initialState,
  reducers: {
    recordAnswer(state, action: PayloadAction<{ totalsKey: string; answer: TimedAnswer }>) {
      const { totalsKey, answer } = action.payload;
      state.totalsByKey[totalsKey] = addAnswerToTotals(state.totalsByKey[totalsKey], answer);
    },
    addDrillResult(state, action: PayloadAction<DrillResult>) {
      state.results.push(action.payload);
    },
    resetTrainerProgress: () => initialState,
  },
});

export const { recordAnswer, addDrillResult, resetTrainerProgress } = trainerProgressSlice.actions;

export const trainerProgressKind = defineStoredKind({
  slice: trainerProgressSlice,
  schema: z.object({
    results: z.array(drillResultSchema),
    totalsByKey: z.record(z.string(), positionTotalsSchema),
  }),
  history: { field: "results", dateField: "at" },
  mergeState: (current, incoming) => ({
    results: mergeById(current.results, incoming.results).sort(
      (left, right) => Date.parse(left.at) - Date.parse(right.at),
    ),
    totalsByKey: mergeTotals(current.totalsByKey, incoming.totalsByKey),
  }),
});
