import { useLayout } from "@/hooks/useLayout";
import { useAppSelector } from "@/store/hooks";
import { selectBackingProgression } from "@/store/metronome/selectors";

/** A narrower window cannot fit three digits of the regular size between the tempo buttons. */
const MIN_REGULAR_WIDTH = 360;
/** A lower window cannot fit the large size under the neck. */
const MIN_LARGE_BACKING_HEIGHT = 960;

export type DisplaySize = "compact" | "regular" | "large";

/** Returns the largest size of the tempo and beats at which they stay in view with the chords. */
export function useDisplaySize(): DisplaySize {
  const { width, height, hasTwoColumns, isShort } = useLayout();
  const hasBacking = useAppSelector((state) => selectBackingProgression(state) !== null);
  if (isShort || width < MIN_REGULAR_WIDTH) return "compact";
  if (hasBacking && height < MIN_LARGE_BACKING_HEIGHT) return "compact";
  return hasTwoColumns ? "large" : "regular";
}
