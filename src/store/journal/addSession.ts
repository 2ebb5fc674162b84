import type { PracticeSession } from "@/lib/journal/session";
import { track } from "@/store/analytics/track";
import type { AppThunk } from "@/store/types";
import { saveSession } from "./journalSlice";

/** Saves a new session. Unlike an edit or an undone deletion, it is reported to analytics. */
export function addSession(session: PracticeSession): AppThunk {
  return (dispatch) => {
    dispatch(saveSession(session));
    dispatch(track("session_saved", { minutes: session.minutes }));
  };
}
