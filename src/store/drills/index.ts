import { drillsKind, drillsSlice } from "./drillsSlice";
import { latencyKind, latencySlice } from "./latencySlice";

export const drillsReducers = { drills: drillsSlice.reducer, latency: latencySlice.reducer };
export const drillsStoredKinds = [drillsKind, latencyKind];
