// Horizontal spacing within a measure, shared by the notation and the tab.
import { computeSum } from "@/lib/common/math";
import { isLegatoTechnique } from "@/lib/score/noteLinks";
import { getBendSemitones } from "@/lib/score/pitches";
import { TICKS_PER_QUARTER } from "@/lib/score/time";
import type { Note } from "@/lib/score/types";
import {
  CHORD_FONT_SIZE,
  estimateTextWidth,
  formatChordLabel,
  formatFretLabel,
  FRET_FONT_SIZE,
  getFretLabelWidth,
} from "../labels";
import { getBeamCount } from "./rhythmGroups";
import type { Column, StaffStyle, WrittenBeat, WrittenVoice } from "./types";

/** The width that a column needs on each side of its centre. */
interface Margins {
  left: number;
  right: number;
}

export const NOTEHEAD_WIDTH = 12;
export const BEND_WIDTH = 14;
const QUARTER_NOTE_SPACING = 30;
const MIN_COLUMN_GAP = 5;
const BARLINE_GAP = 11;
const ACCIDENTAL_WIDTH = 12;
const MAX_ACCIDENTAL_COLUMN_COUNT = 4;
const DOT_WIDTH = 7;
const FLAG_WIDTH = 8;
const CONNECTOR_WIDTH = 9;
const GRACE_TICK_FRACTION = 0.001;

/** Returns whether a tie, slur or slide leads into `note`. */
export function hasConnector({ tieFromPrev, technique }: Note): boolean {
  return tieFromPrev || isLegatoTechnique(technique);
}

export function getColumnChordName(column: Column): string | undefined {
  return column.beats[0]?.beat.chordName || column.beats[1]?.beat.chordName;
}

/** Lists the columns of `voices` in time order, with their positions still 0. */
export function createColumns(voices: readonly WrittenVoice[], lengthTicks: number): Column[] {
  const columnByTick = new Map<number, Column>();

  function getColumn(tick: number): Column {
    const column = columnByTick.get(tick) ?? { tick, offset: 0, extraWidthFraction: 0, beats: [] };
    columnByTick.set(tick, column);
    return column;
  }

  for (const { beats, endTick } of voices) {
    if (endTick < lengthTicks) getColumn(endTick);
    let graceCount = 0;
    for (let index = beats.length - 1; index >= 0; index--) {
      graceCount = beats[index].beat.grace ? graceCount + 1 : 0;
      getColumn(beats[index].tick - graceCount * GRACE_TICK_FRACTION).beats.push(beats[index]);
    }
  }
  return Array.from(columnByTick.values()).sort((earlier, later) => earlier.tick - later.tick);
}

function getNotationMargins({ beats }: Column, flaggedBeats: ReadonlySet<WrittenBeat>): Margins {
  let left = 0;
  let right = 0;
  let accidentalCount = 0;
  for (const writtenBeat of beats) {
    const { beat, notes, stemDirection } = writtenBeat;
    // Of two notes a second apart, one moves to the other side of the stem.
    let displacement = 0;
    for (let index = 0; index < notes.length; index++) {
      if (notes[index].accidental !== null) accidentalCount++;
      if (index > 0 && notes[index].staffStep - notes[index - 1].staffStep <= 1) {
        displacement = NOTEHEAD_WIDTH;
      }
    }
    const flagWidth = flaggedBeats.has(writtenBeat) ? FLAG_WIDTH : 0;
    const stemSideWidth = stemDirection === 1 ? Math.max(displacement, flagWidth) : 0;
    right = Math.max(right, stemSideWidth + (beat.dotted ? DOT_WIDTH : 0));
    if (stemDirection === -1) left = Math.max(left, displacement);
  }
  const upperNote = beats.find(({ stemDirection }) => stemDirection === 1)?.notes[0];
  const lowerNote = beats.find(({ stemDirection }) => stemDirection === -1)?.notes.at(-1);
  if (upperNote && lowerNote && upperNote.staffStep - lowerNote.staffStep <= 1) {
    right += NOTEHEAD_WIDTH;
  }
  left += Math.min(accidentalCount, MAX_ACCIDENTAL_COLUMN_COUNT) * ACCIDENTAL_WIDTH;
  return { left: left + NOTEHEAD_WIDTH / 2, right: right + NOTEHEAD_WIDTH / 2 };
}

function getColumnMargins(
  column: Column,
  flaggedBeats: ReadonlySet<WrittenBeat>,
  style: StaffStyle,
): Margins {
  let halfWidth = NOTEHEAD_WIDTH / 2;
  let connectorWidth = 0;
  let bendWidth = 0;
  for (const { beat } of column.beats) {
    for (const note of beat.notes) {
      if (style.hasTab) {
        const labelWidth = getFretLabelWidth(formatFretLabel(note), FRET_FONT_SIZE);
        halfWidth = Math.max(halfWidth, labelWidth / 2 + 1);
      }
      if (hasConnector(note)) connectorWidth = CONNECTOR_WIDTH;
      if (getBendSemitones(note) > 0) bendWidth = BEND_WIDTH;
    }
  }
  const notation = style.hasNotation ? getNotationMargins(column, flaggedBeats) : null;
  return {
    left: Math.max(halfWidth, notation?.left ?? 0) + connectorWidth,
    right: Math.max(halfWidth, notation?.right ?? 0) + bendWidth,
  };
}

/** Doubling a duration widens its space by √2, as in traditional engraving. */
function getDurationSpacing(ticks: number): number {
  return QUARTER_NOTE_SPACING * Math.sqrt(ticks / TICKS_PER_QUARTER);
}

function findFlaggedBeats(voices: readonly WrittenVoice[]): Set<WrittenBeat> {
  const flaggedBeats = new Set<WrittenBeat>();
  for (const { stemGroups } of voices) {
    for (const group of stemGroups) {
      if (group.length === 1 && getBeamCount(group[0].beat) > 0) flaggedBeats.add(group[0]);
    }
  }
  return flaggedBeats;
}

/** Sets the position of each column and of its beats, and returns the width that they fill. */
export function assignPositions(
  columns: readonly Column[],
  voices: readonly WrittenVoice[],
  lengthTicks: number,
  style: StaffStyle,
): number {
  const flaggedBeats = findFlaggedBeats(voices);
  const spacings = columns.map(({ tick }, index) =>
    getDurationSpacing((columns[index + 1]?.tick ?? lengthTicks) - tick),
  );
  const totalSpacing = computeSum(spacings);
  let extraWidthFraction = 0;
  let notesEnd = BARLINE_GAP;
  let durationEnd = 0;
  let chordNameEnd = 0;
  columns.forEach((column, index) => {
    const margins = getColumnMargins(column, flaggedBeats, style);
    const chordName = getColumnChordName(column);
    const offset = Math.max(notesEnd + margins.left, durationEnd, chordName ? chordNameEnd : 0);
    for (const position of [column, ...column.beats]) {
      position.offset = offset;
      position.extraWidthFraction = extraWidthFraction;
    }

    extraWidthFraction += spacings[index] / totalSpacing;
    notesEnd = offset + margins.right + MIN_COLUMN_GAP;
    durationEnd = offset + spacings[index];
    if (chordName) {
      const labelWidth = estimateTextWidth(formatChordLabel(chordName), CHORD_FONT_SIZE);
      chordNameEnd = offset + labelWidth + MIN_COLUMN_GAP;
    }
  });
  const nextNoteLeft = Math.max(durationEnd, chordNameEnd) - NOTEHEAD_WIDTH / 2;
  return Math.max(nextNoteLeft, notesEnd - MIN_COLUMN_GAP + BARLINE_GAP);
}
