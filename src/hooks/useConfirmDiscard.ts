import { useTranslation } from "@/hooks/useTranslation";
import { useFeedback } from "./useFeedback";

/** Returns a function that asks whether typed text may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  return () =>
    confirmAction({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
}
