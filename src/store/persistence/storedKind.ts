import type { Reducer } from "@reduxjs/toolkit";
import type { z } from "zod";

export type StoredState = Record<string, unknown>;

interface StoredKindDefinition<State> {
  /** The slice's name is also its key in the root state. */
  slice: { name: string; reducer: Reducer<State>; getInitialState: () => State };
  schema: z.ZodType<State>;
  /** Element `n` converts version `n + 1` to `n + 2`, so a kind without any is at version 1. */
  migrations?: ((state: StoredState) => StoredState)[];
  /** A list that grows for years, and its records' ISO date field. It is stored a year per key. */
  history?: { field: keyof State & string; dateField: string };
  /** Adds `incoming` (from a backup) to `current`. Merging twice must equal merging once. */
  mergeState: (current: State, incoming: State) => State;
  /** True for state that only means something on this device, which a backup leaves out. */
  isDeviceLocal?: boolean;
  /** Returns what "Delete all data" keeps; without it the initial state takes over. */
  getStateAfterDeletion?: (current: State) => State;
}

/** One kind of stored data. Loading, "Delete all data" and backup all work from a list of these. */
export type StoredKind = StoredKindDefinition<StoredState>;

/** Checks the definition against its state type, then erases that type so kinds fit in one list. */
export function defineStoredKind<State extends object>(
  definition: StoredKindDefinition<State>,
): StoredKind {
  return definition as unknown as StoredKind;
}

export function getKindVersion(kind: StoredKind): number {
  return (kind.migrations?.length ?? 0) + 1;
}

/** Converts `state` from `version` to the kind's current version. Throws for an unknown version. */
export function migrateState(kind: StoredKind, state: StoredState, version: number): StoredState {
  if (!Number.isInteger(version) || version < 1 || version > getKindVersion(kind)) {
    throw new Error(`Stored kind "${kind.slice.name}" has unsupported version ${version}`);
  }
  const migrations = kind.migrations?.slice(version - 1) ?? [];
  return migrations.reduce((migratedState, migrate) => migrate(migratedState), state);
}

/** Appends the `incoming` records whose id is not in `current`. */
export function mergeById<Item extends { id: string }>(
  current: readonly Item[],
  incoming: readonly Item[],
): Item[] {
  const currentIds = new Set(current.map((item) => item.id));
  return [...current, ...incoming.filter((item) => !currentIds.has(item.id))];
}
