import { renderApp } from "@test/renderApp";
import { renderPlucks, splitIntoFrames } from "@test/syntheticAudio";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

const OPEN_PITCHES = [64, 59, 55, 50, 45, 40];

let nowMs = 0;
const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(performance, "now").mockImplementation(() => nowMs);
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

function playNote(services, pitch) {
  const samples = renderPlucks([{ timeSec: 0.2, pitches: [pitch] }], { durationSec: 0.6 });
  for (const frame of splitIntoFrames(samples)) act(() => services.microphone.emitFrame(frame));
}

test("time spent away from the app is not counted", async () => {
  const services = await renderApp("fretboard/drills/name-note");
  nowMs += 1000;
  await changeAppState("background");
  nowMs += 9000;
  await changeAppState("active");
  nowMs += 500;

  await pressButton("C");

  await changeAppState("background");
  expect(services.storage.rows.get("state:trainerProgress")).toContain('"totalMs":1500');
  await changeAppState("active");
});

async function missPrompt() {
  const [string, fret] = screen
    .getByText(/^Which note/)
    .props.children.match(/\d+/g)
    .map(Number);
  const answerPitch = OPEN_PITCHES[string - 1] + fret;
  await pressButton(answerPitch % 12 === 0 ? "D" : "C");
  await pressButton("Next");
}

/** Misses the first prompt with the microphone on, and advances while its answer is sounding. */
async function skipSoundingAnswer() {
  const services = await renderApp("fretboard/drills/name-note");
  await pressButton("Answer by playing");
  await missPrompt();
  return services;
}

test("a note heard as the app's own sound ends is not an answer", async () => {
  const services = await skipSoundingAnswer();

  playNote(services, 57);

  expect(screen.getByText("Listening for your guitar")).toBeOnTheScreen();
});

test("a note played after the app has gone silent is an answer", async () => {
  const services = await skipSoundingAnswer();
  nowMs += 1000;

  playNote(services, 57);

  expect(screen.getByText(/^(Correct: A$|Heard A\.)/)).toBeOnTheScreen();
});

test("a link opened on a drill's summary starts the linked drill", async () => {
  const addLinkListener = jest.spyOn(Linking, "addEventListener").mockClear();
  await renderApp("fretboard/drills/name-note");
  for (let index = 0; index < 20; index++) await missPrompt();

  const event = { url: "fretwren://fretboard/drills/name-interval" };
  await act(async () => addLinkListener.mock.calls.forEach(([, listener]) => listener(event)));

  expect(screen.getByText(/^Which interval/)).toBeOnTheScreen();
});
