import { expect, test } from "./support/fixtures";
import { getScheduledNotes } from "./support/soundLog";

const getAnalyticsEvents = (page) => page.evaluate(() => window.standIns.analyticsEvents);

async function chooseNylonSound(page) {
  await page.getByRole("button", { name: "Guitar sound" }).click();
  await page.getByRole("button", { name: "Nylon" }).click();
  await expect.poll(() => getScheduledNotes(page)).toHaveLength(3);
  return getScheduledNotes(page);
}

test("check 10: no event is sent once analytics is switched off", async ({ page }) => {
  await page.goto("/tabs");
  await page.getByRole("tab", { name: "Practice" }).click();
  await expect
    .poll(() => getAnalyticsEvents(page))
    .toContainEqual({
      installId: expect.any(String),
      name: "tab_viewed",
      props: { tab: "Practice" },
    });

  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("switch", { name: "Analytics" }).click();
  await page.evaluate(() => window.standIns.analyticsEvents.splice(0));
  await page.getByRole("button", { name: "Fretwren Pro" }).click();
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("tab", { name: "Fretboard" }).click();
  await expect(page.getByRole("heading", { name: "Fretboard" })).toBeVisible();
  expect(await getAnalyticsEvents(page)).toEqual([]);

  await page.reload();
  await expect(page.getByRole("heading", { name: "Fretboard" })).toBeVisible();
  expect(await getAnalyticsEvents(page)).toEqual([]);
});

test("the A4 reference moves playback", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Increase A4 reference" }).click({ clickCount: 2 });
  await expect(page.getByText("442 Hz")).toBeVisible();

  const [firstNote] = await chooseNylonSound(page);

  expect(firstNote.sound).toBe("nylon");
  expect(firstNote.exactPitch).toBeCloseTo(50 + 12 * Math.log2(442 / 440), 3);
});

test("settings survive a restart", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Left-handed" }).click();
  await page.getByRole("button", { name: "Dark" }).click();
  await page.getByRole("button", { name: "About" }).click();
  await expect(page.getByText("Version 1.0.0")).toBeVisible();

  await page.goto("/settings");

  await expect(page.getByRole("switch", { name: "Left-handed" })).toBeChecked();
  await expect(page.getByRole("button", { name: "Dark", pressed: true })).toBeVisible();
});

test("a second browser tab waits until the first has saved and handed over", async ({
  page,
  context,
}) => {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Left-handed" }).click();

  const secondPage = await context.newPage();
  await secondPage.goto("/settings");
  await secondPage.getByRole("button", { name: "Use it here" }).click();

  await expect(secondPage.getByRole("switch", { name: "Left-handed" })).toBeChecked();
  await expect(page.getByText("Fretwren is open in another tab")).toBeVisible();
});
