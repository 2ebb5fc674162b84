import { openEditor } from "@test/editorDriver";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { setTimeSignatures } from "@/lib/score/edits/measures";
import { createClip, pasteClip, removeClipSource, wouldPasteOverMusic } from "../clipboard";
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

test("duplicating fills empty measures first, and then inserts measures", async () => {
  const editor = await openEditor(buildWholeNotes([3, null, 5]));
  editor.pressKeys("duplicate", "duplicate");
  expect(editor.getTab()).toEqual(["6:3", "6:3", "6:3", "6:5"]);
});

test("the duplicate is selected, ready to transpose", async () => {
  const editor = await openEditor();
  editor.pressKeys(3, "moveRight", 5, "duplicate", "transposeUp");
  expect(editor.getTab()).toEqual(["6:3 6:5", "6:4 6:6"]);
});

test.each([
  ["a note", buildBeat(1, [[6, 5]]), true],
  ["a chord name", buildBeat(1, [], { chordName: "Am" }), true],
  ["a rest", buildBeat(1), false],
])("pasting over %s is detected only if it is music", async (_name, beat, expected) => {
  const clip = copyTarget(await openEditor(buildWholeNotes([3])));
  const editor = await openEditor(buildScore([[beat]]));
  expect(wouldPasteOverMusic(editor.getSession(), clip)).toBe(expected);
});

test("duplicating does not overwrite a measure that has only a chord name", async () => {
  const measures = ["G", "Am"].map((chordName) => [buildBeat(1, [], { chordName })]);
  const editor = await openEditor(buildScore(measures));
  editor.pressKeys("duplicate");
  const [track] = editor.getSession().score.tracks;
  expect(track.measures.map(({ beats }) => beats[0].chordName)).toEqual(["G", "G", "Am"]);
});

describe("time signatures", () => {
  const listTimeSigs = (editor) =>
    editor.getSession().score.tracks[0].measures.map(({ timeSig }) => timeSig);

  test("duplicated measures keep theirs", async () => {
    const editor = await openEditor(setTimeSignatures(buildWholeNotes([3, null]), 1, ["2/4"]));
    editor.pressKeys("selectAll", "duplicate");
    expect(listTimeSigs(editor)).toEqual(["4/4", "2/4", "4/4", "2/4"]);
  });

  test("a measure pasted into an empty score keeps its own", async () => {
    const clip = copyTarget(await openEditor(buildScore(undefined, { timeSig: "12/8" })));
    const editor = await openEditor();
    pasteInto(editor, clip);
    expect(listTimeSigs(editor)).toEqual(["12/8"]);
  });

  test("pasting does not change that of another track's music", async () => {
    const clip = copyTarget(await openEditor(buildScore(undefined, { timeSig: "12/8" })));
    const editor = await openEditor(buildWholeNotes([3]));
    const fields = { name: "Guitar 2", instrument: "guitar" };
    editor.runCommand((session, tunings) => appendTrack(session, fields, tunings));
    pasteInto(editor, clip);
    expect(listTimeSigs(editor)).toEqual(["4/4"]);
  });
});
