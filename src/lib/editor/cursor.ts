import { clampToRange } from "@/lib/common/math";
import { extendScore, hasNotes } from "@/lib/score/edits/measures";
import { EditRejectedError } from "@/lib/score/edits/rejection";
import { getVoice, isVoiceFull, type VoiceAddress } from "@/lib/score/edits/voices";
import type { BeatAddress, Score } from "@/lib/score/types";
import type { CommandResult, Cursor, EditSession } from "./session";

/** A voice that is not full has a slot after its last beat. */
function getLastSlotIndex(score: Score, address: VoiceAddress): number {
  return getVoice(score, address).length - (isVoiceFull(score, address) ? 1 : 0);
}

/** Returns the nearest cursor that exists in `score`. */
export function clampCursor(score: Score, cursor: Cursor): Cursor {
  const trackIndex = clampToRange(cursor.trackIndex, 0, score.tracks.length - 1);
  const measureIndex = clampToRange(cursor.measureIndex, 0, score.bars.length - 1);
  const voiceAddress = { trackIndex, measureIndex, voiceIndex: cursor.voiceIndex };
  return {
    ...voiceAddress,
    beatIndex: clampToRange(cursor.beatIndex, 0, getLastSlotIndex(score, voiceAddress)),
    string: clampToRange(cursor.string, 1, score.tracks[trackIndex].stringCount),
  };
}

/** Returns whether the cursor's voice, or a later measure of any track, has notes after it. */
export function hasNotesAfterCursor(score: Score, cursor: BeatAddress): boolean {
  const laterBeats = getVoice(score, cursor).slice(cursor.beatIndex + 1);
  return (
    laterBeats.some((beat) => beat.notes.length > 0) ||
    score.tracks.some(({ measures }) => hasNotes(measures.slice(cursor.measureIndex + 1)))
  );
}

/** Steps to the next beat or slot. Stepping past the end of the score adds a measure. */
export function advanceCursor(score: Score, cursor: Cursor): Pick<EditSession, "score" | "cursor"> {
  if (cursor.beatIndex < getLastSlotIndex(score, cursor)) {
    return { score, cursor: { ...cursor, beatIndex: cursor.beatIndex + 1 } };
  }
  const measureIndex = cursor.measureIndex + 1;
  return {
    score: extendScore(score, measureIndex + 1),
    cursor: { ...cursor, measureIndex, beatIndex: 0 },
  };
}

/** Moves the cursor. A selection is extended if `extendsSelection`, and cleared otherwise. */
export function moveCursor(
  session: EditSession,
  target: Partial<Cursor>,
  extendsSelection: boolean = session.isSelecting,
): CommandResult {
  const cursor = { ...session.cursor, ...target };
  const keepsSelection =
    extendsSelection &&
    cursor.trackIndex === session.cursor.trackIndex &&
    cursor.voiceIndex === session.cursor.voiceIndex;
  const anchor = keepsSelection ? (session.anchor ?? session.cursor) : null;
  return { cursor, anchor, hasWritten: false };
}

export function moveRight(
  session: EditSession,
  extendsSelection: boolean = session.isSelecting,
): CommandResult {
  const { score, cursor } = advanceCursor(session.score, session.cursor);
  if (extendsSelection && score !== session.score) return {};
  return { ...moveCursor(session, cursor, extendsSelection), score };
}

export function moveLeft(session: EditSession, extendsSelection?: boolean): CommandResult {
  const { measureIndex, beatIndex } = session.cursor;
  const target =
    beatIndex === 0 && measureIndex > 0
      ? { measureIndex: measureIndex - 1, beatIndex: Infinity }
      : { beatIndex: beatIndex - 1 };
  return moveCursor(session, target, extendsSelection);
}

/** Moves to a neighbouring string within the same beat, which is how a chord is written. */
export function moveByStrings({ score, cursor }: EditSession, offset: number): CommandResult {
  const { stringCount, instrument } = score.tracks[cursor.trackIndex];
  if (instrument === "drums") return {};
  const string = cursor.string + offset;
  if (string < 1 || string > stringCount) {
    throw new EditRejectedError("stringOutOfRange", { stringCount });
  }
  return { cursor: { ...cursor, string } };
}

export function moveByMeasures(session: EditSession, offset: number): CommandResult {
  return moveCursor(session, { measureIndex: session.cursor.measureIndex + offset, beatIndex: 0 });
}

export function toggleVoice(session: EditSession): CommandResult {
  return moveCursor(session, { voiceIndex: session.cursor.voiceIndex === 0 ? 1 : 0, beatIndex: 0 });
}

export function toggleSelecting({ anchor, cursor }: EditSession): CommandResult {
  return { anchor: anchor ? null : cursor, isSelecting: !anchor, hasWritten: false };
}

/** Selects whole measures of the cursor's voice, and leaves the cursor at their end. */
export function selectMeasures(
  { score, cursor }: Pick<EditSession, "score" | "cursor">,
  firstMeasureIndex: number,
  lastMeasureIndex: number,
): CommandResult {
  const lastVoice = { ...cursor, measureIndex: lastMeasureIndex };
  return {
    anchor: { ...cursor, measureIndex: firstMeasureIndex, beatIndex: 0 },
    cursor: { ...lastVoice, beatIndex: getVoice(score, lastVoice).length - 1 },
    hasWritten: false,
  };
}

export function selectAll(session: EditSession): CommandResult {
  return selectMeasures(session, 0, session.score.bars.length - 1);
}
