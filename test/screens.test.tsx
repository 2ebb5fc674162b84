import { screen, waitFor } from "@testing-library/react-native";
import { createTestServices } from "./createTestServices";
import sampleRows from "./formats/sample-storage.json";
import { createMemoryStorage } from "./memoryStorage";
import { renderApp } from "./renderApp";
import { SCREEN_PATHS } from "./screenPaths";

test.each(SCREEN_PATHS)("the %s screen renders", async (_name, path) => {
  await renderApp(path, createTestServices({ storage: createMemoryStorage(sampleRows) }));
  await waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0));

  expect(screen.queryByText("This screen ran into a problem")).toBeNull();
});
