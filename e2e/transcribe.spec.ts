import { encodeWav } from "@/lib/audio/wav";
import { createNoise, createPcmAudio, createSilence, renderPlucks } from "../test/syntheticAudio";
import { expect, test } from "./support/fixtures";
import { getButton, tapButtons } from "./support/interactions";
import { getScheduledNotes } from "./support/soundLog";
import { installSpeakerLoopback } from "./support/speakerLoopback";

const BEAT_DURATION_SEC = 0.5;
const RIFF = [
  { beat: 0, beatCount: 1, pitches: [40] },
  { beat: 1, beatCount: 0.5, pitches: [43] },
  { beat: 1.5, beatCount: 0.5, pitches: [42] },
  { beat: 2, beatCount: 2, pitches: [40, 47, 52, 56, 59, 64] },
];
const RIFF_PLUCKS = RIFF.map(({ beat, beatCount, pitches }) => ({
  timeSec: 1 + beat * BEAT_DURATION_SEC,
  durationSec: beatCount * BEAT_DURATION_SEC,
  pitches,
}));

const createRiffAudio = (durationSec = 4) =>
  createPcmAudio(renderPlucks(RIFF_PLUCKS, { durationSec }));

async function recordUntil(page, clockPattern) {
  await tapButtons(page, "Record");
  await expect(page.getByRole("timer")).toHaveText(clockPattern);
}

async function chooseFile(page, bytes) {
  await page.goto("/transcribe");
  const fileChooser = page.waitForEvent("filechooser");
  await tapButtons(page, "Choose an audio file");
  await (
    await fileChooser
  ).setFiles({ name: "Riff.wav", mimeType: "audio/wav", buffer: Buffer.from(bytes) });
}

test("check 8: the fourth open of Transcribe shows the Pro sheet with 0/3", async ({ page }) => {
  await page.goto("/tabs");
  const transcribeButton = page.getByRole("button", { name: /^Transcribe/ });
  for (const remainingCount of [3, 2, 1]) {
    await expect(transcribeButton).toContainText(`${remainingCount}/3`);
    await transcribeButton.click();
    await expect(getButton(page, "Record")).toBeVisible();
    await tapButtons(page, "Back");
  }

  await transcribeButton.click();

  await expect(page.getByRole("dialog", { name: "Fretwren Pro" }).getByText("0/3")).toBeVisible();
  await expect(getButton(page, "Record")).toHaveCount(0);
});

test("a riff played into the microphone opens in the editor", async ({
  openPageWithMicrophone,
}) => {
  const page = await openPageWithMicrophone(createRiffAudio(), { playOnce: true });
  await page.goto("/transcribe");
  await recordUntil(page, /0:0[4-9]/);

  await tapButtons(page, "Stop", "Save and edit");

  for (const expectedDescription of [
    /Measure 1, beat 1,.*Quarter note. Fret 0 on string 6$/,
    /Eighth note. Fret 3 on string 6$/,
    /Eighth note. Fret 2 on string 6$/,
    /Half note.*Fret 2 on string 5.*Fret 1 on string 3/,
  ]) {
    await expect(page.getByTestId("staff-description")).toHaveText(expectedDescription);
    await page.keyboard.press("ArrowRight");
  }
});

test("a take survives the page closing while it is recorded", async ({
  openPageWithMicrophone,
}) => {
  const page = await openPageWithMicrophone(createRiffAudio());
  await page.goto("/transcribe");
  await recordUntil(page, /0:0[3-9]/);

  await page.reload();
  await tapButtons(page, "Transcribe take");

  await expect(getButton(page, "Save and edit")).toBeVisible();
});

test("the click heard from the speaker is not transcribed", async ({ openPageWithMicrophone }) => {
  const page = await openPageWithMicrophone(createPcmAudio(createSilence({ durationSec: 1 })));
  await page.addInitScript(installSpeakerLoopback, 0.05);
  await page.goto("/transcribe");
  await page.getByRole("switch", { name: "Click" }).click();
  await recordUntil(page, /0:0[2-9]/);

  await tapButtons(page, "Stop");

  await expect(page.getByText("No notes were heard")).toBeVisible();
  expect((await getScheduledNotes(page)).length).toBeGreaterThanOrEqual(3);
});

test("a denied microphone shows an explanation and a settings link", async ({ page }) => {
  await page.goto("/transcribe");
  await tapButtons(page, "Record");
  await expect(page.getByText("This tool needs the microphone")).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();
});

test("the take and the tab play one at a time", async ({ page }) => {
  await chooseFile(page, encodeWav(createRiffAudio(8)));
  await tapButtons(page, "Play take");
  await expect(getButton(page, "Stop take")).toBeVisible();

  await tapButtons(page, "Play tab");

  await expect(getButton(page, "Stop tab")).toBeVisible();
  await expect(getButton(page, "Play take")).toBeVisible();
});

test("cancelling keeps the take", async ({ page }) => {
  await chooseFile(page, encodeWav(createRiffAudio(120)));
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", /\d\d/);
  await tapButtons(page, "Cancel");
  await expect(page.getByText("Riff.wav · 2:00")).toBeVisible();
});

test("noise says that no notes were heard", async ({ page }) => {
  await chooseFile(
    page,
    encodeWav(createPcmAudio(createNoise({ durationSec: 3, levelDbfs: -30 }))),
  );
  await expect(page.getByText("No notes were heard")).toBeVisible();
});

test("a file that is not audio is refused", async ({ page }) => {
  await chooseFile(page, "Not audio");
  await expect(page.getByRole("alert")).toContainText("Couldn't read this file as audio");
});
