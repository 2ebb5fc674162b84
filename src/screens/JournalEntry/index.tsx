import { type ReactElement, useState } from "react";
import { SessionForm } from "@/components/SessionForm";
import { MissingSessionScreen } from "@/components/SessionForm/MissingSessionScreen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useDeleteSession } from "@/hooks/useDeleteSession";
import { useToday } from "@/hooks/useToday";
import { useTranslation } from "@/hooks/useTranslation";
import { formatIsoDate, getTimestampDay, parseIsoDate } from "@/lib/journal/days";
import {
  convertSessionToDraft,
  createEmptyDraft,
  type PracticeSession,
} from "@/lib/journal/session";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { addSession } from "@/store/journal/addSession";
import { saveSession } from "@/store/journal/journalSlice";

/** Edits the session with `sessionId`, or adds one on `date` (the default is today). */
export default function JournalEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const deleteSession = useDeleteSession();
  const today = useToday();
  const { sessionId, date } = useRouteParams<"JournalEntry">() ?? {};
  const selectedDay = parseIsoDate(date, today);
  const sessions = useAppSelector((state) => state.journal.sessions);
  // Read once, so that the form does not change during the transition that follows a deletion.
  const [storedSession] = useState(() => sessions.find(({ id }) => id === sessionId));
  const [initialDraft] = useState(() =>
    storedSession
      ? convertSessionToDraft(storedSession)
      : createEmptyDraft(selectedDay ?? today, Date.now()),
  );
  if (sessionId && !storedSession)
    return <MissingSessionScreen reason={t("journal.entry.missingTitle")} />;

  function saveAndOpenJournal(session: PracticeSession): void {
    if (storedSession) dispatch(saveSession(session));
    else dispatch(addSession(session));
    // Selecting the session's day keeps it in view when its date has changed.
    const selectsDay = selectedDay !== null || session.startedAt !== initialDraft.startedAt;
    navigation.popTo("Journal", {
      date: selectsDay ? formatIsoDate(getTimestampDay(session.startedAt)) : undefined,
    });
  }

  const deleteAction = storedSession && {
    label: t("journal.entry.delete"),
    async onPress() {
      deleteSession(storedSession);
      return true;
    },
  };
  return (
    <SessionForm
      title={t(storedSession ? "journal.entry.edit" : "journal.entry.add")}
      initialDraft={initialDraft}
      deleteAction={deleteAction}
      onSave={saveAndOpenJournal}
    />
  );
}
