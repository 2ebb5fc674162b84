// What a timed exercise shows besides its staff: stroke directions and chord shapes.
import { MUTED_FRET } from "@/lib/chords/voicing";
import type { Instrument } from "@/lib/instrument/geometry";
import { getBeatTicks, parseTimeSignature, TICKS_PER_WHOLE } from "@/lib/score/time";
import type { Beat, Measure, Track } from "@/lib/score/types";
import { findExerciseChord } from "./builders";
import type { ExerciseChord } from "./exercise";

export interface StrokeSlot {
  /** Null for a rest or a tied beat. */
  stroke: "down" | "up" | null;
  /** The beat's number, "&" half way between beats, and otherwise a dot. */
  count: string;
}

function formatCount(beatOffset: number): string {
  if (Number.isInteger(beatOffset)) return String(beatOffset + 1);
  return Number.isInteger(2 * beatOffset) ? "&" : "·";
}

/** Lists one slot for each beat of `measure`, assigning `strokes` in order to those that are struck. */
export function listStrokeSlots(measure: Measure, strokes: string): StrokeSlot[] {
  const ticksPerCount = TICKS_PER_WHOLE / parseTimeSignature(measure.timeSig).beatUnit;
  let tick = 0;
  let strokeIndex = 0;
  return measure.beats.map((beat) => {
    const count = formatCount(tick / ticksPerCount);
    tick += getBeatTicks(beat);
    if (beat.notes.every((note) => note.tieFromPrev)) return { stroke: null, count };
    return { stroke: strokes[strokeIndex++ % strokes.length] === "U" ? "up" : "down", count };
  });
}

function createBeatChord(name: string, beat: Beat, instrument: Instrument): ExerciseChord {
  const stringCount = instrument.openPitches.length;
  const frets = instrument.openPitches.map(
    (_, index) =>
      beat.notes.find(({ string }) => string === stringCount - index)?.fret ?? MUTED_FRET,
  );
  const usualChord = findExerciseChord(name, instrument);
  if (usualChord?.frets.join() === frets.join()) return usualChord;
  return { name: usualChord?.name ?? name, frets, fingers: frets.map(() => 0) };
}

interface TrackChords {
  /** Each named chord once, in the shape of its first beat. */
  chords: ExerciseChord[];
  /** By measure and beat, the index of the chord that is held; −1 before the first. */
  chordIndices: number[][];
}

export function listTrackChords(track: Track, instrument: Instrument): TrackChords {
  const names: string[] = [];
  const chords: ExerciseChord[] = [];
  let heldName = "";
  const chordIndices = track.measures.map(({ beats }) =>
    beats.map((beat) => {
      heldName = beat.chordName ?? heldName;
      if (heldName && !names.includes(heldName)) {
        names.push(heldName);
        chords.push(createBeatChord(heldName, beat, instrument));
      }
      return names.indexOf(heldName);
    }),
  );
  return { chords, chordIndices };
}
