import { useTranslation } from "@/hooks/useTranslation";
import { UnreadableFileError } from "@/lib/formats/errors";
import { useFeedback } from "./useFeedback";

/** Returns a function that shows "Couldn't read this file" with the cause of an import's failure. */
export function useFileErrorDialog(): (error: unknown) => void {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  return (error) => {
    const message =
      error instanceof UnreadableFileError
        ? t(`files.reasons.${error.reason}`, { replace: error.details })
        : t("files.inaccessible");
    void showDialog({ title: t("files.unreadableTitle"), message });
  };
}
