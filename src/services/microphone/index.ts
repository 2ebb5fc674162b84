import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Platform } from "react-native";
import { startCapture } from "./capture";
import type { Microphone } from "./types";

// In a browser, expo-audio's request opens the device and reports a busy one as a denial. Its
// getter reads the stored answer instead, and prompts only when there is none.
const requestPermissionResponse =
  Platform.OS === "web" ? getRecordingPermissionsAsync : requestRecordingPermissionsAsync;

export const microphone: Microphone = {
  requestPermission: async () => (await requestPermissionResponse()).granted,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  startCapture,
};
