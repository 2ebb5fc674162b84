import { getAssetUri } from "@/services/files/getAssetUri";
import { loadOnnxModel, type OnnxRuntime } from "./loadOnnxModel";
import type { InferenceService } from "./types";

// Metro cannot bundle the runtime, so scripts/copyOnnxRuntime.ts serves it as a static file.
const RUNTIME_PATH = "/onnxruntime/ort.wasm.bundle.min.mjs";
const MAX_THREAD_COUNT = 4;

export const inferenceService: InferenceService = {
  async loadModel(assetModule) {
    const runtimeUrl = new URL(RUNTIME_PATH, location.origin).href;
    const runtime: OnnxRuntime = await import(/* @metro-ignore */ runtimeUrl);
    // The proxy worker keeps inference off the main thread and needs an absolute model URL.
    runtime.env.wasm.proxy = true;
    runtime.env.wasm.numThreads = crossOriginIsolated
      ? Math.min(MAX_THREAD_COUNT, navigator.hardwareConcurrency)
      : 1;
    return loadOnnxModel(runtime, new URL(await getAssetUri(assetModule), location.origin).href);
  },
};
