import { createTestServices } from "@test/createTestServices";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createLayer, DEFAULT_NECK_VIEW } from "@/lib/trainer/neckView";
import { createAppStore } from "@/store/createAppStore";
import { mergeStoredStates } from "@/store/persistence/actions";
import { addLayer, updateLayer } from "../neckViewSlice";
import { saveProgression } from "../progressionsSlice";
import { saveLatestAnswer } from "../saveLatestAnswer";
import { selectProgressions, selectWeakestDrill } from "../selectors";

const instrument = createInstrument(STANDARD_TUNING);

function answerPrompts(store, drillId, correctCount, promptCount = 20) {
  const prompt = { target: { string: 1, fret: 3 } };
  const answers = [];
  for (let index = 0; index < promptCount; index++) {
    answers.push({ isCorrect: index < correctCount, elapsedMs: 1000 + 100 * index });
    store.dispatch(saveLatestAnswer({ drillId, instrument }, { prompt, answers }));
  }
}

test("a finished drill is saved as a DrillResult that survives a restart", async () => {
  const services = createTestServices();
  const store = await createAppStore(services);
  answerPrompts(store, "find-note", 15);
  await store.flushState();

  const restartedStore = await createAppStore(services);

  expect(restartedStore.getState().trainerProgress.results).toEqual([
    {
      id: expect.any(String),
      mode: "notes",
      drillId: "find-note",
      prompts: 20,
      correct: 15,
      avgMs: 1950,
      at: expect.any(String),
    },
  ]);
});

test("an unfinished drill saves no result", async () => {
  const store = await createAppStore(createTestServices());
  answerPrompts(store, "find-note", 2, 3);

  expect(store.getState().trainerProgress.results).toEqual([]);
});

test("an unfinished drill keeps its position totals", async () => {
  const store = await createAppStore(createTestServices());
  answerPrompts(store, "find-note", 2, 3);

  const { totalsByKey } = store.getState().trainerProgress;

  expect(Object.values(totalsByKey)).toMatchObject([
    { answerCount: 3, correctCount: 2, totalMs: 3300 },
  ]);
});

test("the weakest drill is the least accurate one", async () => {
  const store = await createAppStore(createTestServices());
  answerPrompts(store, "find-note", 18);
  answerPrompts(store, "hear-note", 9);

  expect(selectWeakestDrill(store.getState())).toMatchObject({
    drillId: "hear-note",
    accuracy: 0.45,
  });
});

test("importing a device's own backup counts no answer twice", async () => {
  const store = await createAppStore(createTestServices());
  answerPrompts(store, "find-note", 15);
  const { results, totalsByKey } = store.getState().trainerProgress;

  store.dispatch(mergeStoredStates({ trainerProgress: { results, totalsByKey } }));

  expect(store.getState().trainerProgress).toMatchObject({ results, totalsByKey });
});

test("a fourth layer is refused", async () => {
  const store = await createAppStore(createTestServices());
  for (const id of ["second", "third", "fourth"]) store.dispatch(addLayer(createLayer(id, [])));

  expect(store.getState().neckView.layers.map(({ id }) => id)).toEqual([
    "default",
    "second",
    "third",
  ]);
});

test("a backup replaces the default layer of a fresh install", async () => {
  const store = await createAppStore(createTestServices());
  const layers = [{ ...DEFAULT_NECK_VIEW.layers[0], scaleId: "blues" }];

  store.dispatch(mergeStoredStates({ neckView: { ...DEFAULT_NECK_VIEW, layers } }));

  expect(store.getState().neckView.layers).toEqual(layers);
});

test("a backup leaves an edited layer as it is", async () => {
  const store = await createAppStore(createTestServices());
  store.dispatch(updateLayer({ id: "default", scaleId: "dorian" }));

  store.dispatch(mergeStoredStates({ neckView: DEFAULT_NECK_VIEW }));

  expect(store.getState().neckView.layers).toMatchObject([{ scaleId: "dorian" }]);
});

test("saving a progression again replaces it at the head of the list", async () => {
  const store = await createAppStore(createTestServices());
  const progression = {
    id: "own",
    name: "Verse",
    mode: "major",
    steps: [{ degree: "1P", chordSuffix: "", barCount: 1 }],
  };
  store.dispatch(saveProgression(progression));

  store.dispatch(saveProgression({ ...progression, name: "Chorus" }));

  const names = selectProgressions(store.getState()).map(({ name }) => name);
  expect(names.slice(0, 2)).toEqual(["Chorus", "Three-chord song"]);
});
