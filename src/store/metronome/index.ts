import type { StoredKind } from "@/store/persistence/storedKind";

export const metronomeReducers = {};
export const metronomeStoredKinds: StoredKind[] = [];
