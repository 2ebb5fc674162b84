import { findAdjacentLesson, LESSONS } from "./catalogue";
import type { LessonProgress } from "./lessonProgress";
import type { Assessment, Attempt, Lesson } from "./types";

/** Has an entry for every lesson, keyed by its id. */
export type CourseProgress = Readonly<Record<string, LessonProgress>>;

export function isPassingAttempt({ passPercent }: Assessment, attempt: Attempt): boolean {
  return attempt.selfAssessed || attempt.percent >= passPercent;
}

/** An uncompleted lesson is available if it is the first or its predecessor is completed. */
export function resolveCourseProgress(records: readonly LessonProgress[]): CourseProgress {
  const progress: Record<string, LessonProgress> = {};
  let isPredecessorCompleted = true;
  for (const { id } of LESSONS) {
    const completion = records.find(
      ({ lessonId, state }) => lessonId === id && state === "completed",
    );
    progress[id] = completion ?? {
      lessonId: id,
      state: isPredecessorCompleted ? "available" : "locked",
    };
    isPredecessorCompleted = completion !== undefined;
  }
  return progress;
}

export function countCompletedLessons(
  lessons: readonly Lesson[],
  progress: CourseProgress,
): number {
  return lessons.filter(({ id }) => progress[id].state === "completed").length;
}

/** Returns the most recently unlocked lesson, or undefined once every lesson is completed. */
export function findNextLesson(progress: CourseProgress): Lesson | undefined {
  function getUnlockTimeMs(lesson: Lesson): number {
    const predecessor = findAdjacentLesson(lesson, -1);
    const completedAt = predecessor && progress[predecessor.id].completedAt;
    return completedAt ? Date.parse(completedAt) : 0;
  }

  return LESSONS.filter(({ id }) => progress[id].state === "available")
    .sort((left, right) => getUnlockTimeMs(right) - getUnlockTimeMs(left))
    .at(0);
}
