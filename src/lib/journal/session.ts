import { formatISO } from "date-fns/formatISO";
import { z } from "zod";
import { createId } from "@/lib/common/createId";
import { type EpochDay, formatIsoDate, moveTimestampToDay } from "./days";

export const MAX_SESSION_MINUTES = 24 * 60;

export const practiceSessionSchema = z.object({
  id: z.string().min(1),
  /** Local time with its UTC offset, so that the session keeps its date in every time zone. */
  startedAt: z.iso.datetime({ offset: true }),
  minutes: z.int().min(1).max(MAX_SESSION_MINUTES),
  focus: z.string(),
  note: z.string(),
});

export type PracticeSession = z.infer<typeof practiceSessionSchema>;

/** The values of the session form, as typed. */
export interface SessionDraft extends Omit<PracticeSession, "minutes"> {
  minutesText: string;
}

export function createEmptyDraft(day: EpochDay, nowMs: number): SessionDraft {
  const startedAt = moveTimestampToDay(formatISO(nowMs), day);
  return { id: createId(), startedAt, minutesText: "", focus: "", note: "" };
}

export function convertSessionToDraft({ minutes, ...fields }: PracticeSession): SessionDraft {
  return { ...fields, minutesText: String(minutes) };
}

/** Returns null unless `minutesText` is an integer from 1 to MAX_SESSION_MINUTES. */
export function parseSessionDraft(draft: SessionDraft): PracticeSession | null {
  const { id, startedAt, minutesText, focus, note } = draft;
  if (!/^\d+$/.test(minutesText.trim())) return null;
  const session = {
    id,
    startedAt,
    minutes: Number(minutesText),
    focus: focus.trim(),
    note: note.trim(),
  };
  return practiceSessionSchema.safeParse(session).data ?? null;
}

/** Orders by local start time, oldest first. */
export function compareSessions(left: PracticeSession, right: PracticeSession): number {
  if (left.startedAt === right.startedAt) return 0;
  return left.startedAt < right.startedAt ? -1 : 1;
}

export function listSessionsOnDay(
  sessions: readonly PracticeSession[],
  day: EpochDay,
): PracticeSession[] {
  const isoDate = formatIsoDate(day);
  return sessions.filter(({ startedAt }) => startedAt.startsWith(isoDate));
}
