import FFT from "fft.js";

export interface Spectrum {
  /** Squared amplitude by bin: a sine of amplitude 1 peaks at 1. The next analysis overwrites it. */
  powers: Float32Array;
  binHz: number;
  /** The reciprocal of the window's duration. */
  resolutionHz: number;
}

/** Creates a Hann window, scaled so that the spectrum of a sine peaks at its amplitude. */
function createHannWindow(length: number): Float32Array {
  const weights = new Float32Array(length);
  const radiansPerSample = (2 * Math.PI) / length;
  for (let index = 0; index < length; index++) {
    weights[index] = (2 * (1 - Math.cos(radiansPerSample * (index + 0.5)))) / length;
  }
  return weights;
}

/** Creates a function that computes the Hann-windowed spectrum of up to `fftSize` samples. */
export function createSpectrumAnalyzer(
  fftSize: number,
  sampleRate: number,
): (samples: Float32Array) => Spectrum {
  const fft = new FFT(fftSize);
  const input = new Float32Array(fftSize);
  const output: number[] = fft.createComplexArray();
  const binCount = fftSize / 2;
  const powers = new Float32Array(binCount);
  let weights = createHannWindow(0);

  return (samples) => {
    const { length } = samples;
    if (weights.length !== length) {
      weights = createHannWindow(length);
      input.fill(0, length);
    }
    for (let index = 0; index < length; index++) input[index] = samples[index] * weights[index];
    fft.realTransform(output, input);
    for (let bin = 0; bin < binCount; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      powers[bin] = real * real + imaginary * imaginary;
    }
    return { powers, binHz: sampleRate / fftSize, resolutionHz: sampleRate / length };
  };
}
