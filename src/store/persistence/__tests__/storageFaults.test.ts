import { createTestServices } from "@test/createTestServices";
import { buildScore } from "@test/scoreBuilders";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { track } from "@/store/analytics/track";
import { createAppStore } from "@/store/createAppStore";
import { loadLibrary, readScore, saveScore } from "@/store/library/thunks";
import { updateSettings } from "@/store/settings/settingsSlice";

const SETTINGS_KEY = "state:settings";
const rejectOperation = () => Promise.reject(new Error("I/O error"));
const allowOperation = async () => {};

let services;
let storage;
let store;

async function restartApp() {
  store = await createAppStore(services);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  ({ storage } = services);
  await restartApp();
  store.dispatch(updateSettings({ a4Hz: 432 }));
  await store.flushState();
});

afterEach(() => jest.useRealTimers());

describe("a failed write", () => {
  const score = buildScore();

  beforeEach(async () => {
    storage.beforeWrite = rejectOperation;
    await store.dispatch(saveScore(score));
  });

  test("is reported", () => {
    expect(store.getState().storageStatus.hasSaveFailed).toBe(true);
  });

  test("keeps the score in memory", async () => {
    expect(await store.dispatch(readScore(score.id))).toEqual(score);
  });

  test("is retried without further edits", async () => {
    storage.beforeWrite = allowOperation;
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.getState().storageStatus.hasSaveFailed).toBe(false);

    await restartApp();
    expect(await store.dispatch(readScore(score.id))).toEqual(score);
  });
});

describe.each([
  ["a failed read", () => (storage.beforeRead = rejectOperation)],
  ["a read that never ends", () => (storage.beforeRead = () => new Promise(() => {}))],
  ["a failed key listing", () => (storage.getAllKeys = rejectOperation)],
  [
    "a record from a newer release",
    () => storage.rows.set(SETTINGS_KEY, '{"version":99,"state":{}}'),
  ],
])("%s", (_description, injectFault) => {
  let originalRecord;

  beforeEach(async () => {
    injectFault();
    originalRecord = storage.rows.get(SETTINGS_KEY);
    await Promise.all([restartApp(), jest.advanceTimersByTimeAsync(20_000)]);
  });

  test("is reported", () => {
    expect(store.getState().storageStatus.loadStatus).toBe("unreadable");
  });

  test("never leads to an overwrite", async () => {
    store.dispatch(updateSettings({ leftHanded: true }));
    await store.flushState();
    expect(storage.rows.get(SETTINGS_KEY)).toBe(originalRecord);
  });

  test("sends no analytics, since the user's choice is unknown", () => {
    store.dispatch(track("chord_played", {}));
    expect(services.analyticsEvents).toEqual([]);
  });
});

test("a read that takes ten seconds is still used", async () => {
  storage.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 10_000));
  await Promise.all([restartApp(), jest.advanceTimersByTimeAsync(10_000)]);
  expect(store.getState().settings.a4Hz).toBe(432);
});

describe("a truncated record", () => {
  const truncatedRecord = '{"version":1,"state":{"analytics":fal';

  beforeEach(async () => {
    storage.rows.set(SETTINGS_KEY, truncatedRecord);
    await restartApp();
    await store.flushState();
  });

  test("keeps its original bytes", () => {
    expect([...storage.rows.values()]).toContain(truncatedRecord);
  });

  test("does not switch analytics on", () => {
    expect(store.getState().settings.analytics).toBe(false);
  });
});

test("one invalid tuning does not hide the others", async () => {
  const validTuning = { ...STANDARD_TUNING, id: "mine", name: "Mine", builtIn: false };
  const state = { customTunings: [{ id: "broken" }, validTuning] };
  storage.rows.set("state:tunings", JSON.stringify({ version: 1, state }));

  await restartApp();

  expect(store.getState().tunings.customTunings).toEqual([validTuning]);
});

describe("in a library of two scores", () => {
  const [intactScore, damagedScore] = [buildScore(), buildScore()];

  async function loadWithCorruptKeys(keyPrefixes) {
    await store.dispatch(saveScore(intactScore));
    await store.dispatch(saveScore(damagedScore));
    for (const keyPrefix of keyPrefixes) storage.rows.set(keyPrefix + damagedScore.id, "{");
    await restartApp();
    await store.dispatch(loadLibrary());
    return store.getState().library;
  }

  test("a corrupt entry is rebuilt from its body", async () => {
    const library = await loadWithCorruptKeys(["score-entry:"]);
    expect(Object.keys(library.entriesById)).toEqual([intactScore.id, damagedScore.id]);
  });

  test("a wholly corrupt score is counted and does not hide the other", async () => {
    const library = await loadWithCorruptKeys(["score-entry:", "score-body:"]);
    expect(Object.keys(library.entriesById)).toEqual([intactScore.id]);
    expect(library.unreadableCount).toBe(1);
  });
});
