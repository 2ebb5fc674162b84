import { createTestServices } from "@test/createTestServices";
import { createPassThroughStemModel } from "@test/passThroughStemModel";
import { createJob } from "@/lib/jobs/job";
import { MODEL_SAMPLE_RATE } from "@/lib/stems/types";
import { createStemFiles } from "@/services/stems/stemFiles";
import { createAppStore } from "@/store/createAppStore";
import { deleteOrphanedStemFiles, deleteStemJob, saveStemJob } from "@/store/stems/thunks";

async function createStoreWithJob() {
  const services = createTestServices();
  const store = await createAppStore(services);
  const stemFiles = await createStemFiles(services.files, {
    audio: { channels: [new Float32Array(MODEL_SAMPLE_RATE)], sampleRate: MODEL_SAMPLE_RATE },
    muted: ["guitar"],
    model: createPassThroughStemModel(),
    job: createJob(),
  });
  await store.dispatch(saveStemJob(stemFiles, "Song.mp3", ["guitar"]));
  return { services, store, job: store.getState().stems.jobs[0] };
}

test("a result survives a restart", async () => {
  const { services, job } = await createStoreWithJob();
  const restartedStore = await createAppStore(services);
  expect(restartedStore.getState().stems.jobs).toEqual([job]);
});

test("deleting a result removes its record and its files", async () => {
  const { services, store, job } = await createStoreWithJob();
  await store.dispatch(deleteStemJob(job));
  expect(store.getState().stems.jobs).toEqual([]);
  expect(await services.files.listStoredFiles("stems")).toEqual([]);
});

test("clean-up deletes only the files that no result refers to", async () => {
  const { services, job } = await createStoreWithJob();
  await services.files.createStoredFile("stems/killed.wav");

  const restartedStore = await createAppStore(services);
  await restartedStore.dispatch(deleteOrphanedStemFiles());

  expect(await services.files.listStoredFiles("stems")).toEqual([job.outputPath, job.originalPath]);
});

test("clean-up deletes nothing when the list of results is unreadable", async () => {
  const { services } = await createStoreWithJob();
  const storage = { ...services.storage, getMany: () => Promise.reject(new Error("I/O error")) };

  const restartedStore = await createAppStore({ ...services, storage });
  await restartedStore.dispatch(deleteOrphanedStemFiles());

  expect(restartedStore.getState().stems.jobs).toEqual([]);
  expect(await services.files.listStoredFiles("stems")).toHaveLength(2);
});
