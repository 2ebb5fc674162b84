import { stemsKind, stemsSlice } from "./stemsSlice";

export const stemsReducers = { stems: stemsSlice.reducer };
export const stemsStoredKinds = [stemsKind];
