/** Storage in a Map. Tests inject faults through `beforeRead` and `beforeWrite`. */
export function createMemoryStorage(initialRows = {}) {
  const storage = {
    rows: new Map(Object.entries(initialRows)),
    readKeys: [],
    writtenKeys: [],
    beforeRead: async (_keys) => {},
    beforeWrite: async (_keys) => {},

    async getMany(keys) {
      await storage.beforeRead(keys);
      storage.readKeys.push(...keys);
      return Object.fromEntries(keys.map((key) => [key, storage.rows.get(key) ?? null]));
    },
    async setMany(entries) {
      await storage.beforeWrite(Object.keys(entries));
      storage.writtenKeys.push(...Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) storage.rows.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) storage.rows.delete(key);
    },
    getAllKeys: async () => [...storage.rows.keys()],
  };
  return storage;
}
