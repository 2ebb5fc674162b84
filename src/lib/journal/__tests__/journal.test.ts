import { parseSessionDraft } from "../session";
import { countCurrentStreak, countLongestStreak, getGoalLevel } from "../statistics";
import { createTimerDraft, getElapsedSec } from "../timer";

const DRAFT = {
  id: "a",
  startedAt: "2026-01-15T19:00:00+01:00",
  minutesText: "10",
  focus: "",
  note: "",
};
const createMinutesByDay = (days) => new Map(days.map((day) => [day, 10]));

test("a streak survives until the end of the day after its last session", () => {
  expect(countCurrentStreak(createMinutesByDay([7, 8, 9]), 10)).toBe(3);
});

test("a full day without a session resets the streak", () => {
  expect(countCurrentStreak(createMinutesByDay([7, 8, 9]), 11)).toBe(0);
});

test("the longest streak may precede the current one", () => {
  expect(countLongestStreak(createMinutesByDay([1, 3, 4, 5, 6, 9, 10]))).toBe(4);
});

test.each([
  [0, "none"],
  [9, "started"],
  [10, "half"],
  [19, "half"],
  [20, "met"],
])("%d of 20 minutes has goal level %s", (minutes, expectedLevel) => {
  expect(getGoalLevel(minutes, 20)).toBe(expectedLevel);
});

test.each(["45", " 45 ", "045"])("minutes typed as %p are accepted", (minutesText) => {
  expect(parseSessionDraft({ ...DRAFT, minutesText }).minutes).toBe(45);
});

test.each(["", "0", "-5", "1.5", "1:30", "1e2", "ten", "1441"])(
  "minutes typed as %p are rejected",
  (minutesText) => {
    expect(parseSessionDraft({ ...DRAFT, minutesText })).toBeNull();
  },
);

test.each([
  [5, "1"],
  [629, "10"],
  [630, "11"],
  [3 * 3600, "180"],
])("a timer at %d s proposes %s minutes", (elapsedSec, expectedText) => {
  const timer = { accumulatedMs: 0, runningSinceMs: 0 };

  expect(createTimerDraft(timer, 1000 * elapsedSec).minutesText).toBe(expectedText);
});

test("a stale timer proposes no duration", () => {
  const timer = { accumulatedMs: 0, runningSinceMs: 0 };

  expect(createTimerDraft(timer, 9 * 3_600_000).minutesText).toBe("");
});

test("setting the clock back does not subtract from the accumulated time", () => {
  expect(getElapsedSec({ accumulatedMs: 60_000, runningSinceMs: 500_000 }, 0)).toBe(60);
});
