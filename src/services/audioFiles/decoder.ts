import { decodeAudioData, getAudioDuration } from "react-native-audio-api";
import { readPcmAudio } from "./readPcmAudio";
import type { AudioDecoder } from "./types";

// Both calls need the "file://" scheme: Android treats a bare path as a bundled asset.
export const audioDecoder: AudioDecoder = {
  getDurationSec: (uri) => getAudioDuration(uri),
  decodeFile: async (uri, sampleRate) => readPcmAudio(await decodeAudioData(uri, sampleRate)),
};
