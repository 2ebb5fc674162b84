import { type ReactElement, type ReactNode, useMemo } from "react";
import { ExerciseRunner } from "@/components/ExerciseRunner";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import { isPassingAttempt } from "@/lib/course/courseProgress";
import { createCourseExercise } from "@/lib/course/createCourseExercise";
import type { Assessment, Attempt } from "@/lib/course/types";
import type { ExerciseResult } from "@/lib/drills/exercise";
import { SelfAssessmentButton } from "./SelfAssessmentButton";
import { TuningNotice } from "./TuningNotice";

interface AssessmentScreenProps {
  title: string;
  assessment: Assessment;
  onAttempt: (attempt: Attempt) => void;
  /** Offered after a passing run, and invoked directly after a self-assessment. */
  continueAction: { label: string; onPress: () => void };
  /** Shown below the instructions. */
  children?: ReactNode;
}

function createScoredAttempt({ percent }: ExerciseResult): Attempt {
  return { selfAssessed: false, percent };
}

/** Runs a lesson's exercise or a unit's test, through the microphone or by self-assessment. */
export function AssessmentScreen(props: AssessmentScreenProps): ReactElement {
  const { title, assessment, onAttempt, continueAction, children } = props;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const exercise = useMemo(
    () => createCourseExercise(assessment.exercise, title),
    [assessment, title],
  );

  function completeSelfAssessment(): void {
    onAttempt({ selfAssessed: true });
    showToast({ message: t("course.selfAssessment.saved") });
    continueAction.onPress();
  }

  const selfAssessmentButton = (
    <SelfAssessmentButton checklist={assessment.checklist} onConfirm={completeSelfAssessment} />
  );

  function renderResultActions(result: ExerciseResult): ReactElement {
    if (!isPassingAttempt(assessment, createScoredAttempt(result))) return selfAssessmentButton;
    return <CapsuleButton large variant="primary" {...continueAction} />;
  }

  return (
    <ExerciseRunner
      title={title}
      exercise={exercise}
      passPercent={assessment.passPercent}
      microphoneFallback={selfAssessmentButton}
      renderResultActions={renderResultActions}
      onResult={(result) => onAttempt(createScoredAttempt(result))}
    >
      <TuningNotice />
      <AppText>{assessment.instructions}</AppText>
      {exercise.kind === "steps" && exercise.steps.length > 1 && (
        <AppText color="textSecondary">{t("course.stepsHint")}</AppText>
      )}
      {children}
      {selfAssessmentButton}
    </ExerciseRunner>
  );
}
