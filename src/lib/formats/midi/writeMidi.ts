import { listTimedNotes } from "@/lib/playback/score/timedNotes";
import { createTimeline, listBars, type ScoreTimeline } from "@/lib/playback/score/timeline";
import { parseTimeSignature, TICKS_PER_WHOLE } from "@/lib/score/time";
import { C_MAJOR, DURATIONS, type Score, type Track } from "@/lib/score/types";
import {
  assignAddresses,
  getPitchedAddress,
  getTrackProgram,
  type MidiAddress,
} from "../conversion/generalMidi";
import type { ExportContext } from "../types";
import { encodeFile, encodeTrack } from "./encodeMidiFile";
import { CONTROLLERS, encodeMidiText, MICROSECONDS_PER_MINUTE } from "./protocol";
import {
  BEND_RANGE_SEMITONES,
  convertSecToFileTicks,
  createNoteEvents,
  EVENT_ORDER,
  type EventBody,
  findOverlappingNotes,
  hasBend,
  type ScheduledEvent,
  TIMELINE_TEMPO,
} from "./writeNotes";

const MAX_NUMERATOR = 255;

function scheduleAtStart(bodies: readonly EventBody[]): ScheduledEvent[] {
  return bodies.map((body) => ({ tick: 0, order: EVENT_ORDER.setup, body }));
}

/** MIDI has no pickups or overfull bars, so each bar gets the signature of its real length. */
function createTimeSignature(timeSig: string, barTicks: number): EventBody {
  const { beatUnit } = parseTimeSignature(timeSig);
  const denominator =
    DURATIONS.find((unit) => unit >= beatUnit && (barTicks * unit) % TICKS_PER_WHOLE === 0) ?? 64;
  const numerator = Math.min(Math.ceil((barTicks * denominator) / TICKS_PER_WHOLE), MAX_NUMERATOR);
  return { type: "timeSignature", numerator, denominator, metronome: 24, thirtyseconds: 8 };
}

function createConductorEvents(score: Score, timeline: ScoreTimeline): ScheduledEvent[] {
  let { tempo } = score;
  let key = C_MAJOR;
  const bodiesByMeasure = score.bars.map((bar, index): EventBody[] => {
    if (index > 0) tempo = bar.tempo ?? tempo;
    key = bar.key ?? key;
    return [
      { type: "keySignature", key: key.fifths, scale: key.mode === "minor" ? 1 : 0 },
      { type: "setTempo", microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / tempo) },
    ];
  });

  const events = scheduleAtStart([{ type: "trackName", text: encodeMidiText(score.title) }]);
  const lastJsonByType = new Map<string, string>();
  for (const { measureIndex, startSec, endTick } of listBars(timeline, 0, Infinity)) {
    const { timeSig } = score.tracks[0].measures[measureIndex];
    for (const body of [createTimeSignature(timeSig, endTick), ...bodiesByMeasure[measureIndex]]) {
      if (lastJsonByType.get(body.type) === JSON.stringify(body)) continue;
      lastJsonByType.set(body.type, JSON.stringify(body));
      events.push({ tick: convertSecToFileTicks(startSec), order: EVENT_ORDER.setup, body });
    }
  }
  return events;
}

function createChannelSetup(track: Track, channel: number, program: number): ScheduledEvent[] {
  const controllerValues = [
    [CONTROLLERS.volume, Math.round(127 * (track.volume ?? 1))],
    [CONTROLLERS.registeredParameterHigh, 0],
    [CONTROLLERS.registeredParameterLow, 0],
    [CONTROLLERS.dataEntry, BEND_RANGE_SEMITONES],
  ];
  return scheduleAtStart([
    { type: "programChange", channel, programNumber: program },
    ...controllerValues.map(([controllerType, value]): EventBody => ({
      type: "controller",
      channel,
      controllerType,
      value,
    })),
  ]);
}

interface TrackOptions {
  address: MidiAddress;
  program: number;
  /** Returns an unused channel of the track's port, if one is left. */
  allocateChannel: () => number | null;
}

/** A note that is bent while others ring plays on a second channel, so that they stay in tune. */
function createTrackEvents(
  track: Track,
  timeline: ScoreTimeline,
  { address: { port, channel }, program, allocateChannel }: TrackOptions,
): ScheduledEvent[] {
  const notes = listTimedNotes(timeline, track.order);
  const overlappingNotes = findOverlappingNotes(notes);
  const bentNotes = new Set(notes.filter((note) => overlappingNotes.has(note) && hasBend(note)));
  const bendChannel = bentNotes.size > 0 ? allocateChannel() : null;
  const mainNotes = bendChannel === null ? notes : notes.filter((note) => !bentNotes.has(note));

  const events = scheduleAtStart([
    { type: "trackName", text: encodeMidiText(track.name) },
    { type: "portPrefix", port },
  ]).concat(
    createChannelSetup(track, channel, program),
    createNoteEvents(mainNotes, channel, overlappingNotes),
  );
  if (bendChannel === null) return events;
  return events.concat(
    createChannelSetup(track, bendChannel, program),
    createNoteEvents([...bentNotes], bendChannel),
  );
}

/** Writes a type 1 Standard MIDI File of the score as it is played, with its repeats unrolled. */
export async function writeMidi(score: Score, context: ExportContext): Promise<Uint8Array> {
  const bars = score.bars.map(({ tempo: _tempo, ...bar }) => bar);
  const timeline = createTimeline({ ...score, tempo: TIMELINE_TEMPO, bars }, context.tunings);
  const endTick = convertSecToFileTicks(timeline.durationSec);
  const addresses = assignAddresses(score.tracks);
  let usedChannelCount = score.tracks.filter((track) => track.instrument !== "drums").length;

  function allocateChannel(): number | null {
    const { port, channel } = getPitchedAddress(usedChannelCount++);
    return port === 0 ? channel : null;
  }

  const trackChunks = [encodeTrack(createConductorEvents(score, timeline), endTick)];
  for (const track of score.tracks) {
    await context.job.reportProgress(track.order / score.tracks.length);
    const program = getTrackProgram(track, context.guitarSound);
    const options = { address: addresses[track.order], program, allocateChannel };
    trackChunks.push(encodeTrack(createTrackEvents(track, timeline, options), endTick));
  }
  return encodeFile(trackChunks);
}
