import Pause from "lucide-react-native/icons/pause";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { StatusPill } from "@/components/ui/StatusPill";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSessionTimer } from "@/hooks/useSessionTimer";
import { useTranslation } from "@/hooks/useTranslation";

/** Shows the practice session's timer above the tab bar. */
export function SessionTimerPill(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timer = useSessionTimer();
  if (!timer) return null;

  const { elapsedText, isPaused, isStale } = timer;
  const timeLabel = t(isPaused ? "journal.timer.paused" : "journal.timer.running", {
    time: elapsedText,
  });
  const finishSession = (): void => navigation.navigate("FinishSession");
  const openPracticeTab = (): void => navigation.popTo("Home", { screen: "Practice" });
  return (
    <StatusPill
      icon={isPaused ? Pause : Timer}
      label={isStale ? t("journal.timer.staleTitle") : timeLabel}
      stopLabel={t("journal.timer.finishSession")}
      onPress={isStale ? finishSession : openPracticeTab}
      onStop={finishSession}
    />
  );
}
