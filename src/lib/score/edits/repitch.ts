import {
  type NeckPosition,
  getPitchAt,
  type Instrument,
  isSamePosition,
  MAX_FRET,
} from "@/lib/instrument/geometry";
import { chooseStrings, type Placement } from "@/lib/instrument/stringChooser";
import { getSoundingPitch } from "@/lib/score/harmonics";
import type { Measure, Note, Score } from "@/lib/score/types";
import { getMeasureVoice, mapSharing, mergeFields, replaceMeasureVoice } from "./voices";

/** A string that is retuned by more than this no longer counts as the same string. */
const MAX_RETUNING_SEMITONES = 7;
const MOVED_NOTE_COST = 100;
const KEPT_TIE_COST = -1000;

/** The result of an edit that omits the notes it cannot place. Ask the user before applying it. */
export interface LossyEdit {
  score: Score;
  droppedNoteCount: number;
}

interface PitchMapping {
  source: Instrument;
  target: Instrument;
  semitones: number;
}

interface NoteRequest {
  note: Note;
  /** The fretted pitch to place on the target instrument. */
  pitch: number;
  preferredPosition: NeckPosition | null;
}

function createRequest(
  note: Note,
  { source, target, semitones }: PitchMapping,
  previousNotes: readonly Note[],
): NoteRequest {
  const string = Math.min(note.string, target.openPitches.length);
  const pitch = getSoundingPitch(note, source) + semitones;
  const keepsFret = note.dead || getSoundingPitch({ ...note, string }, target) === pitch;
  if (keepsFret && (note.dead || note.harmonic)) {
    const preferredPosition = { string, fret: note.fret };
    return { note, pitch: getPitchAt(target, preferredPosition), preferredPosition };
  }

  // A natural harmonic cannot follow a change of pitch, so it becomes a fretted note.
  const frettedNote = mergeFields(note, { harmonic: undefined });
  const tieOrigin =
    note.tieFromPrev && previousNotes.find((previous) => getPitchAt(target, previous) === pitch);
  if (tieOrigin) return { note: frettedNote, pitch, preferredPosition: tieOrigin };

  const retuningSemitones = target.openPitches[string - 1] - source.openPitches[note.string - 1];
  const fret = pitch - getPitchAt(target, { string, fret: 0 });
  const fitsString =
    Math.abs(retuningSemitones) <= MAX_RETUNING_SEMITONES && fret >= 0 && fret <= MAX_FRET;
  return { note: frettedNote, pitch, preferredPosition: fitsString ? { string, fret } : null };
}

function placeRequests(requests: readonly NoteRequest[], target: Instrument): Placement {
  const preferredPositions = requests.map((request) => request.preferredPosition);
  const strings = new Set(preferredPositions.map((position) => position?.string));
  if (strings.size === requests.length && !strings.has(undefined)) return preferredPositions;

  const handFret = Math.max(...requests.map(({ note }) => note.fret));
  function getPositionCost(position: NeckPosition): number {
    const request = requests.find(
      ({ preferredPosition }) => preferredPosition && isSamePosition(preferredPosition, position),
    );
    if (!request) return MOVED_NOTE_COST + Math.abs(position.fret - handFret);
    return request.note.tieFromPrev ? KEPT_TIE_COST : 0;
  }
  const getShapeCost = (positions: readonly NeckPosition[]): number =>
    positions.reduce((cost, position) => cost + getPositionCost(position), 0);
  return chooseStrings([requests.map(({ pitch }) => pitch)], target, { getShapeCost })[0];
}

/**
 * Refingers the notes of one beat, each on its own string where it fits, and omits those that fit
 * nowhere. `previousNotes` are the preceding beat's, already on the target, for ties to follow.
 */
export function repitchNotes(
  notes: Note[],
  mapping: PitchMapping,
  previousNotes: readonly Note[],
): Note[] {
  const requests = notes.map((note) => createRequest(note, mapping, previousNotes));
  const placedNotes = placeRequests(requests, mapping.target).flatMap((position, index) =>
    position
      ? [mergeFields(requests[index].note, { string: position.string, fret: position.fret })]
      : [],
  );
  return notes.every((note, index) => note === placedNotes[index]) ? notes : placedNotes;
}

/** Rewrites the notes of every beat, voice by voice, and counts those that `transform` omits. */
export function mapMeasureNotes(
  measures: Measure[],
  transform: (notes: Note[], previousNotes: readonly Note[]) => Note[],
): { measures: Measure[]; droppedNoteCount: number } {
  let droppedNoteCount = 0;
  let mappedMeasures = measures;
  for (const voiceIndex of [0, 1]) {
    let previousNotes: Note[] = [];
    mappedMeasures = mapSharing(mappedMeasures, (measure) => {
      const beats = mapSharing(getMeasureVoice(measure, voiceIndex), (beat) => {
        const notes = transform(beat.notes, previousNotes);
        droppedNoteCount += beat.notes.length - notes.length;
        previousNotes = notes;
        return mergeFields(beat, { notes });
      });
      return replaceMeasureVoice(measure, voiceIndex, beats);
    });
  }
  return { measures: mappedMeasures, droppedNoteCount };
}

export function repitchMeasures(
  measures: Measure[],
  mapping: PitchMapping,
): ReturnType<typeof mapMeasureNotes> {
  return mapMeasureNotes(measures, (notes, previousNotes) =>
    repitchNotes(notes, mapping, previousNotes),
  );
}
