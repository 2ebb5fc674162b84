import { createTestServices } from "@test/createTestServices";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import JSZip from "jszip";
import { createJob } from "@/lib/jobs/job";
import { getTrackInstrument } from "@/lib/score/pitches";
import { createAppStore } from "@/store/createAppStore";
import { createScoreFile } from "@/store/files/createScoreFile";
import { importScoreFile } from "@/store/files/importScoreFile";
import { loadLibrary, readScore, saveScore } from "@/store/library/thunks";
import { updateSettings } from "@/store/settings/settingsSlice";
import { selectTunings } from "@/store/tunings/selectors";
import { addCustomTuning } from "@/store/tunings/tuningsSlice";
import { createBackupFile } from "../createBackupFile";
import { importBackup } from "../importBackup";

const TUNING = {
  id: "cello",
  name: "Cello",
  builtIn: false,
  strings: ["C2", "G2", "D3", "A3", "B3", "E4"],
};
const OPEN_PITCHES = [64, 59, 57, 50, 43, 36];
const SCORE = buildScore(undefined, { title: "Drone", tuningId: TUNING.id });
const EDITED_SCORE = buildScore([[buildBeat(2, [[1, 5]])]], { id: SCORE.id, title: "Drone" });

async function createDevice(services = createTestServices()) {
  return { services, ...(await createAppStore(services)) };
}

async function createUsedDevice() {
  const device = await createDevice();
  device.dispatch(addCustomTuning(TUNING));
  device.dispatch(updateSettings({ leftHanded: true, defaultTuningId: TUNING.id }));
  await device.dispatch(saveScore(SCORE));
  return device;
}

async function createBackup(editZip = () => {}) {
  const { dispatch } = await createUsedDevice();
  const { bytes } = await dispatch(createBackupFile("Backup", createJob()));
  const zip = await JSZip.loadAsync(bytes);
  editZip(zip);
  return zip.generateAsync({ type: "uint8array" });
}

function pickBytes({ services }, bytes) {
  services.files.nextPickedFile = { name: "File", bytes };
  return services.files.pickFile();
}

async function restoreBackup(device, bytes) {
  return device.dispatch(
    importBackup(await pickBytes(device, bytes), (title) => `${title} copy`, createJob()),
  );
}

async function importPackage(device) {
  const source = await createUsedDevice();
  const { bytes } = await source.dispatch(createScoreFile(SCORE.id, "package", createJob()));
  const file = await pickBytes(device, bytes);
  return device.dispatch(importScoreFile(file, {}, createJob()));
}

/** Restarts the app on the device's storage, and lists the scores with their strings. */
async function listStoredScores(device) {
  const { dispatch, getState } = await createDevice(device.services);
  await dispatch(loadLibrary());
  const scores = await Promise.all(
    Object.keys(getState().library.entriesById).map((id) => dispatch(readScore(id))),
  );
  return scores.map((score) => ({
    ...score,
    openPitches: getTrackInstrument(score, score.tracks[0], selectTunings(getState())).openPitches,
  }));
}

test("a new device gets the scores with their tunings", async () => {
  const device = await createDevice();
  await restoreBackup(device, await createBackup());
  expect(await listStoredScores(device)).toEqual([{ ...SCORE, openPitches: OPEN_PITCHES }]);
});

test("a new device gets the settings", async () => {
  const device = await createDevice();
  await restoreBackup(device, await createBackup());
  expect(device.getState().settings).toMatchObject({
    leftHanded: true,
    defaultTuningId: TUNING.id,
  });
});

test("a backup holds neither the Pro state nor the install id", async () => {
  const paths = Object.keys((await JSZip.loadAsync(await createBackup())).files);
  expect(paths.filter((path) => /\/(settings|pro|installation)\./.test(path))).toEqual([
    "state/settings.json",
  ]);
});

test("a Pro state that was added to a backup is ignored", async () => {
  const device = await createDevice();
  const state = { ...device.getState().pro, unlocked: true };
  await restoreBackup(
    device,
    await createBackup((zip) => zip.file("state/pro.json", JSON.stringify({ version: 1, state }))),
  );
  expect(device.getState().pro.unlocked).toBe(false);
});

test("a score that differs on the device is kept beside the backup's", async () => {
  const device = await createDevice();
  await device.dispatch(saveScore(EDITED_SCORE));
  await restoreBackup(device, await createBackup());
  expect(await listStoredScores(device)).toMatchObject([
    EDITED_SCORE,
    { title: "Drone copy", tracks: SCORE.tracks },
  ]);
});

test("a score keeps its strings when the device's tuning of that id was edited", async () => {
  const device = await createDevice();
  device.dispatch(addCustomTuning({ ...TUNING, strings: ["B1", ...TUNING.strings.slice(1)] }));
  await restoreBackup(device, await createBackup());
  expect(await listStoredScores(device)).toMatchObject([{ openPitches: OPEN_PITCHES }]);
});

test.each([
  ["a new device", () => {}],
  ["a device with an edited score", (device) => device.dispatch(saveScore(EDITED_SCORE))],
  [
    "a device with an edited tuning",
    (device) => device.dispatch(addCustomTuning({ ...TUNING, strings: TUNING.strings.slice(1) })),
  ],
])("a second import changes nothing on %s", async (_name, prepareDevice) => {
  const device = await createDevice();
  const bytes = await createBackup();
  await prepareDevice(device);
  await restoreBackup(device, bytes);
  const rowsAfterFirstImport = new Map(device.services.storage.rows);
  await restoreBackup(device, bytes);
  expect(device.services.storage.rows).toEqual(rowsAfterFirstImport);
});

test("a damaged score is counted and does not hide the others", async () => {
  const bytes = await createBackup((zip) => zip.file("scores/broken.json", "{"));
  expect(await restoreBackup(await createDevice(), bytes)).toEqual({
    added: 1,
    copied: 0,
    present: 0,
    damaged: 1,
  });
});

test("a backup from a later release is refused before anything changes", async () => {
  const device = await createDevice();
  const bytes = await createBackup((zip) =>
    zip.file("state/settings.json", '{"version":99,"state":{}}'),
  );
  const stateBeforeImport = device.getState();
  await expect(restoreBackup(device, bytes)).rejects.toMatchObject({ reason: "newerVersion" });
  expect(device.getState()).toBe(stateBeforeImport);
});

test("an export counts a score that it cannot read", async () => {
  const { dispatch, services } = await createUsedDevice();
  services.storage.rows.set(`score-body:${SCORE.id}`, "{");
  expect(await dispatch(createBackupFile("Backup", createJob()))).toMatchObject({
    unreadableCount: 1,
  });
});

test.each([
  ["a backup", async (device) => restoreBackup(device, await createBackup())],
  ["a package", importPackage],
])(
  "importing %s, stopped at any write, never leaves a score without its strings",
  async (_name, runImport) => {
    const outcomes = new Set();
    for (let allowedWriteCount = 0; allowedWriteCount < 6; allowedWriteCount++) {
      const device = await createDevice();
      await device.flushState();
      let writeCount = 0;
      device.services.storage.beforeWrite = async () => {
        if (writeCount++ >= allowedWriteCount) throw new Error("The app was closed");
      };
      await Promise.allSettled([runImport(device)]);
      device.closeStorage();
      device.services.storage.beforeWrite = async () => {};
      outcomes.add((await listStoredScores(device)).map(({ openPitches }) => openPitches).join());
    }
    expect([...outcomes]).toEqual(["", OPEN_PITCHES.join()]);
  },
);
