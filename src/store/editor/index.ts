import type { StoredKind } from "@/store/persistence/storedKind";
import { editorSlice } from "./editorSlice";

export const editorReducers = { editor: editorSlice.reducer };
export const editorStoredKinds: StoredKind[] = [];
