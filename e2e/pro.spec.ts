import { expect, test } from "./support/fixtures";

const UNLOCKED_SUMMARY = "Pro is unlocked. All five tools are yours";

async function openProSheet(page, storeOutcome = "succeed") {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Fretwren Pro" }).click();
  await page.evaluate(
    (outcome) => Object.assign(window.standIns.billing, { outcome }) && null,
    storeOutcome,
  );
}

const getBuyButton = (page) => page.getByRole("button", { name: "Buy for $14.99" });

test("buying unlocks Pro", async ({ page }) => {
  await openProSheet(page);
  await getBuyButton(page).click();
  await expect(page.getByText(UNLOCKED_SUMMARY)).toBeVisible();
});

test("a cancelled purchase changes nothing", async ({ page }) => {
  await openProSheet(page, "cancel");
  await getBuyButton(page).click();
  await expect(page.getByText("Purchase cancelled")).toBeVisible();
  await expect(page.getByRole("dialog").getByText("3/3")).toHaveCount(5);
});

test("buying offline asks to connect and keeps the trials", async ({ page, context }) => {
  await openProSheet(page);
  await context.setOffline(true);
  await getBuyButton(page).click();
  await expect(page.getByText("Connect to buy")).toBeVisible();
  await expect(page.getByRole("dialog").getByText("3/3")).toHaveCount(5);
});

test("a pending purchase unlocks when it is approved", async ({ page }) => {
  await openProSheet(page, "pend");
  await getBuyButton(page).click();
  await expect(page.getByText("waiting for approval")).toBeVisible();

  await page.evaluate(async () => {
    await window.standIns.billing.setPurchaseState("purchased");
    window.standIns.billing.notifyPurchasesChanged();
  });

  await expect(page.getByText(UNLOCKED_SUMMARY)).toBeVisible();
});

test("Restore unlocks a fresh install", async ({ page }) => {
  await openProSheet(page);
  await page.evaluate(() => window.standIns.billing.setPurchaseState("purchased"));
  await page.getByRole("button", { name: "Restore" }).click();
  await expect(page.getByText(UNLOCKED_SUMMARY)).toBeVisible();
});

test("Delete all data keeps Pro", async ({ page }) => {
  await openProSheet(page);
  await getBuyButton(page).click();
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Delete all data" }).click();
  await page.getByRole("button", { name: "Delete everything" }).click();

  await expect(page.getByText("All data deleted")).toBeVisible();
  await expect(page.getByRole("button", { name: "Fretwren Pro Unlocked" })).toBeVisible();
});
