import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import { decodeSliceRecords, encodeSliceRecords } from "../sliceRecords";
import { defineStoredKind } from "../storedKind";

const logKind = defineStoredKind({
  slice: createSlice({ name: "log", initialState: { goalMinutes: 10, entries: [] }, reducers: {} }),
  schema: z.object({ goalMinutes: z.number(), entries: z.array(z.object({ at: z.string() })) }),
  migrations: [({ goalHours, ...state }) => ({ ...state, goalMinutes: goalHours * 60 })],
  history: { field: "entries", dateField: "at" },
  mergeState: (current) => current,
});

const STATE = { goalMinutes: 20, entries: [{ at: "2025-12-31" }, { at: "2026-01-01" }] };

test("a history is stored a year per key", () => {
  expect(Object.keys(encodeSliceRecords(logKind, STATE))).toEqual([
    "state:log",
    "state:log:2025",
    "state:log:2026",
  ]);
});

test("encoded records decode to the same state", () => {
  expect(decodeSliceRecords(logKind, encodeSliceRecords(logKind, STATE))).toEqual({
    state: STATE,
    isDamaged: false,
  });
});

test("a corrupt year does not hide the other years", () => {
  const records = { ...encodeSliceRecords(logKind, STATE), "state:log:2025": "[{" };
  expect(decodeSliceRecords(logKind, records)).toEqual({
    state: { goalMinutes: 20, entries: [{ at: "2026-01-01" }] },
    isDamaged: true,
  });
});

test("a record of an older version is migrated", () => {
  const records = { "state:log": '{"version":1,"state":{"goalHours":2}}' };
  expect(decodeSliceRecords(logKind, records).state.goalMinutes).toBe(120);
});
