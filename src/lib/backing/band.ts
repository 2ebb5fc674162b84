import type { SoundEvent } from "@/lib/playback/sequence";
import { createBassEvents } from "./bass";
import { createDrumEvents } from "./drums";
import { createGuitarEvents } from "./guitar";
import type { BackingChord, Groove, GrooveStep } from "./types";

interface Band {
  groove: Groove;
  /** One chord per bar; without any, the drums play alone. */
  chords: readonly BackingChord[];
  fillInterval: number;
}

export function createBandEvents(band: Band, step: GrooveStep): SoundEvent[] {
  const { groove, chords, fillInterval } = band;
  const drumEvents = createDrumEvents(groove, fillInterval, step);
  if (chords.length === 0) return drumEvents;

  const chord = chords[step.barIndex % chords.length];
  const nextChord = chords[(step.barIndex + 1) % chords.length];
  return [
    ...drumEvents,
    ...createBassEvents(groove.bass, chord, nextChord, step),
    ...createGuitarEvents(groove, chord, step),
  ];
}
