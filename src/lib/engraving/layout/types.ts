import type { Instrument } from "@/lib/instrument/geometry";
import type { Bar, Beat, KeySignature, Measure, Note } from "@/lib/score/types";

export type Clef = "treble" | "bass" | "percussion";
export type Notehead = "normal" | "x" | "circle-x" | "diamond" | "triangle";
/** 1 is up and -1 is down. */
export type Direction = 1 | -1;

/** What every measure of a layout depends on. */
export interface StaffStyle {
  instrument: Instrument;
  clef: Clef;
  hasNotation: boolean;
  hasTab: boolean;
  /** The width of a system in staff units. */
  width: number;
}

export interface WrittenNote {
  note: Note;
  /** Half spaces above the middle line of the notation staff. */
  staffStep: number;
  notehead: Notehead;
  /** The alteration in semitones that is printed before the note, or null for no accidental. */
  accidental: number | null;
}

/** Where the centre of a beat or column lies within the content of its measure. */
export interface ContentPosition {
  /** The x when the measure is as narrow as it can be. */
  offset: number;
  /** The fraction of any extra width that goes before it. */
  extraWidthFraction: number;
}

export interface WrittenBeat extends ContentPosition {
  beat: Beat;
  tick: number;
  /** Lowest on the notation staff first. */
  notes: WrittenNote[];
  stemDirection: Direction;
  /** The staff position of a rest. */
  restStaffStep: number;
}

export interface WrittenVoice {
  beats: WrittenBeat[];
  endTick: number;
  /** 1 for the upper of two voices, whose rhythm goes above a tab; otherwise -1. */
  side: Direction;
  /** Every beat that is not a rest, once. A group of one is unbeamed. */
  stemGroups: WrittenBeat[][];
  tupletGroups: WrittenBeat[][];
}

/** The beats that start together. A column without beats is where a short voice continues. */
export interface Column extends ContentPosition {
  /** A grace column lies a fraction of a tick before its main beat. */
  tick: number;
  beats: WrittenBeat[];
}

/** The horizontal strips of a system. */
export type Band =
  | "tempo"
  | "ending"
  | "chord"
  | "palmMute"
  | "vibrato"
  | "technique"
  | "aboveNotation"
  | "notation"
  | "belowNotation"
  | "upperRhythm"
  | "aboveTab"
  | "tab"
  | "lowerRhythm";

export type BandHeights = Partial<Record<Band, number>>;

export interface MeasureContent {
  /** The second voice is present only when it has beats. */
  voices: WrittenVoice[];
  columns: Column[];
  lengthTicks: number;
  /** The position of the closing barline. */
  end: ContentPosition;
  /** The width before justification. */
  naturalWidth: number;
  bandHeights: BandHeights;
  isOverfull: boolean;
}

/** A measure with its context, before it is assigned to a system. */
export interface MeasurePlan {
  measureIndex: number;
  measure: Measure;
  bar: Bar;
  key: KeySignature;
  previousKey: KeySignature;
  previousTimeSig: string | undefined;
  tempo: number | undefined;
  content: MeasureContent;
}

export interface PlacedMeasure {
  plan: MeasurePlan;
  left: number;
  right: number;
  contentLeft: number;
  /** What the content has beyond its narrowest width, shared out by duration. */
  extraWidth: number;
}

/** One line of music. It holds all that its drawing depends on, and is never mutated. */
export interface System {
  style: StaffStyle;
  measures: PlacedMeasure[];
  /** The neighbouring measures, each only if a tie, slur, slide or ending crosses that line break. */
  previousPlan: MeasurePlan | undefined;
  nextPlan: MeasurePlan | undefined;
  isLast: boolean;
  bandTops: Record<Band, number>;
  /** Before `scale`. */
  height: number;
  /** Below 1 when a single measure is too dense for the width and the whole system shrinks. */
  scale: number;
}

export interface TrackLayout {
  style: StaffStyle;
  /** What `plans` was made from. */
  measures: readonly Measure[];
  bars: readonly Bar[];
  plans: MeasurePlan[];
  systems: System[];
  /** The y of each system, followed by the total height. */
  systemTops: number[];
}
