// Programs and channels count from 0, as in a MIDI file. MusicXML counts them from 1.
import type { GuitarSound } from "@/lib/instrument/sounds";
import type { Track } from "@/lib/score/types";

export const DRUM_CHANNEL = 9;
const PITCHED_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];

const STANDARD_KIT_PROGRAM = 0;
const FINGERED_BASS_PROGRAM = 33;
const PROGRAM_BY_SOUND: Record<GuitarSound, number> = {
  nylon: 24,
  steel: 25,
  clean: 27,
  overdrive: 29,
};
const SOUND_BY_PROGRAM: Partial<Record<number, GuitarSound>> = {
  24: "nylon",
  25: "steel",
  26: "clean",
  27: "clean",
  28: "clean",
  29: "overdrive",
  30: "overdrive",
  31: "overdrive",
};

export interface MidiAddress {
  port: number;
  channel: number;
}

/** Returns the sound of a guitar `program`, or undefined for any other instrument. */
export function findGuitarSound(program: number | undefined): GuitarSound | undefined {
  return program === undefined ? undefined : SOUND_BY_PROGRAM[program];
}

export function isBassProgram(program: number | undefined): boolean {
  return program !== undefined && program >= 32 && program <= 39;
}

export function getTrackProgram(track: Track, defaultSound: GuitarSound): number {
  if (track.instrument === "drums") return STANDARD_KIT_PROGRAM;
  if (track.instrument === "bass") return FINGERED_BASS_PROGRAM;
  return PROGRAM_BY_SOUND[track.sound ?? defaultSound];
}

/** Returns the pitched channel at `index`. Past the fifteenth they continue on further ports. */
export function getPitchedAddress(index: number): MidiAddress {
  const port = Math.floor(index / PITCHED_CHANNELS.length);
  return { port, channel: PITCHED_CHANNELS[index % PITCHED_CHANNELS.length] };
}

/** Gives each of `tracks` a channel of its own. */
export function assignAddresses(tracks: readonly Track[]): MidiAddress[] {
  let pitchedCount = 0;
  let drumCount = 0;
  return tracks.map((track) =>
    track.instrument === "drums"
      ? { port: drumCount++, channel: DRUM_CHANNEL }
      : getPitchedAddress(pitchedCount++),
  );
}
