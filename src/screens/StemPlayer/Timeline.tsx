import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Slider } from "@/components/ui/Slider";
import type { FilePlayback } from "@/hooks/useFilePlayer";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import type { LoopRange } from "@/lib/audio/loopRange";
import { formatClockTime } from "@/lib/common/formatClockTime";
import type { StemJob } from "@/store/stems/stemsSlice";
import { Waveform } from "./Waveform";

const MIN_WAVEFORM_HEIGHT = 72;
const WAVEFORM_WINDOW_RATIO = 0.15;

interface TimelineProps {
  job: StemJob;
  playback: FilePlayback;
  loop: LoopRange | null;
}

export function Timeline({ job, playback, loop }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useLayout();
  return (
    <View>
      <Waveform
        bars={job.waveform}
        height={Math.max(MIN_WAVEFORM_HEIGHT, height * WAVEFORM_WINDOW_RATIO)}
        durationSec={job.durationSec}
        positionSec={playback.animatedPositionSec}
        loop={loop}
        onSeek={playback.seekTo}
      />
      <Slider
        label={t("stems.player.position")}
        value={playback.elapsedSec}
        minimum={0}
        maximum={job.durationSec}
        step={1}
        onChange={playback.seekTo}
      />
      <View style={styles.times}>
        <AppText variant="headline" style={styles.digits}>
          {formatClockTime(playback.elapsedSec)}
        </AppText>
        <AppText color="textSecondary">{formatClockTime(job.durationSec)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  digits: { fontVariant: ["tabular-nums"] },
});
