import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

const findButton = (name) => screen.findByRole("button", { name }, { timeout: 20_000 });

test("tap tempo follows where the finger lands, not where it lifts", async () => {
  await renderApp("metronome");
  const tapButton = await findButton("Tap tempo");

  fireEvent(tapButton, "touchStart", { timeStamp: 1000 });
  fireEvent.press(tapButton, { timeStamp: 1050 });
  fireEvent(tapButton, "touchStart", { timeStamp: 1750 });
  fireEvent.press(tapButton, { timeStamp: 1950 });

  expect(await findButton(/^80 BPM/)).toBeTruthy();
});

test("after a call, the pill above the tab bar resumes the metronome", async () => {
  const { audioSession, transport } = await renderApp("metronome");
  fireEvent.press(await findButton("Start"));
  fireEvent.press(await findButton("Back"));
  await findButton("Metronome");

  act(() => audioSession.emitInterruption());
  fireEvent.press(await findButton("Resume metronome"));

  await findButton("Metronome");
  expect(transport.getPlaybackInfo().owner).toBe("metronome");
});
