import type { Note } from "./types";

/** Returns whether `name` is a technique that reaches its note from the previous one, unpicked. */
export function isLegatoTechnique(name: string | undefined): name is "hammer" | "pull" | "slide" {
  return name === "hammer" || name === "pull" || name === "slide";
}

/** Creates the note that sustains `note` through the next beat. */
export function createTiedNote({ string, fret, drumPitch, harmonic }: Note): Note {
  const note = { string, fret, tieFromPrev: true, ...(harmonic && { harmonic }) };
  return drumPitch === undefined ? note : { ...note, drumPitch };
}
