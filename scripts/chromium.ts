import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Chromium renders its address bar's two popups for every new context, which doubles the cost of a
// short test. A second --disable-features replaces Playwright's own, so its entries follow.
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SkipListAccountsWithoutGaiaCookies",
  "ThirdPartyStoragePartitioning",
];

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH; set CHROMIUM_PATH to its executable");
  return executablePath;
}

/** Launch options with software WebGL and, given `microphoneWavPath`, that file as the microphone. */
export function createLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--use-angle=swiftshader",
      "--enable-unsafe-swiftshader",
      // Compositing pages on the emulated GPU is several times slower than doing it in software.
      "--disable-gpu-compositing",
      `--disable-features=${DISABLED_FEATURES.join()}`,
      "--use-fake-device-for-media-stream",
      ...(microphoneWavPath ? [`--use-file-for-fake-audio-capture=${microphoneWavPath}`] : []),
    ],
  };
}
