import * as Interval from "@tonaljs/interval";

/** Formats `alteration` semitones as that many sharp or flat signs. */
export function formatAlteration(alteration: number): string {
  return (alteration < 0 ? "♭" : "♯").repeat(Math.abs(alteration));
}

/** Formats an interval as a scale degree: "3m" is "♭3" and "1P" is "R". */
export function formatDegree(interval: string): string {
  if (interval === "1P") return "R";
  const { alt, num } = Interval.get(interval);
  return `${formatAlteration(alt)}${num}`;
}
