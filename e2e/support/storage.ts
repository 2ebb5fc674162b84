import type { Page } from "@playwright/test";
import type { Services } from "@/services/types";
import { type AppStore, createAppStore } from "@/store/createAppStore";
import { createMemoryStorage } from "../../test/memoryStorage";

/**
 * Fills the browser's storage before the app starts. `prepareStore` receives a real store to
 * dispatch to, whose only service is storage. Whatever it saves is copied into the page's IndexedDB.
 */
export async function seedStorage(
  page: Page,
  prepareStore: (store: AppStore) => unknown,
): Promise<void> {
  const storage = createMemoryStorage();
  const services: Partial<Services> = { storage };
  const store = await createAppStore(services as Services);
  await prepareStore(store);
  await store.flushState();
  await writeStorageRows(page, [...storage.rows]);
}

/** Writes `[key, value]` rows into the page's IndexedDB. */
export async function writeStorageRows(page: Page, storageRows: [string, string][]): Promise<void> {
  await page.route("**/blank", (route) =>
    route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto("/blank");
  await page.unroute("**/blank");
  await page.evaluate(
    (rows) =>
      new Promise((resolve) => {
        const request = indexedDB.open("fretwren", 1);
        request.addEventListener("upgradeneeded", () =>
          request.result.createObjectStore("entries"),
        );
        request.addEventListener("success", () => {
          const transaction = request.result.transaction("entries", "readwrite");
          for (const [key, value] of rows) transaction.objectStore("entries").put(value, key);
          transaction.addEventListener("complete", () => resolve(null));
        });
      }),
    storageRows,
  );
}
