/** Creates a streaming one-pole high-pass filter, which returns a new array for each input. */
export function createHighPassFilter(
  cutoffHz: number,
  sampleRate: number,
): (samples: Float32Array) => Float32Array {
  const pole = Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
  let lowPassed = 0;
  return (samples) => {
    const { length } = samples;
    const output = new Float32Array(length);
    for (let index = 0; index < length; index++) {
      const highPassed = pole * (samples[index] - lowPassed);
      lowPassed = samples[index] - highPassed;
      output[index] = highPassed;
    }
    return output;
  };
}

/** Shifts `history` left in place and writes `samples` at its end. */
export function appendToHistory(history: Float32Array, samples: Float32Array): void {
  const newestSamples = samples.subarray(Math.max(0, samples.length - history.length));
  history.copyWithin(0, newestSamples.length);
  history.set(newestSamples, history.length - newestSamples.length);
}
