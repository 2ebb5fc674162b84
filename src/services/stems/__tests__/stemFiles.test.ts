import { createMemoryFiles } from "@test/memoryFiles";
import { createPassThroughStemModel } from "@test/passThroughStemModel";
import { createJob, JobCancelledError } from "@/lib/jobs/job";
import { MODEL_SAMPLE_RATE } from "@/lib/stems/types";
import { createStemFiles } from "@/services/stems/stemFiles";

function runSeparation(files, overrides = {}) {
  return createStemFiles(files, {
    audio: { channels: [new Float32Array(6 * MODEL_SAMPLE_RATE)], sampleRate: MODEL_SAMPLE_RATE },
    muted: ["guitar"],
    model: createPassThroughStemModel(),
    job: createJob(),
    ...overrides,
  });
}

function createFullDisk(failingMethod) {
  const files = createMemoryFiles();
  return {
    ...files,
    createStoredFile: async (path) => ({
      ...(await files.createStoredFile(path)),
      [failingMethod]: () => Promise.reject(new Error("ENOSPC")),
    }),
  };
}

test("the reported size is that of both files", async () => {
  const files = createMemoryFiles();
  const { byteCount } = await runSeparation(files);
  expect(files.storedFiles.size).toBe(2);
  expect(byteCount).toBe(Buffer.concat([...files.storedFiles.values()]).length);
});

test("a cancelled job leaves no files", async () => {
  const files = createMemoryFiles();
  const job = createJob({ signal: AbortSignal.abort() });
  await expect(runSeparation(files, { job })).rejects.toThrow(JobCancelledError);
  expect(files.storedFiles.size).toBe(0);
});

test("a failed inference leaves no files", async () => {
  const files = createMemoryFiles();
  const model = { runInference: () => Promise.reject(new Error("Out of memory")) };
  await expect(runSeparation(files, { model })).rejects.toThrow("Out of memory");
  expect(files.storedFiles.size).toBe(0);
});

test.each(["appendBytes", "closeFile"])("a full disk in %s leaves no files", async (method) => {
  const files = createFullDisk(method);
  await expect(runSeparation(files)).rejects.toMatchObject({ code: "writeFailed" });
  expect(files.storedFiles.size).toBe(0);
});
