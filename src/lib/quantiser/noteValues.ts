import { createTiedNote } from "@/lib/score/noteLinks";
import { getBeatTicks, TICKS_PER_WHOLE } from "@/lib/score/time";
import { DURATIONS, type Note, TRIPLET, type Tuplet } from "@/lib/score/types";
import type { NoteValue } from "./types";

export const QUINTUPLET: Tuplet = { actual: 5, normal: 4 };
export const SEPTUPLET: Tuplet = { actual: 7, normal: 4 };

export const SHORTEST_VALUE_TICKS = TICKS_PER_WHOLE / 64;
/** Every plain or dotted value is a multiple of the dot of a 64th. */
const VALUE_RESOLUTION_TICKS = SHORTEST_VALUE_TICKS / 2;

/** Longest first. */
export const PLAIN_VALUES = DURATIONS.flatMap((duration) =>
  [true, false].map((dotted) => ({ duration, dotted, ticks: getBeatTicks({ duration, dotted }) })),
);

function getWrittenTicks(ticks: number, tuplet: Tuplet | undefined): number {
  return tuplet ? (ticks * tuplet.actual) / tuplet.normal : ticks;
}

/** Splits `ticks` into values under `tuplet`, longest first. Less than a 64th may be left over. */
export function splitIntoValues(ticks: number, tuplet?: Tuplet): NoteValue[] {
  const values: NoteValue[] = [];
  let remainingTicks = getWrittenTicks(ticks, tuplet);
  for (const { duration, dotted, ticks: valueTicks } of PLAIN_VALUES) {
    // A remainder of one 128th could not be written, so a shorter value is taken instead.
    while (valueTicks <= remainingTicks && remainingTicks - valueTicks !== VALUE_RESOLUTION_TICKS) {
      values.push(tuplet ? { duration, dotted, tuplet } : { duration, dotted });
      remainingTicks -= valueTicks;
    }
  }
  return values;
}

/** Returns the common tuplet that `ticks` needs in order to be written exactly, if any. */
export function inferTuplet(ticks: number): Tuplet | undefined {
  return [undefined, TRIPLET, QUINTUPLET, SEPTUPLET].find(
    (tuplet) => getWrittenTicks(ticks, tuplet) % VALUE_RESOLUTION_TICKS === 0,
  );
}

/** Returns the notes that continue `notes` in the next beat. Drums and dead notes do not ring on. */
export function createTiedNotes(notes: readonly Note[]): Note[] {
  return notes.filter((note) => note.drumPitch === undefined && !note.dead).map(createTiedNote);
}
