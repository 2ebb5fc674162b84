import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { type ReactElement, useState } from "react";
import { type StemVersion, StemVersionControl } from "@/components/StemVersionControl";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { useFilePlayer } from "@/hooks/useFilePlayer";
import { useTranslation } from "@/hooks/useTranslation";
import type { StemFiles } from "@/services/stems/stemFiles";

export function PreviewPlayer({ preview }: { preview: StemFiles }): ReactElement {
  const { t } = useTranslation();
  const [version, setVersion] = useState<StemVersion>("outputPath");
  const { isPlaying, startPlayback, pausePlayback } = useFilePlayer(preview[version], {
    autoPlay: true,
  });

  return (
    <ControlRow>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? "stems.player.pause" : "common.play")}
        variant="solid"
        onPress={isPlaying ? pausePlayback : startPlayback}
      />
      <StemVersionControl value={version} onChange={setVersion} />
    </ControlRow>
  );
}
