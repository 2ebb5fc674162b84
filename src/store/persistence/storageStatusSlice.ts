import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { resetUserData } from "./actions";
import type { LoadStatus } from "./sliceStorage";

interface StorageStatusState {
  hasSaveFailed: boolean;
  /** The worst result of loading any stored kind, until the user dismisses the notice. */
  loadStatus: LoadStatus;
}

const initialState: StorageStatusState = { hasSaveFailed: false, loadStatus: "loaded" };

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState,
  reducers: {
    setSaveFailed(state, action: PayloadAction<boolean>) {
      state.hasSaveFailed = action.payload;
    },
    setLoadStatus(state, action: PayloadAction<LoadStatus>) {
      state.loadStatus = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(resetUserData, () => initialState),
});

export const { setSaveFailed, setLoadStatus } = storageStatusSlice.actions;
