import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { JobProgressCard } from "@/components/ui/JobProgressCard";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useTranslation } from "@/hooks/useTranslation";
import { createInstrument } from "@/lib/instrument/tuning";
import { decodeChords } from "@/lib/transcription/decodeChords";
import { useAppSelector } from "@/store/hooks";
import { selectTranscriptionTuning } from "@/store/transcription/selectors";
import { KeptTakeView } from "./KeptTakeView";
import { RecordingView } from "./RecordingView";
import { ReviewView } from "./ReviewView";
import { SetupView } from "./SetupView";
import { useTakeRecording } from "./useTakeRecording";
import { useTranscriber } from "./useTranscriber";

export default function TranscribeScreen(): ReactElement {
  const { t } = useTranslation();
  const { take, setup } = useAppSelector((state) => state.transcription);
  const tuning = useAppSelector(selectTranscriptionTuning);
  const { activations, progress, ...transcriber } = useTranscriber();
  const recording = useTakeRecording(transcriber.handleRecordingEnd);
  const chords = useMemo(
    () => activations && decodeChords(activations, createInstrument(tuning, setup.capo)),
    [activations, tuning, setup.capo],
  );
  const notice = transcriber.notice && <Notice {...transcriber.notice} />;
  useKeepScreenAwake();

  if (recording.isActive) {
    return <RecordingView recording={recording} onChooseFile={transcriber.transcribeFile} />;
  }
  if (progress) {
    return (
      <Screen title={t("transcribe.title")}>
        {notice}
        <View style={styles.progress}>
          <JobProgressCard
            title={t("transcribe.progress")}
            fraction={progress.fraction}
            onCancel={transcriber.cancelTranscription}
          />
        </View>
      </Screen>
    );
  }
  if (!take) {
    return (
      <SetupView
        notice={notice}
        onRecord={recording.startRecording}
        onChooseFile={transcriber.transcribeFile}
      />
    );
  }
  if (chords && chords.length > 0) {
    return (
      <ReviewView
        take={take}
        chords={chords}
        notice={notice}
        onDiscard={transcriber.confirmDiscard}
      />
    );
  }
  return (
    <KeptTakeView
      take={take}
      hasNoNotes={chords !== null}
      notice={notice}
      onTranscribe={transcriber.transcribeTake}
      onDiscard={transcriber.confirmDiscard}
    />
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: "center" },
});
