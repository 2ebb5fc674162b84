import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";

/** Touches the centre of `locator`, and moves the finger `distance` points left before lifting it. */
async function touchAndSlide(page, locator, distance) {
  const box = await locator.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", [{ x, y }]);
  await sendTouch("touchMove", [{ x: x - distance, y }]);
  await sendTouch("touchEnd", []);
}

test("a tap presses a button once", async ({ page }) => {
  await page.goto("/settings");
  await getButton(page, "Increase A4 reference").tap();
  await getButton(page, "Increase A4 reference").tap();
  await expect(page.getByText("442 Hz")).toBeVisible();
});

test("a finger that slides off a button does not press it", async ({ page }) => {
  await page.goto("/settings");
  await touchAndSlide(page, getButton(page, "Increase A4 reference"), 60);
  await getButton(page, "Decrease A4 reference").click();
  await expect(page.getByText("439 Hz")).toBeVisible();
});

test("a tap on a switch toggles it once", async ({ page }) => {
  await page.goto("/settings");
  const leftHandedSwitch = page.getByRole("switch", { name: "Left-handed" });
  await leftHandedSwitch.tap();
  await expect(leftHandedSwitch).toBeChecked();
});

test("a tap opens the file picker", async ({ page }) => {
  await page.goto("/tabs");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Import").tap();
  expect((await fileChooser).isMultiple()).toBe(false);
});
