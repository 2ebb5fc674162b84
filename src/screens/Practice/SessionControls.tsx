import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { StaleTimerNotice } from "@/components/StaleTimerNotice";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSessionTimer } from "@/hooks/useSessionTimer";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch } from "@/store/hooks";
import { pauseTimer, resumeTimer, startTimer } from "@/store/journal/journalSlice";

export function SessionControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const timer = useSessionTimer();
  const finishSession = (): void => navigation.navigate("FinishSession");

  if (!timer) {
    return (
      <CapsuleButton
        large
        variant="primary"
        icon={Timer}
        label={t("journal.timer.start")}
        onPress={() => dispatch(startTimer(Date.now()))}
      />
    );
  }
  if (timer.isStale) {
    return (
      <>
        <StaleTimerNotice startedAt={timer.startedAt} />
        <CapsuleButton
          large
          variant="primary"
          label={t("journal.timer.enterLength")}
          onPress={finishSession}
        />
      </>
    );
  }

  const { elapsedText, isPaused } = timer;
  const toggleTimer = isPaused ? resumeTimer : pauseTimer;
  return (
    <ControlRow>
      <AppText
        role="timer"
        variant="pageTitle"
        color={isPaused ? "textSecondary" : "text"}
        style={styles.time}
      >
        {elapsedText}
      </AppText>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? "journal.timer.resume" : "journal.timer.pause")}
        onPress={() => dispatch(toggleTimer(Date.now()))}
      />
      <CapsuleButton
        large
        variant="primary"
        label={t("journal.timer.finish")}
        onPress={finishSession}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, fontVariant: ["tabular-nums"] },
});
