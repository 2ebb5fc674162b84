import type { Model } from "@/lib/audio/model";

export interface InferenceService {
  /** Loads ONNX Runtime on first use, then the bundled model. Rejects if either cannot load. */
  loadModel: (assetModule: number) => Promise<Model>;
}
