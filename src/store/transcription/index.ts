import { transcriptionKind, transcriptionSlice } from "./transcriptionSlice";

export const transcriptionReducers = { transcription: transcriptionSlice.reducer };
export const transcriptionStoredKinds = [transcriptionKind];
