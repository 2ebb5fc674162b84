import { createTestServices } from "@test/createTestServices";
import { createSequence } from "@/lib/playback/sequence";
import { connectServices } from "@/store/connectServices";
import { createAppStore } from "@/store/createAppStore";
import { setEntitlement } from "@/store/pro/proSlice";
import { setLibraryOpen } from "../playbackSlice";
import { applyMetronomeSetup, startMetronome } from "../playThunks";
import { selectArrangement, selectIsMetronomeSilent } from "../selectors";
import { setMixVolume, updateMetronomeSetup } from "../setupSlice";
import { stopMetronome } from "../stopThunks";

let services;
let output;
let store;

beforeEach(async () => {
  services = createTestServices();
  output = services.transport.output;
  store = await createAppStore(services);
  connectServices(store, services);
});

function startWithSetup(changes = {}) {
  store.dispatch(updateMetronomeSetup(changes));
  return store.dispatch(startMetronome("Metronome"));
}

async function restartApp() {
  await store.flushState();
  store = await createAppStore(services);
}

const listAudibleSounds = () => [...new Set(output.getAudibleNotes().map(({ sound }) => sound))];
const getPlayableGrooveId = () => selectArrangement(store.getState()).grooveId;

test("the set-up survives a restart", async () => {
  store.dispatch(updateMetronomeSetup({ bpm: 73, subdivision: 3, grooveId: "rock" }));
  await restartApp();
  expect(selectArrangement(store.getState())).toMatchObject({ bpm: 73, grooveId: "rock" });
});

test("a start applies the mix", async () => {
  store.dispatch(setMixVolume({ bus: "drums", percent: 50 }));
  await startWithSetup();
  expect(output.busGains).toMatchObject({ click: 1, drums: 0.25 });
});

test.each([
  [null, true],
  ["funk", true],
  ["rock", false],
])(
  "with the click at volume 0 and grooveId %p, selectIsMetronomeSilent is %p",
  (grooveId, expected) => {
    store.dispatch(setMixVolume({ bus: "click", percent: 0 }));
    store.dispatch(updateMetronomeSetup({ grooveId }));
    expect(selectIsMetronomeSilent(store.getState())).toBe(expected);
  },
);

test("a tempo change during play neither drops nor doubles a click", async () => {
  await startWithSetup();
  output.advanceClock(0.8);

  store.dispatch(updateMetronomeSetup({ bpm: 60 }));
  await store.dispatch(applyMetronomeSetup());

  const originTimeSec = services.transport.getOriginTimeSec();
  const expectedTimes = [0, 0.5, 1, 2].map((timeSec) => originTimeSec + timeSec);
  expect(output.getAudibleNotes().map(({ atTime }) => atTime)).toEqual(expectedTimes);
});

test("a change made while the sounds load is played", async () => {
  const start = startWithSetup();
  store.dispatch(updateMetronomeSetup({ grooveId: "rock" }));
  await start;
  expect(listAudibleSounds()).toContain("drums");
});

test("starting a score stops the metronome", async () => {
  await startWithSetup();
  await services.transport.startSequence(createSequence([], 5), { owner: "editor" });
  expect(store.getState().metronomePlayback.timeline).toBeNull();
});

test("a deleted progression leaves the drums playing alone", async () => {
  await startWithSetup({ grooveId: "rock", progressionId: "deleted" });
  expect(listAudibleSounds()).toEqual(["click", "drums"]);
});

describe("a call", () => {
  const CALL_TIME_SEC = 5;

  beforeEach(async () => {
    await startWithSetup({ ramp: { isEnabled: true, targetBpm: 200, stepBpm: 10, barCount: 1 } });
    output.advanceClock(CALL_TIME_SEC);
    services.audioSession.emitInterruption();
    output.advanceClock(60);
  });

  test("silences the metronome", () => {
    expect(output.getAudibleNotes().filter(({ atTime }) => atTime > CALL_TIME_SEC)).toEqual([]);
  });

  test("keeps the bar and the ramp's tempo for the next start", async () => {
    await startWithSetup();
    const [firstBeat] = store.getState().metronomePlayback.timeline.sections;
    expect(firstBeat).toMatchObject({ barIndex: 2, beatIndex: 0, bpm: 140 });
  });

  test("leaves nothing to resume once a score has started", async () => {
    await services.transport.startSequence(createSequence([], 5), { owner: "editor" });
    expect(store.getState().metronomePlayback.pausedBeat).toBeNull();
  });
});

describe("a Pro groove", () => {
  async function startInLibrary() {
    store.dispatch(setLibraryOpen(true));
    await startWithSetup({ grooveId: "funk" });
    store.dispatch(setLibraryOpen(false));
  }

  test("does not start outside the library", async () => {
    await startWithSetup({ grooveId: "funk", progressionId: "three-chord" });
    expect(listAudibleSounds()).toEqual(["click"]);
  });

  test("plays on after the library closes", async () => {
    await startInLibrary();
    expect(getPlayableGrooveId()).toBe("funk");
  });

  test("locks again once it stops outside the library", async () => {
    await startInLibrary();
    store.dispatch(stopMetronome());
    expect(getPlayableGrooveId()).toBeNull();
  });

  test("is locked after a restart", async () => {
    await startInLibrary();
    await restartApp();
    expect(getPlayableGrooveId()).toBeNull();
  });

  test("starts anywhere once Pro is unlocked", async () => {
    store.dispatch(setEntitlement("purchase-1"));
    await startWithSetup({ grooveId: "funk" });
    expect(listAudibleSounds()).toContain("drums");
  });
});
