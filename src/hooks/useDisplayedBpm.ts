import { useAppSelector } from "@/store/hooks";
import { useAudibleBeat } from "./useAudibleBeat";

/** Returns the metronome's set tempo, or the one that a ramp from it has reached. */
export function useDisplayedBpm(): number {
  const bpm = useAppSelector((state) => state.metronome.setup.bpm);
  const beat = useAudibleBeat();
  return beat?.arrangement.bpm === bpm ? beat.bpm : bpm;
}
