import { formatClockTime } from "@/lib/common/formatClockTime";
import { getElapsedSec, isTimerStale } from "@/lib/journal/timer";
import { useAppSelector } from "@/store/hooks";
import { useClockValue } from "./useClockValue";

/** Shorter than a second, so that interval drift never skips a displayed value. */
const POLL_INTERVAL_MS = 250;

interface TimerStatus {
  startedAt: string;
  elapsedText: string;
  isPaused: boolean;
  isStale: boolean;
}

/** Returns null without a session. The caller re-renders once a second while the timer runs. */
export function useSessionTimer(): TimerStatus | null {
  const timer = useAppSelector((state) => state.journal.timer);
  const isRunning = timer !== null && timer.runningSinceMs !== null;
  const elapsedSec = useClockValue(isRunning ? POLL_INTERVAL_MS : null, (nowMs) =>
    timer ? getElapsedSec(timer, nowMs) : 0,
  );
  if (!timer) return null;
  return {
    startedAt: timer.startedAt,
    elapsedText: formatClockTime(elapsedSec),
    isPaused: !isRunning,
    isStale: isTimerStale(elapsedSec),
  };
}
