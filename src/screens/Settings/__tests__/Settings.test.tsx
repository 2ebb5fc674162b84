import { renderApp } from "@test/renderApp";
import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
  within,
} from "@testing-library/react-native";

test("choosing a tuning in the sheet makes it the default", async () => {
  await renderApp("settings");

  fireEvent.press(screen.getByText("Default tuning"));
  fireEvent.press(await screen.findByText("Drop D"));
  await waitForElementToBeRemoved(() => screen.queryByText("DADGAD"));

  const tuningRow = screen.getByRole("button", { name: "Default tuning" });
  expect(within(tuningRow).getByText("Drop D")).toBeOnTheScreen();
});
