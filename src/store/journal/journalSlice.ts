import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { formatISO } from "date-fns/formatISO";
import { z } from "zod";
import { createId } from "@/lib/common/createId";
import {
  compareSessions,
  type PracticeSession,
  practiceSessionSchema,
} from "@/lib/journal/session";
import { getElapsedMs, type SessionTimer, sessionTimerSchema } from "@/lib/journal/timer";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

// The timer is in this slice so that one storage transaction saves a session and clears its timer.
const journalSchema = z.object({
  /** Oldest first. */
  sessions: z.array(practiceSessionSchema),
  /** Null until the user chooses a goal. */
  dailyGoalMinutes: z.int().positive().nullable(),
  timer: sessionTimerSchema.nullable(),
});

const initialState: z.infer<typeof journalSchema> = {
  sessions: [],
  dailyGoalMinutes: null,
  timer: null,
};

/** Reads through `current`, because iterating the draft would create a proxy for every session. */
function excludeSession(draftSessions: PracticeSession[], sessionId: string): PracticeSession[] {
  return current(draftSessions).filter(({ id }) => id !== sessionId);
}

export const journalSlice = createSlice({
  name: "journal",
  initialState,
  reducers: {
    startTimer: {
      prepare: (nowMs: number) => ({
        payload: {
          sessionId: createId(),
          startedAt: formatISO(nowMs),
          accumulatedMs: 0,
          runningSinceMs: nowMs,
        },
      }),
      reducer(state, action: PayloadAction<SessionTimer>) {
        state.timer ??= action.payload;
      },
    },
    pauseTimer({ timer }, { payload: nowMs }: PayloadAction<number>) {
      if (!timer) return;
      timer.accumulatedMs = getElapsedMs(timer, nowMs);
      timer.runningSinceMs = null;
    },
    resumeTimer({ timer }, { payload: nowMs }: PayloadAction<number>) {
      if (timer) timer.runningSinceMs ??= nowMs;
    },
    discardTimer(state) {
      state.timer = null;
    },
    /** Inserts or replaces by id. Saving the timer's session clears the timer. */
    saveSession(state, { payload: session }: PayloadAction<PracticeSession>) {
      state.sessions = [...excludeSession(state.sessions, session.id), session].sort(
        compareSessions,
      );
      if (state.timer?.sessionId === session.id) state.timer = null;
    },
    deleteSession(state, { payload: sessionId }: PayloadAction<string>) {
      state.sessions = excludeSession(state.sessions, sessionId);
    },
    setDailyGoal(state, { payload: minutes }: PayloadAction<number>) {
      state.dailyGoalMinutes = minutes;
    },
  },
});

export const {
  startTimer,
  pauseTimer,
  resumeTimer,
  discardTimer,
  saveSession,
  deleteSession,
  setDailyGoal,
} = journalSlice.actions;

export const journalKind = defineStoredKind({
  slice: journalSlice,
  schema: journalSchema,
  history: { field: "sessions", dateField: "startedAt" },
  mergeState: (existing, incoming) => ({
    sessions: mergeById(existing.sessions, incoming.sessions).sort(compareSessions),
    dailyGoalMinutes: existing.dailyGoalMinutes ?? incoming.dailyGoalMinutes,
    timer: existing.timer,
  }),
});
