import type { ReactElement } from "react";
import { AssessmentScreen } from "@/components/CourseScreens/AssessmentScreen";
import { LessonGate } from "@/components/CourseScreens/LessonGate";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { findAdjacentLesson } from "@/lib/course/catalogue";
import type { Lesson } from "@/lib/course/types";
import { useAppDispatch } from "@/store/hooks";
import { recordLessonAttempt } from "@/store/practice/thunks";

export default function LessonExerciseScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { lessonId } = useRouteParams<"LessonExercise">();

  function renderExercise(lesson: Lesson): ReactElement {
    const nextLesson = findAdjacentLesson(lesson, 1);
    const continueAction = nextLesson
      ? {
          label: t("course.lesson.next"),
          onPress: () => navigation.popTo("Lesson", { lessonId: nextLesson.id }),
        }
      : { label: t("course.openCourse"), onPress: () => navigation.popTo("Course") };
    return (
      <AssessmentScreen
        title={lesson.title}
        assessment={lesson.assessment}
        continueAction={continueAction}
        onAttempt={(attempt) => dispatch(recordLessonAttempt(lesson, attempt))}
      />
    );
  }

  return <LessonGate lessonId={lessonId} renderLesson={renderExercise} />;
}
