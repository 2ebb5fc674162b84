import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { type StemVersion, StemVersionControl } from "@/components/StemVersionControl";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useFilePlayer } from "@/hooks/useFilePlayer";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useLayout } from "@/hooks/useLayout";
import { useStemJob } from "@/hooks/useStemJob";
import { useTranslation } from "@/hooks/useTranslation";
import type { LoopRange } from "@/lib/audio/loopRange";
import type { StemJob } from "@/store/stems/stemsSlice";
import { LoopControls } from "./LoopControls";
import { PlaybackButtons } from "./PlaybackButtons";
import { SpeedControl } from "./SpeedControl";
import { Timeline } from "./Timeline";

export function JobPlayer({ job }: { job: StemJob }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { title, mutedSummary, shareJob } = useStemJob(job);
  const [version, setVersion] = useState<StemVersion>("outputPath");
  const [speedPercent, setSpeedPercent] = useState(100);
  const [loop, setLoop] = useState<LoopRange | null>(null);
  const playback = useFilePlayer(job[version], { rate: speedPercent / 100, loop });
  useKeepScreenAwake();

  const trackCard = (
    <Card>
      <View>
        <AppText variant="title" numberOfLines={isShort ? 1 : 2}>
          {title}
        </AppText>
        <AppText color="textSecondary">{mutedSummary}</AppText>
      </View>
      <Timeline job={job} playback={playback} loop={loop} />
      <ControlRow>
        <StemVersionControl value={version} onChange={setVersion} />
      </ControlRow>
    </Card>
  );
  const speedControl = <SpeedControl percent={speedPercent} onChange={setSpeedPercent} />;
  const loopControls = (
    <LoopControls
      loop={loop}
      durationSec={job.durationSec}
      getPositionSec={playback.getPositionSec}
      onChange={setLoop}
    />
  );

  return (
    <Screen
      title={t("stems.player.title")}
      wide
      headerActions={
        <IconButton icon={Share} label={t("stems.actions.share")} onPress={shareJob} />
      }
      footer={<PlaybackButtons playback={playback} durationSec={job.durationSec} />}
    >
      {isShort ? (
        <TwoColumns
          first={trackCard}
          second={
            <>
              {speedControl}
              {loopControls}
            </>
          }
        />
      ) : (
        <>
          {trackCard}
          <TwoColumns first={speedControl} second={loopControls} />
        </>
      )}
    </Screen>
  );
}
