import type { SoundName } from "@/lib/instrument/sounds";

export const BUS_NAMES = ["click", "drums", "bass", "guitar"] as const;
export type BusName = (typeof BUS_NAMES)[number];

/** One recording of the bank. */
export interface Sample {
  sound: SoundName;
  pitch: number;
}

export interface PitchCurvePoint {
  /** Measured from the start of the note. */
  offsetSec: number;
  semitones: number;
}

export interface PlayOptions {
  /** Playback speed: 2 is an octave up. */
  rate?: number;
  gain?: number;
  /** When the note is released; absent lets the sample ring out. */
  durationSec?: number;
  /** Pitch offsets joined by linear ramps, in time order, for bends, slides and vibrato. */
  pitchCurve?: readonly PitchCurvePoint[];
  /** Skips the pick attack, for hammer-ons, pull-offs and slides. */
  legato?: boolean;
  /** Routes the note through a mixer channel; absent goes straight to the output. */
  bus?: BusName;
}

export interface PlayHandle {
  /** Fades the note out from `atTime`. A note that has not started by then never sounds. */
  stop: (atTime: number) => void;
  /** Withdraws a `stop` whose time has not come, so that the note lasts its own duration. */
  cancelStop: () => void;
}

/** Plays samples at times on the audio clock, which counts seconds. */
export interface AudioOutput {
  /** Starts the audio clock and loads `sounds`. It must resolve before they are played. */
  prepareSounds: (sounds: readonly SoundName[]) => Promise<void>;
  /** True if `sounds` can be played without waiting for `prepareSounds`. */
  areSoundsReady: (sounds: readonly SoundName[]) => boolean;
  /** Loads `sounds` ahead of use without taking the speaker. */
  preloadSounds: (sounds: readonly SoundName[]) => Promise<void>;
  play: (sample: Sample, atTime: number, options?: PlayOptions) => PlayHandle;
  /** Runs `callback` from an audio event, which arrives even while JavaScript timers are stopped. */
  scheduleCallback: (atTime: number, callback: () => void) => void;
  setBusGain: (bus: BusName, gain: number) => void;
  getCurrentTimeSec: () => number;
  getOutputLatencySec: () => number;
}
