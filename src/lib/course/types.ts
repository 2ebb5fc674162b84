import type { NotesPerBeat } from "@/lib/drills/patterns";

export interface TabDefinition {
  tempo: number;
  /** The default is "4/4". */
  timeSig?: string;
  /** In the syntax of `parseMeasure`. */
  measures: string[];
  /** Plays each pair of eighth notes as a triplet quarter and a triplet eighth. */
  shuffle?: boolean;
}

/** `positions` and `steps` are space-separated "string:fret" pairs; a step may also be a shape id. */
type PictureDefinition = { caption: string } & (
  | { kind: "hand"; shapeIds: string[] }
  | { kind: "neck"; positions: string; root?: string }
  | ({ kind: "tab" } & TabDefinition)
);

export type PictureOfKind<Kind> = Extract<PictureDefinition, { kind: Kind }>;

export type ExerciseDefinition =
  | { kind: "steps"; steps: string }
  | { kind: "changes"; shapeIds: string[]; durationSec: number; targetChangeCount: number }
  | { kind: "strumming"; pattern: string; shapeIds: string[]; tempo: number; measureCount: number }
  | { kind: "timing"; notesPerBeat: NotesPerBeat; tempo: number; measureCount: number }
  | ({ kind: "tab"; strokes?: string; passCount?: number; view?: "chords" } & TabDefinition);

/** A lesson's exercise or a unit's test. */
export interface Assessment {
  instructions: string;
  exercise: ExerciseDefinition;
  passPercent: number;
  /** The statements that the user confirms in order to pass without the microphone. */
  checklist: string[];
}

export type Attempt = { selfAssessed: true } | { selfAssessed: false; percent: number };

export interface Lesson {
  /** Stored in LessonProgress, so it must never change. */
  id: string;
  title: string;
  goal: string;
  picture: PictureDefinition;
  /** Paragraphs. */
  teaching: string[];
  mistakes: { symptom: string; fix: string }[];
  linksToTuner?: boolean;
  assessment: Assessment;
}

export interface Unit {
  id: string;
  title: string;
  summary: string;
  lessons: Lesson[];
  test: Assessment;
}
