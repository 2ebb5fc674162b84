// The stored form of drills and their results. The store imports this module at start-up.
import { z } from "zod";
import { NOTES_PER_BEAT_OPTIONS } from "./patterns";

export const PRACTICE_DRILL_IDS = ["changes", "picking", "strumming", "timing"] as const;
export type PracticeDrillId = (typeof PRACTICE_DRILL_IDS)[number];

export const TEMPO_LIMITS = { minimum: 30, maximum: 200 };
export const DURATION_LIMITS_SEC = { minimum: 30, maximum: 300 };
export const MEASURE_COUNT_LIMITS = { minimum: 2, maximum: 64 };
export const PASS_COUNT_LIMITS = { minimum: 1, maximum: 16 };
export const MAX_CHORD_COUNT = 4;
export const MAX_DRILL_NAME_LENGTH = 40;

function createIntegerSchema({ minimum, maximum }: typeof TEMPO_LIMITS): z.ZodInt {
  return z.int().min(minimum).max(maximum);
}

const tempo = createIntegerSchema(TEMPO_LIMITS);
const measureCount = createIntegerSchema(MEASURE_COUNT_LIMITS);
const chordNames = z.array(z.string().min(1)).min(1).max(MAX_CHORD_COUNT);

export const measureRangeSchema = z
  .object({ firstMeasureIndex: z.int().min(0), lastMeasureIndex: z.int() })
  .refine((range) => range.firstMeasureIndex <= range.lastMeasureIndex);

export const drillSetupSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("changes"),
    chordNames: chordNames.min(2),
    durationSec: createIntegerSchema(DURATION_LIMITS_SEC),
  }),
  z.object({ kind: z.literal("picking"), patternId: z.string(), tempo, measureCount }),
  z.object({
    kind: z.literal("strumming"),
    pattern: z
      .string()
      .regex(/^([DU-]{6}|[DU-]{8}|[DU-]{16})$/)
      .regex(/[DU]/),
    chordNames,
    tempo,
    measureCount,
  }),
  z.object({
    kind: z.literal("timing"),
    notesPerBeat: z.literal(NOTES_PER_BEAT_OPTIONS),
    tempo,
    measureCount,
  }),
  z.object({
    kind: z.literal("score"),
    scoreId: z.string().min(1),
    trackId: z.string(),
    range: measureRangeSchema,
    tempo,
    passCount: createIntegerSchema(PASS_COUNT_LIMITS),
  }),
]);

export type DrillSetup = z.infer<typeof drillSetupSchema>;
type DrillKind = DrillSetup["kind"];
export type SetupOfKind<Kind extends DrillKind> = Extract<DrillSetup, { kind: Kind }>;

export const DEFAULT_SETUPS: { [Kind in DrillKind]: SetupOfKind<Kind> } = {
  changes: { kind: "changes", chordNames: ["Em", "Am"], durationSec: 60 },
  picking: { kind: "picking", patternId: "open-strings", tempo: 60, measureCount: 4 },
  strumming: {
    kind: "strumming",
    pattern: "D-D-D-D-",
    chordNames: ["Em"],
    tempo: 70,
    measureCount: 8,
  },
  timing: { kind: "timing", notesPerBeat: 1, tempo: 80, measureCount: 8 },
  score: {
    kind: "score",
    scoreId: "",
    trackId: "",
    range: { firstMeasureIndex: 0, lastMeasureIndex: 0 },
    tempo: 80,
    passCount: 4,
  },
};

export const customDrillSchema = z.object({
  id: z.string().min(1),
  name: z.string().trim().min(1).max(MAX_DRILL_NAME_LENGTH),
  setup: drillSetupSchema,
});

export type CustomDrill = z.infer<typeof customDrillSchema>;

export const drillRecordSchema = z.object({
  id: z.string().min(1),
  /** A PracticeDrillId or the id of a custom drill. */
  drillId: z.string().min(1),
  setup: drillSetupSchema,
  at: z.iso.datetime(),
  percent: z.int().min(0).max(100),
  changeCount: z.int().min(0).optional(),
  timing: z.object({ averageMs: z.int(), spreadMs: z.int() }).optional(),
});

export type DrillRecord = z.infer<typeof drillRecordSchema>;
