import type { MidiEvent, MidiHeader } from "midi-file";
import { isTimeSignature, TICKS_PER_QUARTER } from "@/lib/score/time";
import type { KeySignature } from "@/lib/score/types";
import { DEFAULT_TEMPO } from "../conversion/assembleScore";
import { UnreadableFileError } from "../errors";
import { decodeMidiText, MICROSECONDS_PER_MINUTE } from "./protocol";

const CHANNELS_PER_PORT = 16;

/** `tick` is in the score's resolution, not the file's. */
export interface Timed<Value> {
  tick: number;
  value: Value;
}

export interface ChannelEvents {
  channel: number;
  /** The name of the first file track that plays on the channel. */
  name?: string;
  events: Timed<MidiEvent>[];
}

/** Every list is in time order. */
export interface SongEvents {
  title: string;
  tempos: Timed<number>[];
  timeSigs: Timed<string>[];
  keys: Timed<KeySignature>[];
  /** The channels that have notes, in the order of the file's tracks. */
  channels: ChannelEvents[];
}

/** A file that is timed in SMPTE frames has no beats, and is read at the default tempo. */
function getFileTicksPerQuarter(header: MidiHeader): number {
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  const ticksPerQuarter = ticksPerBeat ?? (framesPerSecond * ticksPerFrame * 60) / DEFAULT_TEMPO;
  if (!ticksPerQuarter) throw new UnreadableFileError("malformedMidi");
  return ticksPerQuarter;
}

function readTrackName(events: readonly MidiEvent[]): string {
  return decodeMidiText(events.find((event) => event.type === "trackName")?.text ?? "");
}

function addMetaEvent(song: SongEvents, event: MidiEvent, tick: number): void {
  if (event.type === "setTempo" && event.microsecondsPerBeat > 0) {
    song.tempos.push({ tick, value: MICROSECONDS_PER_MINUTE / event.microsecondsPerBeat });
  } else if (event.type === "timeSignature") {
    const timeSig = `${event.numerator}/${event.denominator}`;
    if (isTimeSignature(timeSig)) song.timeSigs.push({ tick, value: timeSig });
  } else if (event.type === "keySignature" && Math.abs(event.key) <= 7) {
    song.keys.push({ tick, value: { fifths: event.key, mode: event.scale ? "minor" : "major" } });
  }
}

function sortByTick(list: Timed<unknown>[]): void {
  list.sort((left, right) => left.tick - right.tick);
}

/** Regroups the events of a file's `tracks` by channel, at absolute times. */
export function collectEvents(header: MidiHeader, tracks: readonly MidiEvent[][]): SongEvents {
  const tickScale = TICKS_PER_QUARTER / getFileTicksPerQuarter(header);
  const song: SongEvents = { title: "", tempos: [], timeSigs: [], keys: [], channels: [] };
  const channelByAddress: Record<number, ChannelEvents> = {};
  let fileTick = 0;

  for (const [trackIndex, events] of tracks.entries()) {
    const isTitleTrack =
      trackIndex === 0 && (tracks.length === 1 || events.every(({ type }) => type !== "noteOn"));
    if (isTitleTrack) song.title = readTrackName(events);
    // The tracks of a type 2 file play one after another.
    if (header.format !== 2) fileTick = 0;
    let port = 0;
    const newChannels: ChannelEvents[] = [];

    for (const event of events) {
      if (event.deltaTime < 0) throw new UnreadableFileError("malformedMidi");
      fileTick += event.deltaTime;
      const tick = fileTick * tickScale;
      if ("channel" in event) {
        const address = port * CHANNELS_PER_PORT + event.channel;
        const channel = (channelByAddress[address] ??= { channel: event.channel, events: [] });
        channel.events.push({ tick, value: event });
        if (channel.name === undefined && event.type === "noteOn") {
          channel.name = isTitleTrack ? "" : readTrackName(events);
          newChannels.push(channel);
        }
      } else if (event.type === "portPrefix") {
        port = event.port;
      } else {
        addMetaEvent(song, event, tick);
      }
    }
    song.channels.push(...newChannels.sort((left, right) => left.channel - right.channel));
  }

  if (header.ticksPerBeat === undefined) song.tempos = [];
  [song.tempos, song.timeSigs, song.keys].forEach(sortByTick);
  for (const channel of song.channels) sortByTick(channel.events);
  return song;
}
