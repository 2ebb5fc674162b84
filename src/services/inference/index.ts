import { getAssetUri } from "@/services/files/getAssetUri";
import { loadOnnxModel } from "./loadOnnxModel";
import type { InferenceService } from "./types";

export const inferenceService: InferenceService = {
  async loadModel(assetModule) {
    // Imported on demand: a failure in its native module must not stop the app from launching.
    const runtime = await import("onnxruntime-react-native");
    return loadOnnxModel(runtime, await getAssetUri(assetModule));
  },
};
