import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const LOAD_TIMEOUT = { timeout: 30_000 };

test("leaving the session form with a typed note asks for confirmation", async () => {
  await renderApp("practice");
  fireEvent.press(await screen.findByText("Start session", {}, LOAD_TIMEOUT));
  fireEvent.press(screen.getByText("Finish"));
  fireEvent.changeText(await screen.findByLabelText("Note", {}, LOAD_TIMEOUT), "Barre chords");

  fireEvent.press(screen.getByLabelText("Back"));

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
