import { formatNoteName, getNotePitchClass } from "@/lib/instrument/pitch";
import { getChordQuality } from "./qualities";
import { findQualityBySuffix } from "./suffix";
import type { Chord } from "./types";

/** Longer text is refused without being parsed. */
export const MAX_CHORD_NAME_LENGTH = 60;

const ROOT_PATTERN = /^([a-g])(\s*#|b|[\s-]*(?:sharp|flat))?(.*)$/i;
const BASS_PATTERN = /(?:\/|\sover\s)\s*([a-g])(##?|bb?|[\s-]*(?:sharp|flat))?$/i;

interface ChordNameParts {
  root: string;
  suffix: string;
  bass?: string;
}

/** Replaces the typographic forms that keyboards and pasted charts produce with ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/♯/g, "#")
    .replace(/♭/g, "b")
    .replace(/[‐–—−]/g, "-")
    .replace(/\u200b|\ufe0e|\ufe0f/g, "")
    .trim();
}

function createNoteName(letter: string, accidental: string = ""): string {
  const sign = accidental
    .toLowerCase()
    .replace(/[\s-]/g, "")
    .replace("sharp", "#")
    .replace("flat", "b");
  return letter.toUpperCase() + sign;
}

/** Splits `text` around its suffix, which may be invalid. Returns null if it has no root. */
export function splitChordName(text: string): ChordNameParts | null {
  if (text.length > MAX_CHORD_NAME_LENGTH) return null;
  const rootMatch = ROOT_PATTERN.exec(normalizeCharacters(text));
  if (!rootMatch) return null;
  const [, letter, accidental, remainder] = rootMatch;
  const root = createNoteName(letter, accidental);

  const bassMatch = BASS_PATTERN.exec(remainder);
  if (!bassMatch) return { root, suffix: remainder };
  const bass = createNoteName(bassMatch[1], bassMatch[2]);
  return { root, suffix: remainder.slice(0, bassMatch.index), bass };
}

/** Creates a chord, without `bass` if that is only the root again. */
export function createChord(root: string, quality: string, bass?: string): Chord {
  const isSlashChord = bass !== undefined && getNotePitchClass(bass) !== getNotePitchClass(root);
  return isSlashChord ? { root, quality, bass } : { root, quality };
}

/** Parses a whole name as people type it, such as "Am7", "f sharp minor" or "D7/F#". */
export function parseChordName(text: string): Chord | null {
  const parts = splitChordName(text);
  if (!parts) return null;
  const quality = findQualityBySuffix(parts.suffix);
  return quality ? createChord(parts.root, quality.id, parts.bass) : null;
}

/** Returns the stored name of `chord`, such as "F#m7b5". */
export function getChordName({ root, quality, bass }: Chord): string {
  return root + getChordQuality(quality).symbol + (bass ? `/${bass}` : "");
}

export function formatQualitySymbol(qualityId: string): string {
  // No symbol has a "b" that is not a flat sign, or starts with an accidental.
  return formatNoteName(getChordQuality(qualityId).symbol);
}

/** Formats the name of `chord` for display, such as "F♯m7♭5". */
export function formatChordName({ root, quality, bass }: Chord): string {
  return (
    formatNoteName(root) + formatQualitySymbol(quality) + (bass ? `/${formatNoteName(bass)}` : "")
  );
}
