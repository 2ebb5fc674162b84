import type { SoundName } from "@/lib/instrument/sounds";
import type { PlayOptions } from "./audioOutput";

export interface SoundEvent extends Omit<PlayOptions, "rate"> {
  /** Measured from the start of the sequence. */
  timeSec: number;
  sound: SoundName;
  /** A MIDI pitch, a General MIDI drum number or one of CLICK_PITCHES. */
  pitch: number;
  /** A new event stops the last one of its group: a string, or the open and closed hi-hat. */
  chokeGroup?: string;
}

/** A source of timed events. It is asked for a window at a time, so it may be endless. */
export interface Sequence {
  sounds: readonly SoundName[];
  /** Infinity for a sequence that plays until it is stopped. */
  durationSec: number;
  /** Returns the events with `fromSec <= timeSec < toSec`, in time order. */
  getEvents: (fromSec: number, toSec: number) => readonly SoundEvent[];
}

export function listEventSounds(events: readonly SoundEvent[]): SoundName[] {
  return [...new Set(events.map((event) => event.sound))];
}

/** Wraps a short, fixed list of events. */
export function createSequence(events: readonly SoundEvent[], durationSec: number): Sequence {
  const sortedEvents = [...events].sort((left, right) => left.timeSec - right.timeSec);
  return {
    sounds: listEventSounds(events),
    durationSec,
    getEvents: (fromSec, toSec) =>
      sortedEvents.filter((event) => event.timeSec >= fromSec && event.timeSec < toSec),
  };
}
