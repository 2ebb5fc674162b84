import { useSetting } from "@/hooks/useSetting";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { findTuningByPitches } from "@/lib/instrument/tuning";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";

/** Returns a function that names open strings by their tuning, or else by their notes. */
export function useTuningName(): (openPitches: readonly number[]) => string {
  const tunings = useAppSelector(selectTunings);
  const accidentalStyle = useSetting("accidentalStyle");
  return (openPitches) =>
    findTuningByPitches(tunings, openPitches)?.name ??
    openPitches
      .map((pitch) => formatPitchClass(pitch, accidentalStyle))
      .reverse()
      .join(" ");
}
