import { z } from "zod";
import { KEY_MODES } from "./spelling";

export const MAX_STEP_COUNT = 32;
export const MAX_STEP_BAR_COUNT = 8;
export const MAX_PROGRESSION_NAME_LENGTH = 60;

const stepSchema = z.object({
  /** The interval from the tonic to the chord's root, such as "5P". */
  degree: z.string().regex(/^([145][PAd]|[2367][Mm])$/),
  /** The `chordSuffix` of one of ARPEGGIOS. */
  chordSuffix: z.string(),
  barCount: z.int().min(1).max(MAX_STEP_BAR_COUNT),
});

export const progressionSchema = z.object({
  id: z.string().min(1),
  name: z.string().trim().min(1).max(MAX_PROGRESSION_NAME_LENGTH),
  mode: z.enum(KEY_MODES),
  steps: z.array(stepSchema).min(1).max(MAX_STEP_COUNT),
  description: z.string().optional(),
  /** The scale that players use by convention, where it is not the one with most chord tones. */
  scaleId: z.string().optional(),
});

export type ProgressionStep = z.infer<typeof stepSchema>;
export type Progression = z.infer<typeof progressionSchema>;
