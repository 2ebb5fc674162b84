import { parseChordName } from "@/lib/chords/chordName";
import { findVoicings } from "@/lib/chords/findVoicings";
import { assignFingers } from "@/lib/chords/fingering";
import type { Fingering } from "@/lib/chords/types";
import { MUTED_FRET } from "@/lib/chords/voicing";
import type { Instrument } from "@/lib/instrument/geometry";
import { getVoices } from "@/lib/score/time";
import type { Note, Track } from "@/lib/score/types";

export interface TrackChord {
  name: string;
  fingering: Fingering;
}

/** Fewer notes are taken as a melody or an arpeggio over the chord, not as its shape. */
const MIN_SHAPE_NOTE_COUNT = 3;

function getWrittenFingering(notes: readonly Note[], stringCount: number): Fingering | undefined {
  if (notes.length < MIN_SHAPE_NOTE_COUNT) return undefined;
  const frets = Array.from({ length: stringCount }, () => MUTED_FRET);
  for (const { string, fret } of notes) frets[stringCount - string] = fret;
  const assignment = assignFingers(frets);
  return assignment ? { frets, fingers: assignment.fingers } : undefined;
}

function getUsualFingering(name: string, instrument: Instrument): Fingering | undefined {
  const chord = parseChordName(name);
  return chord ? findVoicings(chord, instrument).at(0) : undefined;
}

/**
 * Lists the chords that `track` names, in order of appearance. Each has the fullest shape written
 * under its name, or else its usual shape.
 */
export function listTrackChords(track: Track, instrument: Instrument): TrackChord[] {
  const notesByName = new Map<string, Note[]>();
  for (const beat of track.measures.flatMap(getVoices).flat()) {
    if (!beat.chordName) continue;
    const notes = beat.notes.filter((note) => !note.dead);
    const knownNotes = notesByName.get(beat.chordName);
    if (!knownNotes || notes.length > knownNotes.length) notesByName.set(beat.chordName, notes);
  }
  return Array.from(notesByName).flatMap(([name, notes]) => {
    const fingering =
      getWrittenFingering(notes, instrument.openPitches.length) ??
      getUsualFingering(name, instrument);
    return fingering ? [{ name, fingering }] : [];
  });
}
