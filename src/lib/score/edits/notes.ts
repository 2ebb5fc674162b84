import {
  type NeckPosition,
  getPitchAt,
  type Instrument,
  isSamePosition,
  MAX_FRET,
} from "@/lib/instrument/geometry";
import type { BeatRange } from "@/lib/score/ranges";
import type { BeatAddress, Note, Score } from "@/lib/score/types";
import { listBeats, updateBeat, updateBeats } from "./beats";
import { EditRejectedError } from "./rejection";
import { getBeat, getNextAddress, getPreviousAddress, mapSharing, mergeFields } from "./voices";

export interface NoteAddress extends BeatAddress {
  string: number;
}

export function getNote(score: Score, address: NoteAddress): Note | undefined {
  return getBeat(score, address)?.notes.find((note) => note.string === address.string);
}

function assertPosition(score: Score, trackIndex: number, { string, fret }: NeckPosition): void {
  const { instrument, stringCount } = score.tracks[trackIndex];
  if (instrument === "drums") throw new EditRejectedError("drumTrack");
  if (!Number.isInteger(fret) || fret < 0 || fret > MAX_FRET) {
    throw new EditRejectedError("fretOutOfRange", { fret, maxFret: MAX_FRET });
  }
  if (!Number.isInteger(string) || string < 1 || string > stringCount) {
    throw new EditRejectedError("stringOutOfRange", { stringCount });
  }
}

export function updateNote(score: Score, address: NoteAddress, fields: Partial<Note>): Score {
  return updateBeat(score, address, (beat) => {
    const notes = mapSharing(beat.notes, (note) =>
      note.string === address.string ? mergeFields(note, fields) : note,
    );
    return mergeFields(beat, { notes });
  });
}

/** False for the tie that opens a later ending, whose origin is not the preceding beat. */
function isTiedToPrecedingBeat(score: Score, address: NoteAddress): boolean {
  const note = getNote(score, address);
  return note !== undefined && note.tieFromPrev && canTieNote(score, address, note);
}

/** Moves the note at `address`, and the notes that are tied to it, to `position`. */
function moveTiedNotes(score: Score, address: NoteAddress, { string, fret }: NeckPosition): Score {
  let editedScore = score;
  let tiedAddress = address;
  do {
    if (string !== address.string && getNote(score, { ...tiedAddress, string })) {
      throw new EditRejectedError("stringOccupied", { string });
    }
    editedScore = updateNote(editedScore, tiedAddress, { string, fret });
    tiedAddress = { ...getNextAddress(score, tiedAddress), string: address.string };
  } while (isTiedToPrecedingBeat(score, tiedAddress));
  return editedScore;
}

/** Adds a note to an existing beat, or changes the fret of the one on that string. */
export function setFret(score: Score, address: NoteAddress, fret: number): Score {
  const position = { string: address.string, fret };
  assertPosition(score, address.trackIndex, position);
  if (getNote(score, address)) return moveTiedNotes(score, address, position);
  const note = { ...position, tieFromPrev: false };
  return updateBeat(score, address, (beat) => ({ ...beat, notes: [...beat.notes, note] }));
}

export interface NamedChord {
  positions: readonly NeckPosition[];
  chordName: string;
}

export function setChord(score: Score, address: BeatAddress, chord: NamedChord): Score {
  let editedScore = updateBeat(score, address, (beat) =>
    mergeFields(beat, { notes: [], chordName: chord.chordName || undefined }),
  );
  for (const { string, fret } of chord.positions) {
    editedScore = setFret(editedScore, { ...address, string }, fret);
  }
  return editedScore;
}

export function removeNote(score: Score, address: NoteAddress): Score {
  return updateBeat(score, address, (beat) => ({
    ...beat,
    notes: beat.notes.filter((note) => note.string !== address.string),
  }));
}

function findSamePitchPosition(note: Note, string: number, instrument: Instrument): NeckPosition {
  const stringCount = instrument.openPitches.length;
  if (note.drumPitch !== undefined) throw new EditRejectedError("drumTrack");
  if (string < 1 || string > stringCount) {
    throw new EditRejectedError("stringOutOfRange", { stringCount });
  }
  const samePitchFret = getPitchAt(instrument, note) - getPitchAt(instrument, { string, fret: 0 });
  const fret = note.dead ? note.fret : samePitchFret;
  if (note.harmonic || fret < 0 || fret > MAX_FRET) {
    throw new EditRejectedError("pitchNotOnString", { string });
  }
  return { string, fret };
}

/** Moves every note of `range` by `offset` strings at the same pitch, or rejects the whole edit. */
export function moveBeatsByStrings(
  score: Score,
  range: BeatRange,
  offset: number,
  instrument: Instrument,
): Score {
  const moveNote = (note: Note): Note => ({
    ...note,
    ...findSamePitchPosition(note, note.string + offset, instrument),
  });
  return updateBeats(score, range, (beat) =>
    mergeFields(beat, { notes: mapSharing(beat.notes, moveNote) }),
  );
}

/** Moves a note to `string` at the same pitch, together with the notes that it is tied with. */
export function moveNoteToString(
  score: Score,
  address: NoteAddress,
  string: number,
  instrument: Instrument,
): Score {
  const note = getNote(score, address);
  if (!note) throw new EditRejectedError("noNote");
  let origin = address;
  while (isTiedToPrecedingBeat(score, origin)) {
    origin = { ...getPreviousAddress(score, origin), string: address.string };
  }
  return moveTiedNotes(score, origin, findSamePitchPosition(note, string, instrument));
}

/** A note can be tied only to the same note in the beat before it. */
export function canTieNote(score: Score, address: BeatAddress, note: Note): boolean {
  const previousNotes = getBeat(score, getPreviousAddress(score, address))?.notes ?? [];
  return previousNotes.some(
    (previous) => isSamePosition(previous, note) && previous.drumPitch === note.drumPitch,
  );
}

/** Adds a drum to every beat of `range`, or removes it if they all have it. */
export function toggleDrum(score: Score, range: BeatRange, drumPitch: number): Score {
  if (score.tracks[range.start.trackIndex].instrument !== "drums") {
    throw new EditRejectedError("drumMismatch");
  }
  const isDrum = (note: Note): boolean => note.drumPitch === drumPitch;
  const isOnEveryBeat = listBeats(score, range).every((beat) => beat.notes.some(isDrum));
  const addedNotes = isOnEveryBeat ? [] : [{ string: 0, fret: 0, tieFromPrev: false, drumPitch }];
  return updateBeats(score, range, (beat) => ({
    ...beat,
    notes: [...beat.notes.filter((note) => !isDrum(note)), ...addedNotes],
  }));
}
