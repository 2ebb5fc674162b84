import { type MidiEvent, writeMidi } from "midi-file";
import { concatenateBytes } from "../bytes";
import { CHUNK_HEADER_BYTES } from "./protocol";
import { FILE_TICKS_PER_QUARTER, type ScheduledEvent } from "./writeNotes";

const FILE_HEADER_BYTES = 14;
/** midi-file copies its whole buffer for most events, so a long track is encoded in batches. */
const BATCH_EVENT_COUNT = 128;

function encodeTracks(tracks: MidiEvent[][]): Uint8Array {
  const header = { numTracks: tracks.length, ticksPerBeat: FILE_TICKS_PER_QUARTER };
  return Uint8Array.from(writeMidi({ header: { ...header, format: 1 }, tracks }));
}

/** Sorts `scheduledEvents` in place, and returns them as a track chunk that lasts to `endTick`. */
export function encodeTrack(scheduledEvents: ScheduledEvent[], endTick: number): Uint8Array {
  scheduledEvents.sort((left, right) => left.tick - right.tick || left.order - right.order);
  const events = scheduledEvents.map(({ tick, body }, index): MidiEvent => ({
    ...body,
    deltaTime: tick - (index > 0 ? scheduledEvents[index - 1].tick : 0),
  }));
  const remainingTicks = Math.max(0, endTick - (scheduledEvents.at(-1)?.tick ?? 0));
  events.push({ type: "endOfTrack", deltaTime: remainingTicks });

  const parts = [encodeTracks([[]]).subarray(FILE_HEADER_BYTES)];
  for (let index = 0; index < events.length; index += BATCH_EVENT_COUNT) {
    const batchFile = encodeTracks([events.slice(index, index + BATCH_EVENT_COUNT)]);
    parts.push(batchFile.subarray(FILE_HEADER_BYTES + CHUNK_HEADER_BYTES));
  }
  const chunk = concatenateBytes(parts);
  new DataView(chunk.buffer).setUint32(4, chunk.length - CHUNK_HEADER_BYTES);
  return chunk;
}

export function encodeFile(trackChunks: readonly Uint8Array[]): Uint8Array {
  const header = encodeTracks(trackChunks.map(() => [])).subarray(0, FILE_HEADER_BYTES);
  return concatenateBytes([header, ...trackChunks]);
}
