import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { Staff } from "@/components/Staff";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useScorePlayer } from "@/hooks/useScorePlayer";
import { useTranslation } from "@/hooks/useTranslation";
import { createTimeline } from "@/lib/playback/score/timeline";
import { NO_ADJUSTMENTS } from "@/lib/transcription/notateChords";
import type { DetectedChord } from "@/lib/transcription/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { saveTranscription } from "@/store/transcription/thunks";
import type { Take } from "@/store/transcription/transcriptionSlice";
import { selectTunings } from "@/store/tunings/selectors";
import { createStyles, SPACING } from "@/themes";
import { AdjustmentRows } from "./AdjustmentRows";
import { PlayTakeButton } from "./PlayTakeButton";
import { SetupRows } from "./SetupRows";
import { useDraftScore } from "./useDraftScore";

const SIDE_PANEL_WIDTH = 380;

interface ReviewViewProps {
  take: Take;
  /** At least one. */
  chords: readonly DetectedChord[];
  notice: ReactNode;
  onDiscard: () => void;
}

export function ReviewView({ take, chords, notice, onDiscard }: ReviewViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { hasTwoColumns } = useLayout();
  const tunings = useAppSelector(selectTunings);
  const [adjustments, setAdjustments] = useState(NO_ADJUSTMENTS);
  const score = useDraftScore(take, chords, adjustments);
  const { isPlaying, playTimeline, stopPlayback, getPlayheadPosition } =
    useScorePlayer("transcribeReview");
  useEffect(() => stopPlayback, [score, stopPlayback]);

  function saveAndEdit(): void {
    void dispatch(saveTranscription(score));
    navigation.replace("Editor", { scoreId: score.id });
  }

  return (
    <Screen
      title={t("transcribe.review.title")}
      scrollable={false}
      headerActions={
        <IconButton icon={Trash} label={t("transcribe.take.discard")} onPress={onDiscard} />
      }
      footer={
        <CapsuleButton
          label={t("transcribe.review.save")}
          variant="primary"
          large
          onPress={saveAndEdit}
        />
      }
    >
      <View style={[styles.fill, hasTwoColumns && styles.row]}>
        <Staff
          score={score}
          trackIndex={0}
          viewMode={hasTwoColumns ? "both" : "tab"}
          getPlayheadPosition={getPlayheadPosition}
        />
        <View style={hasTwoColumns ? styles.sidePanel : styles.bottomPanel}>
          <ScrollView contentContainerStyle={styles.controls}>
            {notice}
            <ControlRow>
              <PlayTakeButton takeId={take.id} />
              <CapsuleButton
                label={t(isPlaying ? "transcribe.review.stopTab" : "transcribe.review.playTab")}
                icon={isPlaying ? Square : Play}
                onPress={
                  isPlaying ? stopPlayback : () => playTimeline(createTimeline(score, tunings))
                }
              />
            </ControlRow>
            <AdjustmentRows
              tempo={score.tempo}
              adjustments={adjustments}
              onChange={setAdjustments}
            />
            <SetupRows />
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  bottomPanel: { flex: 1, maxHeight: 300, borderTopWidth: 1, borderTopColor: colors.cardOutline },
  controls: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.controlGap,
  },
}));
