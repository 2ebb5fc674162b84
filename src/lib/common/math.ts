export function clampToRange(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Lists the integers from `first` to `last`, both included. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the nearest-rank percentile of `values`; `fraction` is 0.5 for the median. */
export function computePercentile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.max(0, Math.ceil(fraction * sortedValues.length) - 1)];
}
