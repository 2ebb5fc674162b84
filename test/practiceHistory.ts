import { formatISO } from "date-fns/formatISO";
import { setHours } from "date-fns/setHours";
import { createRange } from "@/lib/common/math";
import { convertDayToDate, type EpochDay } from "@/lib/journal/days";
import type { PracticeSession } from "@/lib/journal/session";

const START_HOURS = [8, 19];
const FOCUSES = ["Chords", "Scales", "Songs"];
const NOTES = [
  "",
  "G to C is nearly there. Keep finger 3 closer to the strings, and start at 70 BPM.",
];

/** Creates two sessions on each of the `dayCount` days that end on `lastDay`, oldest first. */
export function createPracticeHistory(dayCount: number, lastDay: EpochDay): PracticeSession[] {
  return createRange(lastDay - dayCount + 1, lastDay).flatMap((day) =>
    START_HOURS.map((hour) => ({
      id: `session-${day}-${hour}`,
      startedAt: formatISO(setHours(convertDayToDate(day), hour)),
      minutes: 1 + ((day * hour) % 23),
      focus: FOCUSES[(day + hour) % FOCUSES.length],
      note: NOTES[hour % NOTES.length],
    })),
  );
}
