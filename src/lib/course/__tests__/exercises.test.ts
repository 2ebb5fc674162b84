import { renderPerformance } from "@test/renderPerformance";
import { scoreExercise } from "@test/scoreExercise";
import { LESSONS, UNITS } from "../catalogue";
import { createCourseExercise } from "../createCourseExercise";

const ASSESSMENT_CASES = [
  ...LESSONS.map((lesson) => [`lesson ${lesson.id}`, lesson.assessment]),
  ...UNITS.map((unit) => [`the test of unit ${unit.id}`, unit.test]),
];

describe.each(ASSESSMENT_CASES)("%s", (name, assessment) => {
  const exercise = createCourseExercise(assessment.exercise, name);

  test("is passed by a correct performance", () => {
    const { percent } = scoreExercise(exercise, renderPerformance(exercise));

    expect(percent).toBeGreaterThanOrEqual(assessment.passPercent);
  });
});
