import { createTestServices } from "@test/createTestServices";
import { SAMPLE_SCORE, SAMPLE_TUNING } from "@test/formats/sampleScore";
import { createAppStore } from "@/store/createAppStore";
import { applyCommand } from "@/store/editor/commands";
import { openScore } from "@/store/editor/openScore";
import { saveScore } from "@/store/library/thunks";
import { recordToolOpen, setEntitlement } from "@/store/pro/proSlice";
import { updateSettings } from "@/store/settings/settingsSlice";
import { addCustomTuning } from "@/store/tunings/tuningsSlice";
import { deleteAllData } from "../deleteAllData";

let services;
let store;

const listScoreKeys = () =>
  [...services.storage.rows.keys()].filter((key) => key.startsWith("score-"));

async function deleteAndRestart() {
  await store.dispatch(deleteAllData());
  await jest.advanceTimersByTimeAsync(30_000);
  return (await createAppStore(services)).getState();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  store = await createAppStore(services);
  store.dispatch(addCustomTuning(SAMPLE_TUNING));
  await store.dispatch(saveScore(SAMPLE_SCORE));
  await store.flushState();
});

afterEach(() => jest.useRealTimers());

test("scores and custom tunings are removed", async () => {
  const state = await deleteAndRestart();
  expect([listScoreKeys(), state.tunings.customTunings]).toEqual([[], []]);
});

test("recordings and stem results are removed", async () => {
  await services.files.createStoredFile("recordings/take.wav");
  await services.files.createStoredFile("stems/song.wav");
  await deleteAndRestart();
  expect(services.files.storedFiles.size).toBe(0);
});

test("the entitlement and the trial counts are kept", async () => {
  store.dispatch(recordToolOpen("transcription"));
  store.dispatch(setEntitlement("purchase-1"));
  const state = await deleteAndRestart();
  expect(state.pro).toMatchObject({ unlocked: true, trialOpens: { transcription: 1 } });
});

test("the install id is replaced", async () => {
  const { installId } = store.getState().installation;
  const state = await deleteAndRestart();
  expect(state.installation.installId).not.toBe(installId);
});

test("analytics stays off", async () => {
  store.dispatch(updateSettings({ analytics: false }));
  const state = await deleteAndRestart();
  expect(state.settings.analytics).toBe(false);
});

test("a pending autosave brings nothing back", async () => {
  await store.dispatch(openScore(SAMPLE_SCORE.id, new AbortController().signal));
  store.dispatch(applyCommand(({ score }) => ({ score: { ...score, title: "Unsaved" } })));
  await deleteAndRestart();
  expect(listScoreKeys()).toEqual([]);
});

test("a failed write that awaits its retry brings nothing back", async () => {
  services.storage.beforeWrite = () => Promise.reject(new Error("Storage is full"));
  await store.dispatch(saveScore({ ...SAMPLE_SCORE, id: "unsaved" }));

  await store.dispatch(deleteAllData());
  services.storage.beforeWrite = async () => {};
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listScoreKeys()).toEqual([]);
});

test("deletes the temporary copy of the last export", async () => {
  await services.files.shareBytes(Uint8Array.of(1), { name: "Backup.zip" });

  await store.dispatch(deleteAllData());

  expect(services.files.sharedFiles).toEqual([]);
});
