import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { STEMS } from "@/lib/stems/types";
import { STORED_DIRECTORIES } from "@/services/files/types";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

const storedPathSchema = z.templateLiteral([z.enum(STORED_DIRECTORIES), "/", z.string()]);

const stemJobSchema = z.object({
  id: z.string(),
  sourceName: z.string(),
  muted: z.array(z.enum(STEMS)),
  outputPath: storedPathSchema,
  createdAt: z.iso.datetime(),
  originalPath: storedPathSchema,
  durationSec: z.number().positive(),
  byteCount: z.int().nonnegative(),
  waveform: z.array(z.number()),
});

export type StemJob = z.infer<typeof stemJobSchema>;

interface StemsState {
  /** Newest first. */
  jobs: StemJob[];
}

const initialState: StemsState = { jobs: [] };

export const stemsSlice = createSlice({
  name: "stems",
  initialState,
  reducers: {
    addStemJob(state, action: PayloadAction<StemJob>) {
      state.jobs.unshift(action.payload);
    },
    removeStemJob(state, action: PayloadAction<string>) {
      state.jobs = state.jobs.filter((job) => job.id !== action.payload);
    },
  },
});

export const { addStemJob, removeStemJob } = stemsSlice.actions;

export const stemsKind = defineStoredKind({
  slice: stemsSlice,
  schema: z.object({ jobs: z.array(stemJobSchema) }),
  mergeState: (current, incoming) => ({ jobs: mergeById(current.jobs, incoming.jobs) }),
  // The records point to audio files, which a backup does not hold.
  isDeviceLocal: true,
});
