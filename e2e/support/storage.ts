import { createAppStore } from "@/store/createAppStore";
import { createTestServices } from "../../test/createTestServices";

/**
 * Fills the browser's storage before the app starts. `prepareStore` receives a real store to
 * dispatch to, and whatever that store saves is copied into the page's IndexedDB.
 */
export async function seedStorage(page, prepareStore) {
  const services = createTestServices();
  const store = await createAppStore(services);
  await prepareStore(store);
  await store.flushState();
  await writeStorageRows(page, [...services.storage.rows]);
}

/** Writes `[key, value]` rows into the page's IndexedDB. */
export async function writeStorageRows(page, storageRows) {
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
