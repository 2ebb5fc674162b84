import { encodeWav } from "@/lib/audio/wav";
import { SCREEN_PATHS } from "../test/screenPaths";
import { createPcmAudio, renderPlucks } from "../test/syntheticAudio";
import { expect, test } from "./support/fixtures";
import { getButton, tapButtons } from "./support/interactions";
import { openScreen, seedSampleData, switchScreen } from "./support/sampleData";
import { getScheduledNotes } from "./support/soundLog";

test.use({ serviceWorkers: "allow" });

async function chooseRiffFile(page, buttonName) {
  const plucks = [45, 48, 50].map((pitch, index) => ({
    timeSec: 0.2 + index / 2,
    pitches: [pitch],
  }));
  const buffer = Buffer.from(encodeWav(createPcmAudio(renderPlucks(plucks, { durationSec: 2 }))));
  const fileChooser = page.waitForEvent("filechooser");
  await tapButtons(page, buttonName);
  await (await fileChooser).setFiles({ name: "Riff.wav", mimeType: "audio/wav", buffer });
}

// Only Settings is opened online, so every other screen and asset is in its first use.
test.beforeEach(async ({ page, context }) => {
  await seedSampleData(page);
  await openScreen(page, "settings");
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);
});

test("every screen opens offline without calling another host", async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requestedOrigins = new Set();
  context.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));

  for (const [name, path] of SCREEN_PATHS) {
    await switchScreen(page, path);
    await expect(page.getByText("This screen ran into a problem"), name).toBeHidden();
  }

  expect([...requestedOrigins]).toEqual([baseURL]);
});

test("samples play offline", async ({ page }) => {
  await openScreen(page, "metronome");
  await tapButtons(page, "Start");
  await expect.poll(() => getScheduledNotes(page)).not.toEqual([]);
});

test("transcription runs offline", async ({ page }) => {
  await openScreen(page, "transcribe");
  await chooseRiffFile(page, "Choose an audio file");
  await expect(getButton(page, "Save and edit")).toBeVisible({ timeout: 60_000 });
});

test("stem removal runs offline", async ({ page }) => {
  await openScreen(page, "stems/new");
  await chooseRiffFile(page, "Choose a song");
  await tapButtons(page, "Process whole song");
  await expect(getButton(page, "Play")).toBeVisible({ timeout: 60_000 });
});
