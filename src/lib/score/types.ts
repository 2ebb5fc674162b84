import type { GuitarSound } from "@/lib/instrument/sounds";

export const DURATIONS = [1, 2, 4, 8, 16, 32, 64] as const;
/** The note value's denominator: 4 is a quarter note. */
export type Duration = (typeof DURATIONS)[number];

export const TECHNIQUES = ["none", "hammer", "pull", "slide", "bend"] as const;
export type Technique = (typeof TECHNIQUES)[number];

export const TRACK_INSTRUMENTS = ["guitar", "bass", "drums"] as const;
export type TrackInstrument = (typeof TRACK_INSTRUMENTS)[number];

export const MIN_TEMPO = 20;
export const MAX_TEMPO = 400;
export const MAX_MEASURE_COUNT = 5000;
export const MAX_TRACK_COUNT = 64;
export const MAX_BEND_SEMITONES = 12;
export const MAX_TUPLET_TERM = 64;
export const MIN_REPEAT_COUNT = 2;
export const MAX_REPEAT_COUNT = 99;

export interface Note {
  /** String 1 is the highest. A drum note has string 0. */
  string: number;
  /** 0–24, counted from the capo. A drum note has fret 0. */
  fret: number;
  /** A hammer, pull or slide sits on the note it arrives at. */
  technique?: Technique;
  tieFromPrev: boolean;
  /** The General MIDI drum number, on every note of a drum track and on no other. */
  drumPitch?: number;
  /** The size of a bend. It combines with any technique; "bend" without it means a whole step. */
  bendSemitones?: number;
  dead?: boolean;
  palmMute?: boolean;
  vibrato?: boolean;
  /** A natural harmonic touched over `fret`. */
  harmonic?: boolean;
}

/** `actual` notes in the time of `normal`: a triplet is 3 in the time of 2. */
export interface Tuplet {
  actual: number;
  normal: number;
}

export const TRIPLET: Tuplet = { actual: 3, normal: 2 };

export interface Beat {
  duration: Duration;
  dotted: boolean;
  /** Empty for a rest. At most one note per string. */
  notes: Note[];
  chordName?: string;
  tuplet?: Tuplet;
  /** A grace beat takes no time in its measure and leads into the next beat. */
  grace?: boolean;
}

/** One track's part of a bar. A voice may be empty, short of the time signature or over it. */
export interface Measure {
  index: number;
  /** Such as "6/8"; the same in every track. */
  timeSig: string;
  beats: Beat[];
  secondVoice?: Beat[];
}

export interface KeySignature {
  /** The number of sharps, or of flats when negative. */
  fifths: number;
  mode: "major" | "minor";
}

/** The key of a score until a bar states another. */
export const C_MAJOR: KeySignature = { fifths: 0, mode: "major" };

/** What all tracks share at one measure index. */
export interface Bar {
  /** Quarter notes per minute from this bar on. The first bar uses `Score.tempo` instead. */
  tempo?: number;
  /** The key from this bar on; a score starts in C major. */
  key?: KeySignature;
  repeatStart?: boolean;
  /** Closes a repeat that is played this many times in all. */
  repeatCount?: number;
  /** The passes of the repeat in which this bar is played, such as [1] for a first ending. */
  endings?: number[];
  /** An incomplete bar that lasts only as long as its longest voice. */
  pickup?: boolean;
}

export interface Track {
  id: string;
  name: string;
  instrument: TrackInstrument;
  /** 4–7; drum tracks ignore it. */
  stringCount: number;
  muted: boolean;
  /** Equals the track's index in `Score.tracks`. */
  order: number;
  /** One for each of `Score.bars`. */
  measures: Measure[];
  solo?: boolean;
  /** 0–1; absent means 1. */
  volume?: number;
  /** For guitar tracks; absent means the sound chosen in Settings. */
  sound?: GuitarSound;
  /** The track's own strings, string 1 first; absent means the score's tuning. */
  openPitches?: number[];
  capo?: number;
}

export interface Score {
  id: string;
  title: string;
  tuningId: string;
  /** Quarter notes per minute at the start. */
  tempo: number;
  /** The first measure's time signature. */
  timeSig: string;
  createdAt: string;
  updatedAt: string;
  tracks: Track[];
  bars: Bar[];
}

/** Addresses one beat. Voice 0 is `Measure.beats` and voice 1 is `Measure.secondVoice`. */
export interface BeatAddress {
  trackIndex: number;
  measureIndex: number;
  voiceIndex: 0 | 1;
  beatIndex: number;
}
