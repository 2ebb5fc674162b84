import type { StoredKind } from "@/store/persistence/storedKind";

export const fretboardReducers = {};
export const fretboardStoredKinds: StoredKind[] = [];
