import { assertTrackCount } from "../../limits";
import { findChild, getChildNumber, getChildText, listChildren, type XmlElement } from "../xml";
import type { Part, Staff, StaffMeasure } from "./types";

/** Reads a MIDI number, which MusicXML counts from 1. */
function readMidiNumber(instrument: XmlElement | undefined, name: string): number | undefined {
  const value = getChildNumber(instrument, name);
  return value === undefined ? undefined : value - 1;
}

/** `scorePart` is the part's entry in the part list, if it has one. */
export function createPart(scorePart?: XmlElement): Part {
  const drumPitchByInstrumentId = new Map<string, number>();
  for (const instrument of listChildren(scorePart, "midi-instrument")) {
    const drumPitch = readMidiNumber(instrument, "midi-unpitched");
    if (drumPitch) drumPitchByInstrumentId.set(instrument.attributes.id ?? "", drumPitch);
  }
  const firstInstrument = findChild(scorePart, "midi-instrument");
  const volumePercent = getChildNumber(firstInstrument, "volume");
  return {
    name: getChildText(scorePart, "part-name"),
    program: readMidiNumber(firstInstrument, "midi-program"),
    channel: readMidiNumber(firstInstrument, "midi-channel"),
    volume: volumePercent && Math.round(volumePercent) / 100,
    drumPitchByInstrumentId,
    staffByNumber: {},
    measureCount: 0,
    transposition: 0,
    measureRepeatDistance: 0,
  };
}

export function getOrCreateStaff(part: Part, staffNumber: number): Staff {
  if (!part.staffByNumber[staffNumber]) {
    assertTrackCount(Object.keys(part.staffByNumber).length + 1);
    part.staffByNumber[staffNumber] = {
      part,
      measures: [],
      hasTabClef: false,
      hasFrets: false,
      hasNotes: false,
      hasPitchedNotes: false,
      hasPercussionClef: false,
      capo: 0,
    };
  }
  return part.staffByNumber[staffNumber];
}

export function getOrCreateMeasure(staff: Staff, measureIndex: number): StaffMeasure {
  return (staff.measures[measureIndex] ??= { eventsByVoice: {}, chordSymbols: [] });
}
