import { TICKS_PER_QUARTER } from "@/lib/score/time";
import { NO_STRING } from "../../conversion/assignStrings";
import { findChild, getChildNumber, type XmlElement } from "../xml";
import { readAttributes } from "./attributes";
import { ROUNDING_TOLERANCE_TICKS } from "./bars";
import { readBarline, readDirection, readSound } from "./directions";
import { readChordName } from "./harmony";
import { readNote } from "./note";
import { getOrCreateMeasure, getOrCreateStaff } from "./parts";
import type { ChordSymbol, NoteEvent, Part, Staff, WrittenBar, WrittenNote } from "./types";

interface MeasureCursor {
  part: Part;
  writtenBar: WrittenBar;
  tick: number;
  lastEvent: NoteEvent | null;
  lastStaff: Staff | null;
  /** The chord symbols that no event has taken. */
  chordSymbols: ChordSymbol[];
}

function readTicks(element: XmlElement, childName: string, part: Part): number {
  const divisionCount = getChildNumber(element, childName) ?? 0;
  return Math.round(divisionCount * (part.ticksPerDivision ?? TICKS_PER_QUARTER));
}

function moveCursor(cursor: MeasureCursor, ticks: number): void {
  cursor.tick += ticks;
  if (ticks < 0 && cursor.tick < ROUNDING_TOLERANCE_TICKS) cursor.tick = 0;
  if (ticks > 0 && cursor.tick > cursor.writtenBar.contentTicks) {
    cursor.writtenBar.contentTicks = cursor.tick;
  }
}

function registerNote(written: WrittenNote, staff: Staff): void {
  written.pitch += staff.transposition ?? staff.part.transposition;
  staff.hasPitchedNotes ||= written.note.drumPitch === undefined;
  staff.hasFrets ||= written.note.string !== NO_STRING && written.note.fret >= 0;
  staff.hasNotes = true;
}

function addNote(element: XmlElement, cursor: MeasureCursor): void {
  const { part, writtenBar, lastEvent, chordSymbols } = cursor;
  const noteElement = readNote(element, part);
  const { written, ticks, value } = noteElement;
  const staff = getOrCreateStaff(part, noteElement.staffNumber);
  if (written) registerNote(written, staff);
  if (noteElement.hasLyric) writtenBar.lyricCount++;
  if (noteElement.hasOmittedMark) writtenBar.markingCount++;

  const isChordMember = noteElement.isChordMember && lastEvent !== null;
  if (isChordMember && staff === cursor.lastStaff) {
    if (written) lastEvent.notes.push(written);
    return;
  }

  const { eventsByVoice } = getOrCreateMeasure(staff, part.measureCount);
  eventsByVoice[noteElement.voice] ??= [];
  if (noteElement.isMeasureRest) {
    writtenBar.measureRestTicks = Math.max(writtenBar.measureRestTicks, ticks);
    cursor.tick += ticks;
    return;
  }

  const startTick = isChordMember ? lastEvent.startTick : cursor.tick;
  const endTick = isChordMember ? lastEvent.endTick : startTick + ticks;
  const event: NoteEvent = { startTick, endTick, notes: written ? [written] : [], value };
  if (ticks > 0 && chordSymbols.at(-1)?.tick === startTick) {
    event.chordName = chordSymbols.pop()?.name;
  }
  eventsByVoice[noteElement.voice].push(event);
  cursor.lastEvent = event;
  cursor.lastStaff = staff;
  if (!isChordMember) moveCursor(cursor, ticks);
}

function addChordSymbol(harmony: XmlElement, cursor: MeasureCursor): void {
  const name = readChordName(harmony);
  const tick = Math.max(0, cursor.tick + readTicks(harmony, "offset", cursor.part));
  if (name) cursor.chordSymbols.push({ tick, name });
}

/** Writes out the measure that a measure-repeat sign stands for, unless the file already has. */
function copyRepeatedMeasure(staff: Staff): void {
  const { measureCount, measureRepeatDistance } = staff.part;
  const events = Object.values(staff.measures[measureCount]?.eventsByVoice ?? {}).flat();
  if (events.some((event) => event.notes.length > 0)) return;
  staff.measures[measureCount] = structuredClone(
    staff.measures[measureCount - measureRepeatDistance],
  );
}

/** Reads the next measure of `part`: a partwise `<measure>` or a timewise `<part>`. */
export function readMeasure(measure: XmlElement, part: Part, writtenBar: WrittenBar): void {
  const cursor: MeasureCursor = {
    part,
    writtenBar,
    tick: 0,
    lastEvent: null,
    lastStaff: null,
    chordSymbols: [],
  };
  if (part.openEndings) writtenBar.bar.endings ??= [...part.openEndings];

  for (const element of measure.children) {
    switch (element.name) {
      case "note":
        addNote(element, cursor);
        break;
      case "backup":
        moveCursor(cursor, -readTicks(element, "duration", part));
        break;
      case "forward":
        moveCursor(cursor, readTicks(element, "duration", part));
        break;
      case "harmony":
        addChordSymbol(element, cursor);
        if (findChild(element, "frame")) writtenBar.markingCount++;
        break;
      case "attributes":
        readAttributes(element, part, writtenBar);
        break;
      case "direction":
        readDirection(element, writtenBar, cursor.tick);
        break;
      case "sound":
        readSound(element, writtenBar, cursor.tick);
        break;
      case "barline":
        readBarline(element, part, writtenBar);
    }
  }

  if (part.measureRepeatDistance > 0)
    Object.values(part.staffByNumber).forEach(copyRepeatedMeasure);
  getOrCreateMeasure(getOrCreateStaff(part, 1), part.measureCount).chordSymbols =
    cursor.chordSymbols;
  // A closing repeat also closes an ending that the file leaves open.
  if (writtenBar.bar.repeatCount) part.openEndings = undefined;
  part.measureCount++;
}
