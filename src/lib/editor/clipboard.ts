import type { Instrument } from "@/lib/instrument/geometry";
import type { Tuning } from "@/lib/instrument/tuning";
import { insertBeat, listBeats } from "@/lib/score/edits/beats";
import {
  extendScore,
  hasNotesOrChordNames,
  insertMeasures,
  setTimeSignatures,
} from "@/lib/score/edits/measures";
import { EditRejectedError } from "@/lib/score/edits/rejection";
import { repitchMeasures } from "@/lib/score/edits/repitch";
import { getVoice, mergeFields, replaceMeasures } from "@/lib/score/edits/voices";
import { getTrackInstrument } from "@/lib/score/pitches";
import type { Beat, Measure, Score } from "@/lib/score/types";
import { advanceCursor, selectMeasures } from "./cursor";
import { deleteTargetBeats } from "./entry";
import { type CommandResult, type EditSession, getTargetRange } from "./session";

export interface Clip {
  /** The strings that the notes were written for; null for drums. */
  instrument: Instrument | null;
  /** Whole measures keep their bar lines and both voices. Any other selection is held as one measure. */
  isWholeMeasures: boolean;
  measures: Measure[];
}

/** What pasting whole measures does where the track already has notes or chord names. */
export type PasteMode = "replace" | "insert";

function getCursorInstrument(session: EditSession, tunings: readonly Tuning[]): Instrument | null {
  const track = session.score.tracks[session.cursor.trackIndex];
  return track.instrument === "drums" ? null : getTrackInstrument(session.score, track, tunings);
}

function listTargetMeasures(session: EditSession): Measure[] {
  const { start, end } = getTargetRange(session);
  const { measures } = session.score.tracks[start.trackIndex];
  return measures.slice(start.measureIndex, end.measureIndex + 1);
}

/** Without a selection, the clipboard commands take the cursor's whole measure. */
function targetsWholeMeasures(session: EditSession): boolean {
  const { start, end } = getTargetRange(session);
  const reachesBarLine = end.beatIndex >= getVoice(session.score, end).length - 1;
  return !session.anchor || (start.beatIndex === 0 && reachesBarLine);
}

/** Returns null when there is nothing to copy. */
export function createClip(session: EditSession, tunings: readonly Tuning[]): Clip | null {
  const instrument = getCursorInstrument(session, tunings);
  const isWholeMeasures = targetsWholeMeasures(session);
  const beats = listBeats(session.score, getTargetRange(session));
  const measures = isWholeMeasures
    ? listTargetMeasures(session)
    : [{ index: 0, timeSig: session.score.timeSig, beats }];
  if (beats.length === 0 && !hasNotesOrChordNames(measures)) return null;
  return { instrument, isWholeMeasures, measures };
}

function fillMeasures(
  score: Score,
  trackIndex: number,
  firstMeasureIndex: number,
  contents: readonly Pick<Measure, "beats" | "secondVoice">[],
): Score {
  const extendedScore = extendScore(score, firstMeasureIndex + contents.length);
  const { measures } = extendedScore.tracks[trackIndex];
  const replacements = contents.map(({ beats, secondVoice }, offset) =>
    mergeFields(measures[firstMeasureIndex + offset], { beats, secondVoice }),
  );
  return replaceMeasures(extendedScore, trackIndex, firstMeasureIndex, replacements);
}

/** Copies each time signature too, unless another track has music in that bar. */
function copyMeasures(
  score: Score,
  trackIndex: number,
  firstMeasureIndex: number,
  measures: readonly Measure[],
): Score {
  const filledScore = fillMeasures(score, trackIndex, firstMeasureIndex, measures);
  const otherTracks = filledScore.tracks.filter((track) => track.order !== trackIndex);
  const timeSigs = measures.map(({ timeSig }, offset) => {
    const otherMeasures = otherTracks.map((track) => track.measures[firstMeasureIndex + offset]);
    return hasNotesOrChordNames(otherMeasures) ? otherMeasures[0].timeSig : timeSig;
  });
  return setTimeSignatures(filledScore, firstMeasureIndex, timeSigs);
}

