import { createEmitter } from "@/lib/common/emitter";
import { createChunkedStorage } from "./chunkedStorage";
import type { KeyValueStorage } from "./types";

const RETRY_INTERVAL_MS = 5000;

/** Values by key; null stands for a record that is absent or is to be removed. */
export type Records = Record<string, string | null>;

/**
 * The only path to storage. Writes run one at a time; a failed write stays in memory, where reads
 * see it, and is retried until it succeeds.
 */
export class RecordStore {
  private readonly storage: KeyValueStorage;
  private readonly pendingByGroup = new Map<string, Records>();
  private readonly saveStatusEmitter = createEmitter<{ isSaved: boolean }>();
  private lastFlush: Promise<boolean> = Promise.resolve(true);
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(storage: KeyValueStorage) {
    this.storage = createChunkedStorage(storage);
  }

  readonly addSaveStatusListener = this.saveStatusEmitter.addListener;

  async readRecords(keys: string[]): Promise<Records> {
    const pendingRecords = this.getPendingRecords();
    const records = await this.storage.getMany(keys.filter((key) => !(key in pendingRecords)));
    for (const key of keys) {
      if (key in pendingRecords) records[key] = pendingRecords[key];
    }
    return records;
  }

  async listKeys(): Promise<string[]> {
    const pendingRecords = this.getPendingRecords();
    const keys = new Set([...(await this.storage.getAllKeys()), ...Object.keys(pendingRecords)]);
    return [...keys].filter((key) => pendingRecords[key] !== null);
  }

  /**
   * Writes `records` in one transaction with any unsaved records of the same `group`. Groups fail
   * independently. Resolves to whether everything is saved, and never rejects.
   */
  writeRecords(group: string, records: Records): Promise<boolean> {
    if (this.isClosed) return Promise.resolve(false);
    this.pendingByGroup.set(group, { ...this.pendingByGroup.get(group), ...records });
    return this.flushWrites();
  }

  /** Removes the records with `keys`, and drops their unsaved values whatever their group. */
  async removeRecords(keys: readonly string[]): Promise<void> {
    const removedKeys = new Set(keys);
    for (const [group, records] of this.pendingByGroup) {
      const keptEntries = Object.entries(records).filter(([key]) => !removedKeys.has(key));
      this.pendingByGroup.set(group, Object.fromEntries(keptEntries));
    }
    const removal = this.lastFlush.then(() => this.storage.removeMany([...keys]));
    this.lastFlush = removal.then(
      () => this.writePendingGroups(),
      () => this.writePendingGroups(),
    );
    await removal;
  }

  flushWrites(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingGroups());
    return this.lastFlush;
  }

  /** Refuses all later writes, once another instance of the app owns the storage. */
  closeStore(): void {
    this.isClosed = true;
    this.pendingByGroup.clear();
    clearTimeout(this.retryTimer);
  }

  private getPendingRecords(): Records {
    return Object.assign({}, ...this.pendingByGroup.values());
  }

  private async writePendingGroups(): Promise<boolean> {
    let isSaved = true;
    for (const [group, records] of new Map(this.pendingByGroup)) {
      try {
        await this.writeGroup(records);
        if (this.pendingByGroup.get(group) === records) this.pendingByGroup.delete(group);
      } catch {
        isSaved = false;
      }
    }

    clearTimeout(this.retryTimer);
    if (!isSaved && !this.isClosed) {
      this.retryTimer = setTimeout(() => void this.flushWrites(), RETRY_INTERVAL_MS);
    }
    this.saveStatusEmitter.emitEvent({ isSaved });
    return isSaved;
  }

  private async writeGroup(records: Records): Promise<void> {
    const values: Record<string, string> = {};
    const removedKeys: string[] = [];
    for (const [key, value] of Object.entries(records)) {
      if (value === null) removedKeys.push(key);
      else values[key] = value;
    }
    if (Object.keys(values).length > 0) await this.storage.setMany(values);
    if (removedKeys.length > 0) await this.storage.removeMany(removedKeys);
  }
}
