import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import { createId } from "@/lib/common/createId";
import { defineStoredKind } from "@/store/persistence/storedKind";

// The initial state is a function, so "Delete all data" draws a new id.
export const installationSlice = createSlice({
  name: "installation",
  initialState: () => ({ installId: createId() }),
  reducers: {},
});

export const installationKind = defineStoredKind({
  slice: installationSlice,
  schema: z.object({ installId: z.string().min(1) }),
  mergeState: (current) => current,
  isDeviceLocal: true,
});
