export const GUITAR_SOUNDS = ["steel", "nylon", "clean", "overdrive"] as const;
export type GuitarSound = (typeof GUITAR_SOUNDS)[number];

/** A set of samples that loads as a unit. */
export type SoundName = GuitarSound | "bass" | "drums" | "click";

/** The pitches that select the samples of the "click" sound. */
export const CLICK_PITCHES = {
  downbeat: 96,
  beat: 89,
  subdivision: 84,
  /** Tones at these pitches, played while the microphone is scored. */
  narrowDownbeat: 111,
  narrowBeat: 108,
} as const;

/** The General MIDI drum numbers that the "drums" sound has samples for. */
export const MIN_DRUM_PITCH = 35;
export const MAX_DRUM_PITCH = 81;

export function isPitchedSound(sound: SoundName): boolean {
  return sound !== "drums" && sound !== "click";
}
