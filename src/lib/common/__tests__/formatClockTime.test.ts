import { formatClockTime } from "../formatClockTime";

test.each([
  [0, 0, "0:00"],
  [187, 0, "3:07"],
  [187.44, 1, "3:07.4"],
  [59.96, 1, "1:00.0"],
  [4145, 0, "1:09:05"],
])("%d s with %d fraction digits is %s", (timeSec, fractionDigitCount, expectedText) => {
  expect(formatClockTime(timeSec, fractionDigitCount)).toBe(expectedText);
});
