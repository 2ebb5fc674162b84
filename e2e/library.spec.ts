import { buildScore } from "../test/scoreBuilders";
import { expect, test } from "./support/fixtures";
import { dragBy, getButton, tapButtons } from "./support/interactions";
import { seedScores } from "./support/scores";

const getCards = (page) => page.getByRole("button", { name: /Edited/ });

async function openLibrary(page, titles) {
  const scores = titles.map((title, index) =>
    buildScore(undefined, { title, updatedAt: `2026-03-1${9 - index}T12:00:00.000Z` }),
  );
  await seedScores(page, scores);
  await page.goto("/tabs");
  await expect(getCards(page)).toHaveCount(titles.length);
}

test("check 1: a fresh install has no tabs and asks for no account", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Tabs" }).click();

  await expect(page.getByText("No tabs yet")).toBeVisible();
  await expect(getButton(page, "New")).toBeVisible();
  await expect(page.getByText(/account|sign in|sign up|log in/i)).toHaveCount(0);
});

test("tabs are sorted, and found whatever their case and accents", async ({ page }) => {
  await openLibrary(page, ["Slow blues", "Étude"]);
  await expect(getCards(page).first()).toContainText(/Standard · Edited \d+ Mar 2026/);

  await tapButtons(page, "Sort", "Title");
  await expect(getCards(page)).toContainText(["Étude", "Slow blues"]);

  await page.getByLabel("Search tabs").fill("ETU");
  await expect(getCards(page)).toHaveText([/Étude/]);
});

test("a duplicate is renamed without changing its original", async ({ page }) => {
  await openLibrary(page, ["Riff"]);

  await tapButtons(page, "Actions for Riff", "Duplicate", "Actions for Riff copy", "Rename");
  await page.getByRole("textbox", { name: "Title" }).fill("Chorus");
  await tapButtons(page, "Save");

  await expect(getCards(page)).toHaveText([/^Chorus/, /^Riff/]);
});

test("a swipe deletes a tab only after confirmation", async ({ page }) => {
  await openLibrary(page, ["Riff"]);

  await dragBy(page, getCards(page), { x: -140 });
  await tapButtons(page, "Cancel");
  await expect(getCards(page)).toBeVisible();

  await dragBy(page, getCards(page), { x: -140 });
  await tapButtons(page, "Delete");
  await expect(page.getByText("No tabs yet")).toBeVisible();
});

test.describe("a long library under the editor", () => {
  const titles = Array.from({ length: 200 }, (_, index) => `Riff ${index}`);

  test.beforeEach(async ({ page }) => {
    await seedScores(
      page,
      titles.map((title) => buildScore(undefined, { title })),
    );
    await page.goto("/tabs");
  });

  test("mounts only the rows near the viewport", async ({ page }) => {
    await getCards(page).first().click();
    await page.getByTestId("staff-cursor").waitFor();

    expect(await page.getByLabel(/^Actions for/).count()).toBeLessThan(40);
  });

  test("keeps its scroll position", async ({ page }) => {
    const card = getCards(page).filter({ hasText: await getCards(page).nth(11).textContent() });
    await card.scrollIntoViewIfNeeded();
    const expectedBox = await card.boundingBox();

    await card.click();
    await tapButtons(page, "Next beat", "Back");

    await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
  });
});
