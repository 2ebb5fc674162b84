import { combineReducers, configureStore, type Store } from "@reduxjs/toolkit";
import { type Persistor, persistStore } from "redux-persist";
import { RecordStore } from "@/services/storage/recordStore";
import { ScoreRepository } from "@/services/storage/scoreRepository";
import type { Services } from "@/services/types";
import { createAutosaveMiddleware, saveOpenScore } from "./editor/autosave";
import { createPersistedReducer } from "./persistence/createPersistedReducer";
import { type LoadStatus, SliceStorage } from "./persistence/sliceStorage";
import { setLoadStatus, setSaveFailed } from "./persistence/storageStatusSlice";
import { SLICE_REDUCERS, STORED_KINDS } from "./slices";
import type { AppDispatch, RootState, StoreContext } from "./types";

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  flushState: StoreContext["flushState"];
  /** Ends all writing, so that another instance of the app can take the storage over. */
  closeStorage: () => void;
}

function getWorstLoadStatus(sliceStorages: readonly SliceStorage[]): LoadStatus {
  const statuses = sliceStorages.map(({ loadStatus }) => loadStatus);
  if (statuses.includes("unreadable")) return "unreadable";
  return statuses.includes("repaired") ? "repaired" : "loaded";
}

/** Resolves once every stored slice is loaded, so no caller ever sees default settings. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const recordStore = new RecordStore(services.storage);
  const storedKeys = recordStore.listKeys();
  const sliceStorages = STORED_KINDS.map((kind) => new SliceStorage(kind, recordStore));
  const persistedReducers = sliceStorages.map((sliceStorage) => [
    sliceStorage.kind.slice.name,
    createPersistedReducer(sliceStorage, storedKeys),
  ]);
  const reducers: typeof SLICE_REDUCERS = {
    ...SLICE_REDUCERS,
    ...Object.fromEntries(persistedReducers),
  };

  const scoreRepository = new ScoreRepository(recordStore);
  const context: StoreContext = {
    services,
    recordStore,
    scoreRepository,
    sliceStorages,
    flushState,
  };
  const store = configureStore({
    reducer: combineReducers(reducers),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole state on every action, which is too slow with a song open.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createAutosaveMiddleware()),
  });
  recordStore.addSaveStatusListener(({ isSaved }) => store.dispatch(setSaveFailed(!isSaved)));

  const persistor = await new Promise<Persistor>((resolve) => {
    const loadingPersistor: Persistor = persistStore(store, null, () => resolve(loadingPersistor));
  });
  store.dispatch(setLoadStatus(getWorstLoadStatus(sliceStorages)));

  async function flushState(): Promise<boolean> {
    await Promise.all([store.dispatch(saveOpenScore()), persistor.flush()]);
    return recordStore.flushWrites();
  }

  return { ...store, flushState, closeStorage: () => recordStore.closeStore() };
}
