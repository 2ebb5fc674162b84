import { useCallback } from "react";
import { useTranslation } from "@/hooks/useTranslation";
import { useFeedback } from "./useFeedback";

/** Returns the handler for a sound that failed to load or to get the speaker. */
export function useSoundErrorHandler(): () => void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return useCallback(
    () => showToast({ message: t("common.soundFailed"), isError: true }),
    [showToast, t],
  );
}
