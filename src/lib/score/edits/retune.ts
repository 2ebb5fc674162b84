import {
  createInstrument,
  getOpenPitches,
  isBassTuning,
  type Tuning,
} from "@/lib/instrument/tuning";
import { followsScoreTuning, getTrackInstrument } from "@/lib/score/pitches";
import type { Note, Score } from "@/lib/score/types";
import { type LossyEdit, mapMeasureNotes, repitchMeasures } from "./repitch";
import { mergeFields, updateTrack } from "./voices";

export type RetuneMode = "keepFrets" | "keepPitches";

/**
 * Moves a score to `tuning` at the same pitches. A track whose notes do not all fit keeps its
 * present strings as its own, so no note is lost. `tunings` must still hold the present tuning.
 */
export function switchScoreTuning(score: Score, tuning: Tuning, tunings: readonly Tuning[]): Score {
  const tracks = score.tracks.map((track) => {
    if (!followsScoreTuning(track)) return track;
    const source = getTrackInstrument(score, track, tunings);
    const mapping = { source, target: createInstrument(tuning, source.capo), semitones: 0 };
    const { measures, droppedNoteCount } = repitchMeasures(track.measures, mapping);
    const suitsInstrument = isBassTuning(tuning) === (track.instrument === "bass");
    return droppedNoteCount === 0 && suitsInstrument
      ? { ...track, measures, stringCount: tuning.strings.length }
      : { ...track, openPitches: [...source.openPitches] };
  });
  return { ...score, tuningId: tuning.id, tracks };
}

function keepNotesOnStrings(notes: Note[], stringCount: number): Note[] {
  const keptNotes = notes.filter((note) => note.string <= stringCount);
  return keptNotes.length === notes.length ? notes : keptNotes;
}

/** False if another track uses the score's tuning, or if a bass tuning would replace a guitar's. */
function ownsScoreTuning(score: Score, trackIndex: number, tuning: Tuning): boolean {
  const otherTracks = score.tracks.filter((_, index) => index !== trackIndex);
  const hasOtherGuitar = otherTracks.some((track) => track.instrument === "guitar");
  return !otherTracks.some(followsScoreTuning) && !(isBassTuning(tuning) && hasOtherGuitar);
}

/** Changes the tuning of one guitar or bass track. */
export function retuneTrack(
  score: Score,
  trackIndex: number,
  { tuning, mode }: { tuning: Tuning; mode: RetuneMode },
  tunings: readonly Tuning[],
): LossyEdit {
  const track = score.tracks[trackIndex];
  const source = getTrackInstrument(score, track, tunings);
  const target = createInstrument(tuning, source.capo);
  const stringCount = tuning.strings.length;
  const { measures, droppedNoteCount } =
    mode === "keepPitches"
      ? repitchMeasures(track.measures, { source, target, semitones: 0 })
      : mapMeasureNotes(track.measures, (notes) => keepNotesOnStrings(notes, stringCount));

  const tuningId = ownsScoreTuning(score, trackIndex, tuning) ? tuning.id : score.tuningId;
  const retunedScore = updateTrack(mergeFields(score, { tuningId }), trackIndex, {
    measures,
    stringCount,
    instrument: isBassTuning(tuning) ? "bass" : "guitar",
    openPitches: tuningId === tuning.id ? undefined : getOpenPitches(tuning),
  });
  return { score: retunedScore, droppedNoteCount };
}
