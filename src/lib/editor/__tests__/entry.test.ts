import { openEditor } from "@test/editorDriver";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { isMeasureOverfull } from "@/lib/score/time";
import { insertChordAtCursor } from "@/store/editor/insertChord";
import { chooseString, enterDrum } from "../entry";
import { appendTrack } from "../structure";

jest.useFakeTimers();

const E5 = {
  chordName: "E5",
  positions: [
    { string: 6, fret: 0 },
    { string: 5, fret: 2 },
  ],
};
const getFirstMeasure = (editor) => editor.getSession().score.tracks[0].measures[0];

describe("frets", () => {
  test.each([
    [[1, 2], "6:12"],
    [[2, 4], "6:24"],
    [[3, 5], "6:5"],
    [[1, "moveRight", 2], "6:1 6:2"],
  ])("keys %j write %s", async (keys, expected) => {
    const editor = await openEditor();
    editor.pressKeys(...keys);
    expect(editor.getTab()).toEqual([expected]);
  });

  test("a digit typed after the timeout replaces the fret", async () => {
    const editor = await openEditor();
    editor.pressKeys(1);
    jest.advanceTimersByTime(1600);
    editor.pressKeys(2);
    expect(editor.getTab()).toEqual(["6:2"]);
  });

  test("fret 25 is rejected", async () => {
    const editor = await openEditor();
    expect(() => editor.pressKeys(2, 5)).toThrow("fretOutOfRange");
  });

  test("a string beyond the track's count is rejected", async () => {
    const editor = await openEditor();
    expect(() => editor.pressKeys("moveDown")).toThrow("stringOutOfRange");
  });

  test("a two-digit fret is one undo step", async () => {
    const editor = await openEditor();
    editor.pressKeys(1, 2, "undo");
    expect(editor.getTab()).toEqual([""]);
  });
});

describe("advancing", () => {
  test("a string key starts the next beat only after a note is written", async () => {
    const editor = await openEditor();
    editor.runCommand((session) => chooseString(session, 5));
    editor.pressKeys(3);
    editor.runCommand((session) => chooseString(session, 1));
    editor.runCommand((session) => chooseString(session, 2));
    editor.pressKeys(5);
    expect(editor.getTab()).toEqual(["5:3 2:5"]);
  });

  test("the up arrow stacks a chord", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "moveUp", 5);
    expect(editor.getTab()).toEqual(["6:3+5:5"]);
  });

  test("writing past the end adds a measure", async () => {
    const editor = await openEditor(buildScore([[buildBeat(1, [[6, 0]])]]));
    editor.pressKeys("moveRight", 3);
    expect(editor.getTab()).toEqual(["6:0", "6:3"]);
  });

  test("a rest follows the note just written", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "rest", "rest");
    expect(editor.getTab()).toEqual(["6:3 r r"]);
  });

  test("a rest after the note just written does not overwrite the next note", async () => {
    const editor = await openEditor(buildScore([[buildBeat(4, [[6, 3]]), buildBeat(4, [[6, 7]])]]));
    editor.pressKeys(5, "rest");
    expect(editor.getTab()).toEqual(["6:5 r 6:7"]);
  });

  test("a selection turns into rests", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "repeatBeat", "repeatBeat", "selectLeft", "rest");
    expect(editor.getTab()).toEqual(["6:3 r r"]);
  });

  test("repeating a beat never overwrites the next one", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "moveRight", 5, "moveLeft", "repeatBeat");
    expect(editor.getTab()).toEqual(["6:3 6:3 6:5"]);
  });

  test("inserting into a full measure overfills it", async () => {
    const editor = await openEditor(buildScore([[buildBeat(1, [[6, 0]])]]));
    editor.pressKeys("insertBeat");
    expect(isMeasureOverfull(getFirstMeasure(editor))).toBe(true);
  });
});

describe("erasing", () => {
  test("repeated erasing deletes a riff from its end", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "moveRight", 5, "moveRight", "moveUp", 7, "erase", "erase");
    expect(editor.getTab()).toEqual(["6:3"]);
  });

  test("a note in mid-measure becomes a rest", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "moveRight", 5, "moveLeft", "erase");
    expect(editor.getTab()).toEqual(["r 6:5"]);
  });

  test("a blank measure added by stepping past the end is removed", async () => {
    const editor = await openEditor(buildScore([[buildBeat(1, [[6, 0]])]]));
    editor.pressKeys("moveRight", "erase");
    expect(editor.getTab()).toEqual(["6:0"]);
  });

  test("a chord loses only the cursor's note", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "moveUp", 5, "erase");
    expect(editor.getTab()).toEqual(["6:3"]);
  });
});

