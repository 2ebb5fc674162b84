import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { IconButton } from "@/components/ui/IconButton";
import type { FilePlayback } from "@/hooks/useFilePlayer";
import { useTranslation } from "@/hooks/useTranslation";
import { clampToRange } from "@/lib/common/math";
import { SPACING } from "@/themes";

const SKIP_SEC = 5;

interface PlaybackButtonsProps {
  playback: FilePlayback;
  durationSec: number;
}

export function PlaybackButtons({ playback, durationSec }: PlaybackButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, getPositionSec, seekTo, startPlayback, pausePlayback } = playback;

  function skipBy(offsetSec: number): void {
    seekTo(clampToRange(getPositionSec() + offsetSec, 0, durationSec));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={RotateCcw}
        label={t("stems.player.skipBack", { seconds: SKIP_SEC })}
        onPress={() => skipBy(-SKIP_SEC)}
      />
      <CapsuleButton
        label={t(isPlaying ? "stems.player.pause" : "common.play")}
        icon={isPlaying ? Pause : Play}
        variant="primary"
        large
        style={styles.playButton}
        onPress={isPlaying ? pausePlayback : startPlayback}
      />
      <IconButton
        icon={RotateCw}
        label={t("stems.player.skipForward", { seconds: SKIP_SEC })}
        onPress={() => skipBy(SKIP_SEC)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.cardGap },
  playButton: { flex: 1 },
});
