/** Returns a linear congruential generator of values from 0 up to 1. */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed + 7, 0x85ebca6b);
  return () => {
    state = (Math.imul(state, 22_695_477) + 1) >>> 0;
    return state / 2 ** 32;
  };
}
