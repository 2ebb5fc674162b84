import { updateNeckView } from "@/store/fretboard/neckViewSlice";
import { addDrillResult, recordAnswer } from "@/store/fretboard/trainerProgressSlice";
import { updateSettings } from "@/store/settings/settingsSlice";
import { createPcmAudio, renderPlucks } from "../test/syntheticAudio";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { getScheduledPitches } from "./support/soundLog";
import { seedStorage } from "./support/storage";

const OPEN_PITCHES = [64, 59, 55, 50, 45, 40];
const NOTE_NAMES = "C C♯ D D♯ E F F♯ G G♯ A A♯ B".split(" ");

const getCell = (page, string, fret) =>
  page.getByLabel(new RegExp(`^String ${string}, fret ${fret}(,|$)`)).filter({ visible: true });
const getQuestion = (page) => page.getByRole("heading", { level: 2 });
const getOptions = (page) => page.getByRole("group", { name: "Answers" }).getByRole("button");

/** Makes string 5, fret 3 the only weak spot, so that a weak-spot drill always asks for that C. */
function seedWeakSpot(page) {
  const totalsKey = `${OPEN_PITCHES.join()}/notes/5/3`;
  const answer = { isCorrect: false, elapsedMs: 3000 };
  return seedStorage(page, (store) => store.dispatch(recordAnswer({ totalsKey, answer })));
}

/** Answers all 20 prompts and returns the correct count. The page's clock must be installed. */
async function finishDrill(page, findAnswer) {
  await page.getByText("1 of 20").waitFor();
  // A paused clock keeps each verdict on screen until it has been read.
  await page.clock.pauseAt(Date.now() + 60_000);
  let correctCount = 0;
  for (let promptNumber = 1; promptNumber <= 20; promptNumber++) {
    await expect(page.getByText(`${promptNumber} of 20`, { exact: true })).toBeVisible();
    await (await findAnswer()).dispatchEvent("click");
    const verdict = await page.getByText(/^(Correct|Not quite)/).textContent();
    if (verdict.startsWith("Correct")) {
      correctCount++;
      await page.clock.fastForward(1000);
    } else {
      await getButton(page, "Next").dispatchEvent("click");
    }
  }
  return correctCount;
}

test("a tapped note sounds, and F major is spelled with B♭", async ({ page }) => {
  await page.goto("/fretboard");
  await getButton(page, "Key: C").click();
  await getButton(page, "F").click();

  await getButton(page, "String 5, fret 1, marked B♭").click();

  await expect.poll(() => getScheduledPitches(page)).toEqual([46]);
});

test("a box plays ascending with its notes lit", async ({ page }) => {
  const view = { mode: "scales", tonic: "A", patternId: "minor-pentatonic" };
  await seedStorage(page, (store) => store.dispatch(updateNeckView(view)));
  await page.goto("/fretboard");
  await getButton(page, "Five boxes").click();

  await getButton(page, "Play").click();

  await expect(page.getByLabel(/fret [578], marked \w, lit$/)).toBeVisible();
  await expect
    .poll(async () => (await getScheduledPitches(page)).slice(0, 6))
    .toEqual([45, 48, 50, 52, 55, 57]);
});

test("a new layer lights the neck and is remembered", async ({ page }) => {
  await page.goto("/fretboard");
  await getButton(page, "Add layer").click();
  await page.getByRole("button", { name: "Kind" }).click();
  await getButton(page, "Chosen notes").click();
  await getButton(page, "F♯").click();
  await getButton(page, "Done").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.reload();

  await expect(getButton(page, "String 1, fret 2, marked F♯")).toBeVisible();
});

test("CAGED steps up the neck and names the shared notes", async ({ page }) => {
  await page.goto("/fretboard");
  await getButton(page, "CAGED").click();

  await getButton(page, "Next shape").click();

  await expect(page.getByText("C in the A shape")).toBeVisible();
  await expect(page.getByText(/strings 4, 3, 2 are shared with the G shape/)).toBeVisible();
});

test("CAGED says that it does not hold in DADGAD", async ({ page }) => {
  await seedStorage(page, (store) => store.dispatch(updateSettings({ defaultTuningId: "dadgad" })));
  await page.goto("/fretboard");

  await getButton(page, "CAGED").click();

  await expect(page.getByText(/CAGED doesn't hold in DADGAD/)).toBeVisible();
});

test("a faultless note drill ends with its accuracy, time and trend", async ({ page }) => {
  const earlierResult = {
    id: "earlier",
    mode: "notes",
    drillId: "name-note",
    prompts: 20,
    correct: 12,
    avgMs: 90_000,
    at: "2026-01-01T10:00:00.000Z",
  };
  await seedStorage(page, (store) => store.dispatch(addDrillResult(earlierResult)));
  await page.clock.install();
  await page.goto("/fretboard");
  await getButton(page, "Drills").click();
  await page.getByRole("button", { name: "Name the note" }).click();

  await finishDrill(page, async () => {
    const [string, fret] = (await getQuestion(page).textContent()).match(/\d+/g).map(Number);
    return getButton(page, NOTE_NAMES[(OPEN_PITCHES[string - 1] + fret) % 12]);
  });

  await expect(page.getByRole("group", { name: "Accuracy" })).toHaveText(/100%Up 40 points/);
  await expect(page.getByRole("group", { name: "Average time" })).toHaveText(/\d+ ms faster/);
  await expect(page.getByLabel("Accuracy (%), oldest first: 60, 100")).toBeVisible();
});

for (const [drillId, findAnswer] of [
  ["find-interval", (page) => getCell(page, 3, 5)],
  ["complete-scale", (page) => getCell(page, 3, 5)],
  ["name-shape", (page) => getOptions(page).first()],
  ["hear-note", (page) => getCell(page, 3, 4)],
]) {
  test(`the ${drillId} drill scores 20 prompts`, async ({ page }) => {
    await page.clock.install();
    await page.goto(`/fretboard/drills/${drillId}`);

    const correctCount = await finishDrill(page, () => findAnswer(page));

    await expect(page.getByText(`${correctCount} of 20 right`)).toBeVisible();
  });
}

test("a miss shows and sounds the answer, and reaches the heat map", async ({ page }) => {
  await seedWeakSpot(page);
  await page.goto("/fretboard/progress");
  await getButton(page, "Drill weak spots").click();

  await getButton(page, "D").click();

  await expect(page.getByLabel(/^String 5, fret 3, marked C, correct/)).toBeVisible();
  await expect.poll(() => getScheduledPitches(page)).toEqual([48]);
  await getButton(page, "Back").click();
  await expect(page.getByLabel(/^String 5, fret 3: 0 of 2 right/)).toBeVisible();
});

test("a note drill is answered by playing the note", async ({ openPageWithMicrophone }) => {
  const samples = renderPlucks([{ timeSec: 0.3, pitches: [48], durationSec: 0.8 }], {
    durationSec: 1.3,
  });
  const page = await openPageWithMicrophone(createPcmAudio(samples));
  await seedWeakSpot(page);
  await page.goto("/fretboard/drills/find-note?focus=weak");

  await getButton(page, "Answer by playing").click();

  await expect(page.getByText(/^[1-9]\d? right$/)).toBeVisible();
});
