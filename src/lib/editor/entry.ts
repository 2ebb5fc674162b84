// Commands that write or erase at the cursor.
import type { NeckPosition } from "@/lib/instrument/geometry";
import { deleteBeats, insertBeat, updateBeat, updateBeats } from "@/lib/score/edits/beats";
import { deleteMeasures, isBarBlank } from "@/lib/score/edits/measures";
import {
  canTieNote,
  getNote,
  type NamedChord,
  removeNote,
  setChord,
  setFret,
  toggleDrum,
  updateNote,
} from "@/lib/score/edits/notes";
import { EditRejectedError } from "@/lib/score/edits/rejection";
import { getBeat, getPreviousAddress, getVoice } from "@/lib/score/edits/voices";
import { createTiedNote } from "@/lib/score/noteLinks";
import type { Note, Score } from "@/lib/score/types";
import { advanceCursor, moveLeft } from "./cursor";
import { type CommandResult, type EditSession, getTargetRange } from "./session";

const TWO_DIGIT_TIMEOUT_MS = 1500;

/** Returns the score with a beat at the cursor: an empty slot gets a rest of the current rhythm. */
export function fillSlot({ score, cursor, rhythm }: EditSession): Score {
  return getBeat(score, cursor) ? score : insertBeat(score, cursor, { ...rhythm, notes: [] });
}

function finishWriting({ cursor }: EditSession, score: Score): CommandResult {
  const previewNotes = getBeat(score, cursor)?.notes;
  return { score, cursor, anchor: null, hasWritten: true, previewNotes };
}

export function enterFret(session: EditSession, fret: number): CommandResult {
  return finishWriting(session, setFret(fillSlot(session), session.cursor, fret));
}

/** A digit typed soon after a 1 or a 2 on the same note completes a two-digit fret. */
export function enterDigit(session: EditSession, digit: number, timeMs: number): CommandResult {
  const { pendingDigit } = session;
  if (pendingDigit && timeMs - pendingDigit.timeMs <= TWO_DIGIT_TIMEOUT_MS) {
    const result = enterFret(session, pendingDigit.digit * 10 + digit);
    return { ...result, undoGroup: `fret-${pendingDigit.timeMs}` };
  }
  const result = enterFret(session, digit);
  if (digit !== 1 && digit !== 2) return result;
  return { ...result, pendingDigit: { digit, timeMs }, undoGroup: `fret-${timeMs}` };
}

/** Adds the note at a neck position to the cursor's beat, or removes it if it is there. */
export function togglePosition(session: EditSession, position: NeckPosition): CommandResult {
  const cursor = { ...session.cursor, string: position.string };
  return getNote(session.score, cursor)?.fret === position.fret
    ? { score: removeNote(session.score, cursor), cursor }
    : enterFret({ ...session, cursor }, position.fret);
}

/** Chooses the string for the next note, so that any note of a riff takes two taps. */
export function chooseString(session: EditSession, string: number): CommandResult {
  const { score, cursor } = session.hasWritten
    ? advanceCursor(session.score, session.cursor)
    : session;
  return { score, cursor: { ...cursor, string }, anchor: null, hasWritten: false };
}

function writeNotes(session: EditSession, notes: Note[]): CommandResult {
  const score = updateBeat(fillSlot(session), session.cursor, (beat) => ({ ...beat, notes }));
  return finishWriting(session, score);
}

/** Steps to the next beat or slot. If that beat has notes, inserts a rest before it. */
function advanceToFreeBeat(session: EditSession): EditSession {
  const { score, cursor } = advanceCursor(session.score, session.cursor);
  const isOccupied = Boolean(getBeat(score, cursor)?.notes.length);
  const rest = { ...session.rhythm, notes: [] };
  return { ...session, cursor, score: isOccupied ? insertBeat(score, cursor, rest) : score };
}

export function enterRest(session: EditSession): CommandResult {
  if (!session.anchor)
    return writeNotes(session.hasWritten ? advanceToFreeBeat(session) : session, []);
  const range = getTargetRange(session);
  return { score: updateBeats(session.score, range, (beat) => ({ ...beat, notes: [] })) };
}

/** Returns a session whose cursor is on a rest or slot: its own, or one after its notes. */
function findFreeBeat(session: EditSession): EditSession {
  const hasNotes = Boolean(getBeat(session.score, session.cursor)?.notes.length);
  return hasNotes ? advanceToFreeBeat(session) : session;
}

