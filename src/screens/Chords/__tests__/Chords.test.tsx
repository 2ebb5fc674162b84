import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

test("the Chords tab shows a linked chord without offering to insert it", async () => {
  await renderApp("chords?query=D7%2FF%23");

  expect(screen.getByRole("button", { name: "About D7/F♯" })).toBeOnTheScreen();
  expect(screen.queryByText("Insert into tab")).toBeNull();
});

test("filters that exclude every voicing disable Play until they are cleared", async () => {
  await renderApp("chords?query=C");

  fireEvent.press(screen.getByLabelText("Filters"));
  fireEvent.press(await screen.findByText("3rd"));
  fireEvent.press(await screen.findByText("Show 0 voicings"));
  expect(await screen.findByRole("button", { name: "Play" })).toBeDisabled();

  fireEvent.press(screen.getAllByText("Clear filters")[0]);
  expect(screen.getByRole("button", { name: "Play" })).toBeEnabled();
});
