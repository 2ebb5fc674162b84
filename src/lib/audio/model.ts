export interface Tensor<Data = Float32Array | Int16Array> {
  data: Data;
  dims: readonly number[];
}

/** A loaded ONNX model. */
export interface Model {
  /** Input buffers may be transferred to a worker: pass whole arrays and do not reuse them. */
  runInference: (inputs: Record<string, Tensor<Float32Array>>) => Promise<Record<string, Tensor>>;
  releaseModel: () => Promise<void>;
}
