import type { StorageLock } from "./types";

/** A phone runs one instance of the app, so the lock is always free. */
export const storageLock: StorageLock = {
  acquireLock: async () => true,
};