describe("ties and marks", () => {
  test("changing a fret also changes the tied note", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "moveRight", "tie", "moveLeft", 5);
    expect(editor.getTab()).toEqual(["6:5 ~6:5"]);
  });

  test("erasing the origin of a tie unties the next note", async () => {
    const editor = await openEditor();
    editor.pressKeys(3, "moveRight", "tie", "moveLeft", "erase");
    expect(editor.getTab()).toEqual(["r 6:3"]);
  });

  test("erasing the origin of a tie into a first ending unties it", async () => {
    const measures = [[buildBeat(1, [[6, 3]])], [buildBeat(1, [[6, 3, { tieFromPrev: true }]])]];
    const editor = await openEditor(buildScore(measures, { bars: [{}, { endings: [1] }] }));
    editor.pressKeys("erase");
    expect(editor.getTab()).toEqual(["", "6:3"]);
  });

  test("changing a first ending's last fret does not change the tie into the second", async () => {
    const positions = [
      [6, 3],
      [6, 5],
      [6, 3, { tieFromPrev: true }],
    ];
    const measures = positions.map((position) => [buildBeat(1, [position])]);
    const bars = [{}, { endings: [1], repeatCount: 2 }, { endings: [2] }];
    const editor = await openEditor(buildScore(measures, { bars }));
    editor.pressKeys("nextMeasure", 7);
    expect(editor.getTab()).toEqual(["6:3", "6:7", "~6:3"]);
  });

  test("moving a note to another string keeps its pitch and its tie", async () => {
    const editor = await openEditor();
    editor.pressKeys(7, "moveRight", "tie", "shiftUp");
    expect(editor.getTab()).toEqual(["5:2 ~5:2"]);
  });

  test("a selection moves to other strings together", async () => {
    const editor = await openEditor();
    editor.pressKeys(5, "moveUp", 7, "repeatBeat", "selectMeasure", "shiftUp");
    expect(editor.getTab()).toEqual(["5:0+4:2 5:0+4:2"]);
  });

  test("a note cannot move to a string that lacks its pitch", async () => {
    const editor = await openEditor();
    expect(() => editor.pressKeys(3, "shiftUp")).toThrow("pitchNotOnString");
  });

  test("a bend and a hammer-on combine", async () => {
    const editor = await openEditor();
    editor.pressKeys(7, "bend", "hammer");
    const [note] = getFirstMeasure(editor).beats[0].notes;
    expect(note).toMatchObject({ technique: "hammer", bendSemitones: 2 });
  });

  test("a mark applies to the whole selection", async () => {
    const editor = await openEditor();
    editor.pressKeys(0, "repeatBeat", "repeatBeat", "selectLeft", "palmMute");
    const flags = getFirstMeasure(editor).beats.map((beat) => beat.notes[0].palmMute);
    expect(flags).toEqual([undefined, true, true]);
  });
});

describe("chords and drums", () => {
  test("chords from the finder follow each other with their names", async () => {
    const editor = await openEditor();
    editor.store.dispatch(insertChordAtCursor(E5));
    editor.store.dispatch(insertChordAtCursor(E5));
    expect(editor.getTab()).toEqual(["6:0+5:2 6:0+5:2"]);
    expect(getFirstMeasure(editor).beats[1].chordName).toBe("E5");
  });

  test("a chord with more strings than the track is refused whole", async () => {
    const editor = await openEditor();
    const positions = [...E5.positions, { string: 7, fret: 0 }];
    expect(editor.store.dispatch(insertChordAtCursor({ ...E5, positions }))).toBe(false);
    expect(editor.getTab()).toEqual([""]);
  });

  test("a drum pad toggles its drum in the beat", async () => {
    const editor = await openEditor();
    const fields = { name: "Drums", instrument: "drums" };
    editor.runCommand((session, tunings) => appendTrack(session, fields, tunings));
    for (const pitch of [36, 38, 42, 38]) editor.runCommand((session) => enterDrum(session, pitch));
    expect(editor.getTab(1)).toEqual(["36+42"]);
  });
});
