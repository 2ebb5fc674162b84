import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@test/renderApp";

test("choosing a tuning in the sheet makes it the default", async () => {
  await renderApp("settings");

  fireEvent.press(screen.getByText("Default tuning"));
  fireEvent.press(await screen.findByText("Drop D"));

  expect(await screen.findByRole("button", { name: /Default tuning.*Drop D/ })).toBeOnTheScreen();
});
