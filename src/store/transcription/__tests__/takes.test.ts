import { createTestServices } from "@test/createTestServices";
import { createPcmAudio, createSine, splitIntoFrames } from "@test/syntheticAudio";
import { FRAME_SIZE } from "@/lib/audio/types";
import { encodeWav } from "@/lib/audio/wav";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createJob } from "@/lib/jobs/job";
import { createScore } from "@/lib/score/create";
import { MODEL_SAMPLE_RATE } from "@/lib/transcription/types";
import { getTakePath } from "@/services/transcription/takeFiles";
import { TakeRecorder } from "@/services/transcription/takeRecorder";
import { createAppStore } from "@/store/createAppStore";
import { addRecordedTake, analyzeTake, importTake, saveTranscription } from "../thunks";

const SAMPLE_RATE = 8000;
const FRAMES_PER_SEGMENT = 22;
const SAMPLES = createSine(220, {
  durationSec: (50 * FRAME_SIZE) / SAMPLE_RATE,
  sampleRate: SAMPLE_RATE,
});
const PICKED_FILE = { name: "Riff.mp3", uri: "picked", byteCount: 1 };

const rejectWrite = () => Promise.reject(new Error("The disk is full"));
const getTake = (store) => store.getState().transcription.take;
const createDraft = () =>
  createScore({ title: "Riff", trackName: "Guitar", tuning: STANDARD_TUNING });

/** Creates services whose decoder returns `durationSec` of silence and whose model fails to load. */
function createServices(durationSec = 1) {
  return createTestServices({
    audioFiles: {
      getDurationSec: async () => durationSec,
      decodeFile: async () =>
        createPcmAudio(new Float32Array(durationSec * MODEL_SAMPLE_RATE), MODEL_SAMPLE_RATE),
    },
  });
}

/** Records `samples` without stopping, so only whole segments reach storage. */
async function startRecording(services, samples = SAMPLES) {
  const store = await createAppStore(services);
  const recorder = new TakeRecorder(services.files);
  await store.dispatch(addRecordedTake(recorder.takeId, SAMPLE_RATE));
  splitIntoFrames(samples, SAMPLE_RATE).forEach((frame) => recorder.appendFrame(frame));
  await new Promise(setImmediate);
  return { store, recorder };
}

async function failToTranscribe(store) {
  await expect(store.dispatch(analyzeTake(createJob()))).rejects.toMatchObject({
    code: "modelLoadFailed",
  });
}

function expectOnlyTakeFile(services, store, expectedSamples) {
  const path = getTakePath(getTake(store).id);
  const expectedBytes = encodeWav(createPcmAudio(expectedSamples, SAMPLE_RATE));
  expect([...services.files.storedFiles.keys()]).toEqual([path]);
  expect(Buffer.compare(services.files.storedFiles.get(path), expectedBytes)).toBe(0);
}

test("a model failure keeps the whole take", async () => {
  const services = createServices();
  const { store, recorder } = await startRecording(services);
  await recorder.flushFrames();
  await failToTranscribe(store);
  expectOnlyTakeFile(services, store, SAMPLES);
});

test("a take survives the app being killed while recording, up to its last segment", async () => {
  const services = createServices();
  await startRecording(services);
  const relaunchedStore = await createAppStore(services);
  await failToTranscribe(relaunchedStore);
  expectOnlyTakeFile(
    services,
    relaunchedStore,
    SAMPLES.subarray(0, 2 * FRAMES_PER_SEGMENT * FRAME_SIZE),
  );
});

test("a take whose joining ran out of storage is whole on the next try", async () => {
  const services = createServices();
  const { store, recorder } = await startRecording(services);
  await recorder.flushFrames();
  jest.spyOn(services.files, "createStoredFile").mockImplementationOnce(rejectWrite);
  await expect(store.dispatch(analyzeTake(createJob()))).rejects.toMatchObject({
    code: "writeFailed",
  });

  await failToTranscribe(store);

  expectOnlyTakeFile(services, store, SAMPLES);
});

test("the recorder reports a failed write", async () => {
  const services = createServices();
  services.files.createStoredFile = rejectWrite;
  const { recorder } = await startRecording(services);
  expect(recorder.hasWriteFailed).toBe(true);
});

test("a picked file is cut at five minutes", async () => {
  const store = await createAppStore(createServices(320));
  expect(await store.dispatch(importTake(PICKED_FILE, createJob()))).toEqual({ isCut: true });
  expect(getTake(store).durationSec).toBe(300);
});

test("a file too long to decode is refused", async () => {
  const store = await createAppStore(createServices(3600));
  await expect(store.dispatch(importTake(PICKED_FILE, createJob()))).rejects.toMatchObject({
    code: "fileTooLong",
  });
});

test("saving the score deletes the take", async () => {
  const services = createServices();
  const { store } = await startRecording(services);
  await store.dispatch(saveTranscription(createDraft()));
  expect([getTake(store), services.files.storedFiles.size]).toEqual([null, 0]);
});

test("the take is kept if its score does not reach storage", async () => {
  const services = createServices();
  const { store } = await startRecording(services);
  const writeSpy = jest.spyOn(services.storage, "beforeWrite").mockImplementation(rejectWrite);
  await store.dispatch(saveTranscription(createDraft()));
  expect(getTake(store)).not.toBeNull();

  // Ends the storage's retry timer.
  writeSpy.mockRestore();
  await store.flushState();
});
