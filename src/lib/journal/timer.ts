// Elapsed time is derived from timestamps, so it advances while the app is suspended or closed.
import { z } from "zod";
import { practiceSessionSchema, type SessionDraft } from "./session";

/** A timer that reaches this duration is assumed to have been left running. */
const STALE_TIMER_SEC = 4 * 60 * 60;

export const sessionTimerSchema = z.object({
  /** The id of the PracticeSession that the timer is saved as. */
  sessionId: practiceSessionSchema.shape.id,
  startedAt: practiceSessionSchema.shape.startedAt,
  /** The time that was counted before the latest pause. */
  accumulatedMs: z.number().nonnegative(),
  /** The Unix time of the start or the latest resumption; null while paused. */
  runningSinceMs: z.number().nullable(),
});

export type SessionTimer = z.infer<typeof sessionTimerSchema>;

export function getElapsedMs(
  { accumulatedMs, runningSinceMs }: SessionTimer,
  nowMs: number,
): number {
  if (runningSinceMs === null) return accumulatedMs;
  // The difference is negative after the device's clock is set back.
  return accumulatedMs + Math.max(0, nowMs - runningSinceMs);
}

export function getElapsedSec(timer: SessionTimer, nowMs: number): number {
  return Math.floor(getElapsedMs(timer, nowMs) / 1000);
}

export function isTimerStale(elapsedSec: number): boolean {
  return elapsedSec >= STALE_TIMER_SEC;
}

/** `minutesText` is the nearest whole minutes, at least 1, or empty if the timer is stale. */
export function createTimerDraft(timer: SessionTimer, nowMs: number): SessionDraft {
  const elapsedSec = getElapsedSec(timer, nowMs);
  const minutes = Math.max(1, Math.round(elapsedSec / 60));
  const minutesText = isTimerStale(elapsedSec) ? "" : String(minutes);
  return { id: timer.sessionId, startedAt: timer.startedAt, minutesText, focus: "", note: "" };
}
