import barreChords from "@/data/course/barreChords.json";
import blues from "@/data/course/blues.json";
import caged from "@/data/course/caged.json";
import chordChanges from "@/data/course/chordChanges.json";
import firstNotes from "@/data/course/firstNotes.json";
import firstRiffs from "@/data/course/firstRiffs.json";
import openChords from "@/data/course/openChords.json";
import pentatonic from "@/data/course/pentatonic.json";
import picking from "@/data/course/picking.json";
import powerChords from "@/data/course/powerChords.json";
import strumming from "@/data/course/strumming.json";
import techniques from "@/data/course/techniques.json";
import timing from "@/data/course/timing.json";
import type { Lesson, Unit } from "./types";

/** In teaching order. */
export const UNITS = [
  firstNotes,
  firstRiffs,
  openChords,
  chordChanges,
  strumming,
  timing,
  powerChords,
  picking,
  pentatonic,
  techniques,
  barreChords,
  caged,
  blues,
] as readonly Unit[];

export const LESSONS: readonly Lesson[] = UNITS.flatMap((unit) => unit.lessons);

export function findLesson(lessonId: string): Lesson | undefined {
  return LESSONS.find(({ id }) => id === lessonId);
}

export function findUnit(unitId: string): Unit | undefined {
  return UNITS.find(({ id }) => id === unitId);
}

export function getLessonUnit(lesson: Lesson): Unit {
  const unit = UNITS.find(({ lessons }) => lessons.includes(lesson));
  if (!unit) throw new Error(`Lesson "${lesson.id}" is not in any unit`);
  return unit;
}

/** Returns the 1-based index of `lesson` in the whole course. */
export function getLessonNumber(lesson: Lesson): number {
  return LESSONS.indexOf(lesson) + 1;
}

/** Returns the lesson before (`offset` −1) or after (1) `lesson`, if there is one. */
export function findAdjacentLesson(lesson: Lesson, offset: -1 | 1): Lesson | undefined {
  return LESSONS[LESSONS.indexOf(lesson) + offset];
}
