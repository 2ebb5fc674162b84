import { computeSum } from "@/lib/common/math";

const BAR_COUNT = 96;
export const MAX_BAR_HEIGHT = 100;

/** Averages consecutive `levels` into bars, as integers scaled so the tallest is MAX_BAR_HEIGHT. */
export function createWaveform(levels: readonly number[]): number[] {
  const levelsPerBar = levels.length / BAR_COUNT;
  const means = Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const barLevels = levels.slice(
      Math.floor(barIndex * levelsPerBar),
      Math.ceil((barIndex + 1) * levelsPerBar),
    );
    return computeSum(barLevels) / barLevels.length;
  });
  const maximum = Math.max(...means);
  return means.map((mean) => (maximum > 0 ? Math.round((MAX_BAR_HEIGHT * mean) / maximum) : 0));
}
