import type { LockRequest, StorageLock } from "./types";

const LOCK_NAME = "fretwren-storage";
/** After a reload, the previous page can hold the lock for a moment longer. */
const RELOAD_TIMEOUT_MS = 1500;
const TAKEOVER_TIMEOUT_MS = 8000;

function waitUntilReleased(
  channel: BroadcastChannel,
  onReleaseRequested: LockRequest["onReleaseRequested"],
): Promise<void> {
  return new Promise((resolve) => {
    channel.addEventListener("message", async () => {
      if (await onReleaseRequested()) resolve();
    });
  });
}

export const storageLock: StorageLock = {
  async acquireLock({ shouldTakeOver, onReleaseRequested }) {
    const channel = new BroadcastChannel(LOCK_NAME);
    if (shouldTakeOver) channel.postMessage("release");

    const { held = [] } = await navigator.locks.query();
    const isContended = held.some((lock) => lock.name === LOCK_NAME);
    const timeoutMs = shouldTakeOver ? TAKEOVER_TIMEOUT_MS : RELOAD_TIMEOUT_MS;
    const signal = isContended ? AbortSignal.timeout(timeoutMs) : undefined;

    return new Promise((resolve) => {
      navigator.locks
        .request(LOCK_NAME, { signal }, () => {
          resolve(true);
          return waitUntilReleased(channel, onReleaseRequested);
        })
        .catch(() => resolve(false))
        .finally(() => channel.close());
    });
  },
};
