import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { startCapture } from "./capture";
import type { Microphone } from "./types";

export const microphone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  startCapture,
};
