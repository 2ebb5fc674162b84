import { exportBytes, importContent, zipFiles } from "@test/formats/importHelpers";
import { buildMusicXml, buildNote, buildPosition } from "@test/formats/musicXmlBuilders";
import { scoreArbitrary } from "@test/scoreArbitrary";
import { buildScore } from "@test/scoreBuilders";
import fc from "fast-check";
import { createJob, JobCancelledError } from "@/lib/jobs/job";
import { UnreadableFileError } from "../errors";

const VALID_XML = buildMusicXml([{ measures: [buildNote("E4")] }]);

async function createOversizedZip() {
  const bytes = await zipFiles({ "score.xml": VALID_XML });
  const sizeOffset = bytes.indexOf("PK\x01\x02") + 24;
  bytes.writeUInt32LE(100 * 2 ** 20, sizeOffset);
  return bytes;
}

test.each([
  ["an empty file", "empty", () => ""],
  ["a PDF", "unknownFormat", () => "%PDF-1.7"],
  ["a zip of other files", "unknownFormat", () => zipFiles({ "notes.txt": "Am G" })],
  ["a web page", "notMusicXml", () => "<!DOCTYPE html><html><p>Sign in</html>"],
  ["Guitar Pro 5", "guitarPro", () => "\x18FICHIER GUITAR PRO v5.00"],
  ["Guitar Pro 6", "guitarPro", () => "BCFZ"],
  ["Guitar Pro 7", "guitarPro", () => zipFiles({ "Content/score.gpif": "<GPIF/>" })],
  ["MuseScore's own format", "otherEditor", () => zipFiles({ "Song.mscx": "<museScore/>" })],
  ["truncated MusicXML", "malformedXml", () => VALID_XML.replace("</score-partwise>", "")],
  [
    "a truncated zip",
    "malformedZip",
    async () => (await zipFiles({ "a.xml": VALID_XML })).subarray(0, 99),
  ],
  [
    "a fret that is no number",
    "invalidValue",
    () => buildMusicXml([{ measures: [buildNote("E4", 1, buildPosition(1, "five"))] }]),
  ],
  ["a score without measures", "noMusic", () => buildMusicXml([{ measures: [] }])],
  ["a backup", "isBackup", () => zipFiles({ "fretwren.json": '{"kind":"backup","version":1}' })],
  [
    "a package from a later release",
    "newerVersion",
    () => zipFiles({ "fretwren.json": '{"kind":"score","version":2}' }),
  ],
  ["5,001 measures", "tooManyMeasures", () => buildMusicXml([{ measures: Array(5001).fill("") }])],
  [
    "65 parts",
    "tooManyTracks",
    () => buildMusicXml(Array.from({ length: 65 }, () => ({ measures: [""] }))),
  ],
  [
    "a note of a million beats",
    "tooLong",
    () => buildMusicXml([{ measures: [buildNote("E4", 1e6)] }]),
  ],
  [
    "a package of 5,001 measures",
    "tooManyMeasures",
    () => exportBytes(buildScore(Array.from({ length: 5001 }, () => [])), "package"),
  ],
  [
    "a package whose tuning has fewer strings than its track",
    "malformedContent",
    () => exportBytes(buildScore(undefined, { tuningId: "bass" }), "package"),
  ],
  ["a 65 MB file", "fileTooLarge", () => Buffer.alloc(65 * 2 ** 20)],
  ["a zip that holds 100 MB", "unzippedTooLarge", createOversizedZip],
])("%s is refused as %s", async (_name, reason, createContent) => {
  await expect(importContent(await createContent())).rejects.toMatchObject({ reason });
});

test("a cancelled import rejects as cancelled, not as unreadable", async () => {
  const job = createJob({ signal: AbortSignal.abort() });
  await expect(importContent(await zipFiles({ "a.xml": VALID_XML }), job)).rejects.toThrow(
    JobCancelledError,
  );
});

describe("a damaged file gives a valid score or the clean refusal", () => {
  const scores = fc.sample(scoreArbitrary, { seed: 2, numRuns: 10 });
  const indexArbitrary = fc.noBias(fc.nat());

  async function expectCleanOutcomes(formatId, editArbitrary, applyEdits) {
    const files = await Promise.all(scores.map((score) => exportBytes(score, formatId)));
    const editsArbitrary = fc.array(fc.tuple(indexArbitrary, editArbitrary), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(
      fc.nat(files.length - 1),
      editsArbitrary,
      (fileIndex, edits) =>
        importContent(applyEdits(Buffer.from(files[fileIndex]), edits)).then(
          () => true,
          (error) => error instanceof UnreadableFileError || Promise.reject(error),
        ),
    );
    await fc.assert(property, { seed: 1, numRuns: 100, includeErrorInReport: true });
  }

  test.each(["musicxml", "midi", "package"])(
    "with changed bytes in a %s file",
    async (formatId) => {
      await expectCleanOutcomes(formatId, fc.nat(255), (bytes, edits) => {
        for (const [index, byte] of edits) bytes[index % bytes.length] = byte;
        return bytes;
      });
    },
  );

  test("with changed values in MusicXML", async () => {
    const valueArbitrary = fc.constantFrom(
      "",
      "0",
      "-1",
      "0.3",
      "7",
      "25",
      "200",
      "99999",
      "1e-320",
      "1e300",
      "__proto__",
    );
    await expectCleanOutcomes("musicxml", valueArbitrary, (bytes, edits) => {
      // The odd elements are the numbers.
      const pieces = bytes.toString().split(/(?<=[>"])(-?[\d.]+)(?=[<"])/);
      for (const [index, value] of edits)
        pieces[2 * (index % Math.floor(pieces.length / 2)) + 1] = value;
      return pieces.join("");
    });
  });

  test("with missing elements in MusicXML", async () => {
    await expectCleanOutcomes("musicxml", fc.boolean(), (bytes, edits) =>
      edits.reduce((xml, [index, removesAll]) => {
        const names = [...new Set(xml.match(/(?<=<\/)[\w-]+/g))];
        const name = names[index % names.length];
        return xml.replace(new RegExp(`<${name}[ >].*?</${name}>`, removesAll ? "gs" : "s"), "");
      }, bytes.toString()),
    );
  });
});
