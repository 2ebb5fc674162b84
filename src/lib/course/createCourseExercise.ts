import { createStrummingExercise, createTimingExercise } from "@/lib/drills/builders";
import type { Exercise, ExerciseStep } from "@/lib/drills/exercise";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createTabScore } from "./createTabScore";
import { COURSE_INSTRUMENT } from "./instrument";
import { isNoteToken, parsePosition } from "./notation";
import { getShape } from "./shapes";
import type { ExerciseDefinition } from "./types";

function parseStep(token: string): ExerciseStep {
  return isNoteToken(token) ? parsePosition(token) : getShape(token);
}

export function createCourseExercise(definition: ExerciseDefinition, title: string): Exercise {
  const instrument = COURSE_INSTRUMENT;
  const tuning = STANDARD_TUNING;
  switch (definition.kind) {
    case "steps":
      return { kind: "steps", instrument, steps: definition.steps.split(" ").map(parseStep) };
    case "changes": {
      const { shapeIds, durationSec, targetChangeCount } = definition;
      return {
        kind: "changes",
        instrument,
        chords: shapeIds.map(getShape),
        durationSec,
        targetChangeCount,
      };
    }
    case "strumming":
      return createStrummingExercise({
        ...definition,
        tuning,
        chords: definition.shapeIds.map(getShape),
      });
    case "timing":
      return createTimingExercise({ ...definition, tuning });
    case "tab": {
      const { view = "staff", strokes, passCount } = definition;
      const score = createTabScore(definition, title);
      return { kind: "timed", score, trackIndex: 0, checks: "notes", view, strokes, passCount };
    }
  }
}
