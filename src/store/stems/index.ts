import type { StoredKind } from "@/store/persistence/storedKind";

export const stemsReducers = {};
export const stemsStoredKinds: StoredKind[] = [];
