/** @jest-environment ./test/timeZoneEnvironment.js */
import { formatISO } from "date-fns/formatISO";
import fc from "fast-check";
import {
  convertDayToDate,
  formatIsoDate,
  getLocalDay,
  getTimestampDay,
  listMonthWeeks,
  listWeekDays,
  moveTimestampToDay,
  parseIsoDate,
} from "../days";
import { countCurrentStreak, sumMinutesByDay } from "../statistics";
import { createTimerDraft } from "../timer";

// Santiago skips midnight when DST starts, and Lord Howe shifts by 30 minutes.
const TIME_ZONES = [
  "America/New_York",
  "Europe/London",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const createSession = (utcTime, minutes = 10) => ({
  startedAt: formatISO(new Date(utcTime)),
  minutes,
});
const listPractisedDates = (sessions) => [...sumMinutesByDay(sessions).keys()].map(formatIsoDate);

beforeEach(() => setTimeZone("America/New_York"));

test("an evening session belongs to its local date, not its UTC date", () => {
  expect(listPractisedDates([createSession("2026-01-16T03:30:00Z")])).toEqual(["2026-01-15"]);
});

test("the local day changes at local midnight", () => {
  const utcTimes = ["2026-01-16T04:59:59Z", "2026-01-16T05:00:00Z"];

  const dates = utcTimes.map((utcTime) => formatIsoDate(getLocalDay(new Date(utcTime))));

  expect(dates).toEqual(["2026-01-15", "2026-01-16"]);
});

test("a session that crosses midnight counts in full towards its start date", () => {
  const minutesByDay = sumMinutesByDay([createSession("2026-01-16T04:50:00Z", 40)]);

  expect([...minutesByDay]).toEqual([[getTimestampDay("2026-01-15"), 40]]);
});

test("sessions 24.5 hours apart share the 25-hour day on which DST ends", () => {
  const sessions = [createSession("2026-11-01T04:15:00Z"), createSession("2026-11-02T04:45:00Z")];

  expect(listPractisedDates(sessions)).toEqual(["2026-11-01"]);
});

test("a streak counts the 23-hour day on which DST starts", () => {
  // 23:45 on 7 March, noon on the 8th and 00:15 on the 9th: three dates within 23.5 hours.
  const utcTimes = ["2026-03-08T04:45:00Z", "2026-03-08T16:00:00Z", "2026-03-09T04:15:00Z"];
  const minutesByDay = sumMinutesByDay(utcTimes.map((utcTime) => createSession(utcTime)));

  expect(countCurrentStreak(minutesByDay, getTimestampDay("2026-03-09"))).toBe(3);
});

test("the timer measures elapsed time, not wall-clock time, across a DST change", () => {
  const timer = { accumulatedMs: 0, runningSinceMs: new Date(2026, 2, 8, 1, 50).getTime() };

  expect(createTimerDraft(timer, new Date(2026, 2, 8, 3, 10).getTime()).minutesText).toBe("20");
});

test("a session keeps its date after the device changes time zone", () => {
  const session = createSession("2026-01-16T03:30:00Z");

  setTimeZone("Asia/Tokyo");

  expect(listPractisedDates([session])).toEqual(["2026-01-15"]);
});

test("moving a timestamp across a DST change keeps its wall-clock time", () => {
  const movedTimestamp = moveTimestampToDay(
    "2026-07-01T23:30:00-04:00",
    getTimestampDay("2026-01-15"),
  );

  expect(movedTimestamp).toBe("2026-01-15T23:30:00-05:00");
});

test("moving a timestamp to a skipped hour keeps it on the target date", () => {
  setTimeZone("America/Santiago");

  const movedTimestamp = moveTimestampToDay(
    "2024-09-01T00:30:00-04:00",
    getTimestampDay("2024-09-08"),
  );

  expect(movedTimestamp).toBe("2024-09-08T01:30:00-03:00");
});

test("a week runs from Monday to Sunday", () => {
  const dates = listWeekDays(getTimestampDay("2026-03-08")).map(formatIsoDate);

  expect([dates[0], dates.at(-1)]).toEqual(["2026-03-02", "2026-03-08"]);
});

test.each([undefined, "", "tomorrow", "2026-02-30", "2026-03-09", "0001-01-01"])(
  "parseIsoDate rejects %p",
  (isoDate) => {
    expect(parseIsoDate(isoDate, getTimestampDay("2026-03-08"))).toBeNull();
  },
);

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  const dateArbitrary = fc.date({
    min: new Date("2015-01-01"),
    max: new Date("2035-01-01"),
    noInvalidDate: true,
  });
  beforeEach(() => setTimeZone(timeZone));

  test("a stored timestamp has the local day of its instant", () => {
    const property = fc.property(dateArbitrary, (date) => {
      expect(getTimestampDay(formatISO(date))).toBe(getLocalDay(date));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("the calendar lists each date of a month once, in order", () => {
    const property = fc.property(dateArbitrary, (date) => {
      const dayCount = new Date(date.getFullYear(), date.getMonth() + 1, 0).getDate();
      const days = listMonthWeeks(getLocalDay(date))
        .flat()
        .filter((day) => day !== null);
      expect(days.map((day) => convertDayToDate(day).getDate())).toEqual(
        Array.from({ length: dayCount }, (_, index) => index + 1),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
