/** Adds the odd and even harmonics of a small speaker at full volume. */
export function distortLikeSpeaker(samples: Float32Array): Float32Array {
  return samples.map((sample) => Math.tanh(sample + 0.1 * sample * sample));
}
