import { createTestServices } from "@test/createTestServices";
import { findBestRecord, listComparableRecords } from "@/lib/drills/records";
import { DEFAULT_SETUPS } from "@/lib/drills/setup";
import { createAppStore } from "@/store/createAppStore";
import { deleteCustomDrill, saveCustomDrill } from "../drillsSlice";
import { saveDrillResult } from "../saveDrillResult";
import { selectBuiltInSetup, selectWeakestPracticeDrill } from "../selectors";

const CUSTOM_DRILL = { id: "mine", name: "Mine", setup: DEFAULT_SETUPS.timing };
const buildResult = (percent) => ({ percent, marks: [{ kind: "hit" }] });

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  store = await createAppStore(services);
});

afterEach(() => store.flushState());

function playDrill(drillId, percent, setupFields = {}) {
  store.dispatch(
    saveDrillResult(drillId, { ...DEFAULT_SETUPS[drillId], ...setupFields }, buildResult(percent)),
  );
}

const getRecords = () => store.getState().drills.records;

it.each([
  [85, 65],
  [84, 60],
])("a picking score of %i at 60 BPM sets the tempo to %i", (percent, tempo) => {
  playDrill("picking", percent, { tempo: 60 });
  expect(selectBuiltInSetup(store.getState(), "picking").tempo).toBe(tempo);
});

it("the best result is the fastest pass", () => {
  playDrill("picking", 100, { tempo: 60 });
  playDrill("picking", 88, { tempo: 80 });
  playDrill("picking", 40, { tempo: 120 });
  expect(findBestRecord(getRecords()).setup.tempo).toBe(80);
});

it("changes are compared only between the same chords, in either order", () => {
  playDrill("changes", 10, { chordNames: ["Am", "Em"] });
  playDrill("changes", 20, { chordNames: ["C", "G"] });
  expect(listComparableRecords(getRecords(), "changes", DEFAULT_SETUPS.changes)).toMatchObject([
    { percent: 10 },
  ]);
});

it("a silent run is not recorded", () => {
  const result = { percent: 0, marks: [{ kind: "missed", isSilent: true }] };
  store.dispatch(saveDrillResult("timing", DEFAULT_SETUPS.timing, result));
  expect(getRecords()).toEqual([]);
});

it("the weakest drill is the one with the lowest recent scores", () => {
  playDrill("changes", 70);
  playDrill("strumming", 30);
  playDrill("strumming", 50);
  expect(selectWeakestPracticeDrill(store.getState())).toEqual({
    drillId: "strumming",
    percent: 40,
  });
});

it("an unplayed drill is weaker than a passed one", () => {
  playDrill("changes", 90);
  expect(selectWeakestPracticeDrill(store.getState())).toEqual({
    drillId: "picking",
    percent: null,
  });
});

it("deleting a custom drill deletes only its own history", () => {
  playDrill("timing", 50);
  store.dispatch(saveCustomDrill(CUSTOM_DRILL));
  store.dispatch(saveDrillResult("mine", CUSTOM_DRILL.setup, buildResult(90)));
  store.dispatch(deleteCustomDrill("mine"));
  expect(getRecords()).toMatchObject([{ drillId: "timing" }]);
});

it("results and custom drills survive a restart", async () => {
  playDrill("strumming", 75);
  store.dispatch(saveCustomDrill(CUSTOM_DRILL));
  await store.flushState();
  const restartedStore = await createAppStore(services);
  expect(restartedStore.getState().drills).toMatchObject({
    records: [{ percent: 75 }],
    customDrills: [CUSTOM_DRILL],
  });
});
