import { createTiedNotes, inferTuplet, splitIntoValues } from "@/lib/quantiser/noteValues";
import type { NoteValue } from "@/lib/quantiser/types";
import { getBeatTicks, getVoiceTicks } from "@/lib/score/time";
import type { Beat, Note } from "@/lib/score/types";
import { collectBeatNotes } from "../../conversion/assignStrings";
import { ROUNDING_TOLERANCE_TICKS } from "./bars";
import type { ChordSymbol, NoteEvent } from "./types";
import { isGraceEvent } from "./voices";

/** A chord symbol's offset is partly layout, so only this much of it splits a note. */
const CHORD_SYMBOL_STEP_TICKS = getBeatTicks({ duration: 8, dotted: false });
const SHORT_GRACE_VALUE: NoteValue = { duration: 64, dotted: false };

function createBeat({ duration, dotted, tuplet }: NoteValue, notes: Note[]): Beat {
  return tuplet ? { duration, dotted, notes, tuplet } : { duration, dotted, notes };
}

/** Writes `notes` for `ticks` as tied beats, or as rests if there are no notes. */
function createTiedBeats(ticks: number, notes: Note[]): Beat[] {
  return splitIntoValues(ticks, inferTuplet(ticks)).map((value, index) =>
    createBeat(value, index === 0 ? notes : createTiedNotes(notes)),
  );
}

/** Writes `event` for `ticks`, which is less than its length if the next event overlaps it. */
function createEventBeats(event: NoteEvent, ticks: number): Beat[] {
  const notes = collectBeatNotes(event.notes);
  if (!isGraceEvent(event)) {
    if (event.value && getBeatTicks(event.value) === ticks) return [createBeat(event.value, notes)];
    const beats = createTiedBeats(ticks, notes);
    if (beats.length > 0) return beats;
  }
  // A note shorter than any value of a score is kept as a grace note.
  if (notes.length === 0) return [];
  return [{ ...createBeat(event.value ?? SHORT_GRACE_VALUE, notes), grace: true }];
}

/** Writes one voice of a measure, with rests in the gaps between `events`. */
export function createBeats(events: readonly NoteEvent[]): Beat[] {
  const beats: Beat[] = [];
  let tick = 0;

  function appendBeats(newBeats: readonly Beat[]): void {
    for (const beat of newBeats) {
      beats.push(beat);
      tick += getBeatTicks(beat);
    }
  }

  events.forEach((event, index) => {
    if (event.startTick > tick) appendBeats(createTiedBeats(event.startTick - tick, []));
    const endTick = Math.min(event.endTick, events[index + 1]?.startTick ?? Infinity);
    // An event without a written value also takes up whatever could not be written before it.
    const eventBeats = createEventBeats(event, endTick - (event.value ? event.startTick : tick));
    if (event.chordName && eventBeats.length > 0) eventBeats[0].chordName = event.chordName;
    appendBeats(eventBeats);
  });
  return beats;
}

export function padWithRests(beats: Beat[], ticks: number): void {
  const missingTicks = ticks - getVoiceTicks(beats);
  if (missingTicks >= ROUNDING_TOLERANCE_TICKS) beats.push(...createTiedBeats(missingTicks, []));
}

/** Names the beat that sounds at the symbol's tick, and splits a long one there. */
export function attachChordSymbol(beats: Beat[], { tick, name }: ChordSymbol): void {
  let offsetTicks = tick;
  let index = 0;
  while (index < beats.length - 1 && offsetTicks >= getBeatTicks(beats[index])) {
    offsetTicks -= getBeatTicks(beats[index++]);
  }
  const beat = beats.at(index);
  if (!beat) return;

  const headTicks = CHORD_SYMBOL_STEP_TICKS * Math.round(offsetTicks / CHORD_SYMBOL_STEP_TICKS);
  const tailTicks = getBeatTicks(beat) - headTicks;
  if (beat.tuplet || headTicks === 0 || tailTicks < CHORD_SYMBOL_STEP_TICKS) {
    beat.chordName ??= name;
    return;
  }
  const headBeats = createTiedBeats(headTicks, beat.notes);
  const tailBeats = createTiedBeats(tailTicks, createTiedNotes(beat.notes));
  if (beat.chordName) headBeats[0].chordName = beat.chordName;
  tailBeats[0].chordName = name;
  beats.splice(index, 1, ...headBeats, ...tailBeats);
}
