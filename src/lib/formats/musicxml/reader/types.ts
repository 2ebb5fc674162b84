// The file's content as it is written, before staves become tracks. Ticks count from the bar line.
import type { NoteValue, TimedChord } from "@/lib/quantiser/types";
import type { Bar } from "@/lib/score/types";
import type { SourceNote } from "../../conversion/assignStrings";

export interface WrittenNote extends SourceNote {
  /** A slur, hammer-on or pull-off starts on this note. */
  startsLegato: boolean;
  endsSlur: boolean;
}

/** A chord, a note or a rest. A grace event has no length. */
export interface NoteEvent extends TimedChord<WrittenNote> {
  /** Null when no single value of a score lasts as long as the event. */
  value: NoteValue | null;
  chordName?: string;
}

export interface ChordSymbol {
  tick: number;
  name: string;
}

export interface StaffMeasure {
  /** A voice that rests for the whole measure has no events. */
  eventsByVoice: Record<number, NoteEvent[]>;
  /** The symbols that are not attached to an event. */
  chordSymbols: ChordSymbol[];
}

export interface Staff {
  part: Part;
  /** Sparse: a measure without content has no entry. */
  measures: (StaffMeasure | undefined)[];
  hasTabClef: boolean;
  hasFrets: boolean;
  hasNotes: boolean;
  hasPitchedNotes: boolean;
  hasPercussionClef: boolean;
  /** True in the app's own exports, whose tunings and techniques need no correction. */
  isExact?: boolean;
  lineCount?: number;
  /** As written, string 1 first. */
  openPitches?: number[];
  capo: number;
  /** Overrides the part's transposition. */
  transposition?: number;
}

export interface Part {
  name: string;
  program?: number;
  channel?: number;
  volume?: number;
  drumPitchByInstrumentId: Map<string, number>;
  staffByNumber: Record<number, Staff>;
  /** The number of measures read so far, and so the index of the one being read. */
  measureCount: number;
  ticksPerDivision?: number;
  /** Semitones from written to sounding pitch. */
  transposition: number;
  /** The passes of the ending that is open. */
  openEndings?: number[];
  /** While a measure-repeat sign is in force, how many measures back it refers. */
  measureRepeatDistance: number;
}

/** What all parts state about one measure index. */
export interface WrittenBar {
  bar: Bar;
  timeSig?: string;
  /** A tempo that is stated after the bar's start. */
  lateTempo?: { tick: number; tempo: number };
  /** The length of the longest voice, not counting whole-measure rests. */
  contentTicks: number;
  measureRestTicks: number;
  hasJump: boolean;
  /** The number of notes with a lyric, and of dynamics and text directions. */
  lyricCount: number;
  markingCount: number;
  /** Whether the file marks the bar as one that is not counted, as a pickup is. */
  isImplicit?: boolean;
  /** Whether `bar.key` comes from a pitched part. Drum parts often state C in any key. */
  hasPitchedKey?: boolean;
  /** Whether the bar line that ends this bar opens a repeat. */
  isBeforeRepeatStart?: boolean;
}
