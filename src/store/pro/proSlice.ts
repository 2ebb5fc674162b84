import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { FREE_OPEN_COUNT, PRO_TOOL_IDS, type ProState, type ProToolId } from "@/lib/pro/trials";
import { defineStoredKind } from "@/store/persistence/storedKind";

const initialState: ProState = { unlocked: false, trialOpens: {} };

export const proSlice = createSlice({
  name: "pro",
  initialState,
  reducers: {
    setEntitlement(state, { payload: purchaseId }: PayloadAction<string | null>) {
      state.unlocked = purchaseId !== null;
      state.purchaseId = purchaseId ?? undefined;
    },
    recordToolOpen(state, { payload: toolId }: PayloadAction<ProToolId>) {
      if (state.unlocked) return;
      state.trialOpens[toolId] = Math.min(FREE_OPEN_COUNT, (state.trialOpens[toolId] ?? 0) + 1);
    },
  },
});

export const { setEntitlement, recordToolOpen } = proSlice.actions;

export const proKind = defineStoredKind<ProState>({
  slice: proSlice,
  schema: z.object({
    unlocked: z.boolean(),
    purchaseId: z.string().optional(),
    trialOpens: z.partialRecord(z.enum(PRO_TOOL_IDS), z.int().min(0).max(FREE_OPEN_COUNT)),
  }),
  mergeState: (current) => current,
  isDeviceLocal: true,
  getStateAfterDeletion: (current) => current,
});
