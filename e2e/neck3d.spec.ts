import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { countDrawnFrames, getWebGlLog, installWebGlLog, measureCanvas } from "./support/webGlLog";

const getNeck = (page) => page.getByRole("slider", { name: /^3D neck/ });
const pollCanvas = (page, property) =>
  expect.poll(async () => (await measureCanvas(page))[property]);

async function waitUntilIdle(page) {
  await expect.poll(() => countDrawnFrames(page, 5)).toBe(0);
}

/** Opens the Chord Finder and returns the summary of its first picture. */
async function openNeck(page) {
  await page.addInitScript(installWebGlLog);
  await page.goto("/chords");
  await page.waitForFunction(() => window.webGlLog.maxDrawCallCount > 0, null, { timeout: 60_000 });
  await waitUntilIdle(page);
  return measureCanvas(page);
}

async function getNeckCenter(page) {
  const { x, y, width, height } = await getNeck(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the screen at the first list of points, then moves through the others. */
async function performTouchGesture(page, steps) {
  const session = await page.context().newCDPSession(page);
  for (const [index, touchPoints] of steps.entries()) {
    const type = index === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("view buttons, step buttons, arrow keys and a finger all turn the neck", async ({ page }) => {
  const front = await openNeck(page);

  await getButton(page, "Player").click();
  await pollCanvas(page, "centerY").not.toBeCloseTo(front.centerY);
  await getButton(page, "Behind").click();
  await expect(getNeck(page)).toHaveAttribute("aria-valuenow", "180");

  await getButton(page, "Turn and zoom").click();
  await getButton(page, "Turn right").click();
  await getNeck(page).press("ArrowRight");
  await expect(getNeck(page)).toHaveAttribute("aria-valuenow", "240");

  const { x, y } = await getNeckCenter(page);
  await performTouchGesture(
    page,
    [0, 30, 90, 150].map((distance) => [{ x: x + distance, y }]),
  );
  await expect(getNeck(page)).toHaveAttribute("aria-valuenow", "30");

  await getButton(page, "Front").click();
  await pollCanvas(page, "checksum").toBe(front.checksum);
});

test("a pinch zooms in and the wheel zooms out", async ({ page }) => {
  const { coverage } = await openNeck(page);
  const { x, y } = await getNeckCenter(page);

  await performTouchGesture(
    page,
    [30, 45, 60, 80, 100].map((radius) => [
      { x: x - radius, y },
      { x: x + radius, y },
    ]),
  );
  await pollCanvas(page, "coverage").toBeGreaterThan(coverage * 1.2);
  await expect(getNeck(page)).toHaveAttribute("aria-valuenow", "0");

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 1000);
  await pollCanvas(page, "coverage").toBeLessThan(coverage * 0.8);
});

test("the hand can be made see-through and then hidden", async ({ page }) => {
  const solid = await openNeck(page);

  await getButton(page, "Hand: solid").click();
  await pollCanvas(page, "coverage").toBeLessThan(solid.coverage - 0.02);
  const seeThrough = await measureCanvas(page);

  await getButton(page, "Hand: see-through").click();
  await pollCanvas(page, "coverage").toBeLessThan(seeThrough.coverage - 0.02);
});

test("the left-handed setting mirrors the picture", async ({ page }) => {
  const { centerX } = await openNeck(page);
  expect(centerX).not.toBeCloseTo(0.5);

  await getButton(page, "Settings").click();
  await page.getByRole("switch", { name: "Left-handed" }).click();
  await page.goBack();

  await pollCanvas(page, "centerX").toBeCloseTo(1 - centerX);
});

test("Play moves the strings, and then nothing is drawn while idle", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  const { checksum } = await openNeck(page);

  await getButton(page, "Pick slowly").click();
  await pollCanvas(page, "checksum").not.toBe(checksum);
  await waitUntilIdle(page);

  expect(await countDrawnFrames(page, 30)).toBe(0);
  expect(await measureCanvas(page)).toMatchObject({ checksum });
});

test("200 chord changes add no GPU objects and stay within 30 draw calls", async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  await openNeck(page);
  const initialLog = await getWebGlLog(page);

  await page.getByRole("button", { name: /^Voicing [123] of/ }).evaluateAll(async (cards) => {
    // Software rasterising would take most of this test's time, so each call draws no vertices.
    const { drawElements } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.drawElements = function (mode, _count, type, offset) {
      drawElements.call(this, mode, 0, type, offset);
    };

    for (let changeCount = 1; changeCount <= 200; changeCount++) {
      const { frameCount } = window.webGlLog;
      cards[changeCount % cards.length].click();
      while (window.webGlLog.frameCount === frameCount) await new Promise(requestAnimationFrame);
    }
  });

  const finalLog = await getWebGlLog(page);
  expect(finalLog.liveObjectCount).toBe(initialLog.liveObjectCount);
  expect(finalLog.maxDrawCallCount).toBeLessThanOrEqual(30);
});

test("without WebGL, a large diagram replaces the neck", async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.goto("/chords");

  const diagram = page.getByRole("img", { name: /^From the lowest string/ });
  await expect.poll(async () => (await diagram.boundingBox()).width).toBeGreaterThan(200);
  await expect(getNeck(page)).toHaveCount(0);
});

test("a shader that fails to compile falls back to the diagram", async ({
  page,
  consoleProblems,
}) => {
  await page.addInitScript(() => {
    WebGL2RenderingContext.prototype.compileShader = () => {};
  });
  await page.goto("/chords");

  await expect(page.getByRole("img", { name: /^From the lowest string/ })).toBeVisible();
  expect(consoleProblems.splice(0).join()).toContain("Shader program failed to link");
});
