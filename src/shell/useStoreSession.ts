import { useCallback, useEffect, useRef, useState } from "react";
import type { Services } from "@/services/types";
import { type AppStore, createAppStore } from "@/store/createAppStore";

type StoreSession =
  | { status: "opening" | "locked" | "takeoverFailed" }
  | { status: "open"; store: AppStore };

// Android remounts the app in the same JavaScript runtime when it recreates its activity. A second
// store would lack the first one's unsaved edits, whose retries would then overwrite newer ones.
const storeByServices = new WeakMap<Services, Promise<AppStore>>();

function loadStore(services: Services): Promise<AppStore> {
  const store = storeByServices.get(services) ?? createAppStore(services);
  storeByServices.set(services, store);
  return store;
}

/** Takes the storage lock and loads the store. `onLockLost` runs after handing the lock over. */
async function openSession(
  services: Services,
  shouldTakeOver: boolean,
  onLockLost: () => void,
): Promise<StoreSession> {
  let store: AppStore | null = null;

  async function releaseStorage(): Promise<boolean> {
    // With unsaved work in memory, this instance keeps the lock.
    if (!store || !(await store.flushState())) return false;
    store.closeStorage();
    storeByServices.delete(services);
    services.transport.stopSequence();
    onLockLost();
    return true;
  }

  const hasLock = await services.storageLock.acquireLock({
    shouldTakeOver,
    onReleaseRequested: releaseStorage,
  });
  if (!hasLock) return { status: shouldTakeOver ? "takeoverFailed" : "locked" };
  store = await loadStore(services);
  return { status: "open", store };
}

/** Holds the store for as long as this instance of the app owns the storage. */
export function useStoreSession(services: Services): {
  session: StoreSession;
  takeOverStorage: () => void;
} {
  const [session, setSession] = useState<StoreSession>({ status: "opening" });
  const hasStarted = useRef(false);

  const startSession = useCallback(
    (shouldTakeOver: boolean) => {
      void openSession(services, shouldTakeOver, () => setSession({ status: "locked" })).then(
        setSession,
      );
    },
    [services],
  );

  useEffect(() => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    startSession(false);
  }, [startSession]);

  function takeOverStorage(): void {
    setSession({ status: "opening" });
    startSession(true);
  }

  return { session, takeOverStorage };
}
