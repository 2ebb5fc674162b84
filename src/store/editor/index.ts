import { editorSlice } from "./editorSlice";
import { preferencesKind, preferencesSlice } from "./preferencesSlice";

export const editorReducers = {
  editor: editorSlice.reducer,
  editorPreferences: preferencesSlice.reducer,
};
export const editorStoredKinds = [preferencesKind];
