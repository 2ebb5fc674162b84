import { formatDegree } from "@/lib/instrument/degree";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import { formatNoteName } from "@/lib/instrument/pitch";
import { type FretWindow, getPitchClassAt } from "@/lib/theory/positions";
import { listPitchClasses, type NoteSet, spellNotes } from "@/lib/theory/spelling";
import type { ColorName, LabelStyle } from "./neckView";

export interface NeckMark extends NeckPosition {
  color: ColorName;
  shape: "note" | "root" | "ghost" | "ring";
  /** Absent takes the labels of the scene's key. */
  labels?: Record<LabelStyle, string>;
}

export interface ShapeOutline {
  positions: readonly NeckPosition[];
  color: ColorName;
  letter?: string;
}

/** Everything that one neck shows. */
export interface NeckScene {
  /** Decides the spelling and degrees of the cells. */
  key: NoteSet;
  fretWindow: FretWindow;
  marks: readonly NeckMark[];
  outlines?: readonly ShapeOutline[];
  /** The fret to scroll to. */
  focusFret?: number;
  hidesUnmarkedLabels?: boolean;
}

/** Marks `positions`, which must belong to `noteSet`. Without `shape`, roots are set apart. */
export function createMarks(
  instrument: Instrument,
  noteSet: NoteSet,
  positions: readonly NeckPosition[],
  color: ColorName,
  shape?: NeckMark["shape"],
): NeckMark[] {
  const pitchClasses = listPitchClasses(noteSet);
  const labels = spellNotes(noteSet).map((noteName, index) => ({
    names: formatNoteName(noteName),
    degrees: formatDegree(noteSet.intervals[index]),
  }));
  return positions.map((position) => {
    const noteIndex = pitchClasses.indexOf(getPitchClassAt(instrument, position));
    const ownShape = noteIndex === 0 ? "root" : "note";
    return { ...position, color, shape: shape ?? ownShape, labels: labels[noteIndex] };
  });
}
