import { clampToRange } from "@/lib/common/math";
import { type Instrument, MAX_FRET } from "@/lib/instrument/geometry";
import type { BarSpan } from "@/lib/quantiser/types";
import { assignStrings, NO_STRING } from "../../conversion/assignStrings";
import { chooseInstrument } from "../../conversion/chooseInstrument";
import { UnreadableFileError } from "../../errors";
import type { ImportReport } from "../../types";
import { markLegato } from "./legato";
import { findWrittenStrings, limitStrings } from "./tuning";
import type { NoteEvent, Staff, WrittenNote } from "./types";
import { compareEvents, type MeasureVoices } from "./voices";

/** MusicXML's octaves are 0–9; this leaves a margin for transposition. */
const MIN_WRITTEN_PITCH = -24;
const MAX_WRITTEN_PITCH = 167;

/**
 * Prefers each note's string and fret to its written pitch, and clears those that a track with
 * `stringCount` strings cannot hold. Returns whether every note still has a position.
 */
function validatePositions(event: NoteEvent, written: Instrument, stringCount: number): boolean {
  let isFullyPlaced = true;
  let usedStringMask = 0;
  for (const source of event.notes) {
    const { note } = source;
    // An unpitched note among pitched ones is a percussive stroke.
    if (note.drumPitch !== undefined) {
      delete note.drumPitch;
      note.dead = true;
    }
    const openPitch = written.openPitches[note.string - 1];
    if (openPitch !== undefined && note.fret < 0) {
      const impliedFret = source.pitch - openPitch - written.capo;
      note.fret = note.dead ? clampToRange(impliedFret, 0, MAX_FRET) : impliedFret;
    }
    const hasPosition = openPitch !== undefined && Number.isInteger(note.fret) && note.fret >= 0;
    if (hasPosition) source.pitch = openPitch + written.capo + note.fret;

    const stringBit = 1 << note.string;
    const isOnNeck = hasPosition && note.string <= stringCount && note.fret <= MAX_FRET;
    if (isOnNeck && !(usedStringMask & stringBit)) {
      usedStringMask |= stringBit;
    } else if (source.pitch >= MIN_WRITTEN_PITCH && source.pitch <= MAX_WRITTEN_PITCH) {
      note.string = NO_STRING;
      isFullyPlaced = false;
    } else {
      throw new UnreadableFileError("invalidValue", { fieldName: "pitch", value: source.pitch });
    }
  }
  return isFullyPlaced;
}

/** Lists the events of all voices in time order, with ticks from the start of the score. */
function listTimedEvents(
  measures: readonly MeasureVoices[],
  bars: readonly BarSpan[],
): NoteEvent[] {
  return measures.flatMap((voices, index) =>
    voices
      .flat()
      .sort(compareEvents)
      .map(({ startTick, endTick, notes, value }) => ({
        startTick: bars[index].startTick + startTick,
        endTick: bars[index].startTick + endTick,
        notes,
        value,
      })),
  );
}

/** Gives every note of a pitched staff its string and fret. Returns the staff's instrument. */
export function placeNotes(
  staff: Staff,
  measures: readonly MeasureVoices[],
  bars: readonly BarSpan[],
  report: ImportReport,
): Instrument {
  const eventsByVoice = [0, 1].map((index) => measures.flatMap((voices) => voices[index] ?? []));
  const events = eventsByVoice.flat();
  const listNotes = (): WrittenNote[] => events.flatMap((event) => event.notes);
  const writtenStrings = findWrittenStrings(staff, listNotes);
  const openPitches = limitStrings(writtenStrings);
  if (staff.hasFrets && !staff.isExact) eventsByVoice.forEach(markLegato);

  const written = { openPitches: writtenStrings ?? [], capo: staff.capo };
  let isFullyPlaced = true;
  for (const event of events) {
    if (!validatePositions(event, written, openPitches?.length ?? 0)) isFullyPlaced = false;
  }

  const listPitches = (): number[] => listNotes().map(({ pitch }) => pitch);
  const instrument = openPitches
    ? { openPitches, capo: staff.capo }
    : chooseInstrument(listPitches(), staff.part.program);
  if (!isFullyPlaced) assignStrings(listTimedEvents(measures, bars), instrument, report);
  return instrument;
}
