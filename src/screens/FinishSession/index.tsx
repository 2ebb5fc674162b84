import { type ReactElement, useState } from "react";
import { SessionForm } from "@/components/SessionForm";
import { MissingSessionScreen } from "@/components/SessionForm/MissingSessionScreen";
import { StaleTimerNotice } from "@/components/StaleTimerNotice";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import type { PracticeSession } from "@/lib/journal/session";
import { createTimerDraft } from "@/lib/journal/timer";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { addSession } from "@/store/journal/addSession";
import { discardTimer } from "@/store/journal/journalSlice";

/** The timer runs until the session is saved or discarded, so Back continues the session. */
export default function FinishSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirmAction } = useFeedback();
  const timer = useAppSelector((state) => state.journal.timer);
  const [initialDraft] = useState(() => timer && createTimerDraft(timer, Date.now()));
  if (!initialDraft) return <MissingSessionScreen reason={t("journal.timer.noneTitle")} />;

  function saveAndOpenJournal(session: PracticeSession): void {
    dispatch(addSession(session));
    navigation.popTo("Journal");
  }

  async function confirmAndDiscard(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t("journal.timer.discardTitle"),
      message: t("journal.timer.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(discardTimer());
    return isConfirmed;
  }

  const isStale = initialDraft.minutesText === "";
  return (
    <SessionForm
      title={t("journal.timer.finishSession")}
      initialDraft={initialDraft}
      notice={isStale && <StaleTimerNotice startedAt={initialDraft.startedAt} />}
      deleteAction={{ label: t("journal.timer.discard"), onPress: confirmAndDiscard }}
      onSave={saveAndOpenJournal}
    />
  );
}
