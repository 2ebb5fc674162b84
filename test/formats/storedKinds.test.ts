// sample-storage.json holds every stored kind as release 1.0 wrote it. Never regenerate it: add
// rows for a new kind, and a migration for a changed one.
import { createJob } from "@/lib/jobs/job";
import { createBackupFile } from "@/store/backup/createBackupFile";
import { importBackup } from "@/store/backup/importBackup";
import { createAppStore } from "@/store/createAppStore";
import { readScore } from "@/store/library/thunks";
import { STORED_KINDS } from "@/store/slices";
import { createTestServices } from "../createTestServices";
import { createMemoryStorage } from "../memoryStorage";
import sampleRows from "./sample-storage.json";
import { SAMPLE_SCORE } from "./sampleScore";

const KINDS_BY_NAME = STORED_KINDS.map((kind) => [kind.slice.name, kind]);

const openSampleStorage = () => createAppStore(createTestServices({ storage: createMemoryStorage(sampleRows) }));

function readSampleState(kind) {
  const sliceKey = `state:${kind.slice.name}`;
  const { state } = JSON.parse(sampleRows[sliceKey]);
  if (!kind.history) return state;
  const yearKeys = Object.keys(sampleRows).filter((key) => key.startsWith(`${sliceKey}:`));
  return { ...state, [kind.history.field]: yearKeys.flatMap((key) => JSON.parse(sampleRows[key])) };
}

test.each(KINDS_BY_NAME)("the sample of the stored kind %s opens whole", async (name, kind) => {
  const store = await openSampleStorage();
  expect(store.getState()[name]).toMatchObject(readSampleState(kind));
});

test("the sample of a stored score opens whole", async () => {
  const store = await openSampleStorage();
  expect(await store.dispatch(readScore(SAMPLE_SCORE.id))).toEqual(SAMPLE_SCORE);
});

test.each(KINDS_BY_NAME.filter(([, kind]) => !kind.isDeviceLocal))(
  "a backup carries the stored kind %s to a new device",
  async (name, kind) => {
    const oldStore = await openSampleStorage();
    const services = createTestServices();
    const newStore = await createAppStore(services);
    services.files.nextPickedFile = await oldStore.dispatch(createBackupFile("Backup", createJob()));

    await newStore.dispatch(importBackup(await services.files.pickFile(), String, createJob()));

    expect(newStore.getState()[name]).toMatchObject(readSampleState(kind));
  },
);
