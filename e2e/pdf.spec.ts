import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { saveScore } from "@/store/library/thunks";
import { createLargeScore } from "../bench/support/largeScore";
import { expect, test } from "./support/fixtures";
import { seedStorage } from "./support/storage";

async function openPreview(page, { measureCount = 4, title = "Riff" } = {}) {
  const score = { ...createLargeScore(measureCount), title };
  await seedStorage(page, (store) => store.dispatch(saveScore(score)));
  await page.goto(`/tabs/${score.id}/pdf`);
}

async function downloadPdf(page, buttonName) {
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  const download = await downloadEvent;
  const pdf = await PDFDocument.load(readFileSync(await download.path()));
  return { pdf, fileName: download.suggestedFilename() };
}

test("the PDF has the chosen tracks on the chosen paper", async ({ page }) => {
  await openPreview(page);
  await page.getByRole("button", { name: "Options" }).click();
  await page.getByRole("button", { name: "A4", exact: true }).click();
  await page.getByRole("switch", { name: "Drums" }).click();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("img", { name: "Page 1 of 3" })).toContainText("Lead guitar");

  const { pdf, fileName } = await downloadPdf(page, "Export 3 pages");

  expect(fileName).toBe("Riff.pdf");
  expect(pdf.getPages().map((pdfPage) => Math.round(pdfPage.getWidth()))).toEqual([595, 595, 595]);
});

test("an unprintable character is named before the export", async ({ page }) => {
  const title = "Кино / <A&B> F♯ 🎸";
  await openPreview(page, { title });
  await page.getByRole("button", { name: "Export 4 pages" }).click();
  await expect(page.getByText("fonts don't have 🎸,")).toBeVisible();

  const { pdf } = await downloadPdf(page, "Export anyway");

  expect(pdf.getTitle()).toBe(title);
});

test("the preview of a long score mounts only a few pages", async ({ page }) => {
  await openPreview(page, { measureCount: 200 });
  const pages = page.getByRole("img", { name: /^Page \d+ of/ });
  await expect(pages.nth(1)).toBeAttached();
  expect(await pages.count()).toBeLessThanOrEqual(5);
});
