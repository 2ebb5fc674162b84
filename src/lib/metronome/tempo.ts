import { clampToRange } from "@/lib/common/math";
import { MAX_BPM, MIN_BPM } from "./setup";

const MS_PER_MINUTE = 60_000;
const MAX_TAP_COUNT = 8;
/** A little more than one beat at MIN_BPM. */
const TAP_TIMEOUT_MS = 3300;
/** An interval this far from the mean starts a new measurement. */
const MAX_INTERVAL_DEVIATION = 0.35;

const TEMPO_MARKINGS = [
  { name: "grave", maxBpm: 39 },
  { name: "largo", maxBpm: 59 },
  { name: "adagio", maxBpm: 75 },
  { name: "andante", maxBpm: 107 },
  { name: "moderato", maxBpm: 119 },
  { name: "allegro", maxBpm: 155 },
  { name: "vivace", maxBpm: 175 },
  { name: "presto", maxBpm: 199 },
] as const;

type TempoMarking = (typeof TEMPO_MARKINGS)[number]["name"] | "prestissimo";

export function getTempoMarking(bpm: number): TempoMarking {
  return TEMPO_MARKINGS.find(({ maxBpm }) => bpm <= maxBpm)?.name ?? "prestissimo";
}

/** Parses a typed tempo such as "96", "96,5" or "96 bpm"; null if it is invalid or out of range. */
export function parseBpm(text: string): number | null {
  const bpm = Math.round(Number(text.replace(/bpm\s*$/i, "").replace(",", ".")));
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : null;
}

function computeMeanIntervalMs(tapTimesMs: readonly number[]): number {
  return (tapTimesMs[tapTimesMs.length - 1] - tapTimesMs[0]) / (tapTimesMs.length - 1);
}

/** Adds a tap at `timeMs`, and drops the earlier taps if they belong to another tempo. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (intervalMs > TAP_TIMEOUT_MS) return [timeMs];
  if (tapTimesMs.length >= 2) {
    const deviation = Math.abs(intervalMs / computeMeanIntervalMs(tapTimesMs) - 1);
    if (deviation > MAX_INTERVAL_DEVIATION) return [timeMs];
  }
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns null until there are two taps. */
export function computeTappedBpm(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < 2) return null;
  const bpm = Math.round(MS_PER_MINUTE / computeMeanIntervalMs(tapTimesMs));
  return clampToRange(bpm, MIN_BPM, MAX_BPM);
}
