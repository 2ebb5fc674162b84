import { renderApp } from "@test/renderApp";
import { renderPlucks, splitIntoFrames } from "@test/syntheticAudio";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

async function openTuner() {
  const services = await renderApp("tuner");
  await waitFor(() => expect(services.microphone.activeCaptureCount).toBe(1));
  return services;
}

test("a string that holds in tune is ticked", async () => {
  const { microphone } = await openTuner();
  const samples = renderPlucks([{ timeSec: 0.2, pitches: [45] }], { durationSec: 1.1 });

  act(() => splitIntoFrames(samples).forEach((frame) => microphone.emitFrame(frame)));

  expect(screen.getByRole("button", { name: "String 5, A2, tuned" })).toBeOnTheScreen();
});

test("listening resumes on request after a call has interrupted it", async () => {
  const { audioSession, microphone } = await openTuner();

  act(() => audioSession.emitInterruption());
  expect(microphone.activeCaptureCount).toBe(0);
  fireEvent.press(screen.getByText("Try again"));

  expect(await screen.findByText("Play a string")).toBeOnTheScreen();
});

test("a preloaded tuner does not ask for the microphone", async () => {
  const { microphone } = await renderApp("tabs");
  const requestPermission = jest.spyOn(microphone, "requestPermission");

  await screen.findByText("Play a string", { includeHiddenElements: true }, { timeout: 50_000 });

  expect(requestPermission).not.toHaveBeenCalled();
});
