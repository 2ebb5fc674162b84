import { createRange } from "@/lib/common/math";
import type { Tuning } from "@/lib/instrument/tuning";
import { clearBrokenTies } from "@/lib/score/edits/ties";
import { getBeat } from "@/lib/score/edits/voices";
import type { Score } from "@/lib/score/types";
import { clampCursor } from "./cursor";
import type { CommandResult, Cursor, EditorCommand, EditSession } from "./session";

export interface CommandOutcome extends Pick<
  CommandResult,
  "droppedNoteCount" | "previewNotes" | "undoGroup"
> {
  session: EditSession;
}

/** Commands edit only between the old selection and the new cursor; a tie reaches one further. */
function clearTiesAroundEdit(previous: EditSession, score: Score, cursor: Cursor): Score {
  const track = score.tracks[cursor.trackIndex];
  if (previous.score.tracks.some(({ measures }) => measures === track.measures)) return score;
  const indices = [previous.anchor ?? cursor, previous.cursor, cursor].map(
    (address) => address.measureIndex,
  );
  const measureIndices = createRange(Math.min(...indices), Math.max(...indices) + 1);
  return clearBrokenTies(score, cursor.trackIndex, measureIndices);
}

/** Runs `command` and restores what every session guarantees: a valid cursor, selection and ties. */
export function runCommand(
  previous: EditSession,
  command: EditorCommand,
  tunings: readonly Tuning[],
): CommandOutcome {
  const { droppedNoteCount, previewNotes, undoGroup, ...changes } = command(previous, tunings);
  const next = { ...previous, pendingDigit: null, ...changes };
  const cursor = clampCursor(next.score, next.cursor);
  const score = clearTiesAroundEdit(previous, next.score, cursor);
  const { duration, dotted, tuplet } = getBeat(score, cursor) ?? next.rhythm;

  const session: EditSession = {
    score,
    cursor,
    anchor: next.anchor && clampCursor(score, { ...cursor, ...next.anchor }),
    isSelecting: next.isSelecting && next.anchor !== null,
    rhythm: { duration, dotted, ...(tuplet && { tuplet }) },
    hasWritten: next.hasWritten,
    pendingDigit: next.pendingDigit,
  };
  return { session, droppedNoteCount, previewNotes, undoGroup };
}
