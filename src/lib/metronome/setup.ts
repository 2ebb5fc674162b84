import { z } from "zod";
import { createRange } from "@/lib/common/math";
import { getPulseTicks } from "@/lib/playback/score/clicks";
import { getTimeSignatureTicks, isTimeSignature, parseTimeSignature } from "@/lib/score/time";
import { isTonicName } from "@/lib/theory/spelling";

export const MIN_BPM = 20;
export const MAX_BPM = 300;
export const MAX_BEAT_COUNT = 16;
export const BEAT_UNITS = [2, 4, 8, 16];
export const SUBDIVISIONS = [1, 2, 3, 4, 5, 6] as const;
export const STRAIGHT_SWING_PERCENT = 50;
export const MAX_SWING_PERCENT = 75;
export const MAX_COUNT_IN_BAR_COUNT = 4;
export const MAX_RAMP_STEP_BPM = 20;
export const MAX_CYCLE_BAR_COUNT = 16;
export const FILL_INTERVALS = [0, 4, 8] as const;

const ACCENTS = ["accented", "plain", "silent"] as const;
export type Accent = (typeof ACCENTS)[number];

const bpmSchema = z.int().min(MIN_BPM).max(MAX_BPM);
const cycleBarCountSchema = z.int().min(1).max(MAX_CYCLE_BAR_COUNT);

function isSupportedTimeSignature(timeSig: string): boolean {
  const { beatCount, beatUnit } = parseTimeSignature(timeSig);
  return isTimeSignature(timeSig) && beatCount <= MAX_BEAT_COUNT && BEAT_UNITS.includes(beatUnit);
}

export const setupSchema = z.object({
  /** Counts the beats of `countBeats`: dotted quarter notes in 6/8. */
  bpm: bpmSchema,
  timeSig: z.string().refine(isSupportedTimeSignature),
  /** Indexed by beat; a beat past the end is plain. */
  accents: z.array(z.enum(ACCENTS)).max(MAX_BEAT_COUNT),
  /** Clicks per beat. */
  subdivision: z.literal(SUBDIVISIONS),
  /** The share of a pair of subdivisions that the first one takes. */
  swingPercent: z.int().min(STRAIGHT_SWING_PERCENT).max(MAX_SWING_PERCENT),
  countInBarCount: z.int().min(0).max(MAX_COUNT_IN_BAR_COUNT),
  /** Moves the tempo `stepBpm` towards `targetBpm` every `barCount` bars. */
  ramp: z.object({
    isEnabled: z.boolean(),
    targetBpm: bpmSchema,
    stepBpm: z.int().min(1).max(MAX_RAMP_STEP_BPM),
    barCount: cycleBarCountSchema,
  }),
  silentBars: z.object({
    isEnabled: z.boolean(),
    audibleBarCount: cycleBarCountSchema,
    silentBarCount: cycleBarCountSchema,
  }),
  grooveId: z.string().nullable(),
  /** In bars; 0 plays no fills. */
  fillInterval: z.literal(FILL_INTERVALS),
  /** Bass and guitar play it only while there is a groove to give them a style. */
  progressionId: z.string().nullable(),
  tonic: z.string().refine(isTonicName),
});

export type MetronomeSetup = z.infer<typeof setupSchema>;

export const DEFAULT_SETUP: MetronomeSetup = {
  bpm: 120,
  timeSig: "4/4",
  accents: ["accented"],
  subdivision: 1,
  swingPercent: STRAIGHT_SWING_PERCENT,
  countInBarCount: 0,
  ramp: { isEnabled: false, targetBpm: 160, stepBpm: 5, barCount: 4 },
  silentBars: { isEnabled: false, audibleBarCount: 3, silentBarCount: 1 },
  grooveId: null,
  fillInterval: 4,
  progressionId: null,
  tonic: "A",
};

/** Returns the number of counted beats in a bar: 4 in 4/4, 2 in 6/8 and 7 in 7/8. */
export function countBeats(timeSig: string): number {
  return getTimeSignatureTicks(timeSig) / getPulseTicks(timeSig);
}

export function isCompoundTime(timeSig: string): boolean {
  return countBeats(timeSig) !== parseTimeSignature(timeSig).beatCount;
}

/** Lists one accent for each beat of the bar. */
export function listAccents({ timeSig, accents }: MetronomeSetup): Accent[] {
  return createRange(0, countBeats(timeSig) - 1).map((index) => accents[index] ?? "plain");
}

/** Eighth-note beats are grouped in twos, with a three at the end of an odd bar: 7/8 is 2+2+3. */
function createDefaultAccents(timeSig: string): Accent[] {
  const beatCount = countBeats(timeSig);
  const isGrouped = parseTimeSignature(timeSig).beatUnit >= 8 && !isCompoundTime(timeSig);
  return createRange(0, beatCount - 1).map((index) => {
    const startsGroup = isGrouped && index % 2 === 0 && index < beatCount - 1;
    return index === 0 || startsGroup ? "accented" : "plain";
  });
}

/** Returns the changes that switch `setup` to `timeSig`, in which its groove cannot play. */
export function getTimeSignatureChanges(
  setup: MetronomeSetup,
  timeSig: string,
): Partial<MetronomeSetup> {
  if (timeSig === setup.timeSig) return {};
  const changes = { timeSig, accents: createDefaultAccents(timeSig), grooveId: null };
  if (isCompoundTime(timeSig) === isCompoundTime(setup.timeSig)) return changes;
  return { ...changes, subdivision: isCompoundTime(timeSig) ? 3 : 1 };
}
