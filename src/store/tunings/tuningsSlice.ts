import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { createUniqueTuningName } from "@/lib/instrument/customTuning";
import { BUILT_IN_TUNINGS, type Tuning, tuningSchema } from "@/lib/instrument/tuning";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";
import { updateSettings } from "@/store/settings/settingsSlice";

interface TuningsState {
  customTunings: Tuning[];
  /** The tuning chosen on the Tuner screen; null follows the default tuning. */
  tunerTuningId: string | null;
}

const initialState: TuningsState = { customTunings: [], tunerTuningId: null };

export const tuningsSlice = createSlice({
  name: "tunings",
  initialState,
  reducers: {
    addCustomTuning(state, action: PayloadAction<Tuning>) {
      state.customTunings.push(action.payload);
    },
    updateCustomTuning(state, { payload: updatedTuning }: PayloadAction<Tuning>) {
      state.customTunings = state.customTunings.map((tuning) =>
        tuning.id === updatedTuning.id ? updatedTuning : tuning,
      );
    },
    /** Only for `deleteCustomTuning`, which first moves the scores that use the tuning. */
    removeCustomTuning(state, { payload: tuningId }: PayloadAction<string>) {
      state.customTunings = state.customTunings.filter((tuning) => tuning.id !== tuningId);
      if (state.tunerTuningId === tuningId) state.tunerTuningId = null;
    },
    setTunerTuning(state, { payload: tuningId }: PayloadAction<string>) {
      state.tunerTuningId = tuningId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(updateSettings, (state, { payload: settings }) => {
      if (settings.defaultTuningId !== undefined) state.tunerTuningId = null;
    }),
});

export const { addCustomTuning, updateCustomTuning, setTunerTuning } = tuningsSlice.actions;

/** Numbers each tuning whose name a built-in or an earlier tuning has. */
function renameDuplicates(customTunings: readonly Tuning[]): Tuning[] {
  const renamedTunings: Tuning[] = [];
  for (const tuning of customTunings) {
    const name = createUniqueTuningName(tuning.name, [...BUILT_IN_TUNINGS, ...renamedTunings]);
    renamedTunings.push({ ...tuning, name, builtIn: false });
  }
  return renamedTunings;
}

export const tuningsKind = defineStoredKind({
  slice: tuningsSlice,
  schema: z.object({
    customTunings: z.array(tuningSchema),
    tunerTuningId: z.string().nullable().default(null),
  }),
  mergeState: (current, incoming) => ({
    customTunings: renameDuplicates(mergeById(current.customTunings, incoming.customTunings)),
    tunerTuningId: current.tunerTuningId ?? incoming.tunerTuningId,
  }),
});
