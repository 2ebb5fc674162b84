import type { MidiEvent } from "midi-file";
import { clampToRange } from "@/lib/common/math";
import type { PitchCurvePoint } from "@/lib/playback/audioOutput";
import { getArticulation } from "@/lib/playback/score/articulation";
import type { TimedNote } from "@/lib/playback/score/timedNotes";
import { getBendSemitones } from "@/lib/score/pitches";
import { MAX_BEND_VALUE } from "./protocol";

export const FILE_TICKS_PER_QUARTER = 960;
/** Notes are timed at this constant tempo, so that their seconds are proportional to ticks. */
export const TIMELINE_TEMPO = 120;
export const BEND_RANGE_SEMITONES = 12;

const FULL_VELOCITY = 96;
const BEND_STEP_TICKS = FILE_TICKS_PER_QUARTER / 32;

/** At one tick, set-up comes first, a bend ends after its note, and the next starts before its note. */
export const EVENT_ORDER = { setup: 0, noteOff: 1, bendReset: 2, bend: 3, noteOn: 4 } as const;

type WithoutDeltaTime<Event> = Event extends MidiEvent ? Omit<Event, "deltaTime"> : never;
export type EventBody = WithoutDeltaTime<MidiEvent>;

export interface ScheduledEvent {
  tick: number;
  order: number;
  body: EventBody;
}

export function convertSecToFileTicks(timeSec: number): number {
  return Math.round(timeSec * (TIMELINE_TEMPO / 60) * FILE_TICKS_PER_QUARTER);
}

function getEndTick({ timeSec, durationSec }: TimedNote): number {
  return convertSecToFileTicks(timeSec + durationSec);
}

/** Returns those of `notes`, which are in time order, that sound together with another. */
export function findOverlappingNotes(notes: readonly TimedNote[]): Set<TimedNote> {
  const overlappingNotes = new Set<TimedNote>();
  let longestNote: TimedNote | undefined;
  for (const note of notes) {
    if (longestNote && getEndTick(longestNote) > convertSecToFileTicks(note.timeSec)) {
      overlappingNotes.add(longestNote).add(note);
    }
    if (!longestNote || getEndTick(note) > getEndTick(longestNote)) longestNote = note;
  }
  return overlappingNotes;
}

export function hasBend({ segments }: TimedNote): boolean {
  return segments.some(({ note }) => getBendSemitones(note) > 0);
}

function createBendEvents(
  note: TimedNote,
  curve: readonly PitchCurvePoint[],
  channel: number,
): ScheduledEvent[] {
  const events: ScheduledEvent[] = [];
  const endTick = getEndTick(note);

  function addEvent(tick: number, semitones: number, order: number): void {
    const value = Math.round(
      clampToRange(semitones / BEND_RANGE_SEMITONES, -1, 1) * MAX_BEND_VALUE,
    );
    events.push({ tick, order, body: { type: "pitchBend", channel, value } });
  }

  for (const [index, point] of curve.entries()) {
    const previous = curve[index - 1] ?? point;
    const rampTicks = convertSecToFileTicks(point.offsetSec - previous.offsetSec);
    const rampSemitones = point.semitones - previous.semitones;
    const stepCount = rampSemitones === 0 ? 1 : Math.max(1, Math.ceil(rampTicks / BEND_STEP_TICKS));
    const rampStartTick = convertSecToFileTicks(note.timeSec + previous.offsetSec);
    for (let step = 1; step <= stepCount; step++) {
      const tick = rampStartTick + Math.round((rampTicks * step) / stepCount);
      const semitones = previous.semitones + (rampSemitones * step) / stepCount;
      if (tick < endTick) addEvent(tick, semitones, EVENT_ORDER.bend);
    }
  }
  addEvent(endTick, 0, EVENT_ORDER.bendReset);
  return events;
}

/**
 * Plays `notes` on `channel`. The pitch wheel moves every note of a channel, so it follows one note
 * at a time, and none of `fixedPitchNotes`.
 */
export function createNoteEvents(
  notes: readonly TimedNote[],
  channel: number,
  fixedPitchNotes?: ReadonlySet<TimedNote>,
): ScheduledEvent[] {
  const events: ScheduledEvent[] = [];
  let wheelFreeTick = 0;
  for (const note of notes) {
    const { gain, pitchCurve, durationSec = note.durationSec } = getArticulation(note);
    const startTick = convertSecToFileTicks(note.timeSec);
    const endTick = Math.max(startTick + 1, convertSecToFileTicks(note.timeSec + durationSec));
    const key = { channel, noteNumber: Math.min(note.pitch, 127) };
    const velocity = Math.round(gain * FULL_VELOCITY);
    events.push(
      { tick: startTick, order: EVENT_ORDER.noteOn, body: { type: "noteOn", ...key, velocity } },
      { tick: endTick, order: EVENT_ORDER.noteOff, body: { type: "noteOff", ...key, velocity: 0 } },
    );
    if (pitchCurve && startTick >= wheelFreeTick && !fixedPitchNotes?.has(note)) {
      events.push(...createBendEvents(note, pitchCurve, channel));
      wheelFreeTick = endTick;
    }
  }
  return events;
}
