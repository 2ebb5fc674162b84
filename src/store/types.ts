import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { RecordStore } from "@/services/storage/recordStore";
import type { ScoreRepository } from "@/services/storage/scoreRepository";
import type { Services } from "@/services/types";
import type { SliceStorage } from "./persistence/sliceStorage";
import type { SLICE_REDUCERS } from "./slices";

export type RootState = {
  [Name in keyof typeof SLICE_REDUCERS]: ReturnType<(typeof SLICE_REDUCERS)[Name]>;
};

/** The third argument of every thunk. */
export interface StoreContext {
  services: Services;
  recordStore: RecordStore;
  scoreRepository: ScoreRepository;
  sliceStorages: readonly SliceStorage[];
  /** Saves the open score and every slice now. Resolves to whether all of it reached storage. */
  flushState: () => Promise<boolean>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
