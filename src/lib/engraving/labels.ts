// The text of the music itself. Abbreviations such as "full" are notation and are not translated.
import type { Note } from "@/lib/score/types";

export const FRET_FONT_SIZE = 15;
export const GRACE_FRET_FONT_SIZE = 11;
export const CHORD_FONT_SIZE = 15;

const MAX_CHORD_NAME_LENGTH = 18;
/** Chinese, Japanese and Korean characters, from here on, are square. */
const FIRST_SQUARE_CHARACTER = "\u2e80";
const QUARTER_FRACTIONS = ["", "¼", "½", "¾"];

/** Formats a note as tab: "7", "x" when dead, "‹12›" for a harmonic and "(7)" when tied. */
export function formatFretLabel(note: Note): string {
  if (note.dead) return "x";
  if (note.tieFromPrev) return `(${note.fret})`;
  return note.harmonic ? `‹${note.fret}›` : String(note.fret);
}

/** Returns the width in ems of one character of a fret label. Brackets are set tightly. */
export function getFretCharacterEms(character: string): number {
  return "()‹›".includes(character) ? 0.38 : 0.56;
}

export function getFretLabelWidth(label: string, fontSize: number): number {
  let ems = 0;
  for (let index = 0; index < label.length; index++) ems += getFretCharacterEms(label[index]);
  return ems * fontSize;
}

/** Formats a bend in whole steps, to the nearest quarter: "½", "full", "1½". */
export function formatBendLabel(semitones: number): string {
  const quarterCount = Math.max(1, Math.round(semitones * 2));
  if (quarterCount === 4) return "full";
  return `${Math.floor(quarterCount / 4) || ""}${QUARTER_FRACTIONS[quarterCount % 4]}`;
}

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join("")}…` : text;
}

/** Keeps the writer's spelling of a chord name, with real signs: "Bbm7b5" becomes "B♭m7♭5". */
export function formatChordLabel(chordName: string): string {
  const label = chordName
    .replace(/#/g, "♯")
    .replace(/(^|\/)([A-G])b/g, "$1$2♭")
    .replace(/b(?=\d)/g, "♭");
  return truncateText(label, MAX_CHORD_NAME_LENGTH);
}

function estimateCharacterEms(character: string): number {
  if (character >= FIRST_SQUARE_CHARACTER) return 1;
  if (" .,:;'/()fijlrtI".includes(character)) return 0.38;
  if ("mwMWЖШЩЮМФжшщюмф…".includes(character)) return 0.98;
  return character === character.toLowerCase() ? 0.63 : 0.75;
}

/** Estimates the width of `text` in the proportional font, erring on the wide side. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += estimateCharacterEms(character);
  return ems * fontSize;
}
