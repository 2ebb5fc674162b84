import { openEditor } from "@test/editorDriver";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { createClip, pasteClip, removeClipSource, wouldPasteOverNotes } from "../clipboard";
import { appendTrack } from "../structure";

jest.useFakeTimers();

const buildWholeNotes = (frets, fields) =>
  buildScore(
    frets.map((fret) => (fret === null ? [] : [buildBeat(1, [[6, fret]])])),
    fields,
  );
const copyTarget = (editor) => createClip(editor.getSession(), BUILT_IN_TUNINGS);
const pasteInto = (editor, clip, mode = "replace") =>
  editor.runCommand((session, tunings) => pasteClip(session, { clip, mode }, tunings));

test("pasting into another tuning keeps the pitch", async () => {
  const clip = copyTarget(await openEditor(buildWholeNotes([3])));
  const editor = await openEditor(buildWholeNotes([null], { tuningId: "drop-d" }));
  pasteInto(editor, clip);
  expect(editor.getTab()).toEqual(["6:5"]);
});

test("pasting reports the notes that the target cannot play", async () => {
  const clip = copyTarget(await openEditor(buildWholeNotes([0], { tuningId: "drop-d" })));
  const editor = await openEditor();
  const result = pasteClip(editor.getSession(), { clip, mode: "replace" }, BUILT_IN_TUNINGS);
  expect(result.droppedNoteCount).toBe(1);
});

test("fretted notes cannot be pasted into drums", async () => {
  const editor = await openEditor(buildWholeNotes([3]));
  const clip = copyTarget(editor);
  const fields = { name: "Drums", instrument: "drums" };
  editor.runCommand((session, tunings) => appendTrack(session, fields, tunings));
  expect(() => pasteInto(editor, clip)).toThrow("drumMismatch");
});

test.each([
  ["replace", ["6:3", "6:3"]],
  ["insert", ["6:3", "6:3", "6:5"]],
])("pasting a measure over notes in mode %s", async (mode, expected) => {
  const editor = await openEditor(buildWholeNotes([3, 5]));
  const clip = copyTarget(editor);
  editor.pressKeys("nextMeasure");
  expect(wouldPasteOverNotes(editor.getSession(), clip)).toBe(true);
  pasteInto(editor, clip, mode);
  expect(editor.getTab()).toEqual(expected);
});

test("pasted beats flow over the bar line", async () => {
  const beats = [1, 2, 3].map((fret) => buildBeat(4, [[6, fret]]));
  const editor = await openEditor(buildScore([beats]));
  editor.pressKeys("selectRight");
  const clip = copyTarget(editor);
  editor.pressKeys("goToEnd");
  pasteInto(editor, clip);
  expect(editor.getTab()).toEqual(["6:1 6:2 6:3 6:1", "6:2"]);
});

test("cutting without a selection empties the cursor's measure", async () => {
  const editor = await openEditor(buildWholeNotes([3, 5]));
  editor.runCommand(removeClipSource);
  expect(editor.getTab()).toEqual(["", "6:5"]);
});

test("duplicating fills empty measures first, and then makes room", async () => {
  const editor = await openEditor(buildWholeNotes([3, null, 5]));
  editor.pressKeys("duplicate", "duplicate");
  expect(editor.getTab()).toEqual(["6:3", "6:3", "6:3", "6:5"]);
});

test("the duplicate is selected, ready to transpose", async () => {
  const editor = await openEditor();
  editor.pressKeys(3, "moveRight", 5, "duplicate", "transposeUp");
  expect(editor.getTab()).toEqual(["6:3 6:5", "6:4 6:6"]);
});
