export interface Chord {
  /** A stored note name without an octave, such as "F#" or "Bb". */
  root: string;
  /** The id of one of CHORD_QUALITIES, such as "major", "minor" or "m7b5". */
  quality: string;
  /** The bass note of a slash chord. */
  bass?: string;
}

/** What the fretting hand does. Both lists run lowest string first. */
export interface Fingering {
  /** Counted from the capo; 0 is open and −1 is muted. */
  frets: readonly number[];
  /** 1 is the index and 4 the little finger; 0 is none. A finger on several strings is a barre. */
  fingers: readonly number[];
}

export interface ChordVoicing extends Chord, Fingering {
  /** Unique among the voicings of one instrument. */
  id: string;
  /** The first fret that the voicing's diagram shows. */
  baseFret: number;
}

/** One finger lying across several strings. String 1 is the highest. */
export interface Barre {
  finger: number;
  fret: number;
  /** The highest-sounding string under the finger, so the smaller number. */
  firstString: number;
  /** The lowest-sounding string, under the fingertip. */
  lastString: number;
}
