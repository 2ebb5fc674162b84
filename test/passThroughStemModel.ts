const HOP_LENGTH = 1024;
const CONTEXT_LENGTH = 32 * HOP_LENGTH;

/** Has the tensor shapes of the bundled stem model and removes nothing. Jest cannot load ONNX. */
export function createPassThroughStemModel() {
  return {
    async runInference({ mixture, overlap }) {
      const [channelCount, inputLength] = mixture.dims;
      const outputLength = inputLength - overlap.dims[1] - 2 * CONTEXT_LENGTH;
      const samples = new Int16Array(channelCount * outputLength);
      for (let index = 0; index < outputLength; index++) {
        samples[2 * index] = mixture.data[CONTEXT_LENGTH + index] * 32768;
        samples[2 * index + 1] = mixture.data[inputLength + CONTEXT_LENGTH + index] * 32768;
      }
      return {
        output: { data: samples },
        original: { data: samples },
        levels: { data: new Float32Array(outputLength / HOP_LENGTH) },
        next_overlap: overlap,
      };
    },
    releaseModel: async () => {},
  };
}
