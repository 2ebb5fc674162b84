import { tuningsKind, tuningsSlice } from "./tuningsSlice";

export const tuningsReducers = { tunings: tuningsSlice.reducer };
export const tuningsStoredKinds = [tuningsKind];
