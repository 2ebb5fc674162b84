import { buildSync } from "esbuild";
import { encodeWav } from "@/lib/audio/wav";
import { createRandom } from "../test/createRandom";
import { expect, test } from "./support/fixtures";

test("decoding in segments gives the samples of decoding at once", async ({ page }) => {
  const { outputFiles } = buildSync({
    entryPoints: ["src/services/audioFiles/decodeInSegments.web.ts"],
    bundle: true,
    globalName: "decoder",
    write: false,
  });
  await page.goto("/metadata.json");
  await page.addScriptTag({ content: outputFiles[0].text });
  const getRandom = createRandom(1);
  const createNoise = () => Float32Array.from({ length: 32.5 * 8000 }, () => getRandom() - 0.5);
  const wavBytes = encodeWav({ channels: [createNoise(), createNoise()], sampleRate: 8000 });

  const maxError = await page.evaluate(async (bytes) => {
    const context = new OfflineAudioContext({ length: 1, sampleRate: 44_100 });
    const [, actual] = (await window.decoder.decodeInSegments(new Blob([bytes]), context)).channels;
    const expected = (await context.decodeAudioData(bytes.buffer)).getChannelData(1);
    return expected.reduce(
      (max, sample, index) => Math.max(max, Math.abs(sample - actual[index])),
      0,
    );
  }, wavBytes);

  expect(maxError).toBeLessThan(0.001);
});
