import { createTestServices } from "@test/createTestServices";
import { createPassThroughStemModel } from "@test/passThroughStemModel";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const audioFiles = {
  getDurationSec: async () => 1,
  decodeFile: async (_uri, sampleRate) => ({
    channels: [new Float32Array(sampleRate)],
    sampleRate,
  }),
  createPlayer: () => ({
    setPlaybackRate() {},
    setLoop() {},
    addStatusListener() {},
    async seekTo() {},
    releasePlayer() {},
  }),
};

test("processing a song opens its player with the chosen parts muted", async () => {
  const inference = { loadModel: async () => createPassThroughStemModel() };
  const services = createTestServices({ audioFiles, inference });
  services.files.nextPickedFile = { name: "Groove.mp3", bytes: new Uint8Array(1) };
  await renderApp("stems/new", services);

  fireEvent.press(await screen.findByText("Choose a song"));
  fireEvent.press(await screen.findByText("Vocals"));
  fireEvent.press(screen.getByText("Process whole song"));

  expect(await screen.findByText("Less guitar, vocals", {}, { timeout: 50_000 })).toBeOnTheScreen();
});
