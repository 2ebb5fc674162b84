import type { Tuning } from "@/lib/instrument/tuning";
import { selectDefaultTuning, selectTunings } from "@/store/tunings/selectors";
import type { RootState } from "@/store/types";

/** Returns the tuning chosen for transcribing, or the default if none is or it has been deleted. */
export function selectTranscriptionTuning(state: RootState): Tuning {
  const { tuningId } = state.transcription.setup;
  return selectTunings(state).find(({ id }) => id === tuningId) ?? selectDefaultTuning(state);
}
