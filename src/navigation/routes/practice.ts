import type { RouteDefinition, RouteDefinitions } from "@/navigation/routeDefinition";

export type PracticeTabParams = undefined;

export type PracticeStackParams = {
  Course: undefined;
  Lesson: { lessonId: string };
  LessonExercise: { lessonId: string };
  UnitTest: { unitId: string };
  /** `date` is the selected day, such as "2027-01-08". */
  Journal: { date?: string } | undefined;
  JournalEntry: { sessionId?: string; date?: string } | undefined;
  FinishSession: undefined;
};

export const practiceTabRoute: RouteDefinition = {
  path: "practice",
  loadScreen: () => import("@/screens/Practice"),
};

export const practiceStackRoutes: RouteDefinitions<PracticeStackParams> = {
  Course: { path: "course", loadScreen: () => import("@/screens/Course") },
  Lesson: { path: "course/lessons/:lessonId", loadScreen: () => import("@/screens/Lesson") },
  LessonExercise: {
    path: "course/lessons/:lessonId/exercise",
    loadScreen: () => import("@/screens/LessonExercise"),
  },
  UnitTest: { path: "course/units/:unitId/test", loadScreen: () => import("@/screens/UnitTest") },
  Journal: { path: "journal", loadScreen: () => import("@/screens/Journal") },
  JournalEntry: { path: "journal/entry", loadScreen: () => import("@/screens/JournalEntry") },
  FinishSession: { path: "journal/finish", loadScreen: () => import("@/screens/FinishSession") },
};
