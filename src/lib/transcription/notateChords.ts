import { clampToRange } from "@/lib/common/math";
import type { Instrument } from "@/lib/instrument/geometry";
import { createInstrument, type Tuning } from "@/lib/instrument/tuning";
import { createUniformBars } from "@/lib/quantiser/bars";
import { quantiseNotes } from "@/lib/quantiser/quantiseNotes";
import type { TimedChord, TimedNote } from "@/lib/quantiser/types";
import { createScore } from "@/lib/score/create";
import { parseTimeSignature, TICKS_PER_QUARTER } from "@/lib/score/time";
import { MAX_TEMPO, MIN_TEMPO, type Note, type Score } from "@/lib/score/types";
import { type BeatGrid, convertTimeToBeats } from "./beatGrid";
import { createChord } from "./chords";
import { estimateKey } from "./key";
import { placeChords } from "./placeChords";
import type { DetectedChord, DetectedNote } from "./types";

/** A player's timing error is the larger of these two. */
const TIMING_SPREAD_SEC = 0.035;
const TIMING_SPREAD_BEATS = 0.06;
/** A chord this early still counts as being on its beat. */
const EARLY_TOLERANCE_BEATS = 0.12;
/** A chord that rings this far into a beat fills it. */
const RELEASE_THRESHOLD_BEATS = 0.25;
const MIN_REST_BEATS = 0.8;

/** The user's corrections to what was heard. */
export interface Adjustments {
  /** Writes the same music at this multiple of the grid's tempo. */
  tempoScale: number;
  /** Moves the music this many beats later in its bars. */
  beatShift: number;
  preferredFret: number | null;
}

export const NO_ADJUSTMENTS: Adjustments = { tempoScale: 1, beatShift: 0, preferredFret: null };

interface NotationOptions extends Adjustments {
  title: string;
  trackName: string;
  tuning: Tuning;
  capo: number;
  /** Counted in quarter notes. */
  timeSig: string;
}

type PlayedNote = TimedNote & DetectedNote;

/** Creates a function that converts a time to beats from the start of the first chord's bar. */
function createBeatConverter(
  firstOnsetSec: number,
  { beatTimesSec, downbeatIndex }: BeatGrid,
  { timeSig, tempoScale, beatShift }: NotationOptions,
): (timeSec: number) => number {
  const { beatCount } = parseTimeSignature(timeSig);
  const convertToBeats = (timeSec: number): number =>
    (convertTimeToBeats(beatTimesSec, timeSec) - downbeatIndex) * tempoScale + beatShift;
  const firstBarIndex = Math.floor(
    (convertToBeats(firstOnsetSec) + EARLY_TOLERANCE_BEATS * tempoScale) / beatCount,
  );
  return (timeSec) => Math.max(0, convertToBeats(timeSec) - firstBarIndex * beatCount);
}

/** Times each chord in ticks. It ends on a beat, or at the next chord if the rest would be short. */
function listPlayedNotes(
  chords: readonly DetectedChord[],
  convertToBeats: (timeSec: number) => number,
): PlayedNote[] {
  const onsetBeats = chords.map((chord) => convertToBeats(chord.onsetSec));
  return chords.flatMap(({ offsetSec, notes }, index) => {
    const releaseBeat = Math.max(
      Math.ceil(convertToBeats(offsetSec) - RELEASE_THRESHOLD_BEATS),
      Math.floor(onsetBeats[index] + EARLY_TOLERANCE_BEATS) + 1,
    );
    const isRestShort = (onsetBeats[index + 1] ?? Infinity) - releaseBeat < MIN_REST_BEATS;
    const startTick = onsetBeats[index] * TICKS_PER_QUARTER;
    // The quantiser cuts a chord off at the next one.
    const endTick =
      (isRestShort ? Math.ceil(onsetBeats[index + 1]) : releaseBeat) * TICKS_PER_QUARTER;
    return notes.map((note) => ({ ...note, startTick, endTick }));
  });
}

function createScoreNotes(
  timedChords: readonly TimedChord<PlayedNote>[],
  instrument: Instrument,
  preferredFret: number | null,
): Note[][] {
  const chords = timedChords.map(({ notes }) => createChord(notes[0].onsetSec, notes));
  return placeChords(chords, instrument, preferredFret).map((placement) =>
    placement
      .filter((position) => position !== null)
      .map(({ string, fret }) => ({ string, fret, tieFromPrev: false })),
  );
}

/** Writes the non-empty `chords` as a new score with one track. */
export function notateChords(
  chords: readonly DetectedChord[],
  grid: BeatGrid,
  options: NotationOptions,
): Score {
  const { title, trackName, tuning, capo, timeSig, tempoScale, preferredFret } = options;
  const tempo = clampToRange(Math.round(grid.tempo * tempoScale), MIN_TEMPO, MAX_TEMPO);
  const notes = listPlayedNotes(chords, createBeatConverter(chords[0].onsetSec, grid, options));
  const spreadBeats = Math.max(TIMING_SPREAD_BEATS * tempoScale, (TIMING_SPREAD_SEC * tempo) / 60);
  const measures = quantiseNotes(notes, {
    bars: createUniformBars(timeSig, notes),
    finestDuration: 32,
    timingSpreadTicks: spreadBeats * TICKS_PER_QUARTER,
    createNotes: (timedChords) =>
      createScoreNotes(timedChords, createInstrument(tuning, capo), preferredFret),
  });

  const score = createScore({ title, trackName, tuning, tempo, timeSig });
  return {
    ...score,
    tracks: [{ ...score.tracks[0], measures, ...(capo > 0 && { capo }) }],
    bars: measures.map((_, index) => (index === 0 ? { key: estimateKey(chords) } : {})),
  };
}
