import { computeSum } from "@/lib/common/math";

/** Six taps for each unit of the factor reject aliases of the lower 70% of the band by 40 dB. */
const TAPS_PER_FACTOR = 6;
const CUTOFF_TO_NYQUIST_RATIO = 0.85;

export interface Decimator {
  /** The exact output rate: the input rate divided by a whole number. */
  sampleRate: number;
  /** Filters and downsamples the next consecutive samples into a new array. */
  decimateSamples: (samples: Float32Array) => Float32Array;
}

/** Creates the first half of a symmetric Hamming-windowed sinc with unit gain. */
function createHalfKernel(factor: number): number[] {
  const tapCount = TAPS_PER_FACTOR * factor;
  const taps = Array.from({ length: tapCount / 2 }, (_, index) => {
    const offset = index - (tapCount - 1) / 2;
    const hamming = 0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount);
    return (hamming * Math.sin((Math.PI * CUTOFF_TO_NYQUIST_RATIO * offset) / factor)) / offset;
  });
  const gain = 2 * computeSum(taps);
  return taps.map((tap) => tap / gain);
}

/** Creates a streaming decimator whose output rate is as near `targetRate` as a whole factor gets. */
export function createDecimator(inputRate: number, targetRate: number): Decimator {
  const factor = Math.max(1, Math.round(inputRate / targetRate));
  const halfKernel = createHalfKernel(factor);
  const halfTapCount = halfKernel.length;
  const tapCount = 2 * halfTapCount;
  let pendingInput = new Float32Array(tapCount - factor);

  function decimateSamples(samples: Float32Array): Float32Array {
    const input = new Float32Array(pendingInput.length + samples.length);
    input.set(pendingInput);
    input.set(samples, pendingInput.length);

    const outputLength = Math.floor((input.length - tapCount) / factor) + 1;
    const output = new Float32Array(outputLength);
    for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
      const firstIndex = outputIndex * factor;
      const lastIndex = firstIndex + tapCount - 1;
      let sum = 0;
      for (let tapIndex = 0; tapIndex < halfTapCount; tapIndex++) {
        sum += halfKernel[tapIndex] * (input[firstIndex + tapIndex] + input[lastIndex - tapIndex]);
      }
      output[outputIndex] = sum;
    }
    pendingInput = input.subarray(outputLength * factor);
    return output;
  }

  return { sampleRate: inputRate / factor, decimateSamples };
}
