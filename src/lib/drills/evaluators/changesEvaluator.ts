import { getStepPitches } from "@/lib/drills/builders";
import type { ChangesExercise, Mark } from "@/lib/drills/exercise";
import { countMarks, getNextChordIndex } from "@/lib/drills/results";
import { type Attempt, createAttemptDetector } from "@/lib/listening/attemptDetector";
import { matchChord } from "@/lib/listening/chordMatch";
import { type Evaluator, LEAD_IN_SEC } from "./types";

/** Lets a strum in the last moment ring for long enough to be analysed. */
const FINAL_RING_SEC = 0.4;

/** The clock starts this long after the run, which leaves time to put the hand on the neck. */
export const CHANGES_COUNT_IN_SEC = 3;

export function createChangesEvaluator(exercise: ChangesExercise): Evaluator {
  const { instrument, chords, durationSec, targetChangeCount } = exercise;
  const pitchesByChord = chords.map((chord) => getStepPitches(chord, instrument));
  const endSec = CHANGES_COUNT_IN_SEC + durationSec;
  const detectAttempts = createAttemptDetector();
  const marks: Mark[] = [];
  let isFinished = false;

  function processAttempt({ timeSec, partials, isDistinct }: Attempt): void {
    if (timeSec < CHANGES_COUNT_IN_SEC - LEAD_IN_SEC || timeSec > endSec) return;
    const chordIndex = getNextChordIndex(marks, chords.length);
    const next = matchChord(partials, pitchesByChord[chordIndex]);
    const held = matchChord(partials, pitchesByChord[(chordIndex || chords.length) - 1]);
    // Strumming the held chord again is neither a change nor a mistake.
    if (held.isMatch && (!next.isMatch || held.unmatchedFraction <= next.unmatchedFraction)) return;
    if (next.isMatch) marks.push({ kind: "hit" });
    else if (isDistinct) marks.push({ kind: "missed", missingPitch: next.missingPitch });
  }

  return {
    processUpdate(update) {
      const previousCount = marks.length;
      detectAttempts(update).forEach(processAttempt);
      isFinished = update.settledSec >= endSec + FINAL_RING_SEC;
      return marks.length > previousCount;
    },
    getResult() {
      // The first chord is not a change.
      const changeCount = Math.max(0, countMarks(marks, "hit") - 1);
      const percent = Math.min(100, Math.floor((100 * changeCount) / targetChangeCount));
      return { percent, changeCount, marks: [...marks] };
    },
    isFinished: () => isFinished,
  };
}
