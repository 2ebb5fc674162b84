import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { Animated, View } from "react-native";
import { MicrophoneNotice } from "@/components/MicrophoneNotice";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Screen } from "@/components/ui/Screen";
import { useTranslation } from "@/hooks/useTranslation";
import { formatClockTime } from "@/lib/common/formatClockTime";
import { MAX_TAKE_DURATION_SEC } from "@/lib/transcription/types";
import { createStyles, RADII, SPACING } from "@/themes";
import type { TakeRecording } from "./useTakeRecording";

interface RecordingViewProps {
  recording: TakeRecording;
  onChooseFile: () => void;
}

export function RecordingView({ recording, onChooseFile }: RecordingViewProps): ReactElement {
  const { microphone, elapsedSec, inputLevel, stopRecording } = recording;
  const { t } = useTranslation();
  const styles = useStyles();

  function chooseFileInstead(): void {
    stopRecording();
    onChooseFile();
  }

  if (microphone.status === "denied" || microphone.status === "failed") {
    return (
      <Screen title={t("transcribe.title")}>
        <MicrophoneNotice {...microphone}>
          <CapsuleButton label={t("transcribe.setup.chooseFile")} onPress={chooseFileInstead} />
        </MicrophoneNotice>
      </Screen>
    );
  }

  const isListening = microphone.status === "listening";
  const stopButton = (
    <CapsuleButton
      label={t("common.stop")}
      icon={Square}
      variant="primary"
      large
      onPress={stopRecording}
    />
  );
  return (
    <Screen title={t("transcribe.title")} footer={stopButton}>
      <View style={styles.panel}>
        <View style={styles.status}>
          {isListening && <View style={styles.recordingDot} />}
          <AppText variant="title" aria-live="polite">
            {t(isListening ? "transcribe.recording.active" : "transcribe.recording.starting")}
          </AppText>
        </View>
        <AppText variant="display" role="timer" style={styles.clock}>
          {formatClockTime(elapsedSec)}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t("transcribe.recording.level")}
          style={styles.meter}
        >
          <Animated.View
            style={[
              styles.meterFill,
              inputLevel.isTooLoud && styles.clippingFill,
              { transform: [{ scaleX: inputLevel.animatedFraction }] },
            ]}
          />
        </View>
        <AppText
          color={inputLevel.isTooLoud ? "dangerText" : "textSecondary"}
          centered
          aria-live="polite"
        >
          {inputLevel.isTooLoud
            ? t("transcribe.recording.tooLoud")
            : t("transcribe.recording.limit", { time: formatClockTime(MAX_TAKE_DURATION_SEC) })}
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.cardGap },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.controlGap },
  recordingDot: {
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerText,
  },
  clock: { fontVariant: ["tabular-nums"] },
  meter: {
    width: "85%",
    height: 20,
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: colors.resting,
  },
  meterFill: { flex: 1, transformOrigin: "left", backgroundColor: colors.primary },
  clippingFill: { backgroundColor: colors.dangerText },
}));
