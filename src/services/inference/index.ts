import { NativeModules } from "react-native";
import { getAssetUri } from "@/services/files/getAssetUri";
import { loadOnnxModel } from "./loadOnnxModel";
import type { InferenceService } from "./types";

export const inferenceService: InferenceService = {
  async loadModel(assetModule) {
    // The package throws while loading without its native module, which Metro reports as fatal.
    if (!NativeModules.Onnxruntime) throw new Error("Native module Onnxruntime is not linked");
    // Imported on demand: a failure in its native module must not stop the app from launching.
    const runtime = await import("onnxruntime-react-native");
    return loadOnnxModel(runtime, await getAssetUri(assetModule));
  },
};
