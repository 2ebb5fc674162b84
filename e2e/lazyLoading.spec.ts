import { expect, test } from "./support/fixtures";
import { tapButtons } from "./support/interactions";

/** `marker` is a string that only that library's code contains. */
const LIBRARIES = [
  { name: "the engraver", marker: "noteheadDoubleWhole", buttonNames: ["New"] },
  {
    name: "jszip",
    marker: "is this a zip file",
    buttonNames: ["New", "More", "Export", /^MIDI/],
  },
  {
    name: "the PDF writer",
    marker: "FlateDecode",
    buttonNames: ["New", "More", "Export", /^PDF/, /^Export \d/],
  },
];

async function openLibraryTab(page) {
  await page.goto("/");
  await page.getByRole("tab", { name: "Tabs" }).click();
  await page.getByText("No tabs yet").waitFor();
}

for (const { name, marker, buttonNames } of LIBRARIES) {
  test(`${name} loads only when it is needed`, async ({ page }) => {
    const scripts = [];
    page.on("response", (response) => {
      if (response.request().resourceType() === "script") scripts.push(response);
    });
    async function isLibraryLoaded() {
      const sources = await Promise.all(scripts.map((script) => script.text()));
      return sources.some((source) => source.includes(marker));
    }

    await openLibraryTab(page);
    expect(await isLibraryLoaded()).toBe(false);

    await tapButtons(page, ...buttonNames);
    await expect.poll(isLibraryLoaded).toBe(true);
  });
}

test("opening Transcribe loads no model before there is audio to analyse", async ({ page }) => {
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));

  await openLibraryTab(page);
  await tapButtons(page, /^Transcribe/);
  await page.getByText("Choose an audio file").waitFor();

  expect(urls.filter((url) => /\.(onnx|wasm)\b/.test(url))).toEqual([]);
});
