import { createMemoryStorage } from "@test/memoryStorage";
import { createChunkedStorage } from "../chunkedStorage";

// The leading character puts a surrogate pair across the first part's boundary.
const LARGE_VALUE = `a${"🎸".repeat(200_000)}${"♯".repeat(600_000)}`;

let rowStorage;
let storage;

beforeEach(async () => {
  rowStorage = createMemoryStorage();
  storage = createChunkedStorage(rowStorage);
  await storage.setMany({ song: LARGE_VALUE });
});

test("no row passes 1 MB", () => {
  const rowSizes = [...rowStorage.rows.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
});

test("a large value reads back whole after its rows pass through UTF-8", async () => {
  for (const [key, row] of rowStorage.rows) rowStorage.rows.set(key, Buffer.from(row).toString());
  const { song } = await storage.getMany(["song"]);
  expect(song === LARGE_VALUE).toBe(true);
});

test("a value that shrinks leaves no parts behind", async () => {
  await storage.setMany({ song: "short" });
  expect([...rowStorage.rows.keys()]).toEqual(["song"]);
});

test("removing a value after a restart removes its parts", async () => {
  await createChunkedStorage(rowStorage).removeMany(["song"]);
  expect(rowStorage.rows.size).toBe(0);
});
