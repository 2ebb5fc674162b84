import { encodeWav } from "@/lib/audio/wav";
import { recordToolOpen } from "@/store/pro/proSlice";
import { readAudioFile } from "../bench/support/audioFile";
import { createBandMix } from "../bench/support/bandMix";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { seedStorage } from "./support/storage";

const SEPARATION_TIMEOUT_MS = 70_000;

function createSilentWav(durationSec) {
  return encodeWav({ channels: [new Float32Array(durationSec * 8000)], sampleRate: 8000 });
}

async function chooseSong(page, bytes) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a song").click();
  const file = { name: "Groove.wav", mimeType: "audio/wav", buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}

async function startProcessing(page, bytes) {
  await page.goto("/stems/new");
  await chooseSong(page, bytes);
  await getButton(page, "Process whole song").click();
}

async function createBackingTrack(page, bytes) {
  await startProcessing(page, bytes);
  await getButton(page, "Play").waitFor({ timeout: SEPARATION_TIMEOUT_MS });
}

function countStoredFiles(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle("stems", { create: true });
    return (await Array.fromAsync(directory.keys())).length;
  });
}

/** Returns the least-squares gain of `stem` within `samples`: 1 is kept and 0 is removed. */
function measureStemGain(samples, stem) {
  const correlation = stem.reduce((sum, value, index) => sum + value * samples[index], 0);
  return correlation / stem.reduce((sum, value) => sum + value * value, 0);
}

/** Exposes the audio element that played last, and the positions that elements seek to. */
function installMediaLog() {
  const { play } = HTMLMediaElement.prototype;
  window.seekPositions = [];
  HTMLMediaElement.prototype.play = function () {
    if (window.activeMedia !== this) {
      this.addEventListener("seeking", () =>
        window.seekPositions.push(Math.round(this.currentTime)),
      );
    }
    window.activeMedia = this;
    return play.call(this);
  };
}

function getActiveMedia(page) {
  return page.evaluate(() => {
    const { src, currentTime, paused, playbackRate, preservesPitch } = window.activeMedia ?? {};
    return { src, currentTime, paused, playbackRate, preservesPitch };
  });
}

test.beforeEach(({ page }) => page.addInitScript(installMediaLog));

test("the shared track has the guitar quieter and the rest kept", async ({ page }) => {
  const { mixture, stems } = await createBandMix(4);
  await createBackingTrack(page, encodeWav(mixture));

  const download = page.waitForEvent("download");
  await getButton(page, "Share").click();
  const [output] = (await readAudioFile(await (await download).path())).channels;

  expect(measureStemGain(output, stems.guitar)).toBeLessThan(0.5);
  expect(measureStemGain(output, stems.bass)).toBeGreaterThan(0.8);
  expect(measureStemGain(output, stems.drums)).toBeGreaterThan(0.8);
});

test("a refused file says why", async ({ page }) => {
  await page.goto("/stems/new");
  await chooseSong(page, createSilentWav(601));
  await expect(page.getByText("This song is over 10 minutes long")).toBeVisible();
  await chooseSong(page, Buffer.from("These are lyrics."));
  await expect(page.getByText("This file isn't audio")).toBeVisible();
});

test("a preview plays, and is deleted on leaving", async ({ page }) => {
  await page.goto("/stems/new");
  await chooseSong(page, createSilentWav(4));
  await getButton(page, "Hear a preview").click();
  await page.waitForFunction(() => window.activeMedia?.played.length > 0, null, {
    timeout: SEPARATION_TIMEOUT_MS,
  });

  await getButton(page, "Back").click();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

for (const [outcome, interruptJob] of [
  ["cancelled", (page) => getButton(page, "Cancel").click()],
  ["killed", (page) => page.reload()],
]) {
  test(`a ${outcome} job leaves no files`, async ({ page }) => {
    await startProcessing(page, createSilentWav(120));
    await expect
      .poll(() => countStoredFiles(page), { timeout: SEPARATION_TIMEOUT_MS })
      .toBeGreaterThan(0);
    await interruptJob(page);
    await expect.poll(() => countStoredFiles(page)).toBe(0);
  });
}

test("a slowed loop continues after switching to the original", async ({ page }) => {
  await createBackingTrack(page, createSilentWav(4));
  const positionSlider = page.getByRole("slider", { name: "Position" });
  await positionSlider.fill("2");
  await getButton(page, "Set B").click();
  await positionSlider.fill("1");
  await getButton(page, "Set A").click();
  await getButton(page, "Decrease Speed").click();
  await getButton(page, "Play").click();
  await expect.poll(() => getActiveMedia(page)).toMatchObject({ paused: false });
  const backingMedia = await getActiveMedia(page);

  await page.getByText("Original", { exact: true }).click();
  await expect.poll(() => getActiveMedia(page)).not.toMatchObject({ src: backingMedia.src });
  await page.evaluate(() => (window.seekPositions = []));

  await expect.poll(() => page.evaluate(() => window.seekPositions.slice(0, 2))).toEqual([1, 1]);
  expect(await page.evaluate(() => window.activeMedia.played.start(0))).toBeCloseTo(1, 1);
  expect(await page.evaluate(() => window.activeMedia.played.end(0))).toBeLessThan(4);
  expect(await getActiveMedia(page)).toMatchObject({ playbackRate: 0.95, preservesPitch: true });
});

test("a result can be played and deleted once the free opens are gone", async ({ page }) => {
  await seedStorage(page, (store) => {
    store.dispatch(recordToolOpen("stemRemover"));
    store.dispatch(recordToolOpen("stemRemover"));
  });
  await createBackingTrack(page, createSilentWav(4));

  await page.goto("/stems");
  await page.getByRole("button", { name: /Groove Less guitar 0:04 · 1.4 MB/ }).click();
  await getButton(page, "Play").click();
  await page.waitForFunction(() => window.activeMedia?.played.length > 0);

  await getButton(page, "Back").click();
  await getButton(page, "Actions for Groove").click();
  await page.getByText("Delete", { exact: true }).click();
  await page.getByText("This frees 1.4 MB").waitFor();
  await getButton(page, "Delete").click();
  await expect(page.getByText("No backing tracks yet")).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);

  await getButton(page, "New backing track").click();
  await expect(page.getByRole("button", { name: /^Buy/ })).toBeVisible();
});
