import { encodeWav } from "@/lib/audio/wav";
import sampleRows from "../../test/formats/sample-storage.json";
import { writeStorageRows } from "./storage";

/** Gives the browser one record of every stored kind, and the stem result's audio files. */
export async function seedSampleData(page) {
  await writeStorageRows(page, Object.entries(sampleRows));
  const silentWav = encodeWav({ channels: [new Float32Array(8000)], sampleRate: 8000 });
  await page.evaluate(async (bytes) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle("stems", { create: true });
    for (const fileName of ["stem-job.wav", "stem-job-original.wav"]) {
      const file = await directory.getFileHandle(fileName, { create: true });
      const stream = await file.createWritable();
      await stream.write(bytes);
      await stream.close();
    }
  }, silentWav);
}

async function waitUntilLoaded(page) {
  await page.getByRole("heading", { level: 1 }).waitFor();
  await page.getByRole("progressbar", { name: "Loading" }).first().waitFor({ state: "hidden" });
}

/** Starts the app at the URL of a screen. */
export async function openScreen(page, path) {
  await page.goto(`/${path}`);
  await waitUntilLoaded(page);
}

/** Moves the running app to the URL of a screen, as the browser's history does. */
export async function switchScreen(page, path) {
  await page.evaluate(async (url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, `/${path}`);
  await waitUntilLoaded(page);
}
