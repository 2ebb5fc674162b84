import shapeDefinitions from "@/data/course/shapes.json";
import { parseFingering } from "@/lib/chords/voicing";
import type { ExerciseChord } from "@/lib/drills/exercise";

interface ShapeDefinition {
  name: string;
  /** Tells apart shapes that have the same `name`. */
  label?: string;
  /** In the syntax of `parseFingering`. */
  fingering: string;
}

const SHAPES_BY_ID: Record<string, ShapeDefinition | undefined> = shapeDefinitions;

/** Lesson text names each finger, so shapes are fixed instead of taken from `findVoicings`. */
export function getShape(shapeId: string): ExerciseChord & { label: string } {
  const definition = SHAPES_BY_ID[shapeId];
  if (!definition) throw new Error(`Unknown course shape id "${shapeId}"`);
  const { name, label = name, fingering } = definition;
  return { name, label, ...parseFingering(fingering) };
}
