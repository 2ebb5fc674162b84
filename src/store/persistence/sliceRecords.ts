// The stored form of a slice: `{version, state}` under "state:<name>", and each year of its
// history as a list under "state:<name>:<year>".
import { z } from "zod";
import type { Records } from "@/services/storage/recordStore";
import { salvageState } from "./salvageState";
import { getKindVersion, migrateState, type StoredKind, type StoredState } from "./storedKind";

const envelopeSchema = z.object({ version: z.int(), state: z.record(z.string(), z.unknown()) });

export function getSliceKey(kind: StoredKind): string {
  return `state:${kind.slice.name}`;
}

export function isKeyOfKind(key: string, kind: StoredKind): boolean {
  return key === getSliceKey(kind) || key.startsWith(`${getSliceKey(kind)}:`);
}

function parseJsonOrNull(json: string | null | undefined): unknown {
  try {
    return JSON.parse(json ?? "");
  } catch {
    return null;
  }
}

export function encodeSliceRecords(kind: StoredKind, state: StoredState): Record<string, string> {
  const sliceKey = getSliceKey(kind);
  const version = getKindVersion(kind);
  if (!kind.history) return { [sliceKey]: JSON.stringify({ version, state }) };

  const { [kind.history.field]: history, ...otherFields } = state;
  const itemsByYear: Record<string, unknown[]> = {};
  for (const item of history as Record<string, string>[]) {
    const year = item[kind.history.dateField].slice(0, 4);
    itemsByYear[year] ??= [];
    itemsByYear[year].push(item);
  }

  const records = { [sliceKey]: JSON.stringify({ version, state: otherFields }) };
  for (const [year, items] of Object.entries(itemsByYear)) {
    records[`${sliceKey}:${year}`] = JSON.stringify(items);
  }
  return records;
}

/**
 * Decodes the records of `kind`. `isDamaged` tells that corrupt parts were left out of `state`.
 * Throws if the records come from a newer release or a migration fails.
 */
export function decodeSliceRecords(
  kind: StoredKind,
  records: Records,
): { state: StoredState; isDamaged: boolean } {
  const initialState = kind.slice.getInitialState();
  if (Object.keys(records).length === 0) return { state: initialState, isDamaged: false };

  const { [getSliceKey(kind)]: envelopeJson, ...yearRecords } = records;
  const envelope = envelopeSchema.safeParse(parseJsonOrNull(envelopeJson));
  const years = Object.keys(yearRecords)
    .sort()
    .map((key) => parseJsonOrNull(yearRecords[key]));
  const isJsonIntact = envelope.success && years.every(Array.isArray);

  const storedState = { ...envelope.data?.state };
  if (kind.history) storedState[kind.history.field] = years.filter(Array.isArray).flat();
  const version = envelope.data?.version ?? getKindVersion(kind);
  // Fields that a later release added take their initial values. Fields that were lost to
  // corruption are left to the schema, which may choose a safer value.
  const addedFields = envelope.success ? initialState : {};
  const state = { ...addedFields, ...migrateState(kind, storedState, version) };

  const parsed = kind.schema.safeParse(state);
  if (parsed.success) return { state: parsed.data, isDamaged: !isJsonIntact };
  return { state: salvageState(kind, state), isDamaged: true };
}
