import AudioLines from "lucide-react-native/icons/audio-lines";
import Trash from "lucide-react-native/icons/trash";
import VolumeOff from "lucide-react-native/icons/volume-off";
import type { ReactElement, ReactNode } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useTranslation } from "@/hooks/useTranslation";
import { formatClockTime } from "@/lib/common/formatClockTime";
import type { Take } from "@/store/transcription/transcriptionSlice";
import { PlayTakeButton } from "./PlayTakeButton";
import { SetupRows } from "./SetupRows";

interface KeptTakeViewProps {
  take: Take;
  /** The take has been analysed, and holds no notes that the chosen instrument can play. */
  hasNoNotes: boolean;
  notice: ReactNode;
  onTranscribe: () => void;
  onDiscard: () => void;
}

/** A take without a tab: after an interruption, a cancellation, a failure, a restart or silence. */
export function KeptTakeView(props: KeptTakeViewProps): ReactElement {
  const { take, hasNoNotes, notice, onTranscribe, onDiscard } = props;
  const { t } = useTranslation();
  const summary =
    take.durationSec === null
      ? t("transcribe.take.unfinished")
      : t("transcribe.take.summary", {
          name: take.fileName ?? t("transcribe.take.recorded"),
          duration: formatClockTime(take.durationSec),
        });
  const playButton = take.durationSec ? <PlayTakeButton takeId={take.id} /> : null;

  const status = hasNoNotes ? (
    <EmptyState
      icon={VolumeOff}
      title={t("transcribe.noNotes.title")}
      message={t("transcribe.noNotes.message")}
    >
      {playButton}
    </EmptyState>
  ) : (
    <EmptyState icon={AudioLines} title={t("transcribe.take.title")} message={summary}>
      {playButton}
      <CapsuleButton label={t("transcribe.take.discard")} icon={Trash} onPress={onDiscard} />
    </EmptyState>
  );
  const mainButton = (
    <CapsuleButton
      label={t(hasNoNotes ? "transcribe.noNotes.restart" : "transcribe.take.transcribe")}
      variant="primary"
      large
      onPress={hasNoNotes ? onDiscard : onTranscribe}
    />
  );
  return (
    <Screen title={t("transcribe.title")} wide footer={mainButton}>
      {notice}
      <TwoColumns first={status} second={<SetupRows />} />
    </Screen>
  );
}
