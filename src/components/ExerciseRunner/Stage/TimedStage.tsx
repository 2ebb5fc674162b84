import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useLayout } from "@/hooks/useLayout";
import { usePlaybackValue } from "@/hooks/usePlaybackValue";
import { useTranslation } from "@/hooks/useTranslation";
import { DEFAULT_TOLERANCE_MS, type Mark, type TimedExercise } from "@/lib/drills/exercise";
import { createTimedPlan, type TimedPlan } from "@/lib/drills/timedPlan";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { SPACING } from "@/themes";
import { ExerciseStaff } from "./ExerciseStaff";
import { MarkFeedback } from "./MarkFeedback";
import { ScoreChords } from "./ScoreChords";
import { StrokeStrip } from "./StrokeStrip";
import { TimingPlot } from "./TimingPlot";
import type { StageProps } from "./types";

/** Shows the count-in and then the latest mark, over the progress of the run. */
function RunStatus({ plan, marks }: { plan: TimedPlan; marks: readonly Mark[] }): ReactElement {
  const { t } = useTranslation();
  const { countInClicks, startSec } = plan.timeline;
  const countInNumber = usePlaybackValue(true, (timeSec) =>
    timeSec < startSec ? countInClicks.filter((click) => click.timeSec <= timeSec).length : null,
  );
  const percent = usePlaybackValue(true, (timeSec) =>
    Math.floor((100 * (timeSec - startSec)) / (plan.endSec - startSec)),
  );
  return (
    <View>
      <View style={styles.status}>
        {countInNumber === null ? (
          <MarkFeedback marks={marks} />
        ) : (
          <AppText variant="pageTitle" centered>
            {t("drills.run.countIn", { number: countInNumber })}
          </AppText>
        )}
      </View>
      <ProgressBar label={t("drills.run.progress")} fraction={(percent ?? 0) / 100} />
    </View>
  );
}

export function TimedStage(props: StageProps<TimedExercise>): ReactElement {
  const { exercise, result, phase } = props;
  const { isShort } = useLayout();
  const tunings = useAppSelector(selectTunings);
  const plan = useMemo(() => createTimedPlan(exercise, tunings), [exercise, tunings]);
  const { trackIndex, strokes, toleranceMs = DEFAULT_TOLERANCE_MS } = exercise;
  const isRunning = phase === "running";
  const playback = {
    timeline: plan.timeline,
    trackIndex,
    isPlaying: isRunning || phase === "example",
  };
  const view = phase === "finished" && exercise.view === "chords" ? "plot" : exercise.view;
  const strokeStrip =
    strokes && phase !== "finished" ? (
      <StrokeStrip
        {...playback}
        strokes={strokes}
        marks={result.marks}
        isSingleRow={isShort && isRunning && view !== "chords"}
      />
    ) : null;

  return (
    <View style={[styles.stage, isRunning && (view === "staff" ? styles.staffRun : styles.run)]}>
      {isRunning && <RunStatus plan={plan} marks={result.marks} />}
      {view === "chords" && isRunning && isShort ? (
        <TwoColumns first={strokeStrip} second={<ScoreChords {...playback} />} />
      ) : (
        <>
          {strokeStrip}
          {view === "chords" && <ScoreChords {...playback} />}
        </>
      )}
      {view === "plot" && (
        <TimingPlot marks={result.marks} toleranceMs={toleranceMs} isGrowing={isRunning} />
      )}
      {view === "staff" && <ExerciseStaff {...props} plan={plan} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACING.cardGap },
  run: { flexGrow: 1, justifyContent: "center" },
  staffRun: { flex: 1, paddingHorizontal: SPACING.page },
  status: { justifyContent: "center", minHeight: 48 },
});
