// Commands that add, remove or reorder measures and tracks, and reposition the cursor.
import type { Tuning } from "@/lib/instrument/tuning";
import { countNotes, deleteMeasures, insertMeasures } from "@/lib/score/edits/measures";
import { addTrack, deleteTrack, moveTrack } from "@/lib/score/edits/tracks";
import { getMeasureRange } from "@/lib/score/ranges";
import type { Score, Track } from "@/lib/score/types";
import { moveCursor } from "./cursor";
import { type CommandResult, type EditSession, getTargetRange, INITIAL_RHYTHM } from "./session";

export function insertMeasure(session: EditSession, side: "before" | "after"): CommandResult {
  const measureIndex = session.cursor.measureIndex + (side === "after" ? 1 : 0);
  const score = insertMeasures(session.score, measureIndex, 1);
  return { ...moveCursor(session, { measureIndex, beatIndex: 0 }, false), score };
}

/** Counts the notes, in all tracks, that `deleteTargetMeasures` would remove. */
export function countTargetMeasureNotes(session: EditSession): number {
  const { start, end } = getTargetRange(session);
  return countNotes(
    session.score.tracks.flatMap(({ measures }) =>
      measures.slice(start.measureIndex, end.measureIndex + 1),
    ),
  );
}

export function deleteTargetMeasures(session: EditSession): CommandResult {
  const range = getMeasureRange(getTargetRange(session));
  const target = { measureIndex: range.firstMeasureIndex, beatIndex: 0 };
  return { ...moveCursor(session, target, false), score: deleteMeasures(session.score, range) };
}

export function selectTrack(session: EditSession, trackIndex: number): CommandResult {
  return moveCursor(session, { trackIndex, voiceIndex: 0, beatIndex: 0 }, false);
}

/** Adds a track and puts the cursor on the lowest string of its first measure. */
export function appendTrack(
  session: EditSession,
  fields: Pick<Track, "name" | "instrument">,
  tunings: readonly Tuning[],
): CommandResult {
  const trackIndex = session.score.tracks.length;
  const start = { measureIndex: 0, voiceIndex: 0, beatIndex: 0, string: Infinity } as const;
  const score = addTrack(session.score, fields, tunings);
  return { ...moveCursor(session, { ...start, trackIndex }, false), score, rhythm: INITIAL_RHYTHM };
}

function followCursorTrack(session: EditSession, score: Score): CommandResult {
  const trackId = session.score.tracks[session.cursor.trackIndex].id;
  const trackIndex = score.tracks.findIndex((track) => track.id === trackId);
  return { ...moveCursor(session, { trackIndex }, false), score };
}

export function removeTrack(session: EditSession, trackIndex: number): CommandResult {
  return followCursorTrack(session, deleteTrack(session.score, trackIndex));
}

export function reorderTrack(
  session: EditSession,
  fromIndex: number,
  toIndex: number,
): CommandResult {
  return followCursorTrack(session, moveTrack(session.score, fromIndex, toIndex));
}
