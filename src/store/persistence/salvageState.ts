import type { StoredKind, StoredState } from "./storedKind";

/** Removes the elements or properties of `collection` that `invalidKeys` names. */
function removeEntries(collection: object, invalidKeys: ReadonlySet<PropertyKey>): object {
  if (Array.isArray(collection)) return collection.filter((_, index) => !invalidKeys.has(index));
  return Object.fromEntries(Object.entries(collection).filter(([key]) => !invalidKeys.has(key)));
}

/**
 * Returns the valid part of a state that fails its schema, so that one bad record never hides the
 * others: invalid records are dropped from their list or map, and a field that is still invalid
 * takes its initial value.
 */
export function salvageState(kind: StoredKind, state: StoredState): StoredState {
  const salvagedState = { ...state };

  const issues = kind.schema.safeParse(state).error?.issues ?? [];
  for (const [field, value] of Object.entries(state)) {
    if (typeof value !== "object" || value === null) continue;
    const invalidKeys = issues.filter(({ path }) => path[0] === field).map(({ path }) => path[1]);
    salvagedState[field] = removeEntries(value, new Set(invalidKeys));
  }

  const initialState = kind.slice.getInitialState();
  for (const { path } of kind.schema.safeParse(salvagedState).error?.issues ?? []) {
    const field = String(path[0]);
    salvagedState[field] = initialState[field];
  }
  return kind.schema.parse(salvagedState);
}
