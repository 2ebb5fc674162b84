import { clampToRange } from "@/lib/common/math";
import { MAX_BEND_SEMITONES, type Note } from "@/lib/score/types";
import {
  findChild,
  getChildNumber,
  getNumber,
  getText,
  INSTRUCTION_NAME,
  type XmlElement,
} from "../xml";
import type { WrittenNote } from "./types";

/** The marks that the score model has no field for. */
const OMITTED_MARK_NAMES = new Set([
  "arpeggiate",
  "articulations",
  "artificial",
  "down-bow",
  "dynamics",
  "fermata",
  "fingering",
  "inverted-mordent",
  "mordent",
  "pluck",
  "pre-bend",
  "release",
  "tap",
  "tremolo",
  "trill-mark",
  "turn",
  "up-bow",
]);

export function hasOmittedMark(element: XmlElement): boolean {
  return OMITTED_MARK_NAMES.has(element.name) || element.children.some(hasOmittedMark);
}

/** A bend and its release are separate elements; the note keeps the widest. */
function readBend(bend: XmlElement, note: Note): void {
  const semitones = Math.abs(getChildNumber(bend, "bend-alter") ?? 0);
  if (semitones === 0) return;
  note.bendSemitones = clampToRange(semitones, note.bendSemitones ?? 0, MAX_BEND_SEMITONES);
  note.technique ??= "bend";
}

/** Reads the marks that programs write as free text or, like Guitar Pro, as instructions. */
function readTextMark(text: string, note: Note): void {
  if (/palm|^P\.? ?M\.?$/i.test(text)) note.palmMute = true;
  if (/vibrato/i.test(text)) note.vibrato = true;
}

/** Reads the position, tie and techniques in `element`, which is a descendant of a `<note>`. */
export function readNoteMarks(element: XmlElement, written: WrittenNote): void {
  const { note } = written;
  const isStop = element.attributes.type === "stop";
  switch (element.name) {
    case "notations":
    case "technical":
      for (const child of element.children) readNoteMarks(child, written);
      break;
    case "string":
      note.string = getNumber(element) ?? note.string;
      break;
    case "fret":
      if (element.rawText === "x" || element.rawText === "X") note.dead = true;
      else note.fret = getNumber(element) ?? note.fret;
      break;
    case "tie":
    case "tied":
      note.tieFromPrev ||= isStop;
      break;
    case "hammer-on":
    case "pull-off":
      if (isStop) note.technique = element.name === "hammer-on" ? "hammer" : "pull";
      else written.startsLegato = true;
      break;
    case "slur":
      if (isStop) written.endsSlur = true;
      else written.startsLegato = true;
      break;
    case "slide":
    case "glissando":
      if (isStop) note.technique = "slide";
      break;
    case "bend":
      readBend(element, note);
      break;
    case "harmonic":
      if (!findChild(element, "artificial")) note.harmonic = true;
      break;
    case "ornaments":
      if (findChild(element, "wavy-line") && !findChild(element, "trill-mark")) note.vibrato = true;
      break;
    case "play":
      for (const child of element.children) readTextMark(getText(child), note);
      break;
    case "other-technical":
    case INSTRUCTION_NAME:
      readTextMark(getText(element), note);
  }
}
