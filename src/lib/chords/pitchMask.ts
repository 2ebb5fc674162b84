// A pitch mask is a set of pitch classes in which bit `n` stands for pitch class `n`.

/** `pitch` must not be negative. */
export function getPitchMask(pitch: number): number {
  return 1 << (pitch % 12);
}

export function createPitchMask(pitches: readonly number[]): number {
  return pitches.reduce((mask, pitch) => mask | getPitchMask(pitch), 0);
}

export function countPitchClasses(mask: number): number {
  let count = 0;
  for (let remainder = mask; remainder !== 0; remainder &= remainder - 1) count++;
  return count;
}
