import { readFileSync } from "node:fs";
import { createTestServices } from "@test/createTestServices";
import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/App";

// Phones have no Buffer. If @exodus/bytes sees Node's as it loads, it takes Expo's UTF-8-only
// TextDecoder for a complete one.
beforeAll(() => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  require("@exodus/bytes/encoding-lite.js");
  globalThis.Buffer = nodeBuffer;
});

test("a file that launches the app opens in the editor", async () => {
  const services = createTestServices();
  const xml = readFileSync("test/formats/sample.musicxml", "utf8");
  const bytes = new Uint8Array(Buffer.from(`\uFEFF${xml}`, "utf16le"));
  services.files.nextPickedFile = { name: "42", bytes };
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue("content://downloads/42");

  render(<App services={services} />);

  expect(await screen.findByText("Café étude & coda", {}, { timeout: 50_000 })).toBeOnTheScreen();
});
