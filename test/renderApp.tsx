import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/App";
import { createTestServices } from "./createTestServices";

/** Renders the whole app as a phone would after opening the link to `path`. */
export async function renderApp(path, services = createTestServices()) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`fretwren://${path}`);
  render(<App services={services} />);
  await screen.findAllByRole("heading", {}, { timeout: 50_000 });
  return services;
}
