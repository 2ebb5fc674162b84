import { STACK_ROUTES, TAB_ROUTES } from "@/navigation/routes";

/** For screens that take parameters; the ids are those of formats/sample-storage.json. */
const PATHS_WITH_PARAMETERS = {
  Drill: "drills/play/strumming",
  Editor: "tabs/sample",
  Lesson: "course/lessons/one-clean-note",
  LessonExercise: "course/lessons/one-clean-note/exercise",
  NeckDrill: "fretboard/drills/name-note",
  PdfExport: "tabs/sample/pdf",
  PlayAlong: "tabs/sample/play-along?trackId=guitar",
  StemPlayer: "stems/play/stem-job",
  TheoryPatterns: "theory/patterns/scales",
  UnitTest: "course/units/first-notes/test",
};

/** A `[name, path]` pair for every screen of the app. */
export const SCREEN_PATHS = Object.entries({ ...TAB_ROUTES, ...STACK_ROUTES }).map(
  ([name, route]) => {
    const path = PATHS_WITH_PARAMETERS[name] ?? route.path;
    if (path.includes(":"))
      throw new Error(`PATHS_WITH_PARAMETERS has no path for route "${name}"`);
    return [name, path];
  },
);
