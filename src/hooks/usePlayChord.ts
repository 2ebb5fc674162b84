import type { ResolvedChord } from "@/lib/theory/progressions";
import { ROLL_INTERVAL_SEC } from "@/lib/trainer/playbackSteps";
import { voiceChord } from "@/lib/trainer/progressionScene";
import { selectDefaultInstrument } from "@/store/fretboard/selectors";
import { useAppSelector } from "@/store/hooks";
import { usePluck } from "./usePluck";
import { useServices } from "./useServices";

/** Returns a function that rolls the usual voicing of a chord in the default tuning. */
export function usePlayChord(): (chord: ResolvedChord) => void {
  const { transport } = useServices();
  const instrument = useAppSelector(selectDefaultInstrument);
  const pluckPositions = usePluck(instrument);
  return (chord) => {
    // The previous chord would ring on in the strings that this one leaves out.
    transport.stopPreviews();
    void pluckPositions(voiceChord(chord, instrument).positions, ROLL_INTERVAL_SEC);
  };
}
