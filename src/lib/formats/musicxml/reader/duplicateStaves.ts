// Guitar scores often hold the same music twice, as notation and as tab, in one part or in two.
import { getPitchClass } from "@/lib/instrument/pitch";
import { findGuitarSound, isBassProgram } from "../../conversion/generalMidi";
import { copyChordSymbols } from "./chordSymbols";
import type { NoteEvent, Staff, StaffMeasure, WrittenNote } from "./types";

const MIN_SHARED_FRACTION = 0.8;

interface StaffComparison {
  /** Each pair is a note of the notation and its counterpart in the tab. */
  pairs: [WrittenNote, WrittenNote][];
  /** The counts leave out tied notes, which tab often omits. */
  notationOnlyCount: number;
  tabOnlyCount: number;
}

function listEvents(measure: StaffMeasure | undefined): NoteEvent[] {
  return measure ? Object.values(measure.eventsByVoice).flat() : [];
}

/** Octaves are ignored, because the two staves often differ by one. */
function getNoteKey(event: NoteEvent, written: WrittenNote): number {
  return event.startTick * 12 + getPitchClass(written.pitch);
}

function compareStaves(notation: Staff, tab: Staff): StaffComparison {
  const comparison: StaffComparison = { pairs: [], notationOnlyCount: 0, tabOnlyCount: 0 };
  const measureCount = Math.max(notation.measures.length, tab.measures.length);
  for (let index = 0; index < measureCount; index++) {
    const tabNotesByKey = new Map<number, WrittenNote[]>();
    for (const event of listEvents(tab.measures[index])) {
      for (const written of event.notes) {
        const key = getNoteKey(event, written);
        tabNotesByKey.set(key, tabNotesByKey.get(key)?.concat(written) ?? [written]);
        if (!written.note.tieFromPrev) comparison.tabOnlyCount++;
      }
    }
    for (const event of listEvents(notation.measures[index])) {
      for (const written of event.notes) {
        const tabNote = tabNotesByKey.get(getNoteKey(event, written))?.shift();
        if (tabNote) comparison.pairs.push([written, tabNote]);
        if (tabNote && !tabNote.note.tieFromPrev) comparison.tabOnlyCount--;
        if (!tabNote && !written.note.tieFromPrev) comparison.notationOnlyCount++;
      }
    }
  }
  return comparison;
}

function isSameMusic({ pairs, notationOnlyCount, tabOnlyCount }: StaffComparison): boolean {
  const totalCount = pairs.length + Math.max(notationOnlyCount, tabOnlyCount);
  return pairs.length >= MIN_SHARED_FRACTION * totalCount;
}

/** Ranks a staff by how surely it is tab: by its clef, by its frets alone, or not at all. */
function getTabRank(staff: Staff): number {
  if (staff.hasTabClef) return 2;
  return staff.hasFrets ? 1 : 0;
}

/** A singer who doubles the guitar is a part of their own, not the guitar's notation. */
function canBeNotationOf(staff: Staff, tab: Staff): boolean {
  if (getTabRank(staff) >= getTabRank(tab)) return false;
  const { program } = staff.part;
  const isFretted = findGuitarSound(program) !== undefined || isBassProgram(program);
  return program === undefined || program === tab.part.program || isFretted;
}

/** Copies the marks and chord names, which programs tend to write on the notation only. */
function copyAnnotations(notation: Staff, tab: Staff, { pairs }: StaffComparison): void {
  for (const [written, tabNote] of pairs) {
    const tieFromPrev = written.note.tieFromPrev || tabNote.note.tieFromPrev;
    tabNote.note = { ...written.note, ...tabNote.note, tieFromPrev };
    tabNote.startsLegato ||= written.startsLegato;
    tabNote.endsSlur ||= written.endsSlur;
  }
  copyChordSymbols(notation, tab);
  tab.openPitches ??= notation.openPitches;
  tab.capo ||= notation.capo;
  tab.part.program ??= notation.part.program;
}

/**
 * Folds each notation staff into the neighbouring tab staff that duplicates it. Returns the staves
 * that remain, and how many notes only the dropped ones had.
 */
export function mergeDuplicateStaves(staves: readonly Staff[]): {
  uniqueStaves: Staff[];
  notationOnlyCount: number;
} {
  const uniqueStaves: Staff[] = [];
  const mergedTabs = new Set<Staff>();
  let notationOnlyCount = 0;
  for (const [index, staff] of staves.entries()) {
    const match = [staves[index + 1], staves[index - 1]]
      .filter((tab) => tab && !mergedTabs.has(tab) && canBeNotationOf(staff, tab))
      .map((tab) => ({ tab, comparison: compareStaves(staff, tab) }))
      .find(({ comparison }) => isSameMusic(comparison));
    if (match) {
      copyAnnotations(staff, match.tab, match.comparison);
      mergedTabs.add(match.tab);
      notationOnlyCount += match.comparison.notationOnlyCount;
    } else {
      uniqueStaves.push(staff);
    }
  }
  return { uniqueStaves, notationOnlyCount };
}
