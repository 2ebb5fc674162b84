import { courseKind, courseSlice } from "./courseSlice";

export const practiceReducers = { course: courseSlice.reducer };
export const practiceStoredKinds = [courseKind];
