import type { NoteValue } from "@/lib/quantiser/types";
import { getBeatTicks, TICKS_PER_QUARTER } from "@/lib/score/time";
import { type Duration, DURATIONS, MAX_TUPLET_TERM, type Tuplet } from "@/lib/score/types";
import { NO_STRING } from "../../conversion/assignStrings";
import { NOTE_TYPE_BY_DURATION } from "../vocabulary";
import { getChildNumber, getNumber, getText, INSTRUCTION_NAME, type XmlElement } from "../xml";
import { findDrumPitch } from "./drums";
import { hasOmittedMark, readNoteMarks } from "./noteMarks";
import { readPitch } from "./pitch";
import type { Part, WrittenNote } from "./types";

/** The `fret` of a note for which the file gives none. */
const NO_FRET = -1;
/** A duration this close to the written value is that value, rounded to the file's divisions. */
const DURATION_TOLERANCE = 0.05;
const DEFAULT_GRACE_VALUE: NoteValue = { duration: 8, dotted: false };

export const DURATION_BY_NOTE_TYPE: ReadonlyMap<string, Duration> = new Map(
  DURATIONS.map((duration) => [NOTE_TYPE_BY_DURATION[duration], duration]),
);

export interface NoteElement {
  /** Null for a rest or a cue note. */
  written: WrittenNote | null;
  /** 0 for a grace note. */
  ticks: number;
  value: NoteValue | null;
  voice: number;
  staffNumber: number;
  isChordMember: boolean;
  isMeasureRest: boolean;
  hasLyric: boolean;
  hasOmittedMark: boolean;
}

/** The children of a `<note>` that occur at most once, by name. */
type NoteFields = Partial<Record<string, XmlElement>>;

function readTuplet(timeModification: XmlElement): Tuplet | undefined {
  const actual = getChildNumber(timeModification, "actual-notes") ?? 0;
  const normal = getChildNumber(timeModification, "normal-notes") ?? 0;
  const hasValidTerms = [actual, normal].every(
    (term) => Number.isInteger(term) && term >= 1 && term <= MAX_TUPLET_TERM,
  );
  return hasValidTerms && actual > 1 && actual !== normal ? { actual, normal } : undefined;
}

function readValue(fields: NoteFields): NoteValue | null {
  const duration = DURATION_BY_NOTE_TYPE.get(getText(fields.type));
  if (!duration) return null;
  const tuplet = fields["time-modification"] && readTuplet(fields["time-modification"]);
  return { duration, dotted: fields.dot !== undefined, tuplet };
}

/** Sets the length of `noteElement`. Where duration and written value disagree, duration wins. */
function readLength(fields: NoteFields, part: Part, noteElement: NoteElement): void {
  const value = readValue(fields);
  const valueTicks = value ? getBeatTicks(value) : 0;
  const divisionCount = Math.max(0, getNumber(fields.duration) ?? 0);
  const ticks = Math.round(divisionCount * (part.ticksPerDivision ?? TICKS_PER_QUARTER));
  const hasDuration = ticks > 0 && part.ticksPerDivision !== undefined;

  if (fields.grace || ticks + valueTicks === 0) {
    noteElement.value = value ?? DEFAULT_GRACE_VALUE;
  } else if (value && (!hasDuration || Math.abs(ticks / valueTicks - 1) <= DURATION_TOLERANCE)) {
    noteElement.value = value;
    noteElement.ticks = valueTicks;
  } else {
    noteElement.ticks = ticks;
  }
}

/** Reads a `<note>`, whose children may come in any order. */
export function readNote(element: XmlElement, part: Part): NoteElement {
  const written: WrittenNote = {
    pitch: 0,
    note: { string: NO_STRING, fret: NO_FRET, tieFromPrev: false },
    startsLegato: false,
    endsSlur: false,
  };
  const fields: NoteFields = {};
  for (const child of element.children) {
    fields[child.name] = child;
    if (child === fields.notations || child === fields.tie) readNoteMarks(child, written);
  }
  if (fields.play) readNoteMarks(fields.play, written);
  if (fields[INSTRUCTION_NAME]) readNoteMarks(fields[INSTRUCTION_NAME], written);

  const staffNumber = getNumber(fields.staff) ?? 1;
  const pitchElement = fields.pitch ?? fields.unpitched;
  const hasCrossNotehead = fields.notehead !== undefined && getText(fields.notehead).endsWith("x");
  if (pitchElement) written.pitch = readPitch(pitchElement);
  if (hasCrossNotehead) written.note.dead = true;
  if (fields.unpitched || part.staffByNumber[staffNumber]?.hasPercussionClef) {
    written.note.drumPitch = findDrumPitch(written, fields.instrument?.attributes.id, part);
  }

  const isSilent = fields.rest || fields.cue || (!pitchElement && written.note.fret === NO_FRET);
  const noteElement: NoteElement = {
    written: isSilent ? null : written,
    ticks: 0,
    value: null,
    voice: Number(fields.voice?.rawText) || 0,
    staffNumber,
    isChordMember: fields.chord !== undefined,
    isMeasureRest: fields.rest?.attributes.measure === "yes",
    hasLyric: fields.lyric !== undefined,
    hasOmittedMark: fields.notations !== undefined && hasOmittedMark(fields.notations),
  };
  readLength(fields, part, noteElement);
  return noteElement;
}
