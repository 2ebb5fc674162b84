import { createAction } from "@reduxjs/toolkit";
import type { StoredState } from "./storedKind";

/** Resets every stored kind. A slice that is not stored handles this action itself. */
export const resetUserData = createAction("persistence/resetUserData");

/** Merges validated states, keyed by slice name, into their stored kinds. */
export const mergeStoredStates = createAction<Record<string, StoredState>>(
  "persistence/mergeStoredStates",
);
