import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { type ReactElement, useMemo } from "react";
import { Staff } from "@/components/Staff";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { usePreloadSounds } from "@/hooks/usePreloadSounds";
import { useScorePlayer } from "@/hooks/useScorePlayer";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { createTabScore } from "@/lib/course/createTabScore";
import type { TabDefinition } from "@/lib/course/types";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { createTimeline, type TimelineSource } from "@/lib/playback/score/timeline";

const SLOW_LOOP_OPTIONS = { tempoScale: 0.7, loop: true, countInBars: 1 };

interface TabPictureProps {
  tab: TabDefinition;
  title: string;
}

export function TabPicture({ tab, title }: TabPictureProps): ReactElement {
  const { t } = useTranslation();
  const player = useScorePlayer("lesson");
  const score = useMemo(() => createTabScore(tab, title), [tab, title]);
  usePreloadSounds([useSetting("guitarSound"), "click"]);

  function playScore(options: TimelineSource["options"]): void {
    void player.playTimeline(createTimeline(score, BUILT_IN_TUNINGS, options), { click: true });
  }

  const mainAction = player.isPlaying
    ? { icon: Square, label: t("common.stop"), onPress: player.stopPlayback }
    : { icon: Play, label: t("common.play"), onPress: () => playScore({}) };
  return (
    <>
      <Staff
        inline
        score={score}
        trackIndex={0}
        viewMode="tab"
        getPlayheadPosition={player.getPlayheadPosition}
      />
      <ControlRow>
        <CapsuleButton variant="primary" {...mainAction} />
        <CapsuleButton
          label={t("course.lesson.loopSlowly")}
          onPress={() => playScore(SLOW_LOOP_OPTIONS)}
        />
      </ControlRow>
    </>
  );
}
