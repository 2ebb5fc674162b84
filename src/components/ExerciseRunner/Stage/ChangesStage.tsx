import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { usePlaybackValue } from "@/hooks/usePlaybackValue";
import { useTranslation } from "@/hooks/useTranslation";
import { formatClockTime } from "@/lib/common/formatClockTime";
import { clampToRange } from "@/lib/common/math";
import { CHANGES_COUNT_IN_SEC } from "@/lib/drills/evaluators/changesEvaluator";
import type { ChangesExercise } from "@/lib/drills/exercise";
import { getNextChordIndex } from "@/lib/drills/results";
import { ChordCards } from "./ChordCards";
import { MarkFeedback } from "./MarkFeedback";
import type { StageProps } from "./types";

function Scoreboard({ exercise, result }: StageProps<ChangesExercise>): ReactElement {
  const { t } = useTranslation();
  const { changeCount = 0, marks } = result;
  const elapsedSec = (usePlaybackValue(true, Math.floor) ?? 0) - CHANGES_COUNT_IN_SEC;
  const remainingSec = clampToRange(exercise.durationSec - elapsedSec, 0, exercise.durationSec);
  const [number, caption] =
    elapsedSec < 0
      ? [-elapsedSec, t("drills.run.getReady")]
      : [changeCount, t("drills.run.cleanChanges", { count: changeCount })];
  return (
    <View>
      <View accessible role="group" aria-label={`${number} ${caption}`}>
        <AppText variant="display" centered>
          {number}
        </AppText>
        <AppText variant="title" color="textSecondary" centered>
          {caption}
        </AppText>
      </View>
      <MarkFeedback marks={marks} />
      <AppText role="timer" variant="pageTitle" centered style={styles.clock}>
        {formatClockTime(remainingSec)}
      </AppText>
    </View>
  );
}

export function ChangesStage(props: StageProps<ChangesExercise>): ReactElement {
  const { chords } = props.exercise;
  if (props.phase !== "running") return <ChordCards chords={chords} activeIndex={null} />;
  const nextIndex = getNextChordIndex(props.result.marks, chords.length);
  return (
    <View style={styles.stage}>
      <TwoColumns
        first={<Scoreboard {...props} />}
        second={<ChordCards chords={chords} activeIndex={nextIndex} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: "center" },
  clock: { fontVariant: ["tabular-nums"] },
});
