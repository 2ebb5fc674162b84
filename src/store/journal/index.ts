import type { StoredKind } from "@/store/persistence/storedKind";

export const journalReducers = {};
export const journalStoredKinds: StoredKind[] = [];
