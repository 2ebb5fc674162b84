import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import type { LibraryEntry } from "@/services/storage/scoreRepository";
import { useAppDispatch } from "@/store/hooks";
import { deleteScore } from "@/store/library/thunks";

/** Returns a function that deletes a score once the user confirms. */
export function useConfirmDelete(): (entry: LibraryEntry) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction } = useFeedback();
  return async ({ id, title }) => {
    const isConfirmed = await confirmAction({
      title: t("library.deleteTitle", { title }),
      message: t("library.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteScore(id));
  };
}
