import type { StoredKind } from "@/store/persistence/storedKind";

export const practiceReducers = {};
export const practiceStoredKinds: StoredKind[] = [];
