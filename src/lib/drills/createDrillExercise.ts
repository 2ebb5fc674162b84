import { clampToRange } from "@/lib/common/math";
import { createInstrument, type Tuning } from "@/lib/instrument/tuning";
import { getTempoAt } from "@/lib/score/edits/measures";
import type { MeasureRange } from "@/lib/score/ranges";
import type { Score } from "@/lib/score/types";
import {
  createPickingExercise,
  createStrummingExercise,
  createTimingExercise,
  findExerciseChord,
} from "./builders";
import type { Exercise, TimedExercise } from "./exercise";
import { findPickingPattern } from "./patterns";
import { DEFAULT_SETUPS, type DrillSetup, type SetupOfKind, TEMPO_LIMITS } from "./setup";

/** Sixty changes a minute is fast enough for most songs. */
const TARGET_CHANGES_PER_SEC = 1;
const OPENING_MEASURE_COUNT = 4;

/** Returns null unless `trackId` is a guitar or bass track with a note to play in `range`. */
export function createScoreExercise(
  score: Score,
  trackId: string,
  range: MeasureRange | undefined,
): TimedExercise | null {
  const track = score.tracks.find(({ id }) => id === trackId);
  if (!track || track.instrument === "drums") return null;

  const hasNote = track.measures
    .slice(range?.firstMeasureIndex, range && range.lastMeasureIndex + 1)
    .some(({ beats, secondVoice = [] }) =>
      [...beats, ...secondVoice].some((beat) => !beat.grace && beat.notes.length > 0),
    );
  if (!hasNote) return null;
  const clampedRange = range && {
    ...range,
    lastMeasureIndex: Math.min(range.lastMeasureIndex, score.bars.length - 1),
  };
  return {
    kind: "timed",
    score,
    trackIndex: track.order,
    checks: "notes",
    view: "staff",
    range: clampedRange,
  };
}

/** Sets up the opening measures of the first guitar or bass track, at the written tempo. */
export function createScoreSetup(score: Score): SetupOfKind<"score"> {
  const lastMeasureIndex = Math.min(OPENING_MEASURE_COUNT, score.bars.length) - 1;
  return {
    ...DEFAULT_SETUPS.score,
    scoreId: score.id,
    trackId: score.tracks.find(({ instrument }) => instrument !== "drums")?.id ?? "",
    range: { firstMeasureIndex: 0, lastMeasureIndex },
    tempo: clampToRange(Math.round(score.tempo), TEMPO_LIMITS.minimum, TEMPO_LIMITS.maximum),
  };
}

function createScoreDrill(setup: SetupOfKind<"score">, score: Score): Exercise | null {
  const { trackId, range, tempo, passCount } = setup;
  const exercise = createScoreExercise(score, trackId, range);
  if (!exercise) return null;
  return { ...exercise, passCount, tempoScale: tempo / getTempoAt(score, range.firstMeasureIndex) };
}

function createChordDrill(
  setup: SetupOfKind<"changes" | "strumming">,
  tuning: Tuning,
): Exercise | null {
  const instrument = createInstrument(tuning);
  const chords = setup.chordNames.flatMap((name) => findExerciseChord(name, instrument) ?? []);
  if (chords.length < setup.chordNames.length) return null;
  if (setup.kind === "strumming") return createStrummingExercise({ ...setup, chords, tuning });
  const { durationSec } = setup;
  const targetChangeCount = TARGET_CHANGES_PER_SEC * durationSec;
  return { kind: "changes", instrument, chords, durationSec, targetChangeCount };
}

/**
 * Returns null if a chord has no shape in `tuning`, or if the set-up's measures are gone.
 * `score` is needed only by a set-up of the "score" kind.
 */
export function createDrillExercise(
  setup: DrillSetup,
  tuning: Tuning,
  score?: Score | null,
): Exercise | null {
  switch (setup.kind) {
    case "changes":
    case "strumming":
      return createChordDrill(setup, tuning);
    case "picking":
      return createPickingExercise({
        ...setup,
        tuning,
        pattern: findPickingPattern(setup.patternId),
      });
    case "timing":
      return createTimingExercise({ ...setup, tuning });
    case "score":
      return score ? createScoreDrill(setup, score) : null;
  }
}
