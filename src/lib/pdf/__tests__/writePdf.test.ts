import { PDFDocument } from "@cantoo/pdf-lib";
import { buildScore } from "@test/scoreBuilders";
import { createJob, JobCancelledError } from "@/lib/jobs/job";
import { layOutScorePages, readFontFiles } from "../../../../bench/support/exportScorePdf";
import { createLargeScore } from "../../../../bench/support/largeScore";
import { writePdf } from "../write/writePdf";

const NON_LATIN_TITLE = "Кино / <A&B> F♯";

const writeScore = (score, overrides = {}, job = createJob()) =>
  writePdf(layOutScorePages(score, overrides), readFontFiles(), job);
const writeTitle = (title) => writeScore(buildScore(undefined, { title }));

// Every test here runs with the TextDecoder of a phone, which knows only UTF-8.
beforeAll(() => {
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(encoding = "utf-8") {
      if (encoding !== "utf-8") throw new RangeError(`Unknown encoding: ${encoding}`);
      super(encoding);
    }
  };
});

test("the file has the pages of the layout", async () => {
  const score = createLargeScore(20);
  const pdf = await PDFDocument.load((await writeScore(score)).bytes);
  expect(pdf.getPageCount()).toBe(layOutScorePages(score).pages.length);
});

test.each([
  ["a4", [595, 842]],
  ["letter", [612, 792]],
])("%s pages measure %j points", async (paperSize, expectedSize) => {
  const { bytes } = await writeScore(buildScore(), { paperSize });
  const { width, height } = (await PDFDocument.load(bytes)).getPage(0).getSize();
  expect([width, height].map(Math.round)).toEqual(expectedSize);
});

test("the document's title is the score's", async () => {
  const pdf = await PDFDocument.load((await writeTitle(NON_LATIN_TITLE)).bytes);
  expect(pdf.getTitle()).toBe(NON_LATIN_TITLE);
});

test.each([NON_LATIN_TITLE, "Ωμέγα Việt Cafe\u0301", "夜に駆ける 月亮 노래"])(
  "%s is printed in full",
  async (title) => {
    expect((await writeTitle(title)).missingCharacters).toEqual([]);
  },
);

test("characters that no font has are reported", async () => {
  expect((await writeTitle("Riff 🎸 שש")).missingCharacters).toEqual(["🎸", "ש"]);
});

test("a cancelled export gives no file", async () => {
  const job = createJob({ signal: AbortSignal.abort() });
  await expect(writeScore(buildScore(), {}, job)).rejects.toThrow(JobCancelledError);
});
