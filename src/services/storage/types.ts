/** The part of AsyncStorage that the app uses. `setMany` is one transaction. */
export interface KeyValueStorage {
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

export interface LockRequest {
  /** Asks the current holder to save its work and release the lock. */
  shouldTakeOver: boolean;
  /** Runs in the holder when another instance asks. The lock is released if it resolves to true. */
  onReleaseRequested: () => Promise<boolean>;
}

/** Lets one instance of the app use the storage at a time; a browser can open several tabs. */
export interface StorageLock {
  /** Resolves to whether the lock was acquired. */
  acquireLock: (request: LockRequest) => Promise<boolean>;
}
