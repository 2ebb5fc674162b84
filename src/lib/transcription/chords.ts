import { groupStrums } from "@/lib/quantiser/onsets";
import type { DetectedChord, DetectedNote } from "./types";

/** Allows a strum 60 ms between strings and 200 ms in all. */
const STRUM_SPREAD_SEC = 0.04;

/** Creates a chord of `notes`, keeping one note for each pitch. */
export function createChord<Note extends DetectedNote>(
  onsetSec: number,
  notes: readonly Note[],
): DetectedChord<Note> {
  const notesByPitch = new Map(notes.map((note) => [note.pitch, note]));
  return {
    onsetSec,
    offsetSec: Math.max(...notes.map((note) => note.offsetSec)),
    notes: [...notesByPitch.values()].sort((left, right) => left.pitch - right.pitch),
  };
}

/** Groups the `notes` that were struck together, in time order. */
export function groupChords<Note extends DetectedNote>(
  notes: readonly Note[],
): DetectedChord<Note>[] {
  // The tempo is not known yet, so one tick stands for one second.
  const timedNotes = notes.map((note) => ({
    startTick: note.onsetSec,
    endTick: note.offsetSec,
    pitch: note.pitch,
    note,
  }));
  return groupStrums(timedNotes, STRUM_SPREAD_SEC).map((strum) =>
    createChord(
      strum.startTick,
      strum.notes.map(({ note }) => note),
    ),
  );
}

export function listChordPitches(chord: DetectedChord): number[] {
  return chord.notes.map((note) => note.pitch);
}
