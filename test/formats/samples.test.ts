// The samples were written by release 1.0 and must open in every later one. Never regenerate them.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createJob } from "@/lib/jobs/job";
import { importBackup } from "@/store/backup/importBackup";
import { createAppStore } from "@/store/createAppStore";
import { readScore } from "@/store/library/thunks";
import { createTestServices } from "../createTestServices";
import { formatRhythm, importContent } from "./importHelpers";
import { SAMPLE_SCORE, SAMPLE_TUNING } from "./sampleScore";

const readSample = (fileName) => readFileSync(join(__dirname, fileName));

async function restoreSampleBackup() {
  const services = createTestServices();
  const store = await createAppStore(services);
  services.files.nextPickedFile = { name: "Backup", bytes: readSample("sample-backup.zip") };
  await store.dispatch(importBackup(await services.files.pickFile(), String, createJob()));
  return store;
}

test("the sample package opens whole", async () => {
  const { score, newTuning } = await importContent(readSample("sample.fretwren"));
  expect([score, newTuning]).toEqual([{ ...SAMPLE_SCORE, id: score.id }, SAMPLE_TUNING]);
});

test("the sample backup restores its score whole", async () => {
  const { dispatch } = await restoreSampleBackup();
  expect(await dispatch(readScore(SAMPLE_SCORE.id))).toEqual(SAMPLE_SCORE);
});

test("the sample backup restores its settings and tunings", async () => {
  const { getState } = await restoreSampleBackup();
  expect(getState()).toMatchObject({
    settings: { a4Hz: 432, defaultTuningId: SAMPLE_TUNING.id },
    tunings: { customTunings: [SAMPLE_TUNING] },
  });
});

test("the sample MusicXML opens", async () => {
  const { score, measures } = await importContent(readSample("sample.musicxml"));
  expect(score).toMatchObject({ title: "Café étude & coda", tempo: 92 });
  expect(measures.map(({ beats }) => formatRhythm(beats))).toEqual(["4 8 8 4", "~4 2"]);
});
