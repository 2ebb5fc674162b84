import { expect, test } from "./support/fixtures";

const getTitle = (page) => page.getByRole("heading", { level: 1 });

test("the browser's Back retraces screens and tabs", async ({ page }) => {
  await page.goto("/tabs");
  await page.getByRole("tab", { name: "Practice" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(page).toHaveURL(/\/settings$/);

  await page.goBack();
  await expect(getTitle(page)).toHaveText("Practice");
  await page.goBack();
  await expect(getTitle(page)).toHaveText("Tabs");
});

test("Back from a linked screen leads to the tab that it belongs to", async ({ page }) => {
  await page.goto("/journal");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(getTitle(page)).toHaveText("Practice");
});
