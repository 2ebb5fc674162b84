import { formatChordName, parseChordName } from "@/lib/chords/chordName";
import { findVoicings } from "@/lib/chords/findVoicings";
import { getVoicingPositions } from "@/lib/chords/voicing";
import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import type { Tuning } from "@/lib/instrument/tuning";
import { createScore } from "@/lib/score/create";
import type { Beat, Score } from "@/lib/score/types";
import { type ExerciseChord, type ExerciseStep, isChordStep, type TimedExercise } from "./exercise";
import type { NotesPerBeat, PickingPattern } from "./patterns";

const TIMING_TOLERANCE_MS = 30;

const RHYTHM_BY_NOTES_PER_BEAT: Record<NotesPerBeat, Pick<Beat, "duration" | "tuplet">> = {
  1: { duration: 4 },
  2: { duration: 8 },
  3: { duration: 8, tuplet: { actual: 3, normal: 2 } },
  4: { duration: 16 },
};

interface RhythmOptions {
  tuning: Tuning;
  tempo: number;
  measureCount: number;
}

export function getStepPositions(step: ExerciseStep): NeckPosition[] {
  return isChordStep(step) ? getVoicingPositions(step) : [step];
}

export function getStepPitches(step: ExerciseStep, instrument: Instrument): number[] {
  return getStepPositions(step).map((position) => getPitchAt(instrument, position));
}

/** Returns the usual shape of `chordName`, or null if it is not a chord that `instrument` can play. */
export function findExerciseChord(chordName: string, instrument: Instrument): ExerciseChord | null {
  const chord = parseChordName(chordName);
  const voicing = chord && findVoicings(chord, instrument).at(0);
  if (!chord || !voicing) return null;
  return { name: formatChordName(chord), frets: voicing.frets, fingers: voicing.fingers };
}

/** Formats a stored chord name for display: "F#m" becomes "F♯m". */
export function formatStoredChordName(chordName: string): string {
  const chord = parseChordName(chordName);
  return chord ? formatChordName(chord) : chordName;
}

function createBeat(notesPerBeat: NotesPerBeat, positions: readonly NeckPosition[]): Beat {
  const notes = positions.map(({ string, fret }) => ({ string, fret, tieFromPrev: false }));
  return { ...RHYTHM_BY_NOTES_PER_BEAT[notesPerBeat], dotted: false, notes };
}

function createDrillScore(
  { tuning, tempo, measureCount }: RhythmOptions,
  beatsPerMeasure: number,
  createBeats: (measureIndex: number) => Beat[],
): Score {
  const timeSig = `${beatsPerMeasure}/4`;
  const names = { title: tuning.name, trackName: tuning.name };
  const score = createScore({ ...names, tuning, tempo, timeSig, measureCount });
  for (const measure of score.tracks[0].measures) measure.beats = createBeats(measure.index);
  return score;
}

/**
 * `pattern` has a "D", "U" or "-" for each slot: 6 eighths in 3/4, or 8 eighths or 16 sixteenths
 * in 4/4. The chords take turns, one to a measure.
 */
export function createStrummingExercise(
  options: RhythmOptions & { pattern: string; chords: readonly ExerciseChord[] },
): TimedExercise {
  const { pattern, chords } = options;
  const notesPerBeat = pattern.length === 16 ? 4 : 2;
  const firstStrokeIndex = pattern.search(/[DU]/);

  const score = createDrillScore(options, pattern.length / notesPerBeat, (measureIndex) => {
    const chord = chords[measureIndex % chords.length];
    const strum = createBeat(notesPerBeat, getVoicingPositions(chord));
    const tiedNotes = strum.notes.map((note) => ({ ...note, tieFromPrev: true }));
    return [...pattern].map((slot, slotIndex) => {
      if (slotIndex < firstStrokeIndex) return { ...strum, notes: [] };
      if (slotIndex === firstStrokeIndex) return { ...strum, chordName: chord.name };
      return { ...strum, notes: slot === "-" ? tiedNotes : strum.notes };
    });
  });
  const strokes = pattern.replace(/-/g, "");
  return { kind: "timed", score, trackIndex: 0, checks: "rhythm", view: "chords", strokes };
}

export function createTimingExercise(
  options: RhythmOptions & { notesPerBeat: NotesPerBeat },
): TimedExercise {
  const { notesPerBeat } = options;
  const score = createDrillScore(options, 4, () =>
    Array.from({ length: 4 * notesPerBeat }, () =>
      createBeat(notesPerBeat, [{ string: 3, fret: 0 }]),
    ),
  );
  const toleranceMs = TIMING_TOLERANCE_MS;
  return { kind: "timed", score, trackIndex: 0, checks: "rhythm", view: "plot", toleranceMs };
}

/** Repeats `pattern` for at least `measureCount` measures. */
export function createPickingExercise(
  options: RhythmOptions & { pattern: PickingPattern },
): TimedExercise {
  const { measures, notesPerBeat, strokes } = options.pattern;
  const score = createDrillScore({ ...options, measureCount: measures.length }, 4, (measureIndex) =>
    measures[measureIndex].split(" ").map((note) => {
      const [string, fret] = note.split(":").map(Number);
      return createBeat(notesPerBeat, [{ string, fret }]);
    }),
  );
  const passCount = Math.ceil(options.measureCount / measures.length);
  return {
    kind: "timed",
    score,
    trackIndex: 0,
    checks: "notes",
    view: "staff",
    strokes,
    passCount,
  };
}
