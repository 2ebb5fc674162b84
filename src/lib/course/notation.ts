import { getVoicingPositions } from "@/lib/chords/voicing";
import type { NeckPosition } from "@/lib/instrument/geometry";
import { type Beat, DURATIONS, type Note, TRIPLET } from "@/lib/score/types";
import { getShape } from "./shapes";

type Rhythm = Pick<Beat, "duration" | "dotted" | "tuplet">;

const QUARTER_NOTE: Rhythm = { duration: 4, dotted: false };
const REST_TOKEN = "r";
const NOTE_PATTERN = /^(\d):(\d+)([hpsbvm]?)$/;
const BEAT_PATTERN = /^(?:(\w+)=)?([^/]+)(?:\/(\d+)([.t]?))?$/;

const NOTE_FIELDS_BY_SUFFIX: Record<string, Partial<Note>> = {
  h: { technique: "hammer" },
  p: { technique: "pull" },
  s: { technique: "slide" },
  b: { technique: "bend" },
  v: { vibrato: true },
  m: { palmMute: true },
};

export function isNoteToken(token: string): boolean {
  return token.includes(":");
}

function parseNote(token: string): Note {
  const match = NOTE_PATTERN.exec(token);
  if (!match) throw new Error(`Invalid note token "${token}"`);
  const [, string, fret, suffix] = match;
  return {
    string: Number(string),
    fret: Number(fret),
    tieFromPrev: false,
    ...NOTE_FIELDS_BY_SUFFIX[suffix],
  };
}

export function parsePosition(token: string): NeckPosition {
  const { string, fret } = parseNote(token);
  return { string, fret };
}

function parseBeatContent(content: string): Pick<Beat, "notes" | "chordName"> {
  if (content === REST_TOKEN) return { notes: [] };
  if (isNoteToken(content)) return { notes: content.split("+").map(parseNote) };
  const shape = getShape(content);
  const notes = getVoicingPositions(shape).map((position) => ({ ...position, tieFromPrev: false }));
  return { notes, chordName: shape.name };
}

function parseRhythm(durationText: string, modifier: string): Rhythm {
  const duration = DURATIONS.find((value) => value === Number(durationText));
  if (!duration) throw new Error(`Invalid duration "${durationText}"`);
  return { duration, dotted: modifier === ".", ...(modifier === "t" && { tuplet: TRIPLET }) };
}

/**
 * Parses space-separated beats of the form `[chordName=]content[/duration]`.
 * - `content` is "r" for a rest, a shape id, or "string:fret" notes joined by "+". A note may end
 *   in a key of NOTE_FIELDS_BY_SUFFIX.
 * - `duration` is a note value, then "." if dotted or "t" in a triplet. It applies until the next
 *   one, and is a quarter note at the start of the measure.
 */
export function parseMeasure(text: string): Beat[] {
  let rhythm = QUARTER_NOTE;
  let previousChordName: string | undefined;
  return text.split(" ").map((token) => {
    const match = BEAT_PATTERN.exec(token);
    if (!match) throw new Error(`Invalid beat token "${token}"`);
    const [, explicitChordName, content, durationText, modifier] = match;
    if (durationText) rhythm = parseRhythm(durationText, modifier);
    const { notes, chordName = explicitChordName } = parseBeatContent(content);
    if (!chordName || chordName === previousChordName) return { ...rhythm, notes };
    previousChordName = chordName;
    return { ...rhythm, notes, chordName };
  });
}
