import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "@/components/ui/StatusPill";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePlaybackInfo } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";

/** Shows the metronome or groove that plays on while the user is on another tab. */
export function PlaybackPill(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transport } = useServices();
  const title = usePlaybackInfo()?.backgroundTitle;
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
