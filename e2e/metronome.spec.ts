import { clampToRange } from "@/lib/common/math";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { openWithOutputTap, recordOnsets } from "./support/outputTap";
import { getScheduledNotes } from "./support/soundLog";

const BEAT_SEC = 0.5;

function computeWorstErrorMs(onsets) {
  const errorsSec = onsets.map(({ timeSec }, index) => Math.abs(timeSec - index * BEAT_SEC));
  return 1000 * Math.max(...errorsSec);
}

async function listScheduledSounds(page) {
  return [...new Set((await getScheduledNotes(page)).map(({ sound }) => sound))].sort();
}

async function startWithOutputTap(page) {
  await openWithOutputTap(page, "/metronome");
  await getButton(page, "Start").click();
  await page.getByTestId("beat-counter").waitFor();
}

test("check 11: a minute at 120 BPM sounds 120 clicks, 30 accented, without drift", async ({
  page,
}) => {
  test.slow();
  await startWithOutputTap(page);

  const onsets = await recordOnsets(page, 60 - BEAT_SEC / 2);

  const plainLevel = onsets[1].peakLevel;
  const accentedOnsets = onsets.filter(({ peakLevel }) => peakLevel > 1.5 * plainLevel);
  expect(onsets).toHaveLength(120);
  expect(accentedOnsets).toHaveLength(30);
  expect(accentedOnsets).toEqual(onsets.filter((_, index) => index % 4 === 0));
  expect(computeWorstErrorMs(onsets)).toBeLessThan(1);
  expect(onsets[0].peakLevel, "the first click is whole").toBeCloseTo(onsets[4].peakLevel, 2);
});

test("no click is late or lost while the JavaScript thread is blocked", async ({ page }) => {
  await startWithOutputTap(page);

  await page.evaluate(() => {
    const endTimeMs = performance.now() + 1000;
    while (performance.now() < endTimeMs);
  });

  const onsets = await recordOnsets(page, 3.75);
  expect(onsets).toHaveLength(8);
  expect(computeWorstErrorMs(onsets)).toBeLessThan(1);
});

test("every beat sounds at a whole tempo while the tempo is stepped up", async ({ page }) => {
  await startWithOutputTap(page);

  await getButton(page, "Increase Tempo").click({ clickCount: 10, delay: 60 });

  const elapsedSec = BEAT_SEC * (await page.evaluate(() => window.renderedOnsets.length));
  const onsets = await recordOnsets(page, elapsedSec + 2.5);
  const tempos = onsets
    .slice(1)
    .map(({ timeSec }, index) => 60 / (timeSec - onsets[index].timeSec));
  for (const bpm of tempos) {
    expect(Math.abs(bpm - clampToRange(Math.round(bpm), 120, 130))).toBeLessThan(0.1);
  }
  expect(tempos.at(-1)).toBeCloseTo(130, 0);
});

test("a typed tempo is checked, then remembered", async ({ page }) => {
  await page.goto("/metronome");
  await getButton(page, /^120 BPM/).click();
  await page.getByLabel("Beats per minute").fill("400");
  await getButton(page, "Done").click();
  await expect(page.getByText("Enter a tempo from 20 to 300.")).toBeVisible();

  await page.getByLabel("Beats per minute").fill("84");
  await getButton(page, "Done").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await getButton(page, "Start").click();
  await page.getByTestId("beat-counter").waitFor();
  await page.reload();

  await expect(getButton(page, /^84 BPM/)).toBeVisible();
});

test("the metronome plays on over the tabs and is still counting on return", async ({ page }) => {
  await startWithOutputTap(page);
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Tabs" }).click();

  expect(await recordOnsets(page, 2.25)).toHaveLength(5);

  await getButton(page, "Metronome").click();
  await expect(page.getByTestId("beat-counter")).toHaveText(/^Bar (?!1 )/);
});

test("a link from the Theory Browser sets the band up in its key", async ({ page }) => {
  await page.goto("/metronome?progressionId=four-chord-pop&tonic=Bb");
  await expect(page.getByTestId("current-chord")).toContainText("B♭");
  await expect(page.getByTestId("next-chord")).toContainText("F");

  await getButton(page, "Start").click();

  await expect(page.getByTestId("current-chord")).toContainText("F");
  expect(await listScheduledSounds(page)).toEqual(["bass", "click", "drums", "steel"]);
});

test("a Pro groove from the library cannot be restarted outside it", async ({ page }) => {
  await page.goto("/metronome");
  await getButton(page, /^Groove library/).click();
  await getButton(page, /^Bossa nova/).click();
  await expect.poll(() => listScheduledSounds(page)).toContain("drums");
  await getButton(page, "Back").click();
  await getButton(page, "Stop").click();
  await expect(page.getByText("Bossa nova is a Pro groove")).toBeVisible();

  await page.reload();
  await getButton(page, "Start").click();

  await expect.poll(() => listScheduledSounds(page)).toEqual(["click"]);
});
