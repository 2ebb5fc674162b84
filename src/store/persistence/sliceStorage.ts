import { runWithTimeout } from "@/lib/common/timeout";
import type { Records, RecordStore } from "@/services/storage/recordStore";
import { decodeSliceRecords, encodeSliceRecords, getSliceKey, isKeyOfKind } from "./sliceRecords";
import type { StoredKind, StoredState } from "./storedKind";

/** After this long the app opens without the slice, which then stays read-only. */
const READ_TIMEOUT_MS = 20_000;

/** "repaired": corrupt parts were set aside. "unreadable": nothing was loaded or will be written. */
export type LoadStatus = "loaded" | "repaired" | "unreadable";

/** Reads and writes one slice, and refuses to write over records that it has not read. */
export class SliceStorage {
  loadStatus: LoadStatus = "unreadable";
  private storedRecords: Records = {};

  constructor(
    readonly kind: StoredKind,
    private readonly recordStore: RecordStore,
  ) {}

  /** Resolves to the stored state, or to the initial state if it is unreadable. Never rejects. */
  async loadState(storedKeys: Promise<string[]>): Promise<StoredState> {
    try {
      const records = await runWithTimeout(this.readRecords(storedKeys), READ_TIMEOUT_MS);
      const { state, isDamaged } = decodeSliceRecords(this.kind, records);
      this.storedRecords = records;
      this.loadStatus = isDamaged ? "repaired" : "loaded";
      if (isDamaged) this.copyDamagedRecords();
      return state;
    } catch {
      return this.kind.slice.getInitialState();
    }
  }

  /** Writes the records that `state` changes. */
  async saveState(state: StoredState): Promise<void> {
    if (this.loadStatus === "unreadable") return;
    const records: Records = encodeSliceRecords(this.kind, state);
    const changes: Records = {};
    for (const key of Object.keys({ ...this.storedRecords, ...records })) {
      if (records[key] !== this.storedRecords[key]) changes[key] = records[key] ?? null;
    }
    this.storedRecords = records;
    if (Object.keys(changes).length > 0) {
      await this.recordStore.writeRecords(getSliceKey(this.kind), changes);
    }
  }

  /** Notes that the user deleted the records, which makes even an unreadable slice writable. */
  markRecordsDeleted(): void {
    this.storedRecords = {};
    this.loadStatus = "loaded";
  }

  private async readRecords(storedKeys: Promise<string[]>): Promise<Records> {
    const keys = (await storedKeys).filter((key) => isKeyOfKind(key, this.kind));
    return this.recordStore.readRecords(keys);
  }

  /** The copy shares the slice's write group, so the originals are never replaced without it. */
  private copyDamagedRecords(): void {
    const copies = Object.entries(this.storedRecords).map(([key, value]) => [
      `damaged:${Date.now()}:${key}`,
      value,
    ]);
    void this.recordStore.writeRecords(getSliceKey(this.kind), Object.fromEntries(copies));
  }
}
