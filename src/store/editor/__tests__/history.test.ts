import { openEditor } from "@test/editorDriver";
import { scoreArbitrary } from "@test/scoreArbitrary";
import fc from "fast-check";
import { COMMANDS_BY_ACTION } from "@/lib/editor/actions";
import { createClip, pasteClip, removeClipSource } from "@/lib/editor/clipboard";
import { moveCursor } from "@/lib/editor/cursor";
import { chooseString, enterDrum, enterFret } from "@/lib/editor/entry";
import { setChordName } from "@/lib/editor/marks";
import {
  appendTrack,
  deleteTargetMeasures,
  removeTrack,
  reorderTrack,
} from "@/lib/editor/structure";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { decodeScore, encodeScore } from "@/lib/score/codec";
import {
  findTimeSignatureRange,
  setTempo,
  setTimeSignature,
  updateBar,
} from "@/lib/score/edits/measures";
import { EditRejectedError } from "@/lib/score/edits/rejection";
import { retuneTrack } from "@/lib/score/edits/retune";
import { transposeScore } from "@/lib/score/edits/transpose";
import { getTrackInstrument } from "@/lib/score/pitches";
import { parseScore } from "@/lib/score/schema";
import { TRACK_INSTRUMENTS } from "@/lib/score/types";
import { setOpenScore } from "../editorSlice";

jest.useFakeTimers();

const pickItem = (items, choice) => items[choice % items.length];

/** Each takes a random natural number, from which it derives its arguments. */
const PARAMETERISED_COMMANDS = [
  (choice, session) => enterFret(session, choice % 27),
  (choice, session) => enterDrum(session, 35 + (choice % 47)),
  (choice, session) => chooseString(session, 1 + (choice % 7)),
  (choice, session) => moveCursor(session, { measureIndex: choice % 5, beatIndex: choice % 7 }),
  (choice, session) => setChordName(session, pickItem(["Am", " "], choice)),
  (_choice, session) => deleteTargetMeasures(session),
  (_choice, session) => removeClipSource(session),
  (choice, session) => removeTrack(session, choice % session.score.tracks.length),
  (choice, session) => reorderTrack(session, choice % session.score.tracks.length, 0),
  (choice, session, tunings) =>
    appendTrack(session, { name: "New", instrument: pickItem(TRACK_INSTRUMENTS, choice) }, tunings),
  (choice, { score }, tunings) => transposeScore(score, (choice % 25) - 12, tunings),
  (choice, { score, cursor }) => ({ score: setTempo(score, cursor.measureIndex, choice) }),
  (choice, { score, cursor }) => {
    const fields = pickItem([{ repeatCount: 2 }, { endings: [1] }, { pickup: true }], choice);
    return { score: updateBar(score, cursor.measureIndex, fields) };
  },
  (choice, { score, cursor }) => {
    const range = findTimeSignatureRange(score, cursor.measureIndex);
    return { score: setTimeSignature(score, range, pickItem(["1/8", "3/4", "12/8"], choice)) };
  },
  (choice, { score, cursor }, tunings) => {
    if (score.tracks[cursor.trackIndex].instrument === "drums") return {};
    const mode = choice % 3 === 0 ? "keepFrets" : "keepPitches";
    const change = { tuning: pickItem(tunings, choice), mode };
    return retuneTrack(score, cursor.trackIndex, change, tunings);
  },
  (choice, session, tunings) => {
    const trackIndex = choice % session.score.tracks.length;
    const anchor = { trackIndex, measureIndex: 0, voiceIndex: 0, beatIndex: 0 };
    const cursor = { ...anchor, beatIndex: choice % 5, string: 1 };
    const clip = createClip({ ...session, anchor, cursor }, tunings);
    const mode = choice % 7 < 3 ? "insert" : "replace";
    return clip ? pasteClip(session, { clip, mode }, tunings) : {};
  },
];

const stepArbitrary = fc.oneof(
  fc.constantFrom(...Object.keys(COMMANDS_BY_ACTION)).map((action) => ({ action })),
  fc.record({ commandIndex: fc.nat(PARAMETERISED_COMMANDS.length - 1), choice: fc.nat(500) }),
);

function runStep(editor, { action, commandIndex, choice }) {
  try {
    if (action) editor.pressKeys(action);
    else
      editor.runCommand((...context) => PARAMETERISED_COMMANDS[commandIndex](choice, ...context));
  } catch (error) {
    if (!(error instanceof EditRejectedError)) throw error;
  }
}

async function assertForAnyEdits(checkOutcome) {
  const editor = await openEditor();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" });
  const property = fc.property(scoreArbitrary, stepsArbitrary, (score, steps) => {
    editor.store.dispatch(setOpenScore(score));
    for (const step of steps) runStep(editor, step);
    checkOutcome(editor, score);
  });
  fc.assert(property, { seed: 6, numRuns: 80 });
}

const getMusic = (score) => ({ ...score, updatedAt: "" });

test("any run of edits leaves a valid score that can be stored", async () => {
  await assertForAnyEdits((editor) => {
    const { score } = editor.getSession();
    expect(decodeScore(encodeScore(parseScore(score)))).toEqual(score);
    for (const track of score.tracks.filter(({ instrument }) => instrument !== "drums")) {
      const { openPitches } = getTrackInstrument(score, track, BUILT_IN_TUNINGS);
      expect(openPitches).toHaveLength(track.stringCount);
    }
  });
});

test("any run of edits undoes to the start", async () => {
  await assertForAnyEdits((editor, initialScore) => {
    while (editor.getSession().undoSteps.length > 0) editor.pressKeys("undo");
    expect(getMusic(editor.getSession().score)).toEqual(getMusic(initialScore));
  });
});

test("any run of undone edits redoes to the end", async () => {
  await assertForAnyEdits((editor) => {
    const finalScore = editor.getSession().score;
    while (editor.getSession().undoSteps.length > 0) editor.pressKeys("undo");
    while (editor.getSession().redoSteps.length > 0) editor.pressKeys("redo");
    expect(getMusic(editor.getSession().score)).toEqual(getMusic(finalScore));
  });
});

test("moving the cursor is neither an edit nor an undo step", async () => {
  const editor = await openEditor();
  editor.pressKeys("moveUp", "moveLeft", "shorter");
  expect(editor.getSession()).toMatchObject({ hasUnsavedEdits: false, undoSteps: [] });
});

test("undo returns the cursor to the edit", async () => {
  const editor = await openEditor();
  editor.pressKeys(3, "moveRight", 5, "moveLeft", "undo");
  expect(editor.getSession().cursor.beatIndex).toBe(1);
});
