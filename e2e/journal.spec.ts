import { getTimestampDay } from "@/lib/journal/days";
import { saveSession } from "@/store/journal/journalSlice";
import { mergeStoredStates } from "@/store/persistence/actions";
import { createPracticeHistory } from "../test/practiceHistory";
import { expect, test } from "./support/fixtures";
import { getButton, tapButtons } from "./support/interactions";
import { seedStorage } from "./support/storage";

const SESSION = {
  id: "stored",
  startedAt: "2026-03-05T18:00:00-05:00",
  minutes: 25,
  focus: "Scales",
  note: "Box one at 80",
};

const getSessionCards = (page) => page.getByTestId("session-card");
const getTodayMinutes = (page) => page.getByTestId("today-minutes").filter({ visible: true });
const getField = (page, name) => page.getByRole("textbox", { name });

async function openStoredSession(page) {
  await seedStorage(page, (store) => store.dispatch(saveSession(SESSION)));
  await page.goto("/journal");
  await getSessionCards(page).click();
}

// On this evening the UTC date is already 8 March, and DST starts during the night.
test.use({ timezoneId: "America/New_York" });
test.beforeEach(({ page }) => page.clock.setSystemTime("2026-03-07T21:00:00-05:00"));

test("check 12: a 10-minute session and its note appear under today in the journal", async ({
  page,
}) => {
  await page.goto("/practice");
  await getButton(page, "Start session").waitFor();
  await page.clock.setFixedTime("2026-03-07T21:30:00-05:00");
  await tapButtons(page, "Start session");

  await page.clock.setFixedTime("2026-03-07T21:40:00-05:00");
  await expect(page.getByRole("timer")).toHaveText("10:00");
  await tapButtons(page, "Finish");
  await getField(page, "Note").fill("G to C is getting quicker");
  await tapButtons(page, "Chords", "Save session");

  await expect(getSessionCards(page)).toHaveText(
    /Chords\s*Today\s*10 min\s*G to C is getting quicker/,
  );
  await expect(getTodayMinutes(page)).toContainText("10 min");
  await expect(getButton(page, "Saturday 7 March 2026, 10 minutes")).toBeVisible();
});

test("the timer shows on another tab after a restart", async ({ page }) => {
  await page.goto("/practice");
  await tapButtons(page, "Start session");
  await page.getByRole("tab", { name: "Tabs" }).click();
  await expect(page.getByText("No tabs yet")).toBeVisible();

  await page.clock.setSystemTime("2026-03-07T22:30:00-05:00");
  await page.reload();

  await expect(page.getByRole("button", { name: /^Session 1:[23]\d:\d\d$/ })).toBeVisible();
});

test("a timer left on overnight asks for the true length", async ({ page }) => {
  await page.goto("/practice");
  await tapButtons(page, "Start session");

  await page.clock.setSystemTime("2026-03-08T08:00:00-04:00");
  await tapButtons(page, "How long did you play?", "Save session");
  await expect(page.getByRole("alert")).toContainText("Enter whole minutes");
  await getField(page, "Minutes").fill("35");
  await tapButtons(page, "Save session");

  await expect(getSessionCards(page)).toHaveText(/Yesterday\s*35 min/);
});

test("a session is added to a day chosen in the calendar", async ({ page }) => {
  await page.goto("/journal");

  await tapButtons(page, "Previous month", "Friday 27 February 2026, no practice", "Add session");
  await getField(page, "Minutes").fill("45");
  await tapButtons(page, "Save session");

  await expect(getButton(page, "Friday 27 February 2026, 45 minutes")).toBeVisible();
});

test("editing a session moves its minutes to the new date", async ({ page }) => {
  await openStoredSession(page);

  await page.getByRole("button", { name: /^Date/ }).click();
  await tapButtons(page, "Monday 2 March 2026, no practice", "Save session");

  await expect(getButton(page, "Monday 2 March 2026, 25 minutes")).toBeVisible();
  await expect(getButton(page, "Thursday 5 March 2026, no practice")).toBeVisible();
});

test("a deleted session is restored by Undo", async ({ page }) => {
  await openStoredSession(page);

  await tapButtons(page, "Delete session");
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await tapButtons(page, "Undo");

  await expect(getSessionCards(page)).toContainText(SESSION.note);
});

test("ten years of history render only the rows near the viewport", async ({ page }) => {
  const sessions = createPracticeHistory(3650, getTimestampDay("2026-03-07"));
  await seedStorage(page, (store) =>
    store.dispatch(mergeStoredStates({ journal: { ...store.getState().journal, sessions } })),
  );

  await page.goto("/journal");

  await expect(page.getByTestId("streak").filter({ visible: true })).toContainText("3650 days");
  await expect(getSessionCards(page).first()).toBeVisible();
  expect(await getSessionCards(page).count()).toBeLessThan(40);
});
