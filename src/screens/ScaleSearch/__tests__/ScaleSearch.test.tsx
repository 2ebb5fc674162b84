import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

test("a link that repeats the chord parameter shows the empty state", async () => {
  await renderApp("theory/scale-finder?chord=Am&chord=G7");

  expect(await screen.findByText("Enter a chord")).toBeOnTheScreen();
});
