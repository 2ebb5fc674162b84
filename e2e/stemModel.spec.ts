// Runs the bundled model in Node. These tests are here because Jest cannot load ONNX Runtime.
import { expect, test } from "@playwright/test";
import { encodeWav } from "@/lib/audio/wav";
import { createJob } from "@/lib/jobs/job";
import { removeStems } from "@/lib/stems/separate";
import { MODEL_SAMPLE_RATE, STEMS } from "@/lib/stems/types";
import { createBandMix } from "../bench/support/bandMix";
import { loadModelFile } from "../bench/support/loadModel";

const WAV_HEADER_BYTE_COUNT = 44;
const TWO_CHUNK_LENGTH = 6 * MODEL_SAMPLE_RATE;

/** Returns a sine whose samples are exact in 16 bits. */
function createSine(frequencyHz, length) {
  return new Float32Array(length).map((_, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / MODEL_SAMPLE_RATE;
    return Math.round(16_000 * Math.sin(phase)) / 32768;
  });
}

async function runModel(channels, muted) {
  const model = await loadModelFile("assets/models/stems.onnx");
  const chunks = [];
  await removeStems(
    { channels, sampleRate: MODEL_SAMPLE_RATE },
    { model, muted, job: createJob(), writeChunk: async ({ output }) => void chunks.push(output) },
  );
  await model.releaseModel();
  return Buffer.concat(chunks);
}

function readLeftSample(wavBytes, index) {
  return wavBytes.readInt16LE(WAV_HEADER_BYTE_COUNT + 4 * index);
}

function computeEnergy(samples) {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

function getLargestSampleStep(wavBytes, startSec, endSec) {
  let largestStep = 0;
  for (let index = startSec * MODEL_SAMPLE_RATE; index < endSec * MODEL_SAMPLE_RATE; index++) {
    largestStep = Math.max(
      largestStep,
      Math.abs(readLeftSample(wavBytes, index + 1) - readLeftSample(wavBytes, index)),
    );
  }
  return largestStep;
}

test("muting nothing returns the input exactly", async () => {
  const channels = [createSine(110, TWO_CHUNK_LENGTH), createSine(3001, TWO_CHUNK_LENGTH)];
  const output = await runModel(channels, []);
  expect(output.equals(encodeWav({ channels, sampleRate: MODEL_SAMPLE_RATE }))).toBe(true);
});

test("a low tone has no click at the chunk join", async () => {
  const channels = [createSine(55, TWO_CHUNK_LENGTH), createSine(55, TWO_CHUNK_LENGTH)];
  const input = Buffer.from(encodeWav({ channels, sampleRate: MODEL_SAMPLE_RATE }));
  const output = await runModel(channels, STEMS);
  expect(getLargestSampleStep(output, 4, 5)).toBeLessThan(getLargestSampleStep(input, 4, 5));
});

test("silence stays silent", async () => {
  const channels = [new Float32Array(1000), new Float32Array(1000)];
  const output = await runModel(channels, STEMS);
  expect(output.equals(encodeWav({ channels, sampleRate: MODEL_SAMPLE_RATE }))).toBe(true);
});

test("the padding around a short song does not spoil its separation", async () => {
  const { mixture, stems } = await createBandMix(2);
  const output = await runModel(mixture.channels, ["bass"]);

  const errors = stems.guitar.map(
    (guitar, index) => readLeftSample(output, index) / 32768 - guitar - stems.drums[index],
  );
  expect(computeEnergy(errors) / computeEnergy(stems.bass)).toBeLessThan(0.4);
});
