// Commands that change the selection, or without one the beat or note at the cursor.
import type { Tuning } from "@/lib/instrument/tuning";
import { listBeats, updateBeat, updateBeats } from "@/lib/score/edits/beats";
import { getNote, moveBeatsByStrings, moveNoteToString } from "@/lib/score/edits/notes";
import { EditRejectedError } from "@/lib/score/edits/rejection";
import { transposeBeats } from "@/lib/score/edits/transpose";
import { getBeat, mapSharing, mergeFields } from "@/lib/score/edits/voices";
import { isLegatoTechnique } from "@/lib/score/noteLinks";
import { getBendSemitones, getTrackInstrument, WHOLE_STEP_SEMITONES } from "@/lib/score/pitches";
import { type Beat, DURATIONS, type Note, TRIPLET } from "@/lib/score/types";
import { fillSlot } from "./entry";
import { type CommandResult, type EditSession, getTargetRange, type Rhythm } from "./session";

const NOTE_MARKS = [
  "hammer",
  "pull",
  "slide",
  "bend",
  "vibrato",
  "palmMute",
  "dead",
  "harmonic",
] as const;
type NoteMark = (typeof NOTE_MARKS)[number];

type Target = Pick<EditSession, "score" | "cursor" | "anchor">;

/** Lists the selected notes, else the cursor's note, else all the notes of its beat. */
export function listTargetNotes(target: Target): Note[] {
  const note = target.anchor ? undefined : getNote(target.score, target.cursor);
  if (note) return [note];
  return listBeats(target.score, getTargetRange(target)).flatMap((beat) => beat.notes);
}

function hasMark(note: Note, mark: NoteMark): boolean {
  if (mark === "bend") return getBendSemitones(note) > 0;
  return isLegatoTechnique(mark) ? note.technique === mark : note[mark] === true;
}

export function isNoteMark(name: string): name is NoteMark {
  return NOTE_MARKS.some((mark) => mark === name);
}

/** Returns whether every target note has `mark`. */
export function isMarkActive(target: Target, mark: NoteMark): boolean {
  const notes = listTargetNotes(target);
  return notes.length > 0 && notes.every((note) => hasMark(note, mark));
}

function updateTargetNotes(
  session: EditSession,
  getFields: (note: Note) => Partial<Note>,
): CommandResult {
  const targetNotes = new Set(listTargetNotes(session));
  const { instrument } = session.score.tracks[session.cursor.trackIndex];
  if (instrument === "drums") throw new EditRejectedError("drumTrack");
  if (targetNotes.size === 0) throw new EditRejectedError("noNote");
  const score = updateBeats(session.score, getTargetRange(session), (beat) => {
    const notes = mapSharing(beat.notes, (note) =>
      targetNotes.has(note) ? mergeFields(note, getFields(note)) : note,
    );
    return mergeFields(beat, { notes });
  });
  return { score, previewNotes: getBeat(score, session.cursor)?.notes };
}

/** Sets the size of a bend; 0 removes it. A hammer-on, pull-off or slide stays on the note. */
export function setBend(session: EditSession, semitones: number): CommandResult {
  const bendTechnique = semitones > 0 ? "bend" : undefined;
  return updateTargetNotes(session, ({ technique }) => ({
    bendSemitones: semitones > 0 ? semitones : undefined,
    technique: isLegatoTechnique(technique) ? technique : bendTechnique,
  }));
}

export function toggleMark(session: EditSession, mark: NoteMark): CommandResult {
  const isActive = isMarkActive(session, mark);
  if (mark === "bend") return setBend(session, isActive ? 0 : WHOLE_STEP_SEMITONES);
  if (!isLegatoTechnique(mark)) {
    return updateTargetNotes(session, () => ({ [mark]: isActive ? undefined : true }));
  }
  return updateTargetNotes(session, (note) => ({
    technique: isActive ? undefined : mark,
    bendSemitones: getBendSemitones(note) || undefined,
  }));
}

export function setRhythm(session: EditSession, fields: Partial<Rhythm>): CommandResult {
  const range = getTargetRange(session);
  return {
    score: updateBeats(session.score, range, (beat) => mergeFields<Beat>(beat, fields)),
    rhythm: mergeFields(session.rhythm, fields),
  };
}

/** A positive `offset` chooses a shorter note value. */
export function stepDuration(session: EditSession, offset: number): CommandResult {
  const duration = DURATIONS[DURATIONS.indexOf(session.rhythm.duration) + offset];
  return duration ? setRhythm(session, { duration }) : {};
}

export function toggleDot(session: EditSession): CommandResult {
  return setRhythm(session, { dotted: !session.rhythm.dotted });
}

export function toggleTriplet(session: EditSession): CommandResult {
  return setRhythm(session, { tuplet: session.rhythm.tuplet ? undefined : TRIPLET });
}

export function toggleGrace({ score, cursor }: EditSession): CommandResult {
  const beat = getBeat(score, cursor);
  if (!beat?.grace && !beat?.notes.length) throw new EditRejectedError("noNote");
  const grace = beat.grace ? undefined : true;
  return { score: updateBeat(score, cursor, () => mergeFields(beat, { grace })) };
}

export function setChordName(session: EditSession, text: string): CommandResult {
  const chordName = text.trim() || undefined;
  const { cursor } = session;
  const score = updateBeat(fillSlot(session), cursor, (beat) => mergeFields(beat, { chordName }));
  return { score, undoGroup: "chordName" };
}

export function transposeTarget(
  session: EditSession,
  semitones: number,
  tunings: readonly Tuning[],
): CommandResult {
  const edit = transposeBeats(session.score, getTargetRange(session), semitones, tunings);
  return { ...edit, previewNotes: getBeat(edit.score, session.cursor)?.notes };
}

/** Moves the target notes by `offset` strings at the same pitch. The cursor follows a single note. */
export function shiftString(
  session: EditSession,
  offset: number,
  tunings: readonly Tuning[],
): CommandResult {
  const { score, cursor, anchor } = session;
  const instrument = getTrackInstrument(score, score.tracks[cursor.trackIndex], tunings);
  if (listTargetNotes(session).length === 0) throw new EditRejectedError("noNote");
  if (anchor || !getNote(score, cursor)) {
    return { score: moveBeatsByStrings(score, getTargetRange(session), offset, instrument) };
  }
  const string = cursor.string + offset;
  return {
    score: moveNoteToString(score, cursor, string, instrument),
    cursor: { ...cursor, string },
  };
}
