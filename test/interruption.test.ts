// Closing the app keeps exactly the storage transactions that had committed. The tests record the
// storage at every moment of a session, then start the app on 100 of those snapshots.
import fc from "fast-check";
import { createRange } from "@/lib/common/math";
import { getPitchName } from "@/lib/instrument/pitch";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createJob } from "@/lib/jobs/job";
import { createBackupFile } from "@/store/backup/createBackupFile";
import { importBackup } from "@/store/backup/importBackup";
import { createAppStore } from "@/store/createAppStore";
import { saveOpenScore } from "@/store/editor/autosave";
import { applyCommand } from "@/store/editor/commands";
import { openScore } from "@/store/editor/openScore";
import { createScoreFile } from "@/store/files/createScoreFile";
import { importScoreFile } from "@/store/files/importScoreFile";
import { loadLibrary, readScore, saveScore } from "@/store/library/thunks";
import { selectTunings } from "@/store/tunings/selectors";
import { addCustomTuning } from "@/store/tunings/tuningsSlice";
import { createTestServices } from "./createTestServices";
import { createMemoryStorage } from "./memoryStorage";
import { buildScore } from "./scoreBuilders";

const STEP_COUNT = 24;
const TRACK_NAMES = { guitar: "Guitar", bass: "Bass", drums: "Drums" };
const editedScore = buildScore();

/** Creates another device's store, with a score in a custom tuning for each of `lowestPitches`. */
async function createSourceStore(lowestPitches) {
  const store = await createAppStore(createTestServices());
  for (const pitch of lowestPitches) {
    const strings = [getPitchName(pitch, "sharps"), ...STANDARD_TUNING.strings];
    store.dispatch(
      addCustomTuning({ id: `tuning-${pitch}`, name: `Tuning ${pitch}`, builtIn: false, strings }),
    );
    const score = buildScore(undefined, { id: `score-${pitch}`, tuningId: `tuning-${pitch}` });
    score.tracks[0].stringCount = strings.length;
    await store.dispatch(saveScore(score));
  }
  return store;
}

async function recordSession() {
  const services = createTestServices();
  const { dispatch } = await createAppStore(services);
  await dispatch(saveScore(editedScore));
  await dispatch(openScore(editedScore.id, new AbortController().signal));

  const snapshots = [];
  const confirmed = { tempo: editedScore.tempo, scoreCount: 1 };
  services.storage.beforeWrite = async () => {
    snapshots.push({
      rows: Object.fromEntries(services.storage.rows),
      confirmed: { ...confirmed },
    });
  };
  const pickFile = (file) => Object.assign(services.files, { nextPickedFile: file }).pickFile();

  const packagePitches = createRange(12, 11 + STEP_COUNT);
  const packageStore = await createSourceStore(packagePitches);
  for (const pitch of packagePitches) {
    dispatch(applyCommand(({ score }) => ({ score: { ...score, tempo: score.tempo + 1 } })));
    await dispatch(saveOpenScore());
    confirmed.tempo++;

    const file = await packageStore.dispatch(
      createScoreFile(`score-${pitch}`, "package", createJob()),
    );
    await dispatch(importScoreFile(await pickFile(file), TRACK_NAMES, createJob()));
    confirmed.scoreCount++;
  }

  const backupStore = await createSourceStore(createRange(41, 40 + STEP_COUNT));
  const backupFile = await backupStore.dispatch(createBackupFile("Backup", createJob()));
  await dispatch(importBackup(await pickFile(backupFile), String, createJob()));
  return snapshots;
}

async function restartFromSnapshot({ rows, confirmed }) {
  const { dispatch, getState } = await createAppStore(
    createTestServices({ storage: createMemoryStorage(rows) }),
  );
  await dispatch(loadLibrary());
  const scoreIds = Object.keys(getState().library.entriesById);
  const scores = await Promise.all(scoreIds.map((scoreId) => dispatch(readScore(scoreId))));
  return { state: getState(), scores, confirmed };
}

let restarts;

beforeAll(async () => {
  const snapshotSets = fc.subarray(await recordSession(), { minLength: 100, maxLength: 100 });
  const [snapshots] = fc.sample(snapshotSets, { numRuns: 1, seed: 13 });
  restarts = await Promise.all(snapshots.map(restartFromSnapshot));
});

test("no saved edit is lost", () => {
  for (const { scores, confirmed } of restarts) {
    expect(scores.find(({ id }) => id === editedScore.id).tempo).toBeGreaterThanOrEqual(
      confirmed.tempo,
    );
  }
});

test("no imported score is lost", () => {
  for (const { scores, confirmed } of restarts) {
    expect(scores.length).toBeGreaterThanOrEqual(confirmed.scoreCount);
  }
});

test("every listed score has its body and its tuning", () => {
  for (const { state, scores } of restarts) {
    const tuningIds = selectTunings(state).map(({ id }) => id);
    expect(scores.filter((score) => !tuningIds.includes(score?.tuningId))).toEqual([]);
  }
});

test("no record is damaged", () => {
  for (const { state } of restarts) {
    expect([state.storageStatus.loadStatus, state.library.unreadableCount]).toEqual(["loaded", 0]);
  }
});
