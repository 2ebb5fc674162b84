import type { KeyValueStorage } from "./types";

/** At up to three UTF-8 bytes each, this keeps a row under the 1 MB that Android can read back. */
const MAX_PART_LENGTH = 300_000;
/** SQLite accepts at most 999 parameters in a statement. */
const MAX_KEYS_PER_CALL = 500;
const PART_SEPARATOR = "#";
const MANIFEST_PREFIX = "parts:";

function splitIntoParts(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_PART_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

function splitIntoBatches(keys: readonly string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

function getPartKey(key: string, partIndex: number): string {
  return `${key}${PART_SEPARATOR}${partIndex}`;
}

/** Wraps `storage` so that values of any size, and any number of keys, are safe on every platform. */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  let cachedPartKeys: Set<string> | null = null;

  async function getPartKeys(): Promise<Set<string>> {
    cachedPartKeys ??= new Set(
      (await storage.getAllKeys()).filter((key) => key.includes(PART_SEPARATOR)),
    );
    return cachedPartKeys;
  }

  async function listPartKeysOf(keys: readonly string[]): Promise<string[]> {
    const partKeys = [...(await getPartKeys())];
    return partKeys.filter((partKey) => keys.includes(partKey.split(PART_SEPARATOR)[0]));
  }

  async function removeRows(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
    for (const key of keys) cachedPartKeys?.delete(key);
  }

  /** A missing part gives a truncated value, which its reader rejects as corrupt. */
  async function joinParts(key: string, manifest: string): Promise<string> {
    const partCount = Number(manifest.slice(MANIFEST_PREFIX.length));
    const partKeys = Array.from({ length: partCount }, (_, index) => getPartKey(key, index));
    const parts = await storage.getMany(partKeys);
    return partKeys.map((partKey) => parts[partKey] ?? "").join("");
  }

  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        const rows = await storage.getMany(batch);
        for (const key of batch) {
          const row = rows[key] ?? null;
          values[key] = row?.startsWith(MANIFEST_PREFIX) ? await joinParts(key, row) : row;
        }
      }
      return values;
    },

    async setMany(entries) {
      const rows = { ...entries };
      const partRows: Record<string, string> = {};
      for (const [key, value] of Object.entries(entries)) {
        if (value.length <= MAX_PART_LENGTH) continue;
        const parts = splitIntoParts(value);
        rows[key] = `${MANIFEST_PREFIX}${parts.length}`;
        for (const [index, part] of parts.entries()) partRows[getPartKey(key, index)] = part;
      }

      const previousPartKeys = await listPartKeysOf(Object.keys(entries));
      await storage.setMany({ ...rows, ...partRows });
      for (const partKey of Object.keys(partRows)) cachedPartKeys?.add(partKey);
      await removeRows(previousPartKeys.filter((partKey) => !(partKey in partRows)));
    },

    async removeMany(keys) {
      await removeRows([...keys, ...(await listPartKeysOf(keys))]);
    },

    async getAllKeys() {
      const keys = await storage.getAllKeys();
      cachedPartKeys ??= new Set(keys.filter((key) => key.includes(PART_SEPARATOR)));
      return keys.filter((key) => !key.includes(PART_SEPARATOR));
    },
  };
}
