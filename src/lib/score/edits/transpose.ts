import * as Midi from "@tonaljs/midi";
import * as TonalNote from "@tonaljs/note";
import { type AccidentalStyle, getPitchClass } from "@/lib/instrument/pitch";
import type { Tuning } from "@/lib/instrument/tuning";
import { getTrackInstrument } from "@/lib/score/pitches";
import type { BeatRange } from "@/lib/score/ranges";
import type { KeySignature, Note, Score } from "@/lib/score/types";
import { updateBeats } from "./beats";
import { getKeyAt } from "./measures";
import { EditRejectedError } from "./rejection";
import { type LossyEdit, repitchNotes } from "./repitch";
import { mergeFields } from "./voices";

/**
 * Matches the root of a chord name, and the bass note after its slash, in either letter case. The
 * lookahead excludes words such as "Chorus" and "End".
 */
const CHORD_NOTE_PATTERN =
  /(^|\/)([A-Ga-g][#b♯♭]?)(?=$|[^a-z]|m|dim|dom|aug|add|alt|sus|no\d|o\d|o$)/g;
const FIFTHS_PER_SEMITONE = 7;
/** Keys are spelled from five flats (D♭) to six sharps (F♯). */
const MAX_FLAT_COUNT = 5;

function transposeChordName(chordName: string, semitones: number, style: AccidentalStyle): string {
  return chordName.replace(CHORD_NOTE_PATTERN, (_, slash: string, noteName: string) => {
    const pitchClass = TonalNote.chroma(noteName.replace("♯", "#").replace("♭", "b"));
    const options = { sharps: style === "sharps", pitchClass: true };
    return slash + Midi.midiToNoteName(getPitchClass(pitchClass + semitones), options);
  });
}

function transposeKey({ fifths, mode }: KeySignature, semitones: number): KeySignature {
  const shiftedFifths = fifths + semitones * FIFTHS_PER_SEMITONE;
  return { fifths: getPitchClass(shiftedFifths + MAX_FLAT_COUNT) - MAX_FLAT_COUNT, mode };
}

/** Transposes the notes and chord names of `range`. Notes change string only when they must. */
export function transposeBeats(
  score: Score,
  range: BeatRange,
  semitones: number,
  tunings: readonly Tuning[],
): LossyEdit {
  const track = score.tracks[range.start.trackIndex];
  if (track.instrument === "drums") throw new EditRejectedError("drumTrack");
  const instrument = getTrackInstrument(score, track, tunings);
  const mapping = { source: instrument, target: instrument, semitones };
  const style = getKeyAt(score, range.start.measureIndex).fifths < 0 ? "flats" : "sharps";
  let previousNotes: Note[] = [];
  let droppedNoteCount = 0;

  const transposedScore = updateBeats(score, range, (beat) => {
    const notes = repitchNotes(beat.notes, mapping, previousNotes);
    droppedNoteCount += beat.notes.length - notes.length;
    previousNotes = notes;
    const chordName = beat.chordName && transposeChordName(beat.chordName, semitones, style);
    return mergeFields(beat, { notes, chordName });
  });
  return { score: transposedScore, droppedNoteCount };
}

/** Transposes every guitar and bass track, and the key signatures. */
export function transposeScore(
  score: Score,
  semitones: number,
  tunings: readonly Tuning[],
): LossyEdit {
  const bars = score.bars.map((bar, index) =>
    bar.key || index === 0 ? { ...bar, key: transposeKey(getKeyAt(score, index), semitones) } : bar,
  );
  const result: LossyEdit = { score: { ...score, bars }, droppedNoteCount: 0 };
  for (const track of score.tracks.filter(({ instrument }) => instrument !== "drums")) {
    for (const voiceIndex of [0, 1] as const) {
      const start = { trackIndex: track.order, voiceIndex, measureIndex: 0, beatIndex: 0 };
      const end = { ...start, measureIndex: bars.length - 1, beatIndex: Infinity };
      const edit = transposeBeats(result.score, { start, end }, semitones, tunings);
      result.score = edit.score;
      result.droppedNoteCount += edit.droppedNoteCount;
    }
  }
  return result;
}
