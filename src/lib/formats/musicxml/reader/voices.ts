import { listChordSymbols } from "./chordSymbols";
import type { NoteEvent, Staff } from "./types";

/** The events of a measure's first voice, and of its second if it has one. */
export type MeasureVoices = NoteEvent[][];

export function isGraceEvent(event: NoteEvent): boolean {
  return event.endTick === event.startTick;
}

/** Orders by time, with grace events before the event that they lead into. */
export function compareEvents(left: NoteEvent, right: NoteEvent): number {
  return (
    left.startTick - right.startTick || Number(isGraceEvent(right)) - Number(isGraceEvent(left))
  );
}

function hasNotes(events: readonly NoteEvent[]): boolean {
  return events.some((event) => event.notes.length > 0);
}

/** Splits `events` where time runs backwards, as it does in files that number no voices. */
function splitAtBackups(events: readonly NoteEvent[]): NoteEvent[][] {
  const voices: NoteEvent[][] = [[]];
  let tick = 0;
  for (const event of events) {
    if (event.startTick < tick) voices.push([]);
    voices[voices.length - 1].push(event);
    tick = event.endTick;
  }
  return voices;
}

/** Interleaves `voices`. Events that start together become one chord, as long as the longest. */
function mergeVoices(voices: readonly NoteEvent[][]): NoteEvent[] {
  const mergedEvents: NoteEvent[] = [];
  for (const event of voices.flat().sort(compareEvents)) {
    if (event.notes.length === 0 && !event.chordName) continue;
    const previous = mergedEvents.at(-1);
    if (previous?.startTick === event.startTick && !isGraceEvent(previous)) {
      mergedEvents[mergedEvents.length - 1] = {
        ...(event.endTick > previous.endTick ? event : previous),
        notes: [...previous.notes, ...event.notes],
        chordName: previous.chordName ?? event.chordName,
      };
    } else {
      mergedEvents.push(event);
    }
  }
  return mergedEvents;
}

function isTiedFrom(events: readonly NoteEvent[], previousEvents: NoteEvent[] = []): boolean {
  const previousNotes = previousEvents.at(-1)?.notes ?? [];
  return (events.at(0)?.notes ?? []).some(
    ({ pitch, note }) => note.tieFromPrev && previousNotes.some((other) => other.pitch === pitch),
  );
}

/**
 * Reduces each measure of `staff` to the two voices that a score holds, keeping every onset. The
 * chord names of a dropped voice of rests are added to the measure's `chordSymbols`.
 */
export function arrangeVoices(staff: Staff, measureCount: number): MeasureVoices[] {
  let previousVoices: MeasureVoices = [];
  return Array.from({ length: measureCount }, (_, index) => {
    const measure = staff.measures[index];
    const writtenVoices = Object.values(measure?.eventsByVoice ?? {}).flatMap(splitAtBackups);
    let voices = writtenVoices.filter((events, voiceIndex) => voiceIndex === 0 || hasNotes(events));
    if (voices.length > 2) voices = voices.filter(hasNotes);
    for (const events of writtenVoices) {
      if (!voices.includes(events)) measure?.chordSymbols.push(...listChordSymbols(events));
    }
    if (voices.length > 2) voices = [mergeVoices(voices.slice(0, -1)), voices[voices.length - 1]];
    if (voices.length === 0) voices = [[]];

    // A tie sounds only within a voice, so a lone second voice stays second while it is tied.
    const continuesSecondVoice =
      voices.length === 1 &&
      isTiedFrom(voices[0], previousVoices[1]) &&
      !isTiedFrom(voices[0], previousVoices[0]);
    previousVoices = continuesSecondVoice ? [[], voices[0]] : voices;
    return previousVoices;
  });
}
