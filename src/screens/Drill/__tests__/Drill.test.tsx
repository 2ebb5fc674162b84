import { createTestServices } from "@test/createTestServices";
import { renderApp } from "@test/renderApp";
import { renderPerformance } from "@test/renderPerformance";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createDrillExercise } from "@/lib/drills/createDrillExercise";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createSequence } from "@/lib/playback/sequence";
import { createAppStore } from "@/store/createAppStore";
import { setBuiltInSetup } from "@/store/drills/drillsSlice";
import { setRoundTripLatency } from "@/store/drills/latencySlice";

const SETUP = { kind: "timing", notesPerBeat: 1, tempo: 120, measureCount: 2 };
const LATENCY_SEC = 0.2;

async function pressStart(services) {
  const store = await createAppStore(services);
  store.dispatch(setBuiltInSetup(SETUP));
  store.dispatch(setRoundTripLatency(1000 * LATENCY_SEC));
  await store.flushState();
  await renderApp("drills/play/timing", services);
  const startButton = await screen.findByText("Start");
  await act(async () => fireEvent.press(startButton));
}

async function startDrill() {
  const services = createTestServices();
  await pressStart(services);
  await waitFor(() => expect(services.transport.getOriginTimeSec()).not.toBeNull());
  return services;
}

test("playing that arrives after the calibrated latency is on time", async () => {
  const { microphone, transport } = await startDrill();
  const originTimeSec = transport.getOriginTimeSec();
  const frames = renderPerformance(createDrillExercise(SETUP, STANDARD_TUNING), {
    delaySec: LATENCY_SEC,
  });

  await act(async () => {
    for (const frame of frames)
      microphone.emitFrame({ ...frame, timeSec: originTimeSec + frame.timeSec });
  });

  expect(screen.getByText("100%")).toBeOnTheScreen();
});

test("a run stops listening when other playback starts", async () => {
  const { microphone, transport } = await startDrill();

  await act(() => transport.startSequence(createSequence([], 1), { owner: "other" }));

  expect(microphone.activeCaptureCount).toBe(0);
});

test("a denied microphone is explained", async () => {
  const services = createTestServices();
  services.microphone.isGranted = false;

  await pressStart(services);

  expect(await screen.findByText("Open settings")).toBeOnTheScreen();
});
