import { getLessonNumber } from "@/lib/course/catalogue";
import { isPassingAttempt } from "@/lib/course/courseProgress";
import type { LessonProgress } from "@/lib/course/lessonProgress";
import type { Attempt, Lesson, Unit } from "@/lib/course/types";
import { track } from "@/store/analytics/track";
import type { AppThunk } from "@/store/types";
import { addLessonProgress } from "./courseSlice";
import { selectCourseProgress } from "./selectors";

/** Completes `lesson` if `attempt` passes its exercise. */
export function recordLessonAttempt(lesson: Lesson, attempt: Attempt): AppThunk {
  return (dispatch, getState) => {
    if (!isPassingAttempt(lesson.assessment, attempt)) return;
    const { selfAssessed } = attempt;
    const isFirstCompletion = selectCourseProgress(getState())[lesson.id].state !== "completed";
    const record: LessonProgress = {
      lessonId: lesson.id,
      state: "completed",
      completedAt: new Date().toISOString(),
      selfAssessed,
      bestPercent: attempt.selfAssessed ? undefined : attempt.percent,
    };
    dispatch(addLessonProgress([record]));
    if (isFirstCompletion) {
      dispatch(track("lesson_completed", { lessonNumber: getLessonNumber(lesson), selfAssessed }));
    }
  };
}

/** Completes every lesson of `unit` if `attempt` passes its test. */
export function recordUnitTestAttempt(unit: Unit, attempt: Attempt): AppThunk {
  return (dispatch) => {
    if (!isPassingAttempt(unit.test, attempt)) return;
    const completedAt = new Date().toISOString();
    const records = unit.lessons.map((lesson): LessonProgress => ({
      lessonId: lesson.id,
      state: "completed",
      completedAt,
      selfAssessed: attempt.selfAssessed,
      testedOut: true,
    }));
    dispatch(addLessonProgress(records));
  };
}
