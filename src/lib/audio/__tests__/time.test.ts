import { formatAudioTime } from "@/lib/audio/time";

test.each([
  [0, 0, "0:00"],
  [187, 0, "3:07"],
  [187.44, 1, "3:07.4"],
  [59.96, 1, "1:00.0"],
])("%d s with %d fraction digits is %s", (timeSec, fractionDigitCount, expectedText) => {
  expect(formatAudioTime(timeSec, fractionDigitCount)).toBe(expectedText);
});
