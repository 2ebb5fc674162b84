import Play from "lucide-react-native/icons/play";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { StatusPill } from "@/components/ui/StatusPill";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePlaybackInfo } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { useSoundErrorHandler } from "@/hooks/useSoundErrorHandler";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { stopMetronome } from "@/store/metronome/stopThunks";

function ResumePill(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleSoundError = useSoundErrorHandler();
  const title = t("metronome.playingTitle");

  async function resumeMetronome(): Promise<void> {
    // The tab bar is in the start-up bundle, and the grooves must not be.
    const { startMetronome } = await import("@/store/metronome/playThunks");
    await dispatch(startMetronome(title));
  }

  return (
    <StatusPill
      icon={Play}
      label={t("metronome.resumeNamed")}
      stopLabel={t("common.stopNamed", { name: title })}
      onPress={() => void resumeMetronome().catch(handleSoundError)}
      onStop={() => dispatch(stopMetronome())}
    />
  );
}

/** Shows the metronome or groove that plays on, or was interrupted, while the user is on a tab. */
export function PlaybackPill(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transport } = useServices();
  const title = usePlaybackInfo()?.backgroundTitle;
  const isPaused = useAppSelector((state) => state.metronomePlayback.pausedBeat !== null);
  if (isPaused) return <ResumePill />;
  if (!title) return null;
  return (
    <StatusPill
      icon={Volume2}
      label={title}
      stopLabel={t("common.stopNamed", { name: title })}
      onPress={() => navigation.navigate("Metronome")}
      onStop={() => transport.stopSequence()}
    />
  );
}
