import { writeFileSync } from "node:fs";
import { test as baseTest, chromium, expect } from "@playwright/test";
import { encodeWav } from "@/lib/audio/wav";
import { createLaunchOptions } from "../../scripts/chromium";
import { installSoundLog } from "./soundLog";

async function prepareContext(context, consoleProblems) {
  context.on("weberror", (webError) => consoleProblems.push(String(webError.error().stack)));
  context.on("console", (message) => {
    if (message.type() === "error") consoleProblems.push(message.text());
  });
  await context.addInitScript(installSoundLog);
  // Keeps a development server from reloading the page in the middle of a test.
  if (process.env.E2E_BASE_URL) await context.routeWebSocket(/\/(hot|message)/, () => {});
}

export const test = baseTest.extend({
  /** Uncaught errors and console errors. A test fails unless this is empty at its end. */
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  consoleProblems: async ({}, provide) => {
    const consoleProblems = [];
    await provide(consoleProblems);
    expect(consoleProblems).toEqual([]);
  },

  context: async ({ context, consoleProblems }, provide) => {
    await prepareContext(context, consoleProblems);
    await provide(context);
  },

  /**
   * Opens a page in a browser whose microphone plays `audio` (`{ channels, sampleRate }`) through
   * the real capture path, from its start whenever capture starts. It loops unless `playOnce`.
   */
  openPageWithMicrophone: async ({ consoleProblems }, provide, testInfo) => {
    const browsers = [];
    await provide(async (audio, { playOnce = false, ...contextOptions } = {}) => {
      const wavPath = testInfo.outputPath(`microphone-${browsers.length}.wav`);
      writeFileSync(wavPath, encodeWav(audio));
      const browser = await chromium.launch(
        createLaunchOptions(playOnce ? `${wavPath}%noloop` : wavPath),
      );
      browsers.push(browser);
      const context = await browser.newContext({ permissions: ["microphone"], ...contextOptions });
      await prepareContext(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

export { expect };
