import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { getNextSetup } from "@/lib/drills/records";
import {
  type CustomDrill,
  customDrillSchema,
  type DrillRecord,
  drillRecordSchema,
  type DrillSetup,
  drillSetupSchema,
} from "@/lib/drills/setup";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

const drillsSchema = z.object({
  /** The last choices made in each built-in drill. */
  setupsByDrillId: z.record(z.string(), drillSetupSchema),
  /** Newest first. */
  customDrills: z.array(customDrillSchema),
  /** Oldest first. */
  records: z.array(drillRecordSchema),
});

const initialState: z.infer<typeof drillsSchema> = {
  setupsByDrillId: {},
  customDrills: [],
  records: [],
};

export const drillsSlice = createSlice({
  name: "drills",
  initialState,
  reducers: {
    /** A built-in drill's id is the kind of its set-up. */
    setBuiltInSetup(state, { payload: setup }: PayloadAction<DrillSetup>) {
      state.setupsByDrillId[setup.kind] = setup;
    },
    saveCustomDrill({ customDrills }, { payload: drill }: PayloadAction<CustomDrill>) {
      const storedDrill = customDrills.find(({ id }) => id === drill.id);
      if (storedDrill) Object.assign(storedDrill, drill);
      else customDrills.unshift(drill);
    },
    deleteCustomDrill(state, { payload: drillId }: PayloadAction<string>) {
      state.customDrills = state.customDrills.filter(({ id }) => id !== drillId);
      state.records = state.records.filter((record) => record.drillId !== drillId);
    },
    addDrillRecord(state, { payload: record }: PayloadAction<DrillRecord>) {
      state.records.push(record);
      const customDrill = state.customDrills.find(({ id }) => id === record.drillId);
      if (customDrill) customDrill.setup = getNextSetup(record);
      else state.setupsByDrillId[record.drillId] = getNextSetup(record);
    },
  },
});

export const { setBuiltInSetup, saveCustomDrill, deleteCustomDrill, addDrillRecord } =
  drillsSlice.actions;

export const drillsKind = defineStoredKind({
  slice: drillsSlice,
  schema: drillsSchema,
  history: { field: "records", dateField: "at" },
  mergeState: (current, incoming) => ({
    setupsByDrillId: { ...incoming.setupsByDrillId, ...current.setupsByDrillId },
    customDrills: mergeById(current.customDrills, incoming.customDrills),
    records: mergeById(current.records, incoming.records).sort(
      (left, right) => Date.parse(left.at) - Date.parse(right.at),
    ),
  }),
});
