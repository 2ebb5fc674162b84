import { createTestServices } from "@test/createTestServices";
import { LESSONS, UNITS } from "@/lib/course/catalogue";
import { createAppStore } from "@/store/createAppStore";
import { mergeStoredStates, resetUserData } from "@/store/persistence/actions";
import { selectCourseProgress, selectNextLesson } from "../selectors";
import { recordLessonAttempt, recordUnitTestAttempt } from "../thunks";

const SELF_ASSESSED = { selfAssessed: true };
const createScoredAttempt = (percent) => ({ selfAssessed: false, percent });

let services;
let store;
const getProgress = (lesson) => selectCourseProgress(store.getState())[lesson.id];
const listStates = (lessons) => lessons.map((lesson) => getProgress(lesson).state);

beforeEach(async () => {
  services = createTestServices();
  store = await createAppStore(services);
});

test("only the first lesson is unlocked on a fresh install", () => {
  expect(LESSONS.filter((lesson) => getProgress(lesson).state !== "locked")).toEqual([LESSONS[0]]);
});

test("a passing attempt completes the lesson and unlocks the next", () => {
  store.dispatch(recordLessonAttempt(LESSONS[0], createScoredAttempt(100)));

  expect(listStates(LESSONS.slice(0, 3))).toEqual(["completed", "available", "locked"]);
});

test("an attempt below the pass mark records nothing", () => {
  store.dispatch(recordLessonAttempt(LESSONS[0], createScoredAttempt(99)));

  expect(store.getState().course.lessonProgress).toEqual([]);
});

test("a self-assessment is stored as such across a restart", async () => {
  store.dispatch(recordLessonAttempt(LESSONS[0], SELF_ASSESSED));
  await store.flushState();

  store = await createAppStore(services);

  expect(store.getState().course.lessonProgress).toEqual([
    {
      lessonId: "one-clean-note",
      state: "completed",
      completedAt: expect.any(String),
      selfAssessed: true,
    },
  ]);
});

test.each([
  ["before", [createScoredAttempt(100), SELF_ASSESSED]],
  ["after", [SELF_ASSESSED, createScoredAttempt(100)]],
])("a scored pass %s a self-assessment takes precedence", (_order, attempts) => {
  for (const attempt of attempts) store.dispatch(recordLessonAttempt(LESSONS[0], attempt));

  expect(getProgress(LESSONS[0])).toMatchObject({ selfAssessed: false, bestPercent: 100 });
});

test("a lower passing score keeps the best", () => {
  store.dispatch(recordLessonAttempt(LESSONS[2], createScoredAttempt(95)));
  store.dispatch(recordLessonAttempt(LESSONS[2], createScoredAttempt(80)));

  expect(getProgress(LESSONS[2]).bestPercent).toBe(95);
});

test("self-assessing each proposed lesson completes the course in order", () => {
  for (const lesson of LESSONS) {
    expect(selectNextLesson(store.getState())).toBe(lesson);
    store.dispatch(recordLessonAttempt(lesson, SELF_ASSESSED));
  }

  expect(selectNextLesson(store.getState())).toBeUndefined();
});

test("passing the test of a locked unit completes exactly its lessons", () => {
  store.dispatch(recordUnitTestAttempt(UNITS[2], createScoredAttempt(100)));

  expect(LESSONS.filter((lesson) => getProgress(lesson).state === "completed")).toEqual(
    UNITS[2].lessons,
  );
});

test("after testing out, the next lesson is the first of the following unit", () => {
  store.dispatch(recordUnitTestAttempt(UNITS[2], createScoredAttempt(100)));

  expect(selectNextLesson(store.getState())).toBe(UNITS[3].lessons[0]);
});

test("a failed unit test records nothing", () => {
  store.dispatch(recordUnitTestAttempt(UNITS[2], createScoredAttempt(50)));

  expect(store.getState().course.lessonProgress).toEqual([]);
});

test("importing a backup keeps the earlier completion time", () => {
  store.dispatch(recordLessonAttempt(LESSONS[0], SELF_ASSESSED));
  const record = {
    lessonId: LESSONS[0].id,
    state: "completed",
    completedAt: "2020-01-01T00:00:00.000Z",
  };

  store.dispatch(mergeStoredStates({ course: { lessonProgress: [record] } }));

  expect(store.getState().course.lessonProgress).toMatchObject([record]);
});

test("deleting all data resets the course", () => {
  store.dispatch(recordLessonAttempt(LESSONS[0], SELF_ASSESSED));

  store.dispatch(resetUserData());

  expect(listStates(LESSONS.slice(0, 2))).toEqual(["available", "locked"]);
});
