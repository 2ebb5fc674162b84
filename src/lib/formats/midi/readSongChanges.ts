import type { MidiData } from "midi-file";
import { isTimeSignature } from "@/lib/score/time";
import type { KeySignature } from "@/lib/score/types";
import { UnreadableFileError } from "../errors";
import { MICROSECONDS_PER_MINUTE } from "./protocol";
import { sortByTick, type Timed, visitEvents } from "./timedEvents";

/** What all channels share. Every list is in time order. */
export interface SongChanges {
  tempos: Timed<number>[];
  timeSigs: Timed<string>[];
  keys: Timed<KeySignature>[];
  lastOnsetTick: number;
}

/** Refuses a file that has no notes. */
export function readSongChanges(file: MidiData): SongChanges {
  const song: SongChanges = { tempos: [], timeSigs: [], keys: [], lastOnsetTick: -1 };
  const hasBeats = file.header.ticksPerBeat !== undefined;
  visitEvents(file, (event, tick) => {
    if (event.type === "noteOn") {
      song.lastOnsetTick = Math.max(song.lastOnsetTick, tick);
    } else if (event.type === "setTempo" && event.microsecondsPerBeat > 0 && hasBeats) {
      song.tempos.push({ tick, value: MICROSECONDS_PER_MINUTE / event.microsecondsPerBeat });
    } else if (event.type === "timeSignature") {
      const timeSig = `${event.numerator}/${event.denominator}`;
      if (isTimeSignature(timeSig)) song.timeSigs.push({ tick, value: timeSig });
    } else if (event.type === "keySignature" && Math.abs(event.key) <= 7) {
      song.keys.push({ tick, value: { fifths: event.key, mode: event.scale ? "minor" : "major" } });
    }
  });
  if (song.lastOnsetTick < 0) throw new UnreadableFileError("noMusic");
  [song.tempos, song.timeSigs, song.keys].forEach(sortByTick);
  return song;
}
