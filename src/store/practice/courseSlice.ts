import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import {
  type LessonProgress,
  lessonProgressSchema,
  mergeLessonProgress,
} from "@/lib/course/lessonProgress";
import { defineStoredKind } from "@/store/persistence/storedKind";

const courseSchema = z.object({
  /** Completed lessons only. The other states are derived, so that a release can add lessons. */
  lessonProgress: z.array(lessonProgressSchema),
});

const initialState: z.infer<typeof courseSchema> = { lessonProgress: [] };

export const courseSlice = createSlice({
  name: "course",
  initialState,
  reducers: {
    addLessonProgress(state, action: PayloadAction<LessonProgress[]>) {
      state.lessonProgress = mergeLessonProgress(state.lessonProgress, action.payload);
    },
  },
});

export const { addLessonProgress } = courseSlice.actions;

export const courseKind = defineStoredKind({
  slice: courseSlice,
  schema: courseSchema,
  mergeState: (current, incoming) => ({
    lessonProgress: mergeLessonProgress(current.lessonProgress, incoming.lessonProgress),
  }),
});
