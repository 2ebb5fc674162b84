import { convertHzToPitch } from "@/lib/instrument/pitch";
import type { MicrophoneState } from "./useMicrophone";
import { usePitchReadings } from "./usePitchReadings";
import { useSetting } from "./useSetting";

/** Calls `onNote` once for each newly played steady note, with the nearest whole pitch. */
export function useDetectedNotes(
  isEnabled: boolean,
  onNote: (pitch: number) => void,
): MicrophoneState {
  const a4Hz = useSetting("a4Hz");
  return usePitchReadings(isEnabled, (reading) => {
    if (reading?.isNewNote) onNote(Math.round(convertHzToPitch(reading.frequencyHz, a4Hz)));
  });
}
