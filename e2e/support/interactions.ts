import type { Locator, Page } from "@playwright/test";

export const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true });

export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Drags with the mouse from the centre of `locator`. */
export async function dragBy(page: Page, locator: Locator, { x = 0, y = 0 }): Promise<void> {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Cannot drag ${locator}, which is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 10 });
  await page.mouse.up();
}
