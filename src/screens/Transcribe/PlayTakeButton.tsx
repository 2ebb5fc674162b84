import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useFilePlayer } from "@/hooks/useFilePlayer";
import { useTranslation } from "@/hooks/useTranslation";
import { getTakePath } from "@/services/transcription/takeFiles";

export function PlayTakeButton({ takeId }: { takeId: string }): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, startPlayback, pausePlayback, seekTo } = useFilePlayer(getTakePath(takeId));

  // The tab always plays from its start, so the take does too, for comparison.
  function playFromStart(): void {
    seekTo(0);
    startPlayback();
  }

  return isPlaying ? (
    <CapsuleButton label={t("transcribe.take.stop")} icon={Square} onPress={pausePlayback} />
  ) : (
    <CapsuleButton label={t("transcribe.take.play")} icon={Play} onPress={playFromStart} />
  );
}
