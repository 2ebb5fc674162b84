import { type EpochDay, getLocalDay } from "@/lib/journal/days";
import { useClockValue } from "./useClockValue";

const POLL_INTERVAL_MS = 10_000;

/** Returns the local date, and re-renders the caller after midnight. */
export function useToday(): EpochDay {
  return useClockValue(POLL_INTERVAL_MS, (nowMs) => getLocalDay(new Date(nowMs)));
}