/** Writes a chord at the cursor, or after it if the cursor's beat already has notes. */
export function enterChord(session: EditSession, chord: NamedChord): CommandResult {
  const target = findFreeBeat(session);
  return finishWriting(target, setChord(fillSlot(target), target.cursor, chord));
}

/** Strikes the notes at or before the cursor again, on the next free beat. */
export function repeatBeat(session: EditSession): CommandResult {
  const target = findFreeBeat(session);
  const source = getBeat(target.score, getPreviousAddress(target.score, target.cursor));
  if (!source?.notes.length) throw new EditRejectedError("noNote");
  const notes = source.notes.map(({ technique, ...note }) => ({
    ...note,
    tieFromPrev: false,
    ...(technique === "bend" && { technique }),
  }));
  return writeNotes(target, notes);
}

export function enterDrum(session: EditSession, drumPitch: number): CommandResult {
  const { anchor, cursor } = session;
  const filledScore = anchor ? session.score : fillSlot(session);
  const score = toggleDrum(filledScore, getTargetRange(session), drumPitch);
  const previewNotes = getBeat(score, cursor)?.notes.filter((note) => note.drumPitch === drumPitch);
  return { score, hasWritten: true, previewNotes };
}

/** Toggles the tie of the cursor's note. Without a note, ties the previous beat's notes. */
export function toggleTie(session: EditSession): CommandResult {
  const { score, cursor } = session;
  const note = getNote(score, cursor);
  if (note && (note.tieFromPrev || canTieNote(score, cursor, note))) {
    return { score: updateNote(score, cursor, { tieFromPrev: !note.tieFromPrev }) };
  }

  const notes = getBeat(score, cursor)?.notes ?? [];
  const previousNotes = getBeat(score, getPreviousAddress(score, cursor))?.notes ?? [];
  const heldNotes = previousNotes.filter(
    ({ string }) => notes.length === 0 || string === cursor.string,
  );
  if (note || heldNotes.length === 0) throw new EditRejectedError("nothingToTie");
  return writeNotes(session, [...notes, ...heldNotes.map(createTiedNote)]);
}

export function insertRest({ score, cursor, rhythm }: EditSession): CommandResult {
  const rest = { ...rhythm, notes: [] };
  return { score: insertBeat(score, cursor, rest), anchor: null, hasWritten: false };
}

export function deleteTargetBeats(session: EditSession): CommandResult {
  const range = getTargetRange(session);
  const cursor = { ...range.start, string: session.cursor.string };
  return { score: deleteBeats(session.score, range), cursor, anchor: null, hasWritten: false };
}

/** Also removes the blank measure that stepping past the end of the score adds. */
function eraseBeforeSlot(session: EditSession): CommandResult {
  const { score, cursor } = session;
  const lastMeasureIndex = score.bars.length - 1;
  if (
    cursor.measureIndex === lastMeasureIndex &&
    lastMeasureIndex > 0 &&
    isBarBlank(score, lastMeasureIndex)
  ) {
    const range = { firstMeasureIndex: lastMeasureIndex, lastMeasureIndex };
    return { ...moveLeft(session), score: deleteMeasures(score, range) };
  }
  const previousCursor = { ...cursor, ...getPreviousAddress(score, cursor) };
  return getBeat(score, previousCursor)
    ? deleteTargetBeats({ ...session, cursor: previousCursor })
    : moveLeft(session);
}

/**
 * Erases the selection, else the cursor's note, else its beat, else the beat before its slot. A
 * beat in mid-measure that loses its last note becomes a rest, so later beats keep their time.
 */
export function eraseAtCursor(session: EditSession): CommandResult {
  const { score, cursor, anchor } = session;
  if (anchor) return deleteTargetBeats(session);
  const beat = getBeat(score, cursor);
  if (!beat) return eraseBeforeSlot(session);

  const removesEveryNote = beat.notes.length <= 1 || !getNote(score, cursor);
  if (!removesEveryNote) return { score: removeNote(score, cursor) };
  const isLastBeat = cursor.beatIndex === getVoice(score, cursor).length - 1;
  if (isLastBeat || beat.notes.length === 0) return deleteTargetBeats(session);
  return { ...writeNotes(session, []), hasWritten: false };
}
