import { defineConfig } from "@playwright/test";
import { createLaunchOptions } from "./scripts/chromium";

const PORT = 4173;

// E2E_BASE_URL points the tests at a running server, such as the one of `npm run dev`.
const runningServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Tests that run real-time audio can meet a dropout on a busy machine. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: runningServerUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    serviceWorkers: "block",
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: createLaunchOptions(),
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npx tsx scripts/buildWeb.ts dev --no-minify && npx tsx scripts/serveWeb.ts dev/dist ${PORT}`,
        url: `http://127.0.0.1:${PORT}`,
        timeout: 900_000,
      },
});
