import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { IconButton } from "@/components/ui/IconButton";
import type { StepPlayback } from "@/hooks/useStepPlayback";
import { useTranslation } from "@/hooks/useTranslation";
import type { PlaybackStep } from "@/lib/trainer/playbackSteps";

interface PlayButtonProps {
  playback: StepPlayback;
  steps: readonly PlaybackStep[];
  isIconOnly?: boolean;
}

export function PlayButton({ playback, steps, isIconOnly }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const action = playback.isPlaying
    ? { icon: Square, label: t("common.stop"), onPress: playback.stopPlayback }
    : { icon: Play, label: t("common.play"), onPress: () => playback.playSteps(steps) };
  const disabled = steps.length === 0;
  return isIconOnly ? (
    <IconButton variant="solid" disabled={disabled} {...action} />
  ) : (
    <CapsuleButton variant="primary" disabled={disabled} {...action} />
  );
}
