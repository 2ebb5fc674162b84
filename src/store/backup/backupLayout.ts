import type { StoredKind } from "@/store/persistence/storedKind";
import { STORED_KINDS } from "@/store/slices";

export const BACKED_UP_KINDS: readonly StoredKind[] = STORED_KINDS.filter(
  (kind) => !kind.isDeviceLocal,
);

/** The file holds `{version, state}`. */
export function getStatePath(kind: StoredKind): string {
  return `state/${kind.slice.name}.json`;
}

export function getScorePath(scoreId: string): string {
  return `scores/${scoreId}.json`;
}

export function isScorePath(path: string): boolean {
  return /^scores\/[\w-]+\.json$/.test(path);
}
