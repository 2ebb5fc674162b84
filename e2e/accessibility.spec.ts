import AxeBuilder from "@axe-core/playwright";
import { SCREEN_PATHS } from "../test/screenPaths";
import { expect, test } from "./support/fixtures";
import { openScreen, seedSampleData } from "./support/sampleData";

async function listSeriousViolations(axeBuilder) {
  // The app has no frames, so axe need not open a second page to combine results.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [name, path] of SCREEN_PATHS) {
  test(`axe finds nothing serious on the ${name} screen`, async ({ page }) => {
    await seedSampleData(page);
    await openScreen(page, path);

    const lightViolations = await listSeriousViolations(new AxeBuilder({ page }));
    await page.emulateMedia({ colorScheme: "dark" });
    const darkViolations = await listSeriousViolations(
      new AxeBuilder({ page }).withRules("color-contrast"),
    );

    expect([...lightViolations, ...darkViolations]).toEqual([]);
  });
}
