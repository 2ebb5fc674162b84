import { readPcmAudio } from "./readPcmAudio";
import type { AudioDecoder } from "./types";

export const audioDecoder: AudioDecoder = {
  getDurationSec: (uri) =>
    new Promise((resolve, reject) => {
      const element = new Audio();
      element.preload = "metadata";
      element.addEventListener("loadedmetadata", () => resolve(element.duration));
      element.addEventListener("error", () =>
        reject(new Error(`Audio metadata is unreadable: ${element.error?.message}`)),
      );
      element.src = uri;
    }),

  async decodeFile(uri, sampleRate) {
    const response = await fetch(uri);
    const context = new OfflineAudioContext({ length: 1, sampleRate });
    return readPcmAudio(await context.decodeAudioData(await response.arrayBuffer()));
  },
};