/** Removes exactly what `createClip` takes. */
export function removeClipSource(session: EditSession): CommandResult {
  if (!targetsWholeMeasures(session)) return deleteTargetBeats(session);
  const { trackIndex, measureIndex } = getTargetRange(session).start;
  const emptyContents = listTargetMeasures(session).map(() => ({ beats: [] }));
  return {
    score: fillMeasures(session.score, trackIndex, measureIndex, emptyContents),
    cursor: { ...session.cursor, measureIndex, beatIndex: 0 },
    anchor: null,
    hasWritten: false,
  };
}

function hasMusicFrom(session: EditSession, firstMeasureIndex: number, count: number): boolean {
  const { measures } = session.score.tracks[session.cursor.trackIndex];
  return hasNotesOrChordNames(measures.slice(firstMeasureIndex, firstMeasureIndex + count));
}

/** Returns whether the user has to choose a PasteMode. */
export function wouldPasteOverMusic(session: EditSession, clip: Clip): boolean {
  const { measureIndex } = getTargetRange(session).start;
  return clip.isWholeMeasures && hasMusicFrom(session, measureIndex, clip.measures.length);
}

/** Inserts `beats` at the cursor. They flow into the next measure once a measure is full. */
function pasteBeats(session: EditSession, beats: readonly Beat[]): CommandResult {
  let { score, cursor } = session;
  for (const beat of beats) {
    ({ score, cursor } = advanceCursor(insertBeat(score, cursor, beat), cursor));
  }
  return { score, cursor };
}

function pasteMeasures(session: EditSession, measures: Measure[], mode: PasteMode): CommandResult {
  const { trackIndex, measureIndex } = getTargetRange(session).start;
  const score =
    mode === "insert"
      ? insertMeasures(session.score, measureIndex, measures.length)
      : session.score;
  const cursor = { ...session.cursor, measureIndex: measureIndex + measures.length, beatIndex: 0 };
  const filledScore = copyMeasures(score, trackIndex, measureIndex, measures);
  const isPastEnd = cursor.measureIndex === filledScore.bars.length;
  return { score: filledScore, cursor: { ...cursor, beatIndex: isPastEnd ? Infinity : 0 } };
}

/** Pastes at the same pitches, whatever the track's tuning, and moves the cursor past the clip. */
export function pasteClip(
  session: EditSession,
  { clip, mode }: { clip: Clip; mode: PasteMode },
  tunings: readonly Tuning[],
): CommandResult {
  const source = clip.instrument;
  const target = getCursorInstrument(session, tunings);
  if ((source === null) !== (target === null)) throw new EditRejectedError("drumMismatch");
  const { measures, droppedNoteCount } =
    source && target
      ? repitchMeasures(clip.measures, { source, target, semitones: 0 })
      : { measures: clip.measures, droppedNoteCount: 0 };
  const result = clip.isWholeMeasures
    ? pasteMeasures(session, measures, mode)
    : pasteBeats(session, measures[0].beats);
  return { ...result, droppedNoteCount, anchor: null, hasWritten: false };
}

/** Repeats the target measures after themselves and selects the copy. Nothing is overwritten. */
export function duplicateMeasures(session: EditSession): CommandResult {
  const { cursor } = session;
  const measures = listTargetMeasures(session);
  const firstCopyIndex = getTargetRange(session).end.measureIndex + 1;
  const spacedScore = hasMusicFrom(session, firstCopyIndex, measures.length)
    ? insertMeasures(session.score, firstCopyIndex, measures.length)
    : session.score;
  const score = copyMeasures(spacedScore, cursor.trackIndex, firstCopyIndex, measures);
  const lastCopyIndex = firstCopyIndex + measures.length - 1;
  const selection = selectMeasures({ score, cursor }, firstCopyIndex, lastCopyIndex);
  return { ...selection, score, isSelecting: false };
}
