import { createTestServices } from "@test/createTestServices";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { getNotePitch, getTrackInstrument } from "@/lib/score/pitches";
import { createAppStore } from "@/store/createAppStore";
import { applyCommand } from "@/store/editor/commands";
import { setOpenScore } from "@/store/editor/editorSlice";
import { readScore, saveScore } from "@/store/library/thunks";
import { updateSettings } from "@/store/settings/settingsSlice";
import { selectTunerTuning, selectTunings } from "../selectors";
import { deleteCustomTuning, listScoresInTuning } from "../thunks";
import { addCustomTuning, setTunerTuning, tuningsKind, updateCustomTuning } from "../tuningsSlice";

const LOW_C_TUNING = {
  id: "low-c",
  name: "Low C",
  builtIn: false,
  strings: ["C2", "A2", "D3", "G3", "B3", "E4"],
};

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  store = await createAppStore(services);
  store.dispatch(addCustomTuning(LOW_C_TUNING));
});

afterEach(async () => {
  services.storage.beforeWrite = async () => {};
  await store.flushState();
});

async function saveLowCScore(fret) {
  const score = buildScore([[buildBeat(4, [[6, fret]])]], { tuningId: LOW_C_TUNING.id });
  await store.dispatch(saveScore(score));
  return score.id;
}

async function readFirstNote(scoreId) {
  const score = await store.dispatch(readScore(scoreId));
  const [track] = score.tracks;
  const [note] = track.measures[0].beats[0].notes;
  const instrument = getTrackInstrument(score, track, selectTunings(store.getState()));
  return { tuningId: score.tuningId, fret: note.fret, pitch: getNotePitch(note, instrument) };
}

const setOpenScoreTuning = (tuningId) =>
  store.dispatch(applyCommand(({ score }) => ({ score: { ...score, tuningId } })));

describe("deleting a tuning", () => {
  test("its scores are refretted for the default tuning at the same pitches", async () => {
    store.dispatch(updateSettings({ defaultTuningId: "drop-d" }));
    const scoreId = await saveLowCScore(5);
    await store.dispatch(deleteCustomTuning("low-c"));
    expect(await readFirstNote(scoreId)).toEqual({ tuningId: "drop-d", fret: 3, pitch: 41 });
  });

  test("a track with a note below the default tuning keeps its strings", async () => {
    const scoreId = await saveLowCScore(0);
    await store.dispatch(deleteCustomTuning("low-c"));
    expect(await readFirstNote(scoreId)).toEqual({ tuningId: "standard", fret: 0, pitch: 36 });
  });

  test("standard tuning replaces it as the default", async () => {
    store.dispatch(updateSettings({ defaultTuningId: "low-c" }));
    await store.dispatch(deleteCustomTuning("low-c"));
    expect(store.getState().settings.defaultTuningId).toBe("standard");
  });

  test("a built-in tuning is refused", async () => {
    await expect(store.dispatch(deleteCustomTuning("drop-d"))).rejects.toThrow("not a custom");
  });

  test("the tuning stays when one of its scores cannot be saved", async () => {
    await saveLowCScore(5);
    services.storage.beforeWrite = () => Promise.reject(new Error("Disk full"));
    await expect(store.dispatch(deleteCustomTuning("low-c"))).rejects.toThrow("failed to save");
    expect(store.getState().tunings.customTunings).toEqual([LOW_C_TUNING]);
  });

  test("Undo cannot return the open score to it", async () => {
    store.dispatch(setOpenScore(buildScore(undefined, { tuningId: "low-c" })));
    setOpenScoreTuning("standard");
    await store.dispatch(deleteCustomTuning("low-c"));
    expect(store.getState().editor.undoSteps).toEqual([]);
  });
});

test("Undo cannot return the open score to a tuning whose strings were edited", () => {
  store.dispatch(setOpenScore(buildScore(undefined, { tuningId: "low-c" })));
  setOpenScoreTuning("standard");
  store.dispatch(updateCustomTuning({ ...LOW_C_TUNING, strings: ["C2", "A2", "D3", "G3"] }));
  expect(store.getState().editor.undoSteps).toEqual([]);
});

test("renaming the open score's tuning keeps its undo history", () => {
  store.dispatch(setOpenScore(buildScore(undefined, { tuningId: "low-c" })));
  store.dispatch(applyCommand(({ score }) => ({ score: { ...score, tempo: 90 } })));
  store.dispatch(updateCustomTuning({ ...LOW_C_TUNING, name: "Dropped C" }));
  expect(store.getState().editor.undoSteps).toHaveLength(1);
});

test("an unsaved switch to a tuning counts as using it", async () => {
  store.dispatch(setOpenScore(buildScore()));
  setOpenScoreTuning("low-c");
  expect(await store.dispatch(listScoresInTuning("low-c"))).toMatchObject([{ title: "Riff" }]);
});

test("the tuner's tuning survives a restart", async () => {
  store.dispatch(setTunerTuning("low-c"));
  await store.flushState();
  const restartedStore = await createAppStore(createTestServices({ storage: services.storage }));
  expect(selectTunerTuning(restartedStore.getState())).toEqual(LOW_C_TUNING);
});

test("the tuner follows a newly chosen default tuning", () => {
  store.dispatch(setTunerTuning("low-c"));
  store.dispatch(updateSettings({ defaultTuningId: "dadgad" }));
  expect(selectTunerTuning(store.getState()).id).toBe("dadgad");
});

describe("merging a backup", () => {
  const current = { customTunings: [LOW_C_TUNING], tunerTuningId: null };
  const incoming = { ...current, customTunings: [{ ...LOW_C_TUNING, id: "other", name: "low c" }] };

  test("another tuning with a taken name is numbered", () => {
    const { customTunings } = tuningsKind.mergeState(current, incoming);
    expect(customTunings.map((tuning) => tuning.name)).toEqual(["Low C", "low c (2)"]);
  });

  test("merging twice equals merging once", () => {
    const merged = tuningsKind.mergeState(current, incoming);
    expect(tuningsKind.mergeState(merged, incoming)).toEqual(merged);
  });
});
