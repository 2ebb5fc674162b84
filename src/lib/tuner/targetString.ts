/** Another string becomes the target only once it is this many semitones nearer. */
const HYSTERESIS_SEMITONES = 1;

interface TargetPreferences {
  /** The string that is being tuned, or null. */
  currentString: number | null;
  tunedStrings: readonly number[];
}

/** Chooses the string that the fractional `pitch` is most likely meant for. */
export function chooseTargetString(
  pitch: number,
  openPitches: readonly number[],
  { currentString, tunedStrings }: TargetPreferences,
): number {
  const distances = openPitches.map((openPitch) => Math.abs(pitch - openPitch));
  const minDistance = Math.min(...distances);
  if (currentString !== null && distances[currentString - 1] < minDistance + HYSTERESIS_SEMITONES) {
    return currentString;
  }

  // Strings in unison are equally near, so they are tuned in turn.
  const nearestStrings = distances.flatMap((distance, index) =>
    distance === minDistance ? [index + 1] : [],
  );
  return nearestStrings.find((string) => !tunedStrings.includes(string)) ?? nearestStrings[0];
}
