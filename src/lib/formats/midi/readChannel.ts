import type { MidiControllerEvent } from "midi-file";
import type { TimedNote } from "@/lib/quantiser/types";
import { TICKS_PER_QUARTER } from "@/lib/score/time";
import { MAX_BEND_SEMITONES } from "@/lib/score/types";
import { NO_STRING, type SourceNote } from "../conversion/assignStrings";
import { DRUM_CHANNEL } from "../conversion/generalMidi";
import { UnreadableFileError } from "../errors";
import type { ChannelEvents } from "./groupByChannel";
import { CONTROLLERS, MAX_BEND_VALUE } from "./protocol";

const MAX_DATA_VALUE = 127;
const DEFAULT_BEND_RANGE_SEMITONES = 2;
/** Less than a quarter tone is vibrato. */
const MIN_BEND_SEMITONES = 0.45;

type PlayedNote = TimedNote & SourceNote;

export interface PlayedChannel {
  name: string;
  isDrums: boolean;
  notes: PlayedNote[];
  /** The program of the first note. */
  program?: number;
  /** The highest volume that the channel reaches, from 0 to 1. */
  volume?: number;
}

interface ChannelState extends PlayedChannel {
  soundingNotes: PlayedNote[];
  bendRangeSemitones: number;
  isBendRangeSelected: boolean;
  bendValue: number;
}

function startNote(state: ChannelState, pitch: number, tick: number): void {
  if (!(pitch <= MAX_DATA_VALUE)) throw new UnreadableFileError("malformedMidi");
  const played: PlayedNote = {
    pitch,
    startTick: tick,
    // This length stays if the file never releases the note.
    endTick: tick + TICKS_PER_QUARTER,
    note: { string: NO_STRING, fret: 0, tieFromPrev: false },
  };
  state.notes.push(played);
  if (state.isDrums) played.note.drumPitch = pitch;
  else state.soundingNotes.push(played);
  if (state.soundingNotes.length > MAX_DATA_VALUE) state.soundingNotes.shift();
}

function releaseNote({ soundingNotes }: ChannelState, pitch: number, tick: number): void {
  const index = soundingNotes.findIndex((played) => played.pitch === pitch);
  if (index < 0) return;
  soundingNotes[index].endTick = tick;
  soundingNotes.splice(index, 1);
}

/** A rising wheel bends the notes that are sounding. A falling one only releases a bend. */
function applyPitchBend(state: ChannelState, value: number): void {
  const isRising = value > state.bendValue;
  const semitones = (value / MAX_BEND_VALUE) * state.bendRangeSemitones;
  state.bendValue = value;
  if (!isRising || !(semitones >= MIN_BEND_SEMITONES)) return;

  const bendSemitones = Math.min(Math.round(2 * semitones) / 2, MAX_BEND_SEMITONES);
  for (const { note } of state.soundingNotes) {
    note.technique = "bend";
    note.bendSemitones = Math.max(note.bendSemitones ?? 0, bendSemitones);
  }
}

function applyController(
  state: ChannelState,
  { controllerType, value }: MidiControllerEvent,
): void {
  switch (controllerType) {
    case CONTROLLERS.volume:
      state.volume = Math.max(state.volume ?? 0, Math.round((100 * value) / MAX_DATA_VALUE) / 100);
      break;
    case CONTROLLERS.registeredParameterLow:
      state.isBendRangeSelected = value === 0;
      break;
    case CONTROLLERS.unregisteredParameterLow:
    case CONTROLLERS.unregisteredParameterHigh:
      state.isBendRangeSelected = false;
      break;
    case CONTROLLERS.dataEntry:
      if (state.isBendRangeSelected) state.bendRangeSemitones = value;
  }
}

export function readChannel({ channel, events }: ChannelEvents, name: string): PlayedChannel {
  const state: ChannelState = {
    name,
    isDrums: channel === DRUM_CHANNEL,
    notes: [],
    soundingNotes: [],
    bendRangeSemitones: DEFAULT_BEND_RANGE_SEMITONES,
    isBendRangeSelected: false,
    bendValue: 0,
  };
  for (const { tick, value: event } of events) {
    switch (event.type) {
      case "noteOn":
        startNote(state, event.noteNumber, tick);
        break;
      case "noteOff":
        releaseNote(state, event.noteNumber, tick);
        break;
      case "pitchBend":
        applyPitchBend(state, event.value);
        break;
      case "controller":
        applyController(state, event);
        break;
      case "programChange":
        if (state.notes.length === 0) state.program = event.programNumber;
    }
  }
  return state;
}
