import type { Tuning } from "@/lib/instrument/tuning";
import type { NoteAddress } from "@/lib/score/edits/notes";
import { type BeatRange, createBeatRange } from "@/lib/score/ranges";
import type { Beat, BeatAddress, Note, Score } from "@/lib/score/types";

/** `beatIndex` may equal the length of a voice that is not full: the slot for its next beat. */
export type Cursor = NoteAddress;

export type Rhythm = Pick<Beat, "duration" | "dotted" | "tuplet">;

export const INITIAL_RHYTHM: Rhythm = { duration: 8, dotted: false };

/** The open score and where the user is in it. */
export interface EditSession {
  score: Score;
  cursor: Cursor;
  /** The other end of the selection, in the cursor's track and voice. */
  anchor: BeatAddress | null;
  /** True while moving the cursor extends the selection. */
  isSelecting: boolean;
  /** The rhythm of the cursor's beat, or of the beat that would be written in its slot. */
  rhythm: Rhythm;
  /** True from writing at the cursor until it moves. String keys and Rest then start a new beat. */
  hasWritten: boolean;
  /** A digit that the next one may extend to a two-digit fret. */
  pendingDigit: { digit: number; timeMs: number } | null;
}

/** The fields of the session that a command changes, and what should happen as a result. */
export interface CommandResult extends Partial<EditSession> {
  /** The user must agree before a result that loses notes is applied. */
  droppedNoteCount?: number;
  /** Notes of the cursor's track to sound. */
  previewNotes?: readonly Note[];
  /** Consecutive edits with the same value are undone together. */
  undoGroup?: string;
}

/** A pure step of editing. It throws EditRejectedError to refuse. */
export type EditorCommand = (session: EditSession, tunings: readonly Tuning[]) => CommandResult;

/** Returns the selection, or the cursor's beat when nothing is selected. */
export function getTargetRange(session: Pick<EditSession, "cursor" | "anchor">): BeatRange {
  return createBeatRange(session.anchor ?? session.cursor, session.cursor);
}
