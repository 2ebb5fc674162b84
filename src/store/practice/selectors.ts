import { createSelector } from "@reduxjs/toolkit";
import { findNextLesson, resolveCourseProgress } from "@/lib/course/courseProgress";
import type { RootState } from "@/store/types";

export const selectCourseProgress = createSelector(
  (state: RootState) => state.course.lessonProgress,
  resolveCourseProgress,
);

export const selectNextLesson = createSelector(selectCourseProgress, findNextLesson);
