/** Formats `timeSec` as "3:07", as "3:07.4" with one fraction digit, or as "1:09:05" from an hour. */
export function formatClockTime(timeSec: number, fractionDigitCount: number = 0): string {
  const roundedSec = Number(timeSec.toFixed(fractionDigitCount));
  const hours = Math.floor(roundedSec / 3600);
  const minutes = Math.floor(roundedSec / 60) % 60;
  const seconds = roundedSec % 60;
  const secondsText = (seconds < 10 ? "0" : "") + seconds.toFixed(fractionDigitCount);
  if (hours === 0) return `${minutes}:${secondsText}`;
  return `${hours}:${String(minutes).padStart(2, "0")}:${secondsText}`;
}
