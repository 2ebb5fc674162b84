import Repeat from "lucide-react-native/icons/repeat";
import { type ReactElement, useState } from "react";
import { ExerciseRunner } from "@/components/ExerciseRunner";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { getRangeTextValues } from "@/hooks/useDrillText";
import { useTranslation } from "@/hooks/useTranslation";
import type { ExerciseResult, TimedExercise } from "@/lib/drills/exercise";
import { findWorstMeasures, hasHeardPlaying } from "@/lib/drills/results";
import { PASS_COUNT_LIMITS } from "@/lib/drills/setup";
import { MAX_SPEED_PERCENT, MIN_SPEED_PERCENT } from "@/lib/editor/playbackSettings";
import type { MeasureRange } from "@/lib/score/ranges";

const LOOP_PASS_COUNT = 4;
const SPEED_STEP_PERCENT = 5;

function applyLoop(exercise: TimedExercise, range: MeasureRange | undefined): TimedExercise {
  return { ...exercise, range, passCount: range ? LOOP_PASS_COUNT : 1 };
}

export function PlayAlongRunner({
  initialExercise,
}: {
  initialExercise: TimedExercise;
}): ReactElement {
  const { t } = useTranslation();
  const [exercise, setExercise] = useState(() => applyLoop(initialExercise, initialExercise.range));
  const { score, trackIndex, range, tempoScale = 1, passCount = 1 } = exercise;
  const speedPercent = Math.round(100 * tempoScale);

  function renderLoopOffer(
    { marks }: ExerciseResult,
    closeResult: () => void,
  ): ReactElement | null {
    const worstRange = findWorstMeasures(marks);
    if (!worstRange || !hasHeardPlaying(marks)) return null;
    return (
      <CapsuleButton
        icon={Repeat}
        label={t("drills.playAlong.loop", getRangeTextValues(worstRange))}
        onPress={() => {
          setExercise(applyLoop(exercise, worstRange));
          closeResult();
        }}
      />
    );
  }

  return (
    <ExerciseRunner
      showsPartialResult
      title={t("drills.playAlong.title")}
      exercise={exercise}
      renderResultActions={renderLoopOffer}
    >
      <RowGroup>
        <ListRow
          label={
            range
              ? t("drills.measureRange", getRangeTextValues(range))
              : t("drills.playAlong.wholeTrack")
          }
          description={`${score.title} · ${score.tracks[trackIndex].name}`}
        />
        {range && (
          <ListRow
            label={t("drills.playAlong.playWholeTrack")}
            onPress={() => setExercise(applyLoop(exercise, undefined))}
          />
        )}
        <StepperRow
          label={t("drills.playAlong.speed")}
          value={speedPercent}
          valueText={t("common.percent", { value: speedPercent })}
          minimum={MIN_SPEED_PERCENT}
          maximum={MAX_SPEED_PERCENT}
          step={SPEED_STEP_PERCENT}
          onChange={(percent) => setExercise({ ...exercise, tempoScale: percent / 100 })}
        />
        <StepperRow
          {...PASS_COUNT_LIMITS}
          label={t("drills.setup.passes")}
          value={passCount}
          onChange={(count) => setExercise({ ...exercise, passCount: count })}
        />
      </RowGroup>
    </ExerciseRunner>
  );
}
