import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { usePlaybackInfo } from "@/hooks/usePlayback";
import { useTranslation } from "@/hooks/useTranslation";

/** Subscribes by itself, so that playback on other screens does not render the hidden tuner. */
export function PlaybackNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isAppPlaying = usePlaybackInfo() !== null;
  return isFocused && isAppPlaying ? <Notice message={t("tuner.playbackNotice")} /> : null;
}
