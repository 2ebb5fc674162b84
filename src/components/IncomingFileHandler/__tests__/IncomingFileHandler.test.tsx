import { readFileSync } from "node:fs";
import { createTestServices } from "@test/createTestServices";
import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/App";

test("a file that launches the app opens in the editor", async () => {
  const services = createTestServices();
  const bytes = new Uint8Array(readFileSync("test/formats/sample.fretwren"));
  services.files.nextPickedFile = { name: "42", bytes };
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue("content://downloads/42");

  render(<App services={services} />);

  expect(await screen.findByText("Sample étude", {}, { timeout: 50_000 })).toBeOnTheScreen();
});
