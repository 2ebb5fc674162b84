import { getStepPitches } from "@/lib/drills/builders";
import type { Mark, StepsExercise } from "@/lib/drills/exercise";
import { computePercent } from "@/lib/drills/results";
import { type Attempt, createAttemptDetector } from "@/lib/listening/attemptDetector";
import { matchChord } from "@/lib/listening/chordMatch";
import { identifyNote, matchesNote } from "@/lib/listening/noteMatch";
import { type Evaluator, LEAD_IN_SEC } from "./types";

/** A wrong sound this far below the last attempt is a finger landing on or leaving a string. */
const MIN_POWER_RATIO = 0.06;

function evaluateAttempt({ partials }: Attempt, pitches: readonly number[]): Mark {
  if (pitches.length > 1) {
    const { isMatch, missingPitch } = matchChord(partials, pitches);
    return isMatch ? { kind: "hit" } : { kind: "missed", missingPitch };
  }
  if (matchesNote(partials, pitches)) return { kind: "hit" };
  return { kind: "missed", heardPitch: identifyNote(partials) ?? undefined };
}

export function createStepsEvaluator({ instrument, steps }: StepsExercise): Evaluator {
  const detectAttempts = createAttemptDetector();
  const marks: Mark[] = [];
  let lastPower = 0;
  const isFinished = (): boolean => marks.length === steps.length;

  function processAttempt(attempt: Attempt): void {
    if (attempt.timeSec < LEAD_IN_SEC) return;
    const mark = evaluateAttempt(attempt, getStepPitches(steps[marks.length], instrument));
    const isFaint = !attempt.isDistinct || attempt.newPower < MIN_POWER_RATIO * lastPower;
    if (mark.kind === "missed" && isFaint) return;
    marks.push(mark);
    lastPower = attempt.newPower;
  }

  return {
    processUpdate(update) {
      const previousCount = marks.length;
      for (const attempt of detectAttempts(update)) if (!isFinished()) processAttempt(attempt);
      return marks.length > previousCount;
    },
    getResult: () => ({ percent: computePercent(marks, steps.length), marks: [...marks] }),
    isFinished,
  };
}
