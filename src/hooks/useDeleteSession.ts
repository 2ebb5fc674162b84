import { useTranslation } from "@/hooks/useTranslation";
import type { PracticeSession } from "@/lib/journal/session";
import { useAppDispatch } from "@/store/hooks";
import { deleteSession, saveSession } from "@/store/journal/journalSlice";
import { useFeedback } from "./useFeedback";

/** Returns a function that deletes a practice session and shows a toast with Undo. */
export function useDeleteSession(): (session: PracticeSession) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  return (session) => {
    dispatch(deleteSession(session.id));
    showToast({
      message: t("journal.entry.deleted"),
      action: { label: t("common.undo"), onPress: () => dispatch(saveSession(session)) },
    });
  };
}
