import { readFileSync } from "node:fs";
import { importContent } from "../test/formats/importHelpers";
import { buildBeat, buildScore } from "../test/scoreBuilders";
import { expect, test } from "./support/fixtures";
import { getButton, tapButtons } from "./support/interactions";
import { seedScores } from "./support/scores";

const TITLE = "Кино / <A&B> F♯";
const TRIPLET = { tuplet: { actual: 3, normal: 2 } };
const SCORE = buildScore(
  [
    [
      buildBeat(
        2,
        [
          [6, 0],
          [5, 0],
        ],
        { dotted: true, chordName: "D5" },
      ),
      buildBeat(4, [[4, 5]], TRIPLET),
      buildBeat(8, [[4, 7, { technique: "hammer" }]], TRIPLET),
    ],
    [buildBeat(2, [[4, 7, { tieFromPrev: true }]])],
  ],
  { title: TITLE, tempo: 87, tuningId: "drop-d" },
);

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

async function pickFile(page, buttonName, file) {
  const chooserEvent = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooserEvent).setFiles({ ...file, mimeType: "application/octet-stream" });
}

test("check 6: exported MusicXML imports with identical notes, tempo and tuning", async ({
  page,
}) => {
  await seedScores(page, [SCORE]);
  await page.goto("/tabs");
  await page.getByText(TITLE).click();
  await tapButtons(page, "More", "Export");
  const musicXmlFile = await downloadFile(page, "MusicXML");
  expect(musicXmlFile.name).toBe("Кино A&B F♯.musicxml");

  await tapButtons(page, "Back");
  await pickFile(page, "Import", musicXmlFile);
  await expect(getButton(page, "Play")).toBeVisible();
  expect(page.url()).not.toContain(SCORE.id);

  // The lossless package shows exactly what the imported copy holds.
  await tapButtons(page, "More", "Export");
  const { score, measures } = await importContent((await downloadFile(page, "Share file")).buffer);
  expect(score).toMatchObject({ title: TITLE, tempo: 87, tuningId: "drop-d" });
  expect(measures).toEqual(SCORE.tracks[0].measures);
});

test("a malformed file shows its cause and creates nothing", async ({ page }) => {
  const buffer = readFileSync("test/formats/sample.musicxml").subarray(0, 2000);
  await page.goto("/tabs");
  await pickFile(page, "Import", { name: "SONG.XML", buffer });
  await expect(page.getByRole("dialog", { name: "Couldn't read this file" })).toContainText(
    "cut short",
  );
  await tapButtons(page, "Close");
  await expect(page.getByText("No tabs yet")).toBeVisible();
});

test("a backup brings the library back after all data is deleted", async ({ page }) => {
  await seedScores(page, [SCORE]);
  await page.goto("/settings");
  const backupFile = await downloadFile(page, "Export backup");
  await tapButtons(page, "Delete all data");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Delete/ })
    .click();

  await pickFile(page, "Import backup", backupFile);
  await expect(page.getByRole("dialog", { name: "Backup imported" })).toContainText(
    "1 tab was added",
  );
  await page.goto("/tabs");
  await expect(page.getByText(TITLE)).toHaveCount(1);
});
