import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { addTrack } from "@/lib/score/edits/tracks";
import { buildBeat, buildScore } from "../test/scoreBuilders";
import { expect, test } from "./support/fixtures";
import { dragBy, getButton, tapButtons } from "./support/interactions";
import { seedScores } from "./support/scores";
import { getScheduledNotes, getScheduledPitches } from "./support/soundLog";

const getCursorDescription = (page) => page.getByTestId("staff-description");

async function openEditor(page, score = buildScore([[]])) {
  await seedScores(page, [score]);
  await page.goto(`/tabs/${score.id}`);
  await expect(getButton(page, "Play")).toBeVisible();
}

function readStoredScore(page) {
  const bodyKey = `score-body:${new URL(page.url()).pathname.split("/").at(-1)}`;
  return page.evaluate(
    (key) =>
      new Promise((resolve) => {
        indexedDB.open("fretwren").addEventListener("success", ({ target }) => {
          const request = target.result.transaction("entries").objectStore("entries").get(key);
          request.addEventListener("success", () => resolve(JSON.parse(request.result)));
        });
      }),
    bodyKey,
  );
}

test("check 3: fret 25 is rejected with a message and fret 24 is accepted", async ({ page }) => {
  // A stopped clock keeps two digits within their timeout on a slow machine.
  await page.clock.setFixedTime(new Date());
  await page.goto("/tabs");

  await tapButtons(page, "New", "Fret 2", "Fret 5");
  await expect(page.getByRole("alert")).toContainText("There is no fret 25");
  await expect(getCursorDescription(page)).toContainText("Empty");

  await tapButtons(page, "Fret 2", "Fret 4");
  await expect(getCursorDescription(page)).toContainText("Fret 24 on string 6");
});

test("check 4: a dragged track order survives a restart", async ({ page }) => {
  const bass = { name: "Bass", instrument: "bass" };
  await openEditor(page, addTrack(buildScore(), bass, BUILT_IN_TUNINGS));
  const trackButtons = page.getByRole("button", { name: /^Show / });

  await tapButtons(page, "Tracks: Guitar");
  await dragBy(page, getButton(page, "Reorder Bass"), { y: -120 });
  await expect.poll(async () => (await readStoredScore(page)).tracks[0].name).toBe("Bass");
  await page.reload();

  await tapButtons(page, "Tracks: Bass");
  await expect(trackButtons).toHaveText([/^Bass/, /^Guitar/]);
});

test("check 5: a loop repeats measures 2–3 until it is stopped", async ({ page }) => {
  const measureSec = 0.6;
  const measures = [1, 2, 3, 4].map((fret) => [buildBeat(1, [[6, fret]])]);
  await openEditor(page, buildScore(measures, { tempo: 400 }));

  await tapButtons(page, "Loop", "Increase From measure", "Increase To measure", "Close", "Play");
  await expect.poll(async () => (await getScheduledNotes(page)).length).toBeGreaterThanOrEqual(8);
  const notes = await getScheduledNotes(page);
  await tapButtons(page, "Pause");

  expect(notes.map((note) => note.pitch)).toEqual(notes.map((_, index) => 42 + (index % 2)));
  for (const [index, note] of notes.entries()) {
    expect(note.timeSec - notes[0].timeSec).toBeCloseTo(index * measureSec, 4);
  }
  await expect(getButton(page, "Play")).toBeVisible();
  const lastNote = await page.evaluate(() => window.soundLog.at(-1));
  expect(lastNote.stopTimeSec).toBeLessThan(lastNote.timeSec);
});

test("an eight-note riff takes 16 taps, plays and survives a restart", async ({ page }) => {
  const riff = ["6:0", "6:3", "5:0", "3:2", "4:2", "1:0", "2:3", "5:2"];
  const expectedPitches = [40, 43, 45, 57, 52, 64, 62, 47];
  await page.goto("/tabs");
  await tapButtons(page, "New");

  for (const [string, fret] of riff.map((position) => position.split(":"))) {
    await tapButtons(page, new RegExp(`^String ${string},`), `Fret ${fret}`);
  }
  await expect.poll(() => getScheduledPitches(page)).toContain(expectedPitches.at(-1));
  await expect.poll(async () => (await readStoredScore(page)).beatTable).toHaveLength(8);
  await page.reload();

  await tapButtons(page, "Play");
  await expect.poll(() => getScheduledPitches(page)).toEqual(expectedPitches);
});

test("a hardware keyboard writes, undoes and plays", async ({ page }) => {
  await openEditor(page);

  for (const key of ["3", "ArrowRight", "ArrowUp", "5", "h", "7", "Control+z"]) {
    await page.keyboard.press(key);
  }
  await expect(getCursorDescription(page)).toContainText("Fret 5 on string 5, hammer-on");

  await page.keyboard.press("Space");
  await expect(getButton(page, "Pause")).toBeVisible();
});

test("a change of tuning asks before it drops a note", async ({ page }) => {
  await openEditor(page, buildScore([[buildBeat(1, [[6, 0]])]], { tuningId: "drop-d" }));

  await tapButtons(page, "Tracks: Guitar", "Settings of Guitar", /^Tuning/, /^Standard/);
  await tapButtons(page, "Keep pitches");
  await expect(page.getByRole("heading", { name: "1 note doesn't fit" })).toBeVisible();

  await tapButtons(page, "Cancel");
  await expect(getButton(page, /^Tuning/)).toContainText("Drop D");
});
