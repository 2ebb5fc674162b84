import { createPassThroughStemModel } from "@test/passThroughStemModel";
import fc from "fast-check";
import { encodeWav } from "@/lib/audio/wav";
import { createJob } from "@/lib/jobs/job";
import { removeStems } from "@/lib/stems/separate";
import { MODEL_SAMPLE_RATE } from "@/lib/stems/types";

const FIRST_CHUNK_LENGTH = 189 * 1024;

function createSawtooth(length, period) {
  return new Float32Array(length).map((_, index) => (index % period) / 32768);
}

function createAudio(...channels) {
  return { channels, sampleRate: MODEL_SAMPLE_RATE };
}

async function collectOutput(audio, job = createJob()) {
  const chunks = [];
  const writeChunk = async ({ output }) => void chunks.push(output);
  await removeStems(audio, { model: createPassThroughStemModel(), muted: [], job, writeChunk });
  return Buffer.concat(chunks);
}

test("the chunks cover audio of any length exactly once", async () => {
  const property = fc.asyncProperty(fc.integer({ min: 1, max: 450_000 }), async (length) => {
    const audio = createAudio(createSawtooth(length, 9973), createSawtooth(length, 7919));
    expect((await collectOutput(audio)).equals(encodeWav(audio))).toBe(true);
  });
  const examples = [[1], [FIRST_CHUNK_LENGTH], [FIRST_CHUNK_LENGTH + 1]];
  await fc.assert(property, { seed: 1, numRuns: 12, examples });
});

test("mono audio fills both channels", async () => {
  const samples = createSawtooth(5000, 997);
  const output = await collectOutput(createAudio(samples));
  expect(output.equals(encodeWav(createAudio(samples, samples)))).toBe(true);
});

test("progress is the share of the audio written", async () => {
  const fractions = [];
  const job = { reportProgress: async (fraction) => void fractions.push(fraction) };
  await collectOutput(createAudio(new Float32Array(2 * FIRST_CHUNK_LENGTH)), job);
  expect(fractions).toEqual([0.5, 1]);
});

test("audio at another sample rate is rejected", async () => {
  const audio = { channels: [new Float32Array(10)], sampleRate: 48_000 };
  await expect(collectOutput(audio)).rejects.toThrow("sampleRate must be 44100, got 48000");
});
