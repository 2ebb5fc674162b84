/** Storage in a Map. Tests inject faults through `beforeRead` and `beforeWrite`. */
export function createMemoryStorage(initialRows: Record<string, string> = {}) {
  const storage = {
    rows: new Map(Object.entries(initialRows)),
    readKeys: [] as string[],
    writtenKeys: [] as string[],
    beforeRead: async (_keys: string[]) => {},
    beforeWrite: async (_keys: string[]) => {},

    async getMany(keys: string[]) {
      await storage.beforeRead(keys);
      storage.readKeys.push(...keys);
      return Object.fromEntries(keys.map((key) => [key, storage.rows.get(key) ?? null]));
    },
    async setMany(entries: Record<string, string>) {
      await storage.beforeWrite(Object.keys(entries));
      storage.writtenKeys.push(...Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) storage.rows.set(key, value);
    },
    async removeMany(keys: string[]) {
      for (const key of keys) storage.rows.delete(key);
    },
    getAllKeys: async () => [...storage.rows.keys()],
  };
  return storage;
}
