import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { MAX_CAPO_FRET } from "@/lib/instrument/geometry";
import { MAX_CLICK_TEMPO, MIN_CLICK_TEMPO, TIME_SIGNATURES } from "@/lib/transcription/types";
import { defineStoredKind } from "@/store/persistence/storedKind";

const tempoSchema = z.int().min(MIN_CLICK_TEMPO).max(MAX_CLICK_TEMPO);

const setupSchema = z.object({
  /** Null follows the default tuning. */
  tuningId: z.string().nullable(),
  capo: z.int().min(0).max(MAX_CAPO_FRET),
  timeSig: z.enum(TIME_SIGNATURES),
  isClickEnabled: z.boolean(),
  clickTempo: tempoSchema,
});

const takeSchema = z.object({
  id: z.string(),
  /** Null for a recording from the microphone. */
  fileName: z.string().nullable(),
  sampleRate: z.number().positive(),
  click: z.object({ tempo: tempoSchema, startSec: z.number() }).nullable(),
  /** Null until the recorded segments have been joined into the take's file. */
  durationSec: z.number().nonnegative().nullable(),
});

const stateSchema = z.object({
  setup: setupSchema,
  /** Kept until its score is saved or the user discards it. */
  take: takeSchema.nullable(),
});

export type Take = z.infer<typeof takeSchema>;

const initialState: z.infer<typeof stateSchema> = {
  setup: { tuningId: null, capo: 0, timeSig: "4/4", isClickEnabled: false, clickTempo: 90 },
  take: null,
};

export const transcriptionSlice = createSlice({
  name: "transcription",
  initialState,
  reducers: {
    updateTranscriptionSetup(state, action: PayloadAction<Partial<z.infer<typeof setupSchema>>>) {
      Object.assign(state.setup, action.payload);
    },
    setTake(state, action: PayloadAction<Take | null>) {
      state.take = action.payload;
    },
    /** Does nothing if the take with this id has been discarded. */
    updateTake(state, action: PayloadAction<Pick<Take, "id"> & Partial<Take>>) {
      if (state.take?.id === action.payload.id) Object.assign(state.take, action.payload);
    },
  },
});

export const { updateTranscriptionSetup, setTake, updateTake } = transcriptionSlice.actions;

export const transcriptionKind = defineStoredKind({
  slice: transcriptionSlice,
  schema: stateSchema,
  mergeState: (current) => current,
  // The take points to audio files, which a backup does not hold.
  isDeviceLocal: true,
});
