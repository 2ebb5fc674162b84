import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { STANDARD_A4_HZ } from "@/lib/instrument/pitch";
import { GUITAR_SOUNDS } from "@/lib/instrument/sounds";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { defineStoredKind } from "@/store/persistence/storedKind";

export const MIN_A4_HZ = 430;
export const MAX_A4_HZ = 450;

const settingsSchema = z.object({
  // A corrupt value must not switch analytics back on.
  analytics: z.boolean().catch(false),
  defaultTuningId: z.string(),
  leftHanded: z.boolean(),
  a4Hz: z.int().min(MIN_A4_HZ).max(MAX_A4_HZ),
  theme: z.enum(["system", "light", "dark"]),
  accidentalStyle: z.enum(["sharps", "flats"]),
  guitarSound: z.enum(GUITAR_SOUNDS),
  uprightDiagrams: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  analytics: true,
  defaultTuningId: STANDARD_TUNING.id,
  leftHanded: false,
  a4Hz: STANDARD_A4_HZ,
  theme: "system",
  accidentalStyle: "sharps",
  guitarSound: "steel",
  uprightDiagrams: false,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;

export const settingsKind = defineStoredKind({
  slice: settingsSlice,
  schema: settingsSchema,
  // A backup can switch analytics off, but never on.
  mergeState: (current, incoming) => ({
    ...incoming,
    analytics: current.analytics && incoming.analytics,
  }),
  // Preferences are not personal data, but the default tuning may be a deleted custom one.
  getStateAfterDeletion: (current) => ({ ...current, defaultTuningId: STANDARD_TUNING.id }),
});
