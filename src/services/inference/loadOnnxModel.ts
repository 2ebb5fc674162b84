import type * as OnnxRuntimeWeb from "onnxruntime-web";
import type { Model, Tensor } from "@/lib/audio/model";

/** The API that the phone, browser and Node builds of ONNX Runtime share. */
export type OnnxRuntime = Pick<typeof OnnxRuntimeWeb, "InferenceSession" | "Tensor" | "env">;

export async function loadOnnxModel(runtime: OnnxRuntime, modelPath: string): Promise<Model> {
  const session = await runtime.InferenceSession.create(modelPath);
  return {
    async runInference(inputs) {
      const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [
        name,
        new runtime.Tensor("float32", data, dims),
      ]);
      const outputs = await session.run(Object.fromEntries(feeds));
      return outputs as Record<string, Tensor>;
    },
    releaseModel: () => session.release(),
  };
}
