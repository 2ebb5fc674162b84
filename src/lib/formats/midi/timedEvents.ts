import type { MidiData, MidiEvent, MidiHeader } from "midi-file";
import { computeSum } from "@/lib/common/math";
import { TICKS_PER_QUARTER } from "@/lib/score/time";
import { DEFAULT_TEMPO } from "../conversion/assembleScore";
import { UnreadableFileError } from "../errors";
import { decodeMidiText } from "./protocol";

/** `tick` is in the score's resolution, not the file's. */
export interface Timed<Value> {
  tick: number;
  value: Value;
}

/** A file that is timed in SMPTE frames has no beats, and is read at the default tempo. */
function getFileTicksPerQuarter(header: MidiHeader): number {
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  const ticksPerQuarter = ticksPerBeat ?? (framesPerSecond * ticksPerFrame * 60) / DEFAULT_TEMPO;
  if (!ticksPerQuarter) throw new UnreadableFileError("malformedMidi");
  return ticksPerQuarter;
}

/** Calls `visitEvent` for each event of `file` with its absolute time, one track after another. */
export function visitEvents(
  { header, tracks }: MidiData,
  visitEvent: (event: MidiEvent, tick: number, trackIndex: number) => void,
): void {
  const tickScale = TICKS_PER_QUARTER / getFileTicksPerQuarter(header);
  let fileTick = 0;
  tracks.forEach((events, trackIndex) => {
    // The tracks of a type 2 file play one after another.
    if (header.format !== 2) fileTick = 0;
    events.forEach((event) => {
      if (event.deltaTime < 0) throw new UnreadableFileError("malformedMidi");
      fileTick += event.deltaTime;
      visitEvent(event, fileTick * tickScale, trackIndex);
    });
  });
}

export function countEvents({ tracks }: MidiData, type: MidiEvent["type"]): number {
  return computeSum(tracks.map((events) => events.filter((event) => event.type === type).length));
}

export function sortByTick(list: Timed<unknown>[]): void {
  list.sort((left, right) => left.tick - right.tick);
}

/** The first track's name is the song's title if that track is the only one or has no notes. */
export function readNames({ tracks }: MidiData): { title: string; trackNames: string[] } {
  const trackNames = tracks.map((events) =>
    decodeMidiText(events.find((event) => event.type === "trackName")?.text ?? ""),
  );
  const hasTitle = tracks.length === 1 || tracks[0].every(({ type }) => type !== "noteOn");
  return hasTitle
    ? { title: trackNames[0], trackNames: ["", ...trackNames.slice(1)] }
    : { title: "", trackNames };
}
