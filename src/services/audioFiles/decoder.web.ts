import { readPcmAudio } from "./readPcmAudio";
import type { AudioDecoder } from "./types";

/** A browser holds a file and two decoded copies at once: 1.6 GB for ten minutes at 96 kHz. */
const MAX_WHOLE_FILE_BYTES = 64_000_000;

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
    const file = await (await fetch(uri)).blob();
    const context = new OfflineAudioContext({ length: 1, sampleRate });
    if (file.size > MAX_WHOLE_FILE_BYTES) {
      const { decodeInSegments } = await import("./decodeInSegments.web");
      return decodeInSegments(file, context);
    }
    return readPcmAudio(await context.decodeAudioData(await file.arrayBuffer()));
  },
};
