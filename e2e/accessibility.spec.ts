import AxeBuilder from "@axe-core/playwright";
import { SCREEN_PATHS } from "../test/screenPaths";
import { expect, test } from "./support/fixtures";
import { openScreen, seedSampleData, switchScreen } from "./support/sampleData";

async function listSeriousViolations(axeBuilder) {
  // The app has no frames, so axe need not open a second page to combine results.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

test("axe finds nothing serious on any screen, light or dark", async ({ page }) => {
  test.slow();
  await seedSampleData(page);
  await openScreen(page, "settings");

  for (const [name, path] of SCREEN_PATHS) {
    await page.emulateMedia({ colorScheme: "light" });
    await switchScreen(page, path);
    expect.soft(await listSeriousViolations(new AxeBuilder({ page })), name).toEqual([]);

    await page.emulateMedia({ colorScheme: "dark" });
    const contrastCheck = new AxeBuilder({ page }).withRules("color-contrast");
    expect.soft(await listSeriousViolations(contrastCheck), `${name}, dark`).toEqual([]);
  }
});

test("the Tab key skips the controls of an inactive tab", async ({ page }) => {
  await openScreen(page, "practice");
  await page.getByRole("tab", { name: "Tabs" }).press("Enter");
  const lastButton = page.getByRole("button", { name: /^Transcribe/ });

  await lastButton.press("Tab");

  await expect(page.getByRole("tab", { name: "Chords" })).toBeFocused();
});

test("Space toggles a switch", async ({ page }) => {
  await openScreen(page, "settings");
  const leftHandedSwitch = page.getByRole("switch", { name: "Left-handed" });

  await leftHandedSwitch.press("Space");

  await expect(leftHandedSwitch).toBeChecked();
});
