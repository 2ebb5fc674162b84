import type { StoredKind } from "@/store/persistence/storedKind";

export const chordsReducers = {};
export const chordsStoredKinds: StoredKind[] = [];
