import { createRange } from "@/lib/common/math";
import { CLICK_PITCHES, type GuitarSound } from "@/lib/instrument/sounds";
import type { Tuning } from "@/lib/instrument/tuning";
import { convertToNarrowClick } from "@/lib/listening/narrowClick";
import { createPluckEvents } from "@/lib/playback/pluck";
import { createScoreSequence } from "@/lib/playback/score/scoreSequence";
import { createSequence, type Sequence, type SoundEvent } from "@/lib/playback/sequence";
import { getStepPositions } from "./builders";
import { CHANGES_COUNT_IN_SEC } from "./evaluators/changesEvaluator";
import type { ChangesExercise, Exercise, TimedExercise } from "./exercise";
import { createTimedPlan } from "./timedPlan";

const EXAMPLE_STEP_SEC = 1.2;

interface SoundOptions {
  tunings: readonly Tuning[];
  guitarSound: GuitarSound;
}

function createTimedSequence(
  exercise: TimedExercise,
  { tunings, guitarSound }: SoundOptions,
  mutedTrackIds: readonly string[],
): Sequence {
  const { timeline, endSec } = createTimedPlan(exercise, tunings);
  const mix = { guitarSound, click: true, mutedTrackIds };
  const { sounds, getEvents } = createScoreSequence(timeline, mix);
  return {
    sounds: mutedTrackIds.length === exercise.score.tracks.length ? ["click"] : sounds,
    durationSec: endSec,
    getEvents: (fromSec, toSec) => getEvents(fromSec, Math.min(toSec, endSec)),
  };
}

/** Counts in, and then marks only the start and the end. */
function listChangesClicks({ durationSec }: ChangesExercise): SoundEvent[] {
  const timesSec = [...createRange(0, CHANGES_COUNT_IN_SEC), CHANGES_COUNT_IN_SEC + durationSec];
  return timesSec.map((timeSec) => ({
    timeSec,
    sound: "click",
    pitch: timeSec < CHANGES_COUNT_IN_SEC ? CLICK_PITCHES.narrowBeat : CLICK_PITCHES.narrowDownbeat,
  }));
}

export function hasBacking(exercise: Exercise): boolean {
  if (exercise.kind !== "timed") return false;
  return exercise.score.tracks.some(({ order, muted }) => order !== exercise.trackIndex && !muted);
}

/**
 * Creates what plays while the microphone is scored: narrow clicks, and with headphones the other
 * tracks. Drums are muted like the rest, since a drum is an attack. The player's part never
 * sounds. The sequence has no end, so that the run holds the transport until it is scored.
 */
export function createListeningSequence(
  exercise: Exercise,
  options: SoundOptions & { wearsHeadphones: boolean },
): Sequence {
  if (exercise.kind === "steps") return createSequence([], Infinity);
  if (exercise.kind === "changes") return createSequence(listChangesClicks(exercise), Infinity);
  const mutedTrackIds = exercise.score.tracks
    .filter(({ order }) => order === exercise.trackIndex || !options.wearsHeadphones)
    .map(({ id }) => id);
  const { sounds, getEvents } = createTimedSequence(exercise, options, mutedTrackIds);
  return {
    sounds,
    durationSec: Infinity,
    getEvents: (fromSec, toSec) => getEvents(fromSec, toSec).map(convertToNarrowClick),
  };
}

/** Makes the player's track audible, whatever the editor's mute, solo and volume settings are. */
function unmutePlayerTrack(exercise: TimedExercise): TimedExercise {
  const { score, trackIndex } = exercise;
  const hasSolo = score.tracks.some(({ solo, muted }) => solo && !muted);
  const tracks = score.tracks.map((track) =>
    track.order === trackIndex
      ? { ...track, muted: false, solo: hasSolo, volume: track.volume || 1 }
      : track,
  );
  return { ...exercise, score: { ...score, tracks } };
}

/** Creates the demonstration of `exercise`, which plays only while the microphone is off. */
export function createExampleSequence(exercise: Exercise, options: SoundOptions): Sequence {
  if (exercise.kind === "timed")
    return createTimedSequence(unmutePlayerTrack(exercise), options, []);
  const steps = exercise.kind === "steps" ? exercise.steps : exercise.chords;
  const events = steps.flatMap((step, index) =>
    createPluckEvents(getStepPositions(step), exercise.instrument, options.guitarSound).map(
      (event) => ({
        ...event,
        timeSec: index * EXAMPLE_STEP_SEC + event.timeSec,
        durationSec: EXAMPLE_STEP_SEC - event.timeSec,
      }),
    ),
  );
  return createSequence(events, steps.length * EXAMPLE_STEP_SEC);
}
