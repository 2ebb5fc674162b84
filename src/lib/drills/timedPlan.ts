import type { Tuning } from "@/lib/instrument/tuning";
import { listTimedNotes, type TimedNote } from "@/lib/playback/score/timedNotes";
import { createTimeline, type ScoreTimeline } from "@/lib/playback/score/timeline";
import { getBendSemitones } from "@/lib/score/pitches";
import type { TimedTarget } from "./evaluators/timedTarget";
import type { TimedExercise } from "./exercise";

/** Absorbs floating-point error between times that are equal in ticks. */
const EPSILON_SEC = 0.001;

export interface TimedPlan {
  /** Endless when the exercise has several passes. */
  timeline: ScoreTimeline;
  /** Just before the bar line that ends the last pass. */
  endSec: number;
}

/** Times `exercise` after one bar of count-in. `tunings` includes the custom ones. */
export function createTimedPlan(exercise: TimedExercise, tunings: readonly Tuning[]): TimedPlan {
  const { score, range, tempoScale, passCount = 1 } = exercise;
  const options = { range, tempoScale, countInBars: 1 };
  const singlePass = createTimeline(score, tunings, options);
  const { startSec, durationSec } = singlePass;
  return {
    timeline:
      passCount > 1 ? createTimeline(score, tunings, { ...options, loop: true }) : singlePass,
    endSec: startSec + passCount * (durationSec - startSec) - EPSILON_SEC,
  };
}

function groupByTime(timedNotes: readonly TimedNote[]): TimedNote[][] {
  const groups: TimedNote[][] = [];
  for (const timedNote of timedNotes) {
    const lastGroup = groups.at(-1);
    if (lastGroup && timedNote.timeSec - lastGroup[0].timeSec < EPSILON_SEC) {
      lastGroup.push(timedNote);
    } else groups.push([timedNote]);
  }
  return groups;
}

/** Lists what is scored, in time order. Grace notes are optional, and dead notes have no pitch. */
export function listTargets(exercise: TimedExercise, plan: TimedPlan): TimedTarget[] {
  const timedNotes = listTimedNotes(plan.timeline, exercise.trackIndex, 0, plan.endSec);
  return groupByTime(timedNotes.filter(({ beat }) => !beat.grace)).map((group) => {
    const pitchedNotes = exercise.checks === "notes" ? group.filter(({ note }) => !note.dead) : [];
    return {
      timeSec: group[0].timeSec,
      pitches: [...new Set(pitchedNotes.map(({ pitch }) => pitch))],
      bendSemitones: Math.max(0, ...pitchedNotes.map(({ note }) => getBendSemitones(note))),
      addresses: [...new Set(group.map(({ address }) => address))],
    };
  });
}
