import { neckViewKind, neckViewSlice } from "./neckViewSlice";
import { progressionsKind, progressionsSlice } from "./progressionsSlice";
import { trainerProgressKind, trainerProgressSlice } from "./trainerProgressSlice";

export const fretboardReducers = {
  neckView: neckViewSlice.reducer,
  progressions: progressionsSlice.reducer,
  trainerProgress: trainerProgressSlice.reducer,
};
export const fretboardStoredKinds = [neckViewKind, progressionsKind, trainerProgressKind];
