import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import {
  chooseStrings,
  LOWEST_POSITION_COST,
  type Placement,
} from "@/lib/instrument/stringChooser";
import type { TimedChord } from "@/lib/quantiser/types";
import type { Note } from "@/lib/score/types";
import type { ImportReport } from "../types";
import { getPitchRange } from "./chooseInstrument";

/** The `string` of a pitched note that has no position yet, or for which none was found. */
export const NO_STRING = 0;

export interface SourceNote {
  /** The sounding pitch in the file. */
  pitch: number;
  note: Note;
}

type SourceChord = TimedChord<SourceNote>;

/** The last note that a string played. */
interface StringState extends NeckPosition {
  pitch: number;
  endTick: number;
}

/** Groups the chords of different voices that start together. A grace chord stands alone. */
function groupSimultaneousChords(chords: readonly SourceChord[]): SourceChord[][] {
  const groups: SourceChord[][] = [];
  let previousChord: SourceChord | undefined;
  for (const chord of chords) {
    const isSimultaneous =
      previousChord?.startTick === chord.startTick && previousChord.endTick > chord.startTick;
    if (isSimultaneous) groups[groups.length - 1].push(chord);
    else groups.push([chord]);
    previousChord = chord;
  }
  return groups;
}

function countOmissions(placement: Placement): number {
  return placement.filter((position) => position === null).length;
}

function setPosition(note: Note, { string, fret }: NeckPosition): void {
  note.string = string;
  note.fret = fret;
}

class StringAssigner {
  private readonly strings: StringState[];
  private readonly lowestPitch: number;
  private readonly highestPitch: number;
  private readonly placementCache = new Map<string, Placement>();

  constructor(
    private readonly instrument: Instrument,
    private readonly report: ImportReport,
  ) {
    [this.lowestPitch, this.highestPitch] = getPitchRange(instrument);
    this.strings = instrument.openPitches.map((_, index) => ({
      string: index + 1,
      fret: 0,
      pitch: NaN,
      endTick: 0,
    }));
  }

  /** `chords` start at the same tick. */
  assignChords(chords: readonly SourceChord[]): void {
    const placedNotes: SourceNote[] = [];
    const unplacedNotes: SourceNote[] = [];
    for (const chord of chords) {
      for (const source of chord.notes) {
        if (source.note.tieFromPrev && source.note.string === NO_STRING) this.continueTie(source);
        (source.note.string === NO_STRING ? unplacedNotes : placedNotes).push(source);
      }
    }
    if (unplacedNotes.length > 0) this.placeNotes(unplacedNotes, placedNotes, chords[0].startTick);

    for (const { notes, endTick } of chords) {
      for (const { pitch, note } of notes) {
        const { string, fret } = note;
        if (string !== NO_STRING) this.strings[string - 1] = { string, fret, pitch, endTick };
      }
    }
  }

  private continueTie({ pitch, note }: SourceNote): void {
    const [origin] = this.strings
      .filter((state) => state.pitch === pitch)
      .sort((left, right) => right.endTick - left.endTick);
    if (origin) setPosition(note, origin);
  }

  private foldPitch(pitch: number): number {
    if (pitch < this.lowestPitch) return pitch + 12 * Math.ceil((this.lowestPitch - pitch) / 12);
    if (pitch > this.highestPitch) return pitch - 12 * Math.ceil((pitch - this.highestPitch) / 12);
    return pitch;
  }

  private placeNotes(sources: SourceNote[], placedNotes: SourceNote[], startTick: number): void {
    // Of the notes that fold to one pitch, only one is kept: the one already there, if any.
    const keptPitchByFoldedPitch = new Map<number, number>();
    for (const { pitch } of sources) {
      const foldedPitch = this.foldPitch(pitch);
      if (foldedPitch === pitch || !keptPitchByFoldedPitch.has(foldedPitch)) {
        keptPitchByFoldedPitch.set(foldedPitch, pitch);
      }
    }
    const pitches = [...keptPitchByFoldedPitch.keys()];
    const placement = this.findPlacement(pitches, placedNotes, startTick);

    for (const { pitch, note } of sources) {
      const foldedPitch = this.foldPitch(pitch);
      const position = placement[pitches.indexOf(foldedPitch)];
      if (position) {
        setPosition(note, position);
        const displacedTie = placedNotes.find((placed) => placed.note.string === position.string);
        if (displacedTie) displacedTie.note.string = NO_STRING;
      }
      const isDoubled = placedNotes.some((placed) => placed.pitch === pitch);
      if (note.tieFromPrev || isDoubled) continue;
      const isKept = position && keptPitchByFoldedPitch.get(foldedPitch) === pitch;
      if (!isKept) this.report.omittedNoteCount++;
      else if (foldedPitch !== pitch) this.report.movedNoteCount++;
    }
  }

  /** Leaves held and tied notes ringing, unless cutting them short saves a new note. */
  private findPlacement(
    pitches: number[],
    placedNotes: SourceNote[],
    startTick: number,
  ): Placement {
    let struckMask = 0;
    let tiedMask = 0;
    let heldMask = 0;
    for (const { note } of placedNotes) {
      if (note.tieFromPrev) tiedMask |= 1 << note.string;
      else struckMask |= 1 << note.string;
    }
    for (const state of this.strings) {
      if (state.endTick > startTick && !pitches.includes(state.pitch))
        heldMask |= 1 << state.string;
    }

    let bestPlacement = this.placeAround(pitches, struckMask | tiedMask | heldMask);
    if (!bestPlacement.includes(null)) return bestPlacement;
    for (const blockedMask of [struckMask | tiedMask, struckMask]) {
      const placement = this.placeAround(pitches, blockedMask);
      if (countOmissions(placement) < countOmissions(bestPlacement)) bestPlacement = placement;
    }
    return bestPlacement;
  }

  /** Places `pitches` at the lowest position on the strings whose bit in `blockedMask` is clear. */
  private placeAround(pitches: number[], blockedMask: number): Placement {
    const cacheKey = `${blockedMask}:${pitches.join()}`;
    const cachedPlacement = this.placementCache.get(cacheKey);
    if (cachedPlacement) return cachedPlacement;

    // No pitch can be fretted on a string whose open pitch is infinite.
    const openPitches = this.instrument.openPitches.map((openPitch, index) =>
      blockedMask & (1 << (index + 1)) ? Infinity : openPitch,
    );
    const freeStrings = { ...this.instrument, openPitches };
    const [placement] = chooseStrings([pitches], freeStrings, LOWEST_POSITION_COST);
    this.placementCache.set(cacheKey, placement);
    return placement;
  }
}

/**
 * Sets the string and fret of each note in `chords` that has none, and counts in `report` what did
 * not fit. `chords` are in time order, with grace chords before the chord that they lead into.
 */
export function assignStrings(
  chords: readonly SourceChord[],
  instrument: Instrument,
  report: ImportReport,
): void {
  const assigner = new StringAssigner(instrument, report);
  for (const group of groupSimultaneousChords(chords)) assigner.assignChords(group);
}

/** Returns the notes of one beat: those that have a string or a drum, each of which only once. */
export function collectBeatNotes(sources: readonly SourceNote[]): Note[] {
  const notes: Note[] = [];
  let usedStringMask = 1 << NO_STRING;
  for (const { note } of sources) {
    const isTaken =
      note.drumPitch === undefined
        ? usedStringMask & (1 << note.string)
        : notes.some((other) => other.drumPitch === note.drumPitch);
    if (!isTaken) notes.push(note);
    usedStringMask |= 1 << note.string;
  }
  return notes;
}
