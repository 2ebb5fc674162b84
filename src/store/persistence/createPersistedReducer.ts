import type { Reducer } from "@reduxjs/toolkit";
import { type PersistedState, persistReducer } from "redux-persist";
import { mergeStoredStates, resetUserData } from "./actions";
import type { SliceStorage } from "./sliceStorage";
import type { StoredKind, StoredState } from "./storedKind";

function createKindReducer(kind: StoredKind): Reducer<StoredState> {
  const { slice, mergeState, getStateAfterDeletion = slice.getInitialState } = kind;
  return (state = slice.getInitialState(), action) => {
    if (resetUserData.match(action)) return getStateAfterDeletion(state);
    if (mergeStoredStates.match(action) && slice.name in action.payload) {
      return mergeState(state, action.payload[slice.name]);
    }
    return slice.reducer(state, action);
  };
}

/** Connects a slice to redux-persist, with `sliceStorage` as its storage engine. */
export function createPersistedReducer(
  sliceStorage: SliceStorage,
  storedKeys: Promise<string[]>,
): Reducer {
  const loadState = (): Promise<StoredState> => sliceStorage.loadState(storedKeys);
  return persistReducer(
    {
      key: sliceStorage.kind.slice.name,
      // With a timeout, redux-persist would discard a slow read and overwrite the stored state.
      timeout: 0,
      serialize: false,
      stateReconciler: (loadedState: StoredState) => loadedState,
      getStoredState: () => loadState() as Promise<PersistedState>,
      storage: {
        getItem: loadState,
        setItem: (_key, { _persist, ...state }: StoredState) => sliceStorage.saveState(state),
        removeItem: () => sliceStorage.saveState(sliceStorage.kind.slice.getInitialState()),
      },
    },
    createKindReducer(sliceStorage.kind),
  );
}
