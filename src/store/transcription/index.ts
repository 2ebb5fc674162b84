import type { StoredKind } from "@/store/persistence/storedKind";

export const transcriptionReducers = {};
export const transcriptionStoredKinds: StoredKind[] = [];
