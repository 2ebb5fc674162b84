import { journalKind, journalSlice } from "./journalSlice";

export const journalReducers = { journal: journalSlice.reducer };
export const journalStoredKinds = [journalKind];
