import { renderApp } from "@test/renderApp";
import { createSilence, splitIntoFrames } from "@test/syntheticAudio";
import { act, fireEvent, screen } from "@testing-library/react-native";

/** Low, so that five minutes take few frames. */
const SAMPLE_RATE = 1000;

async function recordSilence(durationSec) {
  const services = await renderApp("transcribe");
  // Transcription never finishes, so that its progress view stays on screen.
  services.audioFiles.decodeFile = () => new Promise(() => {});
  fireEvent.press(await screen.findByText("Record"));
  await screen.findByText("Recording");
  const frames = splitIntoFrames(
    createSilence({ durationSec, sampleRate: SAMPLE_RATE }),
    SAMPLE_RATE,
  );
  await act(async () => frames.forEach((frame) => services.microphone.emitFrame(frame)));
  return services;
}

test("a call ends the recording and keeps the take", async () => {
  const { audioSession } = await recordSilence(10);

  await act(async () => audioSession.emitInterruption());

  expect(await screen.findByText("Recording was interrupted.")).toBeOnTheScreen();
  expect(screen.getByText("Transcribe take")).toBeOnTheScreen();
});

test("recording stops with a notice at five minutes", async () => {
  const { microphone } = await recordSilence(310);

  expect(await screen.findByText("Recording stopped at the 5-minute limit.")).toBeOnTheScreen();
  expect(microphone.activeCaptureCount).toBe(0);
});
