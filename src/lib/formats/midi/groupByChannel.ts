import type { MidiData, MidiEvent } from "midi-file";
import { sortByTick, type Timed, visitEvents } from "./timedEvents";

const CHANNELS_PER_PORT = 16;

export interface ChannelEvents {
  channel: number;
  /** The first of the file's tracks that plays a note on the channel; Infinity if none does. */
  trackIndex: number;
  /** In time order. */
  events: Timed<MidiEvent>[];
}

/** Lists the channels that have notes, in the order of the file's tracks. */
export function groupByChannel(file: MidiData): ChannelEvents[] {
  const channelByAddress: Record<number, ChannelEvents> = {};
  const portByTrack = file.tracks.map(() => 0);
  visitEvents(file, (event, tick, trackIndex) => {
    if (event.type === "portPrefix") portByTrack[trackIndex] = event.port;
    if (!("channel" in event)) return;
    const address = portByTrack[trackIndex] * CHANNELS_PER_PORT + event.channel;
    channelByAddress[address] ??= { channel: event.channel, trackIndex: Infinity, events: [] };
    const channel = channelByAddress[address];
    channel.events.push({ tick, value: event });
    if (event.type === "noteOn" && trackIndex < channel.trackIndex) channel.trackIndex = trackIndex;
  });

  const channels = Object.values(channelByAddress).filter(
    ({ trackIndex }) => trackIndex < Infinity,
  );
  for (const { events } of channels) sortByTick(events);
  return channels.sort(
    (left, right) => left.trackIndex - right.trackIndex || left.channel - right.channel,
  );
}
