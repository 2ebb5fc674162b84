import { createPcmAudio, renderPlucks } from "../test/syntheticAudio";
import { expect, test } from "./support/fixtures";
import { getButton, tapButtons } from "./support/interactions";
import { getScheduledPitches } from "./support/soundLog";

const A4_PITCH = 69;

const getResult = (page) => page.getByRole("group", { name: "Result" });
const getLessonRow = (page, title) =>
  page.getByRole("button", { name: new RegExp(`^\\d+\\. ${title}`) });

function createRepeatedPluck(pitch) {
  return createPcmAudio(
    renderPlucks([{ timeSec: 0.6, pitches: [pitch], durationSec: 0.8 }], { durationSec: 1.5 }),
  );
}

async function confirmChecklist(page) {
  await tapButtons(page, "Assess myself instead");
  await expect(getButton(page, "Mark as completed")).toBeDisabled();
  for (const statement of await page.getByRole("switch").all()) await statement.click();
  await tapButtons(page, "Mark as completed");
}

test("lesson one is passed by its note through the microphone", async ({
  openPageWithMicrophone,
}) => {
  const page = await openPageWithMicrophone(createRepeatedPluck(A4_PITCH));
  await page.goto("/course");

  await tapButtons(page, "Go to lesson 1", "Try it", "Start");
  await expect(getResult(page)).toContainText("Passed");
  await tapButtons(page, "Next lesson");
  await expect(page.getByRole("heading", { name: "Tuning up" })).toBeVisible();
  await tapButtons(page, "Back");

  await expect(getLessonRow(page, "One clean note")).toContainText("Completed · best 100%");
});

test("lesson one is failed by a note one fret flat", async ({ openPageWithMicrophone }) => {
  const page = await openPageWithMicrophone(createRepeatedPluck(A4_PITCH - 1));
  await page.goto("/course/lessons/one-clean-note/exercise");

  await tapButtons(page, "Start");
  await expect(getResult(page)).toContainText("Not yet");
  await expect(page.getByText(/Heard G♯/)).toBeVisible();
  await tapButtons(page, "Back");
  await page.getByRole("tab", { name: "Practice" }).click();

  await expect(page.getByRole("button", { name: /^Course/ })).toContainText(/0 of \d+ lessons/);
});

test("with the microphone denied, a lesson is recorded as self-assessed", async ({ page }) => {
  await page.goto("/course");
  await tapButtons(page, "Go to lesson 1", "Try it", "Start");
  await expect(page.getByText("This tool needs the microphone")).toBeVisible();

  await confirmChecklist(page);
  await expect(page.getByRole("heading", { name: "Tuning up" })).toBeVisible();
  await tapButtons(page, "Back");

  await expect(getLessonRow(page, "One clean note")).toContainText("Completed · self-assessed");
});

test("testing out of a unit opens the next, whose tab example plays", async ({ page }) => {
  await page.goto("/course");
  await tapButtons(page, "Test out of this unit");
  await confirmChecklist(page);

  await getLessonRow(page, "A riff on one string").click();
  await tapButtons(page, "Play");

  await expect.poll(() => getScheduledPitches(page)).toEqual(expect.arrayContaining([40, 47]));
});

test("a link cannot open the exercise of a locked lesson", async ({ page }) => {
  await page.goto("/course/lessons/e-minor/exercise");

  await expect(page.getByText("“E minor” is locked")).toBeVisible();
});
