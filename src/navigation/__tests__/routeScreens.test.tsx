import { createTestServices } from "@test/createTestServices";
import { createMemoryStorage } from "@test/memoryStorage";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

function createServicesWithOpens(spentOpenCount) {
  const state = { unlocked: false, trialOpens: { transcription: spentOpenCount } };
  const storage = createMemoryStorage({ "state:pro": JSON.stringify({ version: 1, state }) });
  return createTestServices({ storage });
}

test("an error in one screen leaves the other tabs working", async () => {
  // React logs the error that its boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const services = await renderApp("tabs");
  services.audioSession.addInterruptionListener = () => {
    throw new Error("The audio module is unavailable");
  };

  fireEvent.press(screen.getByRole("tab", { name: "Tuner" }));
  expect(await screen.findByText("This screen ran into a problem")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Tabs" }));

  expect(await screen.findByText("No tabs yet")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("the third open of a Pro tool works and counts once, through a rotation", async () => {
  const services = await renderApp("transcribe", createServicesWithOpens(2));

  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));

  expect(await screen.findByText("Record")).toBeOnTheScreen();
  expect(services.analyticsEvents.filter(({ name }) => name === "pro_tool_opened")).toHaveLength(1);
});

test("a link to a Pro tool with no free opens shows the Pro sheet instead", async () => {
  await renderApp("transcribe", createServicesWithOpens(3));

  expect(await screen.findByText("0/3")).toBeOnTheScreen();
  expect(screen.queryByText("Record", { includeHiddenElements: true })).toBeNull();
});

test("buying Pro at the gate opens the tool", async () => {
  await renderApp("transcribe", createServicesWithOpens(3));

  fireEvent.press(await screen.findByText("Buy for $14.99"));

  expect(await screen.findByText("Record")).toBeOnTheScreen();
});
