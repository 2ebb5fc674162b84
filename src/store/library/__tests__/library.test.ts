import { formatTrack, openEditor } from "@test/editorDriver";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { createAppStore } from "@/store/createAppStore";
import { closeScore, openScore } from "@/store/editor/openScore";
import { addEmptyScore, duplicateScore, renameScore } from "../scoreActions";
import { loadLibrary, readScore } from "../thunks";

jest.useFakeTimers();

const NAMES = { title: "Untitled", guitar: "Guitar", bass: "Bass" };

async function restartApp({ services }) {
  const store = await createAppStore(services);
  await store.dispatch(loadLibrary());
  return store;
}

const listTitles = (store) =>
  Object.values(store.getState().library.entriesById)
    .map((entry) => entry.title)
    .sort();

async function readStoredTab(editor, scoreId) {
  await jest.advanceTimersByTimeAsync(0);
  const score = await (await restartApp(editor)).dispatch(readScore(scoreId));
  return formatTrack(score.tracks[0]);
}

test("closing a score saves its last edit", async () => {
  const editor = await openEditor();
  const scoreId = editor.getSession().score.id;
  editor.pressKeys(5);
  editor.store.dispatch(closeScore(scoreId));
  expect(await readStoredTab(editor, scoreId)).toEqual(["6:5"]);
});

test("opening another score saves the one that was open", async () => {
  const editor = await openEditor();
  const scoreId = editor.getSession().score.id;
  editor.pressKeys(5);
  await editor.store.dispatch(openScore(editor.store.dispatch(addEmptyScore(NAMES))));
  expect(await readStoredTab(editor, scoreId)).toEqual(["6:5"]);
});

test("an overfull measure is saved", async () => {
  const score = buildScore([[buildBeat(1, [[6, 0]])]]);
  const editor = await openEditor(score);
  editor.pressKeys("insertBeat", 3);
  editor.store.dispatch(closeScore(score.id));
  expect(await readStoredTab(editor, score.id)).toEqual(["6:3 6:0"]);
});

test("a second new score gets a numbered title", async () => {
  const editor = await openEditor();
  editor.store.dispatch(addEmptyScore(NAMES));
  editor.store.dispatch(addEmptyScore(NAMES));
  await jest.advanceTimersByTimeAsync(0);
  expect(listTitles(await restartApp(editor))).toEqual(["Riff", "Untitled", "Untitled 2"]);
});

test("a duplicate is stored beside its original", async () => {
  const score = buildScore();
  const editor = await openEditor(score);
  await editor.store.dispatch(duplicateScore(score.id, "Riff copy"));
  expect(listTitles(await restartApp(editor))).toEqual(["Riff", "Riff copy"]);
});

test("a renamed score is stored under its new title", async () => {
  const score = buildScore();
  const editor = await openEditor(score);
  await editor.store.dispatch(renameScore(score.id, "Blues"));
  expect(listTitles(await restartApp(editor))).toEqual(["Blues"]);
});

test("renaming a score that cannot be read leaves its record untouched", async () => {
  const score = buildScore();
  const { store, services } = await openEditor(score);
  store.dispatch(closeScore(score.id));
  services.storage.rows.set(`score-body:${score.id}`, "{truncated");
  await expect(store.dispatch(renameScore(score.id, "Blues"))).rejects.toThrow("JSON");
  expect(services.storage.rows.get(`score-body:${score.id}`)).toBe("{truncated");
});
